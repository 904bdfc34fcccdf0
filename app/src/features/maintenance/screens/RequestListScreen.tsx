import { requestFilterSchema, type RequestFilter, type RequestRow } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { FilterChips, List, noMatches, PagedList, Screen, type Option } from '@/components';
import { useUser } from '@/hooks';
import { format, t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { POLLED, useRequests } from '../api';
import { FaultCard } from '../components/FaultCard';
import { everything, FaultFilterSheet } from '../components/FaultFilterSheet';
import { reportAction, statusPill } from '../components/faultLooks';
import { useUnsentCards } from '../components/UnsentCard';

type Status = RequestFilter['status'];

const noRequests = {
  icon: 'construct',
  title: t('maintenance.emptyTitle'),
  hint: t('maintenance.emptyHint'),
} as const;

function statusOptions(counts: Partial<Record<string, number>> = {}): Option<Status>[] {
  const statuses = requestFilterSchema.shape.status.unwrap().options;
  return [
    everything,
    ...statuses.map((value) => ({
      value,
      label: t(`maintenance.status.${value}`),
      count: counts[value],
    })),
  ];
}

function renderRequest(request: RequestRow): ReactElement {
  return (
    <FaultCard
      fault={request}
      pill={statusPill(request.status)}
      facts={[{ icon: 'calendar-outline', text: format.instant(request.createdAt) }]}
      onPress={() => go.to('Request', { id: request.id })}
    />
  );
}

export function RequestListScreen(props: ScreenProps<'Maintenance' | 'Requests'>): ReactElement {
  const { role } = useUser();
  const [filter, setFilter] = useState<RequestFilter>({ ...props.route.params });
  const [isFiltering, setIsFiltering] = useState(false);
  const requests = useRequests(filter, POLLED);
  const unsent = useUnsentCards();

  const { status, ...narrowing } = filter;
  const filterCount = Object.values(narrowing).filter(Boolean).length;
  const isFiltered = Boolean(status) || filterCount > 0;
  const canFilter = role !== 'worker' && (isFiltered || requests.items.length > 0);
  const report = role === 'owner' ? undefined : reportAction;
  return (
    <Screen
      list
      title={t(role === 'worker' ? 'menu.Requests' : 'maintenance.title')}
      actions={[
        canFilter && {
          icon: 'stats-chart-outline',
          label: t('maintenance.figures'),
          onPress: () => go.to('FaultFigures'),
        },
        canFilter && {
          icon: 'options-outline',
          label: t('common.filters'),
          count: filterCount,
          onPress: () => setIsFiltering(true),
        },
      ]}
      toolbar={
        canFilter && (
          <FilterChips
            options={statusOptions(requests.data?.counts)}
            value={status}
            onChange={(chosen) => setFilter({ ...filter, status: chosen })}
          />
        )
      }
      add={report}
    >
      {unsent && requests.items.length === 0 ? (
        // The report is safe, which an empty state or a connection error beside it would belie.
        <List items={[]} header={unsent} renderItem={renderRequest} onRefresh={requests.refetch} />
      ) : (
        <PagedList
          live
          query={requests}
          header={unsent}
          empty={isFiltered ? noMatches(() => setFilter({})) : noRequests}
          renderItem={renderRequest}
        />
      )}
      {isFiltering && (
        <FaultFilterSheet
          filter={filter}
          onApply={(chosen) => setFilter({ ...chosen, status })}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}
