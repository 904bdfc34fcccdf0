import type { Instant } from '@housing/domain';
import { createSignal } from './signal';

let aheadMs = 0;

/** The server's time, carried forward by the device's clock since the last reply. */
export function serverNow(): Instant {
  return new Date(Date.now() + aheadMs).toISOString();
}

export const shownTime = createSignal(serverNow());

export function followServerTime(instant: Instant): void {
  aheadMs = Date.parse(instant) - Date.now();
  shownTime.set(instant);
}
