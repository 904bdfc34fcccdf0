import type { CheckEventFilter, Id } from '@housing/domain';
import { type ReactElement, useState } from 'react';
import { Button, FilterChips, PagedList, Picker, QueryView, Screen } from '@/components';
import { useToday } from '@/hooks';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/params';
import {
  useBookedProperties,
  useCheckEvents,
  useDailyOccupancy,
  useEventsExport,
  useOccupancyNow,
} from '../api';
import { EventCard } from '../components/EventCard';
import { OccupancyChart } from '../components/OccupancyChart';
import { PresenceTiles } from '../components/PresenceTiles';
import { type Period, RangeFilter, rangeOf } from '../components/RangeFilter';
import { useNews } from '../hooks/useNews';

const POLL_SECONDS = 15;

const KINDS = {
  all: {},
  in: { type: 'in' },
  out: { type: 'out' },
  contractEnd: { byContractEnd: true },
} satisfies Record<string, CheckEventFilter>;
export type EventKind = keyof typeof KINDS;

const kindOptions = (Object.keys(KINDS) as EventKind[]).map((value) => ({
  value,
  label: t(`occupancy.kind.${value}`),
}));

export function OccupancyScreen({ route: { params } }: ScreenProps<'Occupancy'>): ReactElement {
  const [propertyId, setPropertyId] = useState(params?.propertyId);
  const [period, setPeriod] = useState<Period>(30);
  const [kind, setKind] = useState(params?.kind ?? 'all');
  const scope = { propertyId, ...rangeOf(period, useToday()) };
  const filter = { ...scope, ...KINDS[kind] };

  const properties = useBookedProperties().data?.properties ?? [];
  // Only this small reply is polled; the list and the chart are read again when it says so.
  const now = useOccupancyNow({ propertyId }, { pollSeconds: POLL_SECONDS });
  const daily = useDailyOccupancy(scope, { keepPrevious: true });
  const events = useCheckEvents(filter);
  const workbook = useEventsExport();
  const readHistory = (): Promise<unknown> => Promise.all([events.refetch(), daily.refetch()]);
  const news = useNews(now.data?.revision, readHistory);

  return (
    <Screen
      list
      title={t('occupancy.title')}
      subtitle={properties.length === 1 ? properties[0]?.name : undefined}
      actions={[
        events.items.length > 0 && {
          icon: 'download-outline',
          label: t('workers.export'),
          busy: workbook.isFetching,
          onPress: () => void workbook.open(filter, 'occupancy.xlsx'),
        },
      ]}
      toolbar={
        <>
          {properties.length > 1 && (
            <Picker<Id | undefined>
              label={t('workers.property')}
              options={[
                { value: undefined, label: t('occupancy.allProperties') },
                ...properties.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={propertyId}
              onChange={setPropertyId}
            />
          )}
          <RangeFilter period={period} onChange={setPeriod} />
        </>
      }
      footer={
        news.isWaiting && (
          <Button kind="tonal" icon="arrow-up" label={t('occupancy.showNew')} onPress={news.show} />
        )
      }
    >
      <PagedList
        key={news.listKey}
        live
        onScrolledAway={news.onScrolledAway}
        query={{
          ...events,
          failure: events.failure ?? now.failure,
          refetch: () => Promise.all([now.refetch(), readHistory()]),
        }}
        empty={{
          icon: 'swap-horizontal',
          title: t('occupancy.noEvents'),
          hint: t('occupancy.noEventsHint'),
        }}
        header={
          <>
            {now.data && (
              <PresenceTiles
                presence={now.data}
                property={properties.find(({ id }) => id === propertyId)}
              />
            )}
            {events.data && (
              <QueryView query={daily} loading={null}>
                {({ days }) => <OccupancyChart days={days} />}
              </QueryView>
            )}
            <FilterChips options={kindOptions} value={kind} onChange={setKind} />
          </>
        }
        renderItem={(event) => (
          <EventCard event={event} showsProperty={!propertyId && properties.length > 1} />
        )}
      />
    </Screen>
  );
}
