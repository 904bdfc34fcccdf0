import type { FaultFigures } from '@housing/domain';
import type { ReactElement } from 'react';
import { ActionRow, Card, Figures, ListCard, PagedList, Rows, Screen, Text } from '@/components';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import { useFaultFigures } from '../api';
import { categoryLooks, faultName } from '../components/faultLooks';

function RepeatFaults({ repeatFaults, repeatCount }: FaultFigures): ReactElement {
  const shown = repeatFaults.length;
  return (
    <Rows>
      <Text variant="label">
        {shown < repeatCount
          ? t('maintenance.worstRepeats', { shown, all: repeatCount })
          : t('maintenance.repeatFaults')}
      </Text>
      {repeatFaults.map(({ roomId, times, ...fault }) => (
        <ActionRow
          key={roomId + fault.category}
          {...categoryLooks[fault.category]}
          title={faultName(fault)}
          hint={t('maintenance.times', { count: times })}
          onPress={() => go.to('Maintenance', { roomId, category: fault.category })}
        />
      ))}
    </Rows>
  );
}

function PropertyFigures(figures: FaultFigures): ReactElement {
  const { id, name, open, overdue, fixedInTimePercent, repeatCount } = figures;
  return (
    <ListCard
      icon="business-outline"
      title={name}
      onPress={() => go.to('Maintenance', { propertyId: id })}
    >
      <Card tone="brand" padding="sm">
        <Figures
          figures={[
            { label: t('maintenance.status.unresolved'), value: open },
            {
              label: t('maintenance.status.overdue'),
              value: overdue,
              ink: overdue ? 'bad' : 'main',
            },
            {
              label: t('maintenance.fixedWithinDay'),
              value: fixedInTimePercent === null ? '–' : `${fixedInTimePercent}%`,
            },
          ]}
        />
      </Card>
      {repeatCount > 0 && <RepeatFaults {...figures} />}
    </ListCard>
  );
}

export function FaultFiguresScreen(): ReactElement {
  return (
    <Screen list title={t('maintenance.figures')} subtitle={t('maintenance.figuresPeriod')}>
      <PagedList
        query={useFaultFigures()}
        empty={{
          icon: 'stats-chart',
          title: t('maintenance.emptyTitle'),
          hint: t('maintenance.emptyHint'),
        }}
        renderItem={(figures) => <PropertyFigures {...figures} />}
      />
    </Screen>
  );
}
