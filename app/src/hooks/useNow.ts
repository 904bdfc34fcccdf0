import { dayOf, type Day, type Instant } from '@housing/domain';
import { useSyncExternalStore } from 'react';
import { shownTime } from '@/services/serverClock';
import { useSignal } from '@/services/signal';

/** The server's time, whatever the device's clock says. */
export function useNow(): Instant {
  return useSignal(shownTime);
}

export function useToday(): Day {
  return useSyncExternalStore(shownTime.subscribe, () => dayOf(shownTime.get()));
}
