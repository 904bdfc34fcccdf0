import { bedMapCalls } from '@housing/domain';
import { useEffect } from 'react';
import { useUser } from '@/hooks';
import { readAhead, useAppDispatch } from '@/store';

/** Saves the map's properties, so that opening it asks for the first rooms at once. */
export function MapKeeper(): null {
  const dispatch = useAppDispatch();
  const { role } = useUser();
  useEffect(() => {
    if (role !== 'company' && role !== 'staff') return;
    void dispatch(readAhead(bedMapCalls.listProperties, {}));
  }, [dispatch, role]);
  return null;
}
