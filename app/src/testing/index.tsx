import path from 'node:path';
import type { SampleAccount } from '@housing/domain';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/App';
import { StandIn, type StandInSettings } from '../../../e2e/support/standIn';
import { device } from './device';

export { device, setConnected } from './device';

const START_TIMEOUT_MS = 180_000;

/** The stand-in of this test file, once `withStandIn` has started it. */
export let standIn: StandIn;

/** Call it at the top of a test file. */
export function withStandIn(settings?: StandInSettings): void {
  beforeAll(async () => {
    standIn = await StandIn.start(path.join(__dirname, '../../..'), settings);
    process.env.EXPO_PUBLIC_API_URL = standIn.url;
  }, START_TIMEOUT_MS);
  afterAll(() => standIn.stop());
}

/** Starts the whole app on what the device holds, or signed in to an account. */
export async function openApp(who?: SampleAccount | { token: string }): Promise<void> {
  const session = typeof who === 'string' ? await standIn.as(who) : who;
  if (session) device.keychain.set('token', session.token);
  render(<App />);
  await screen.findAllByRole('heading');
}

export async function restartApp(): Promise<void> {
  // The store is written to disk a few timer ticks after it changes.
  await act(() => new Promise((resolve) => setTimeout(resolve, 200)));
  screen.unmount();
  await openApp();
}

/** Presses the frontmost control of that name, once there is one that is enabled. */
export async function tap(name: string | RegExp): Promise<void> {
  const find = (): ReturnType<typeof screen.getAllByRole> =>
    screen.getAllByRole(/button|tab$|radio|checkbox|switch/, { name, disabled: false });
  const control = (await waitFor(find)).at(-1);
  await act(async () => control && fireEvent.press(control));
}

export async function fill(label: string, text: string): Promise<void> {
  const field = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => field && fireEvent.changeText(field, text));
}
