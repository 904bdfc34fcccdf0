import { accountCalls, colleagueCalls } from '@housing/domain';
import { createSlice } from '@reduxjs/toolkit';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useToday, useUnsentCount } from '@/hooks';
import { keptStates } from '@/providers/extensions';
import { StoreProvider } from '@/providers/StoreProvider';
import { device, setConnected, standIn, withStandIn } from '@/testing';
import { defineQuery, refreshUser, startSession, useAppDispatch } from '.';

withStandIn({ now: '2031-04-30T21:30:00Z' });

const drafts = createSlice({
  name: 'drafts',
  initialState: 0,
  reducers: { added: (count) => count + 1 },
});
const wipe = jest.fn();
keptStates.push({ slice: drafts, wipe, countUnsent: (state: any) => state.drafts });

async function start<Result>(useResult: () => Result) {
  const view = renderHook(() => ({ dispatch: useAppDispatch(), value: useResult() }), {
    wrapper: StoreProvider,
  });
  await waitFor(() => expect(view.result.current).toBeTruthy());
  return view;
}

const writtenToDisk = () => act(() => new Promise((resolve) => setTimeout(resolve, 200)));

test('after a restart offline, only the replies marked as kept are there, with their age', async () => {
  const useKept = defineQuery(colleagueCalls.list, { keptOffline: true });
  const useOther = defineQuery(accountCalls.showProfile);
  const useBoth = () => ({ kept: useKept(), other: useOther() });
  device.keychain.set('token', (await standIn.as('company-new')).token);
  const first = await start(useBoth);
  await waitFor(() =>
    expect(first.result.current.value).toMatchObject({
      kept: { data: expect.anything() },
      other: { data: expect.anything() },
    }),
  );
  const { data, updatedAt } = first.result.current.value.kept;
  await writtenToDisk();
  first.unmount();

  setConnected(false);
  const { result } = await start(useBoth);
  await waitFor(() => expect(result.current.value.kept.failure?.kind).toBe('unreachable'));
  expect(result.current.value.kept).toMatchObject({ data, updatedAt });
  expect(result.current.value.other.data).toBeUndefined();
});

test('unsent work outlasts a 401, and is wiped when someone else signs in', async () => {
  const owner = await standIn.as('owner');
  device.keychain.set('token', owner.token);
  const { result } = await start(useUnsentCount);
  const { dispatch } = result.current;
  act(() => void dispatch(drafts.actions.added()));

  await owner.call(accountCalls.signOut, {});
  await act(() => dispatch(refreshUser()));
  expect(device.keychain.has('token')).toBe(false);
  await act(async () => dispatch(startSession(await standIn.as('owner'))));
  expect(result.current.value).toBe(1);
  expect(wipe).not.toHaveBeenCalled();

  await act(async () => dispatch(startSession(await standIn.as('staff'))));
  expect(result.current.value).toBe(0);
  expect(wipe).toHaveBeenCalledTimes(1);
});

test('today is the server’s day in Riyadh, not the phone’s', async () => {
  device.keychain.set('token', (await standIn.as('owner')).token);
  expect((await start(useToday)).result.current.value).toBe('2031-05-01');
});
