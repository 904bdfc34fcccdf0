import type { ReactElement } from 'react';
import { QueryView, Screen } from '@/components';
import { useNoticesAction } from '@/features/notices/useNoticesAction';
import { useUser } from '@/hooks';
import { t } from '@/i18n';
import { useDashboard } from '../api';
import { FirstSteps } from '../components/FirstSteps';
import { PropertyRows } from '../components/PropertyRows';
import { Shortcuts } from '../components/Shortcuts';
import { SummaryCard } from '../components/SummaryCard';
import { ToDoList } from '../components/ToDoList';

export function CompanyHomeScreen(): ReactElement {
  const { name, companyName } = useUser();
  const query = useDashboard({}, { pollSeconds: 60 });
  return (
    <Screen
      title={t('menu.Dashboard')}
      subtitle={companyName ?? undefined}
      greeting={name}
      actions={[useNoticesAction()]}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(dashboard) => {
          const hasBookings = dashboard.properties.length > 0;
          return (
            <>
              <SummaryCard dashboard={dashboard} />
              {hasBookings ? (
                <ToDoList dashboard={dashboard} />
              ) : (
                <FirstSteps workers={dashboard.workers} />
              )}
              <Shortcuts />
              {hasBookings && <PropertyRows properties={dashboard.properties} />}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
