import { isolateName, type BedStatus } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  EmptyState,
  noMatches,
  PagedList,
  Picker,
  QueryView,
  Screen,
  SearchStrip,
} from '@/components';
import { useUser } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { sizes } from '@/theme';
import { useBedCounts, useMappedProperties, useMapRooms } from '../api';
import { RoomTile } from '../components/RoomTile';
import { StatusFilter } from '../components/StatusFilter';

const TILE_WIDTH = 120;
/** Up to this many beds fit on one screen, and need no search. */
const FEW_BEDS = 40;

function NoProperties(): ReactElement {
  const isCompany = useUser().role === 'company';
  return (
    <EmptyState
      icon="bed"
      title={t('bedMap.noProperties')}
      hint={t(`bedMap.noPropertiesHint.${isCompany ? 'company' : 'staff'}`)}
      action={isCompany ? { label: t('menu.Browse'), onPress: () => go.to('Browse') } : undefined}
    />
  );
}

export function BedMapScreen({ route: { params } }: ScreenProps<'BedMap'>): ReactElement {
  const [chosenId, setChosenId] = useState(params?.propertyId);
  const [status, setStatus] = useState<BedStatus>();
  const [search, setSearch] = useState('');
  const { width } = useWindowDimensions();

  const properties = useMappedProperties();
  const choices = properties.data?.items ?? [];
  const property = choices.find(({ id }) => id === chosenId) ?? choices[0];
  const counts = useBedCounts(property ? { id: property.id } : null, { keepPrevious: true }).data;
  const rooms = useMapRooms(property ? { id: property.id, status, search } : null);

  if (!property) {
    return (
      <Screen title={t('menu.BedMap')} onRefresh={properties.refetch}>
        <QueryView query={properties}>{() => <NoProperties />}</QueryView>
      </Screen>
    );
  }

  function showAllRooms(): void {
    setStatus(undefined);
    setSearch('');
  }

  const bedCount = Object.values(counts ?? {}).reduce((total, count) => total + count, 0);
  const facts = [
    choices.length === 1 && isolateName(property.name),
    t('common.beds', { count: bedCount }),
  ];
  return (
    <Screen
      list
      title={t('menu.BedMap')}
      subtitle={counts && facts.filter(Boolean).join(' · ')}
      headerExtra={
        choices.length > 1 && (
          <Picker
            label={t('workers.property')}
            value={property.id}
            onChange={setChosenId}
            options={choices.map(({ id, name, city }) => ({
              value: id,
              label: name,
              hint: t(`common.city.${city}`),
            }))}
          />
        )
      }
      toolbar={
        counts && (
          <>
            {(bedCount > FEW_BEDS || search !== '') && (
              <SearchStrip placeholder={t('bedMap.search')} value={search} onChange={setSearch} />
            )}
            <StatusFilter counts={counts} value={status} onChange={setStatus} />
          </>
        )
      }
    >
      <PagedList
        query={rooms}
        columns={Math.max(2, Math.floor(Math.min(width, sizes.column) / TILE_WIDTH))}
        renderItem={(room) => <RoomTile room={room} />}
        empty={noMatches(showAllRooms, t('bedMap.allRooms'))}
      />
    </Screen>
  );
}
