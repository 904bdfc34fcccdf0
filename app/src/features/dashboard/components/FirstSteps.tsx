import type { ReactElement } from 'react';
import { ActionRow, Button, Card, Column, Rows, Text } from '@/components';
import { useContracts } from '@/features/contracts';
import { t } from '@/i18n';
import { go } from '@/navigation/go';

export function FirstSteps({ workers }: { workers: number }): ReactElement {
  const browse = (): void => go.to('Browse');
  const hasBookedBefore = Boolean(useContracts().data?.counts.past);
  return (
    <Card gap="sm">
      <Column gap="none">
        <Text variant="heading" role="heading" aria-level={2}>
          {t(hasBookedBefore ? 'dashboard.noneCurrent' : 'dashboard.emptyTitle')}
        </Text>
        <Text variant="detail">{t('dashboard.emptyHint')}</Text>
      </Column>
      <Rows>
        <ActionRow
          icon="calendar"
          title={t('dashboard.step.book')}
          hint={t('dashboard.step.bookHint')}
          onPress={browse}
        />
        <ActionRow
          icon={workers > 0 ? 'checkmark-circle' : 'people'}
          tone={workers > 0 ? 'good' : 'brand'}
          title={t('dashboard.step.workers')}
          hint={
            workers > 0
              ? t('dashboard.step.workersDone', {
                  workers: t('common.workers', { count: workers }),
                })
              : t('dashboard.step.workersHint')
          }
          onPress={() => go.to(workers > 0 ? 'Workers' : 'ImportWorkers')}
        />
        <ActionRow
          disabled
          icon="lock-closed"
          title={t('dashboard.step.fill')}
          hint={t('dashboard.step.fillHint')}
          onPress={() => go.to('FillBeds')}
        />
      </Rows>
      <Button icon="search" label={t('menu.Browse')} onPress={browse} />
    </Card>
  );
}
