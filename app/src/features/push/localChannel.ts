import type { Id } from '@housing/domain';
import type { PushChannel, PushMessage } from './channel';

export const POLL_MS = 30_000;

/** Gives the notices after one, newest first, or undefined when the server is out of reach. */
type FetchNotices = (after: Id | undefined) => Promise<PushMessage[] | undefined>;

/** Needs no vendor: it polls the server while the app runs. */
export function createLocalChannel(fetchNotices: FetchNotices): PushChannel {
  let handler: ((message: PushMessage) => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let seen: { upTo: Id | undefined } | undefined;

  async function poll(): Promise<void> {
    const notices = await fetchNotices(seen?.upTo);
    if (!handler) return;
    // What was there at the first poll is old news.
    if (seen && notices) [...notices].reverse().forEach(handler);
    if (notices) seen = { upTo: notices[0]?.id ?? seen?.upTo };
    timer = setTimeout(poll, POLL_MS);
  }

  return {
    register: () => void poll(),
    onMessage: (given) => void (handler = given),
    unregister() {
      handler = undefined;
      clearTimeout(timer);
    },
  };
}
