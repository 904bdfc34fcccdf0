import type { ReactElement } from 'react';
import { Screen, Text } from '@/components';
import { useUser } from '@/hooks';
import { t } from '@/i18n';

export function ProfileScreen(): ReactElement {
  return (
    <Screen title={t('menu.Profile')}>
      <Text>{useUser().name}</Text>
    </Screen>
  );
}
