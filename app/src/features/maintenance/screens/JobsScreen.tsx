import { jobGroupSchema, type JobFilter } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { FilterChips, Screen, SelectionBar } from '@/components';
import { useSelection } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { POLLED, useJobIds, useJobs } from '../api';
import { everything, FaultFilterSheet } from '../components/FaultFilterSheet';
import { reportAction } from '../components/faultLooks';
import { useJobActions } from '../components/JobActions';
import { JobList } from '../components/JobList';

export function JobsScreen({ route: { params } }: ScreenProps<'Jobs'>): ReactElement {
  const [filter, setFilter] = useState<JobFilter>({ ...params });
  const [isFiltering, setIsFiltering] = useState(false);
  const jobs = useJobs(filter, POLLED);
  const jobIds = useJobIds();
  const selection = useSelection();
  const { buttonsFor, sheet } = useJobActions(selection.clear);

  function changeFilter(next: JobFilter): void {
    selection.clear();
    setFilter(next);
  }

  async function selectAll(): Promise<void> {
    const matching = await jobIds.run(filter);
    if (matching) selection.add(matching.ids);
  }

  const counts = jobs.data?.counts;
  const groups = jobGroupSchema.options.map((value) => ({
    value,
    label: t(`jobs.only.${value}`),
    count: counts?.[value],
  }));
  const filterCount = [filter.propertyId, filter.category].filter(Boolean).length;
  const { ids } = selection;
  return (
    <Screen
      list
      title={t('menu.Jobs')}
      actions={[
        { icon: 'add', ...reportAction },
        { icon: 'time-outline', label: t('jobs.allRequests'), onPress: () => go.to('Maintenance') },
        {
          icon: 'options-outline',
          label: t('common.filters'),
          count: filterCount,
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
        ids.length > 0 && (
          <SelectionBar
            count={ids.length}
            onClear={selection.clear}
            onSelectAll={selectAll}
            isSelectingAll={jobIds.isSending}
          >
            {buttonsFor({ jobIds: ids, name: t('jobs.count', { count: ids.length }) })}
          </SelectionBar>
        )
      }
    >
      <JobList
        jobs={jobs}
        onClearFilters={filter.only || filterCount > 0 ? () => changeFilter({}) : undefined}
        selection={selection}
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
