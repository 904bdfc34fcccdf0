import type { NoticeTarget } from '@housing/domain';
import { go } from '@/navigation/go';

/** What opens the record that a notice is about, where the app has a screen for it. */
export function openerOf({ type, id }: NoticeTarget): (() => void) | undefined {
  if (type === 'request') return () => go.to('Request', { id });
  if (type === 'contract') return () => go.to('Contract', { id });
  if (type === 'deletion') return () => go.to('Deletions');
  if (type === 'property') return () => go.to('Property', { id });
  return undefined;
}
