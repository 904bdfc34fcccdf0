import { requestFilterSchema, type RequestFilter, type RequestRow } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { FilterChips, ListCard, PagedList, Screen } from '@/components';
import { useUser } from '@/hooks';
import { format, t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { POLLED, useRequests } from '../api';
import { Countdown } from '../components/Countdown';
import { everything, FaultFilterSheet } from '../components/FaultFilterSheet';
import { categoryLooks, roomName, reportAction, statusPill } from '../components/faultLooks';
import { useUnsentCards } from '../components/UnsentCard';

const statuses = requestFilterSchema.shape.status
  .unwrap()
  .options.map((value) => ({ value, label: t(`maintenance.status.${value}`) }));

function RequestCard({ request }: { request: RequestRow }): ReactElement {
  const { id, category, status, createdAt, dueAt, resolvedAt } = request;
  return (
    <ListCard
      {...categoryLooks[category]}
      title={t(`maintenance.category.${category}`)}
      subtitle={roomName(request.roomLabel)}
      pill={statusPill(status)}
      facts={[
        { icon: 'business-outline', text: request.propertyName },
        { icon: 'calendar-outline', text: format.instant(createdAt) },
      ]}
      badge={<Countdown dueAt={dueAt} resolvedAt={resolvedAt} />}
      needsAction={request.overdue}
      onPress={() => go.to('Request', { id })}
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
      title={t('maintenance.title')}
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
          <FilterChips<RequestFilter['status']>
            options={[everything, ...statuses]}
            value={status}
            onChange={(chosen) => setFilter({ ...filter, status: chosen })}
          />
        )
      }
      add={report}
    >
      <PagedList
        query={requests}
        header={unsent}
        empty={
          isFiltered
            ? { icon: 'search', title: t('common.noMatches'), hint: t('common.noMatchesHint') }
            : {
                icon: 'construct',
                title: t('maintenance.emptyTitle'),
                hint: t('maintenance.emptyHint'),
              }
        }
        renderItem={(request) => <RequestCard request={request} />}
      />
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
