import { useCallback, useEffect, useState } from 'react';
import type { Mutation, Query } from '@/store';

/** Reads what a write would do, as a query does. `input` must keep its identity between renders. */
export function useDryRun<Input, Reply>(
  { send, failure, isSending }: Mutation<Input & { dryRun: true }, Reply>,
  input: Input,
): Query<Reply> {
  const [data, setData] = useState<Reply>();
  const refetch = useCallback(
    () => send({ ...input, dryRun: true }).then((outcome) => setData(outcome.data)),
    [send, input],
  );
  useEffect(() => void refetch(), [refetch]);
  return { data, failure, isFetching: isSending, updatedAt: undefined, refetch };
}
