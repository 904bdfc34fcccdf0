import { isolateName, type MapBed } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { Button, Fact, Grid, Note, QueryView, Screen } from '@/components';
import { useUser } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { useRoom } from '../api';
import { BedSheets } from '../components/BedSheets';
import { BedTile } from '../components/BedTile';
import { GiveBackRoomSheet } from '../components/GiveBackRoomSheet';

export function RoomScreen({ route: { params } }: ScreenProps<'Room'>): ReactElement {
  const query = useRoom({ id: params.id });
  // The bed as it was when tapped, so that a refresh never turns an action onto someone else.
  const [tapped, setTapped] = useState<MapBed>();
  const [isGivingBack, setIsGivingBack] = useState(false);
  const isManager = useUser().role === 'company';
  const room = query.data;
  const companies = [...new Set(room?.beds.flatMap(({ company }) => company?.name ?? []))];
  const returnable =
    room?.beds.filter(({ status, leavesOn }) => status !== 'held' && !leavesOn) ?? [];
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
            {!isManager && companies.length === 1 && (
              <Fact icon="briefcase-outline" text={companies.join()} />
            )}
            <Grid columns={2}>
              {beds.map((bed) => (
                <BedTile
                  key={bed.id}
                  bed={bed}
                  showsCompany={companies.length > 1}
                  onPress={() => setTapped(bed)}
                />
              ))}
            </Grid>
            {isManager && returnable.length > 0 && (
              <Button
                small
                kind="secondary"
                label={t('contracts.action.giveBack')}
                onPress={() => setIsGivingBack(true)}
              />
            )}
          </>
        )}
      </QueryView>
      {tapped && room && (
        <BedSheets bed={tapped} gender={room.gender} onClose={() => setTapped(undefined)} />
      )}
      {isGivingBack && room && (
        <GiveBackRoomSheet
          roomLabel={room.label}
          beds={returnable}
          onClose={() => setIsGivingBack(false)}
        />
      )}
    </Screen>
  );
}
