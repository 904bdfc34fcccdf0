import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { currentToast } from '@/services/toast';
import { createScriptedChannel } from '@/testing/scriptedChannel';
import { createLocalChannel, POLL_MS } from './localChannel';
import { listenTo } from './PushListener';

const notice = (id: string) => ({ id, text: `Notice ${id}` });

afterEach(() => jest.useRealTimers());

it('shows every message in the app, and on the phone only when that is wanted', async () => {
  listenTo(createScriptedChannel([notice('1')]), false);
  expect(currentToast.get()?.message).toBe('Notice 1');
  listenTo(createScriptedChannel([notice('2')]), true);
  const schedule = jest.mocked(Notifications.scheduleNotificationAsync);
  await waitFor(() => expect(schedule).toHaveBeenCalled());
  expect(schedule.mock.calls.map(([{ content }]) => content.body)).toEqual(['Notice 2']);
});

it('announces only new notices, oldest first, across a failed poll', async () => {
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
