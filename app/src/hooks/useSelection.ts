import type { Id } from '@housing/domain';
import { useMemo, useState } from 'react';

export interface Selection {
  ids: Id[];
  has: (id: Id) => boolean;
  toggle: (id: Id) => void;
  replace: (ids: Id[]) => void;
  clear: () => void;
}

export function useSelection(): Selection {
  const [chosen, setChosen] = useState(new Set<Id>());
  return useMemo(
    () => ({
      ids: [...chosen],
      has: (id) => chosen.has(id),
      toggle: (id) =>
        setChosen((before) => {
          const after = new Set(before);
          if (!after.delete(id)) after.add(id);
          return after;
        }),
      replace: (ids) => setChosen(new Set(ids)),
      clear: () => setChosen(new Set()),
    }),
    [chosen],
  );
}
