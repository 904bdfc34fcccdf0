import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { App } from '@/App';
import { go } from '@/navigation/go';
import { sessionToken } from '@/services/token';
import * as stores from '@/store/createStore';
import { device } from './device';

const openStore = jest.spyOn(stores, 'openStore');

// Replies from a real server arrive when they will, and not inside an act().
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));
afterEach(closeApp);

/** Starts the whole app on what the device holds, or signed in to an account. */
export async function openApp(session?: { token: string }): Promise<void> {
  if (session) sessionToken.save(session.token);
  render(<App />);
  await screen.findAllByRole('heading');
}

/** Waits until the server has answered every call, and the answers have led to no more. */
export async function callsAnswered(): Promise<void> {
  let sentWhenIdle: number | undefined;
  await waitFor(() => {
    const before = sentWhenIdle;
    sentWhenIdle = device.callsUnderWay === 0 ? device.sent.length : undefined;
    expect(before).toBe(device.sent.length);
  });
}

/** Leaves on the device what an app that has been idle for a moment would have saved. */
export async function closeApp(): Promise<void> {
  const opened: stores.OpenStore | undefined = await openStore.mock.results.pop()?.value;
  if (!opened) return;
  await opened.persistor.flush();
  opened.persistor.pause();
  await cleanupAsync();
  await callsAnswered();
}

export async function restartApp(): Promise<void> {
  await closeApp();
  await openApp();
}

export const goTo: typeof go.to = (...target) => act(() => go.to(...target));

/** Presses the frontmost control of that name, once there is one that is enabled. */
export async function tap(name: string | RegExp): Promise<void> {
  const find = (): ReturnType<typeof screen.getAllByRole> =>
    screen.getAllByRole(/button|tab$|radio|checkbox|switch/, { name, disabled: false });
  const control = (await waitFor(find)).at(-1);
  if (control) fireEvent.press(control);
}

export async function fill(label: string, text: string): Promise<void> {
  const field = (await screen.findAllByLabelText(label)).at(-1);
  if (field) fireEvent.changeText(field, text);
}
