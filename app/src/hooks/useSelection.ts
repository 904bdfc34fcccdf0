import type { Id } from '@housing/domain';
import { useMemo, useState } from 'react';

export interface Selection {
  ids: Id[];
  has: (id: Id) => boolean;
  toggle: (id: Id) => void;
  /** Does nothing if the selection has been cleared since, as while the ids were on their way. */
  add: (ids: Id[]) => void;
  clear: () => void;
}

export function useSelection(): Selection {
  const [{ chosen, round }, setState] = useState({ chosen: new Set<Id>(), round: 0 });
  return useMemo(
    () => ({
      ids: [...chosen],
      has: (id) => chosen.has(id),
      toggle: (id) =>
        setState((before) => {
          const after = new Set(before.chosen);
          if (!after.delete(id)) after.add(id);
          return { ...before, chosen: after };
        }),
      add: (ids) =>
        setState((before) =>
          before.round === round ? { round, chosen: new Set([...before.chosen, ...ids]) } : before,
        ),
      clear: () => setState((before) => ({ chosen: new Set(), round: before.round + 1 })),
    }),
    [chosen, round],
  );
}
