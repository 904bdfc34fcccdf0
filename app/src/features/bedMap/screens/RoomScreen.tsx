import { isolateName, type MapBed } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { Grid, Note, QueryView, Screen } from '@/components';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { useRoom } from '../api';
import { BedSheets } from '../components/BedSheets';
import { BedTile } from '../components/BedTile';

export function RoomScreen({ route: { params } }: ScreenProps<'Room'>): ReactElement {
  const query = useRoom({ id: params.id });
  // The bed as it was when tapped, so that a refresh never turns an action onto someone else.
  const [tapped, setTapped] = useState<MapBed>();
  const room = query.data;
  return (
    <Screen
      title={room ? t('housing.room', { room: room.label }) : t('menu.BedMap')}
      subtitle={
        room && `${isolateName(room.propertyName)} · ${t(`common.housingFor.${room.gender}`)}`
      }
      actions={[
        room && {
          icon: 'construct-outline',
          label: t('maintenance.report'),
          onPress: () => go.to('NewRequest', { propertyId: room.propertyId, roomId: room.id }),
        },
      ]}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {({ beds, bedCount }) => (
          <>
            {beds.length < bedCount && (
              <Note message={t('bedMap.shared', { own: beds.length, all: bedCount })} />
            )}
            <Grid columns={2}>
              {beds.map((bed) => (
                <BedTile key={bed.id} bed={bed} onPress={() => setTapped(bed)} />
              ))}
            </Grid>
          </>
        )}
      </QueryView>
      {tapped && <BedSheets bed={tapped} onClose={() => setTapped(undefined)} />}
    </Screen>
  );
}
