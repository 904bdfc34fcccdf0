import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef, useState } from 'react';
import { useIsOnline } from '@/hooks';
import type { Outcome } from '@/services/failure';
import type { Mutation, Query } from '@/store';

/**
 * Reads what a write would do, as a query does: again when the input changes, the connection
 * returns or the screen comes back to the front. An input of `null` holds it back.
 */
export function useDryRun<Input extends object, Reply>(
  { send, isSending }: Mutation<Input & { dryRun: true }, Reply>,
  input: Input | null,
): Query<Reply> {
  const key = JSON.stringify(input);
  const [answer, setAnswer] = useState<{ key: string; outcome: Outcome<Reply> }>();
  const lastTry = useRef(0);
  const refetch = useCallback(async () => {
    const asked = JSON.parse(key) as Input | null;
    if (!asked) return;
    const thisTry = ++lastTry.current;
    const outcome = await send({ ...asked, dryRun: true });
    if (thisTry === lastTry.current) setAnswer({ key, outcome });
  }, [send, key]);

  const navigation = useContext(NavigationContext);
  const isOnline = useIsOnline();
  useEffect(() => {
    void refetch();
    return navigation?.addListener('focus', () => void refetch());
  }, [refetch, navigation, isOnline]);

  const { data, failure } = (answer?.key === key && answer.outcome) || {};
  return { data, failure, isFetching: isSending, updatedAt: undefined, refetch };
}
