import { jobFilterSchema, type JobFilter } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { FilterChips, Screen, SelectionBar } from '@/components';
import { useSelection } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { POLLED, useJobs } from '../api';
import { everything, FaultFilterSheet } from '../components/FaultFilterSheet';
import { reportAction } from '../components/faultLooks';
import { useJobActions } from '../components/JobActions';
import { JobList } from '../components/JobList';

export function JobsScreen({ route: { params } }: ScreenProps<'Jobs'>): ReactElement {
  const [filter, setFilter] = useState<JobFilter>({ ...params });
  const [isFiltering, setIsFiltering] = useState(false);
  const jobs = useJobs(filter, POLLED);
  const selection = useSelection();
  const { buttonsFor, sheet } = useJobActions(selection.clear);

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
      <JobList jobs={jobs} selection={selection} />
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
