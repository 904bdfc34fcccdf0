import type { FaultFigures } from '@housing/domain';
import type { ReactElement } from 'react';
import { Card, FactRow, Figures, PagedList, Rows, Screen, Text } from '@/components';
import { t } from '@/i18n';
import { useFaultFigures } from '../api';
import { categoryLooks, roomName } from '../components/faultLooks';

function PropertyFigures(figures: FaultFigures): ReactElement {
  const { name, open, overdue, fixedInTimePercent, repeatFaults } = figures;
  return (
    <Card>
      <Text variant="heading">{name}</Text>
      <Figures
        figures={[
          { label: t('maintenance.status.unresolved'), value: open },
          { label: t('maintenance.status.overdue'), value: overdue, ink: overdue ? 'bad' : 'main' },
          {
            label: t('maintenance.fixedWithinDay'),
            value: fixedInTimePercent === null ? '–' : `${fixedInTimePercent}%`,
          },
        ]}
      />
      {repeatFaults.length > 0 && (
        <Rows>
          <Text variant="label">{t('maintenance.repeatFaults')}</Text>
          {repeatFaults.map(({ roomId, roomLabel, category, times }) => (
            <FactRow
              key={roomId + category}
              icon={categoryLooks[category].icon}
              label={`${roomName(roomLabel)} · ${t(`maintenance.category.${category}`)}`}
              value={t('maintenance.times', { count: times })}
            />
          ))}
        </Rows>
      )}
    </Card>
  );
}

export function FaultFiguresScreen(): ReactElement {
  return (
    <Screen list title={t('maintenance.figures')} subtitle={t('maintenance.figuresPeriod')}>
      <PagedList
        query={useFaultFigures()}
        empty={{ icon: 'stats-chart', title: t('maintenance.emptyTitle') }}
        renderItem={(figures) => <PropertyFigures {...figures} />}
      />
    </Screen>
  );
}
