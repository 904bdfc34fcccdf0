import { isolateName, type WorkerCounts, type WorkerFilter } from '@housing/domain';
import { type ReactElement, useState } from 'react';
import {
  type EmptyStateProps,
  noMatches,
  PagedList,
  Screen,
  SelectAll,
  Shortcut,
} from '@/components';
import { useSelection } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { useMatchingIds, useWorkerCounts, useWorkers, useWorkersExport } from '../api';
import { BulkActions } from '../components/BulkActions';
import { WorkerCard } from '../components/WorkerCard';
import { WorkerFilters } from '../components/WorkerFilters';

/** A list this short is taken in at a glance, so it gets no search, filters or checkboxes. */
const FEW = 10;

const importList = { label: t('workers.import'), onPress: () => go.to('ImportWorkers') };

function headCountOf({ statuses }: WorkerCounts): number {
  return statuses.noBed + statuses.notArrived + statuses.in + statuses.onLeave;
}

/** Names what the filter sheet chose, which nothing else on the screen shows. */
function groupsText({ propertyId, crew }: WorkerFilter, counts?: WorkerCounts): string {
  const property = counts?.properties.find(({ id }) => id === propertyId)?.name;
  return [property, crew].flatMap((name) => (name ? isolateName(name) : [])).join(' · ');
}

function emptyState(isFiltered: boolean, showEveryone: () => void): EmptyStateProps {
  return isFiltered
    ? { ...noMatches(showEveryone, t('workers.showEveryone')), hint: t('common.noMatchesHint') }
    : {
        icon: 'people',
        title: t('workers.emptyTitle'),
        hint: t('workers.emptyHint'),
        action: importList,
      };
}

export function WorkersScreen({ route: { params } }: ScreenProps<'Workers'>): ReactElement {
  const selection = useSelection();
  const [filter, setFilter] = useState<WorkerFilter>({ ...params });

  /** A selection may be gathered over several searches, but never outlives its filter. */
  function changeFilter(next: WorkerFilter): void {
    const groups = ['status', 'propertyId', 'crew'] as const;
    if (groups.some((group) => next[group] !== filter[group])) selection.clear();
    setFilter(next);
  }

  const workers = useWorkers(filter);
  const { data: counts, failure: countsFailure } = useWorkerCounts();
  // The counts decide how rows look, so the rows wait for them rather than be drawn twice.
  const list =
    counts || countsFailure ? workers : { ...workers, data: undefined, items: [], hasMore: false };
  const matchingIds = useMatchingIds();
  const workbook = useWorkersExport();

  const total = list.data?.total ?? 0;
  const headCount = counts ? headCountOf(counts) : total;
  const isFiltered = Object.values(filter).some(Boolean);
  const isSelecting = selection.ids.length > 0;
  const canSelect = filter.status !== 'left';
  const hasCheckboxes = canSelect && (headCount > FEW || isSelecting);
  const needsFilters = headCount > FEW || isFiltered || Boolean(counts?.statuses.left);
  const waiting = counts?.statuses.noBed ?? 0;
  const offersFill = waiting > 0 && (!isFiltered || filter.status === 'noBed');

  return (
    <Screen
      list
      title={t('workers.title')}
      subtitle={groupsText(filter, counts)}
      actions={[
        { icon: 'cloud-upload-outline', ...importList },
        total > 0 && {
          icon: 'download-outline',
          label: t('workers.export'),
          busy: workbook.isFetching,
          onPress: () => void workbook.open(filter, 'workers.xlsx'),
        },
      ]}
      toolbar={
        counts &&
        needsFilters && <WorkerFilters counts={counts} filter={filter} onChange={changeFilter} />
      }
      add={isSelecting ? undefined : { label: t('workers.add'), onPress: () => go.to('AddWorker') }}
      footer={isSelecting && <BulkActions selection={selection} />}
    >
      <PagedList
        query={list}
        empty={emptyState(isFiltered, () => changeFilter({}))}
        header={
          total > 0 && (
            <>
              {offersFill && (
                <Shortcut
                  icon="bed"
                  title={t('housing.fill')}
                  hint={t('housing.waiting', { workers: t('common.workers', { count: waiting }) })}
                  onPress={() => go.to('FillBeds')}
                />
              )}
              <SelectAll
                summary={t(isFiltered ? 'workers.matching' : 'common.workers', { count: total })}
                matchingIds={matchingIds}
                filter={filter}
                selection={canSelect ? selection : undefined}
              />
            </>
          )
        }
        renderItem={(worker) => (
          <WorkerCard
            worker={worker}
            selection={hasCheckboxes ? selection : undefined}
            showsProperty={(counts?.properties.length ?? 0) > 1 && !filter.propertyId}
          />
        )}
      />
    </Screen>
  );
}
