import { requestCalls } from '@housing/domain';
import { useEffect } from 'react';
import { useUser } from '@/hooks';
import { COPIES_PER_CALL, readAhead, useAppDispatch } from '@/store';

/** Saves a company's rooms, so that even its first report can be made without a signal. */
export function PlaceKeeper(): null {
  const dispatch = useAppDispatch();
  const isManager = useUser().role === 'company';
  useEffect(() => {
    if (!isManager) return;
    void dispatch(readAhead(requestCalls.places, {})).then((places) => {
      for (const { id } of places?.items.slice(0, COPIES_PER_CALL) ?? []) {
        void dispatch(readAhead(requestCalls.rooms, { id }));
      }
    });
  }, [dispatch, isManager]);
  return null;
}
