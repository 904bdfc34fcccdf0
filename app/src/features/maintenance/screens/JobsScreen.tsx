import { isolateName, jobFilterSchema, type Job, type JobFilter } from '@housing/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FilterChips, ListCard, PagedList, Row, Screen, SelectionBar, Text } from '@/components';
import { useSelection, type Selection } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { POLLED, useJobs } from '../api';
import { Countdown } from '../components/Countdown';
import { everything, FaultFilterSheet } from '../components/FaultFilterSheet';
import { categoryLooks, placeName, reportAction, statusPill } from '../components/faultLooks';
import { useJobActions } from '../components/JobActions';
import { useUnsentCards } from '../components/UnsentCard';

interface JobCardProps {
  job: Job;
  selection: Selection;
  children: ReactNode;
}

function JobCard({ job, selection, children }: JobCardProps): ReactElement {
  const { id, category, requestCount, staffName } = job;
  return (
    <ListCard
      {...categoryLooks[category]}
      title={t(`maintenance.category.${category}`)}
      subtitle={placeName(job)}
      pill={statusPill(job.status)}
      facts={[
        requestCount > 1 && { icon: 'layers', text: t('jobs.reports', { count: requestCount }) },
        staffName !== null && { icon: 'person-outline', text: staffName },
      ]}
      badge={<Countdown dueAt={job.dueAt} />}
      needsAction={job.overdue}
      checked={selection.has(id)}
      onToggle={() => selection.toggle(id)}
      onPress={() => go.to('Request', { id: job.requestId })}
    >
      <Text variant="detail" lines={2}>
        {isolateName(job.description)}
      </Text>
      <Row>{children}</Row>
    </ListCard>
  );
}

export function JobsScreen({ route: { params } }: ScreenProps<'Jobs'>): ReactElement {
  const [filter, setFilter] = useState<JobFilter>({ ...params });
  const [isFiltering, setIsFiltering] = useState(false);
  const jobs = useJobs(filter, POLLED);
  const selection = useSelection();
  const { buttonsFor, sheet } = useJobActions(selection.clear);
  const unsent = useUnsentCards();

  function changeFilter(next: JobFilter): void {
    selection.clear();
    setFilter(next);
  }

  const counts = jobs.data?.counts;
  const groups = jobFilterSchema.shape.only
    .unwrap()
    .options.map((value) => ({ value, label: t(`jobs.only.${value}`), count: counts?.[value] }));
  const isSelecting = selection.ids.length > 0;
  const selectAll = (): void => selection.replace(jobs.items.map(({ id }) => id));
  return (
    <Screen
      list
      title={t('jobs.title')}
      actions={[
        { icon: 'add', ...reportAction },
        { icon: 'time-outline', label: t('jobs.allRequests'), onPress: () => go.to('Maintenance') },
        {
          icon: 'options-outline',
          label: t('common.filters'),
          count: [filter.propertyId, filter.category].filter(Boolean).length,
          onPress: () => setIsFiltering(true),
        },
      ]}
      toolbar={
        <FilterChips<JobFilter['only']>
          options={[{ ...everything, count: counts?.all }, ...groups]}
          value={filter.only}
          onChange={(only) => changeFilter({ ...filter, only })}
        />
      }
      footer={
        isSelecting && (
          <SelectionBar
            count={selection.ids.length}
            onClear={selection.clear}
            onSelectAll={jobs.hasMore ? undefined : selectAll}
          >
            {buttonsFor(selection.ids, true)}
          </SelectionBar>
        )
      }
    >
      <PagedList
        query={jobs}
        header={unsent}
        empty={{ icon: 'checkmark-done', title: t('jobs.emptyTitle'), hint: t('jobs.emptyHint') }}
        renderItem={(job) => (
          <JobCard job={job} selection={selection}>
            {!isSelecting && buttonsFor([job.id], job.status !== 'in_progress')}
          </JobCard>
        )}
      />
      {sheet}
      {isFiltering && (
        <FaultFilterSheet
          filter={filter}
          onApply={(chosen) => changeFilter({ ...chosen, only: filter.only })}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}
