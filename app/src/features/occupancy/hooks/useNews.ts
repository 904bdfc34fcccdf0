import { useEffect, useEffectEvent, useRef, useState } from 'react';

interface News {
  /** There are events that the list does not show yet. */
  isWaiting: boolean;
  /** Changes to put the list back at its top. */
  listKey: number;
  onScrolledAway: (isAway: boolean) => void;
  show: () => void;
}

/**
 * Reads the history again when its revision changes, but not while the reader is down the list,
 * where a busload of new rows would push theirs out of sight.
 */
export function useNews(revision: string | undefined, readHistory: () => unknown): News {
  const [heldAt, setHeldAt] = useState<string>();
  const [listKey, setListKey] = useState(0);
  const wanted = heldAt ?? revision;
  const shown = useRef(wanted);
  const read = useEffectEvent(readHistory);
  useEffect(() => {
    if (shown.current && wanted && shown.current !== wanted) read();
    shown.current = wanted;
  }, [wanted]);

  return {
    isWaiting: wanted !== revision,
    listKey,
    onScrolledAway: (isAway) => setHeldAt(isAway ? revision : undefined),
    show() {
      setHeldAt(undefined);
      setListKey(listKey + 1);
    },
  };
}
