import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { currentToast } from '@/services/toast';
import { createScriptedChannel } from '@/testing/scriptedChannel';
import { createLocalChannel, POLL_MS } from './localChannel';
import { listenTo } from './PushListener';

const notice = (id: string) => ({ id, text: `Notice ${id}` });

afterEach(() => jest.useRealTimers());

test("a message shows in the app and in the phone's list, which is cleared for the next user", async () => {
  const stop = listenTo(createScriptedChannel([notice('1')]));
  expect(currentToast.get()?.message).toBe('Notice 1');
  const schedule = jest.mocked(Notifications.scheduleNotificationAsync);
  await waitFor(() => expect(schedule.mock.lastCall?.[0].content.body).toBe('Notice 1'));
  stop();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("without the phone's permission, a message shows in the app only", async () => {
  jest
    .mocked(Notifications.requestPermissionsAsync)
    .mockResolvedValueOnce({ granted: false } as any);
  listenTo(createScriptedChannel([notice('2')]));
  await new Promise(setImmediate);
  expect(currentToast.get()?.message).toBe('Notice 2');
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('announces only new notices, oldest first, across a failed poll', async () => {
  jest.useFakeTimers();
  const replies = [[notice('1')], undefined, [notice('3'), notice('2')]];
  const fetchNotices = jest.fn().mockImplementation(async () => replies.shift());
  const channel = createLocalChannel(fetchNotices);
  const heard: string[] = [];
  channel.onMessage(({ id }) => heard.push(id));
  channel.register();
  await jest.advanceTimersByTimeAsync(3 * POLL_MS);
  channel.unregister();
  await jest.advanceTimersByTimeAsync(3 * POLL_MS);
  expect(heard).toEqual(['2', '3']);
  expect(fetchNotices.mock.calls.flat()).toEqual([undefined, '1', '1', '3']);
});
