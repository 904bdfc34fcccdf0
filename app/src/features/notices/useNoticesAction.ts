import type { HeaderAction } from '@/components';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import { useNoticePage } from './api';

/** The bell of a header, with the count of unread notices. */
export function useNoticesAction(): HeaderAction {
  return {
    icon: 'notifications-outline',
    label: t('menu.Notices'),
    count: useNoticePage({ limit: 1 }, { pollSeconds: 60 }).data?.unread,
    onPress: () => go.to('Notices'),
  };
}
