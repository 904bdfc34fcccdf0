import { requestCalls } from '@housing/domain';
import { useEffect } from 'react';
import { useUser } from '@/hooks';
import { readAhead, useAppDispatch } from '@/store';

/** Leaves room among the device's saved replies for the dashboard and the bed map. */
const MOST_KEPT_PLACES = 10;

/** Saves a company's rooms, so that even its first report can be made without a signal. */
export function PlaceKeeper(): null {
  const dispatch = useAppDispatch();
  const isManager = useUser().role === 'company';
  useEffect(() => {
    if (!isManager) return;
    void dispatch(readAhead(requestCalls.places, {})).then((places) => {
      for (const { id } of places?.items.slice(0, MOST_KEPT_PLACES) ?? []) {
        void dispatch(readAhead(requestCalls.rooms, { id }));
      }
    });
  }, [dispatch, isManager]);
  return null;
}
