import type { ReactElement } from 'react';
import { Screen } from '@/components';
import { t } from '@/i18n';

export function WelcomeScreen(): ReactElement {
  return <Screen title={t('common.productName')}>{null}</Screen>;
}
