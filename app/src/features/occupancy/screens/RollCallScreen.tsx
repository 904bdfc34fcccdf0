import type { WorkerRow } from '@housing/domain';
import { type ReactElement, useState } from 'react';
import { Button, ErrorStrip, PagedList, Row, Screen, Text } from '@/components';
import { BedPickerSheet } from '@/features/housing';
import { useWorkerCounts, useWorkers } from '@/features/workers/api';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/params';
import { useCrews, useWorkerIds } from '../api';
import { PersonCard } from '../components/PersonCard';
import { RecordButton } from '../components/RecordButton';
import { RollCallFilters, type RollFilter } from '../components/RollCallFilters';
import { useTicks } from '../hooks/useTicks';

/** Arrivals come by the busload; people leave and return a few at a time. */
function startsTicked({ status }: RollFilter): boolean {
  return status === 'notArrived';
}

export function RollCallScreen({ route: { params } }: ScreenProps<'RollCall'>): ReactElement {
  const { site } = params;
  const { companyId, propertyId } = site;
  const [filter, setFilter] = useState<RollFilter>({ status: params.status, crews: [] });
  const [needsBed, setNeedsBed] = useState<WorkerRow>();
  const { status, search } = filter;
  const hasBeds = status !== 'noBed';
  const listed = { status, search, companyId, ...(hasBeds && { propertyId, crews: filter.crews }) };
  const list = useWorkers(listed);
  // These two read the whole company, so the first rows go ahead of them.
  const listedIds = useWorkerIds(list.data ? listed : null);
  const withoutBed = useWorkerCounts(list.data ? { companyId } : null).data?.statuses.noBed ?? 0;
  const crews = useCrews({ companyId, propertyId }).data?.crews;
  const ticks = useTicks(listedIds.data?.ids, startsTicked(filter));
  const total = list.data?.total ?? 0;
  const isAnyTicked = ticks.ids.length > 0;

  function changeFilter(next: RollFilter): void {
    if (next.status !== status) ticks.reset(startsTicked(next));
    setFilter(next);
  }

  const showBeds = {
    label: t('occupancy.showBeds'),
    onPress: () => changeFilter({ ...filter, status: 'in' }),
  };
  return (
    <Screen
      list
      title={site.propertyName}
      subtitle={site.companyName}
      toolbar={<RollCallFilters {...{ crews, withoutBed, filter }} onChange={changeFilter} />}
      footer={
        hasBeds && (
          <RecordButton
            type={status === 'in' ? 'out' : 'in'}
            workerIds={ticks.ids}
            onDone={ticks.settle}
          />
        )
      }
    >
      <PagedList
        query={{ ...list, refetch: () => Promise.all([list.refetch(), listedIds.refetch()]) }}
        empty={
          search
            ? { icon: 'search', title: t('common.noMatches'), hint: t('occupancy.otherListsHint') }
            : {
                icon: 'checkmark-done',
                title: t(
                  hasBeds && filter.crews.length > 0
                    ? 'occupancy.nobody.inCrews'
                    : `occupancy.nobody.${status}`,
                ),
                hint: t('occupancy.otherListsHint'),
                action: status === 'notArrived' ? showBeds : undefined,
              }
        }
        header={
          total > 0 &&
          hasBeds && (
            <>
              {!list.failure && (
                <ErrorStrip message={listedIds.failure?.message} onRetry={listedIds.refetch} />
              )}
              <Row>
                <Text variant="label" ink="second" grow>
                  {status === 'notArrived' && isAnyTicked
                    ? t('occupancy.untickNoShows')
                    : t('common.workers', { count: total })}
                </Text>
                <Button
                  kind="text"
                  small
                  label={t(isAnyTicked ? 'common.clearSelection' : 'common.selectAll')}
                  onPress={isAnyTicked ? () => ticks.reset(false) : ticks.tickListed}
                />
              </Row>
            </>
          )
        }
        renderItem={(worker) => (
          <PersonCard worker={worker} ticks={ticks} onGiveBed={() => setNeedsBed(worker)} />
        )}
      />
      {needsBed && <BedPickerSheet worker={needsBed} onClose={() => setNeedsBed(undefined)} />}
    </Screen>
  );
}
