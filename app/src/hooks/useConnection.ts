import { useContext } from 'react';
import { isReachable } from '@/services/http';
import { useSignal } from '@/services/signal';
import { KeptStateContext, useAppSelector } from '@/store';

export function useIsOnline(): boolean {
  return useSignal(isReachable);
}

/** How many things are waiting on this device to be sent. */
export function useUnsentCount(): number {
  const keptStates = useContext(KeptStateContext);
  return useAppSelector((state) =>
    keptStates.reduce((sum, { countUnsent }) => sum + (countUnsent?.(state) ?? 0), 0),
  );
}
