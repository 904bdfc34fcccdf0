import type { Dashboard } from '@housing/domain';
import type { ReactElement } from 'react';
import { Card, Figures, ProgressBar } from '@/components';
import { t } from '@/i18n';

export function SummaryCard({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { occupancyPercent, overdueRequests } = dashboard;
  return (
    <Card feature tone="brand">
      <Figures
        figures={[
          { label: t('dashboard.booked'), value: dashboard.bookedBeds },
          { label: t('dashboard.assigned'), value: dashboard.assignedBeds },
          { label: t('dashboard.free'), value: dashboard.freeBeds },
          { label: t('dashboard.occupancy'), value: `${occupancyPercent}%`, ink: 'brand' },
        ]}
      />
      <ProgressBar fraction={occupancyPercent / 100} label={t('dashboard.occupancy')} />
      <Figures
        figures={[
          { label: t('dashboard.activeContracts'), value: dashboard.activeContracts },
          { label: t('dashboard.openRequests'), value: dashboard.openRequests },
          {
            label: t('dashboard.overdueRequests'),
            value: overdueRequests,
            ink: overdueRequests > 0 ? 'bad' : 'main',
          },
        ]}
      />
    </Card>
  );
}
