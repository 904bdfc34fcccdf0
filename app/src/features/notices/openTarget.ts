import type { NoticeTarget } from '@housing/domain';
import { go } from '@/navigation/go';

const screens = { request: 'Request', contract: 'Contract', property: 'Property' } as const;

/** Opens the record that a notice is about. */
export function openTarget({ type, id }: NoticeTarget): void {
  if (type === 'deletion') go.to('Deletions');
  else go.to(screens[type], { id });
}
