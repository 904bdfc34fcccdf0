import type { User } from '@housing/domain';
import { useRef } from 'react';
import { useAppSelector } from '@/store';

/** For screens behind sign-in. It still gives the user while such a screen is closing. */
export function useUser(): User {
  const current = useAppSelector(({ session }) => session.user);
  const last = useRef(current);
  if (current) last.current = current;
  if (!last.current) throw new Error('useUser needs a signed-in user.');
  return last.current;
}
