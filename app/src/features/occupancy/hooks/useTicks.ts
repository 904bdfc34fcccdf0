import type { Id } from '@housing/domain';
import { useState } from 'react';
import { useSelection } from '@/hooks';

export interface Ticks {
  /** Whom the action applies to. */
  ids: Id[];
  has: (id: Id) => boolean;
  toggle: (id: Id) => void;
  /** Ticks those who are listed, when none is. No-shows outside the list stay unticked. */
  tickListed: () => void;
  /** Starts afresh with everyone ticked, or no one. */
  reset: (everyone: boolean) => void;
  /** After the action. No-shows stay unticked, so that the next bus does not check them in. */
  settle: () => void;
}

/**
 * Either everyone who is listed but for the no-shows, or only those picked one by one. Both kinds
 * of exception are kept from one search or crew to the next.
 */
export function useTicks(listedIds: Id[] | undefined, startsWithEveryone: boolean): Ticks {
  const [isEveryone, setIsEveryone] = useState(startsWithEveryone);
  const exceptions = useSelection();
  const has = (id: Id): boolean => exceptions.has(id) !== isEveryone;
  const reset = (everyone: boolean): void => {
    setIsEveryone(everyone);
    exceptions.clear();
  };
  return {
    ids: isEveryone ? (listedIds ?? []).filter(has) : exceptions.ids,
    has,
    toggle: exceptions.toggle,
    tickListed: () => (isEveryone ? listedIds?.forEach(exceptions.toggle) : reset(true)),
    reset,
    settle() {
      if (!isEveryone || !startsWithEveryone) reset(false);
    },
  };
}
