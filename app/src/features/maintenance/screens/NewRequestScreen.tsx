import type { FaultPlace, Id, NewRequest } from '@housing/domain';
import { useEffect, type ReactElement } from 'react';
import { EmptyState, PickerField, QueryView, Screen } from '@/components';
import { useWorkerHome } from '@/features/invites/api';
import { useUser } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import type { Query } from '@/store';
import { useFaultPlaces, useFaultRooms } from '../api';
import { placeName, roomName } from '../components/faultLooks';
import { RequestForm } from '../components/RequestForm';
import { useDraft, type Place } from '../hooks/useDraft';

/** A room that must still be chosen, whereas null is the shared area. */
const UNCHOSEN = '';

function NoPlace({ query }: { query: Query<unknown> }): ReactElement {
  const browse = { label: t('menu.Browse'), onPress: () => go.replace('Browse') };
  const action = useUser().role === 'company' ? browse : undefined;
  return (
    <Screen title={t('maintenance.report')}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="bed"
            title={t('newRequest.noPlaceTitle')}
            hint={t('newRequest.noPlaceHint')}
            action={action}
          />
        )}
      </QueryView>
    </Screen>
  );
}

/** The room is sent too, so that a request that waits through a move is not filed under another. */
function OwnRoomForm({ roomId, name }: { roomId: Id; name: string }): ReactElement {
  return <RequestForm draft={useDraft({ roomId })} place={name} />;
}

function WorkerReport(): ReactElement {
  const home = useWorkerHome();
  const stay = home.data?.stay;
  if (!stay) return <NoPlace query={home} />;
  return <OwnRoomForm key={stay.roomId} roomId={stay.roomId} name={placeName(stay)} />;
}

function AnyRoomForm({ places, given }: { places: FaultPlace[]; given?: Place }): ReactElement {
  const onlyPlace = places.length === 1 ? places[0] : undefined;
  const draft = useDraft({ propertyId: onlyPlace?.id, roomId: UNCHOSEN, ...given });
  const { form } = draft;
  const [propertyId, roomId] = form.watch(['propertyId', 'roomId']);
  const rooms = useFaultRooms(propertyId ? { id: propertyId } : null).data?.items ?? [];

  const { setValue } = form;
  const impliedRoomId = roomId === UNCHOSEN && rooms.length === 1 ? rooms[0]?.id : undefined;
  useEffect(() => {
    if (impliedRoomId) setValue('roomId', impliedRoomId);
  }, [impliedRoomId, setValue]);

  return (
    <RequestForm draft={draft} place={onlyPlace?.name}>
      {!onlyPlace && (
        <PickerField
          form={form}
          name="propertyId"
          label={t('maintenance.property')}
          options={places.map(({ id, name }) => ({ value: id, label: name }))}
          onChosen={() => setValue('roomId', UNCHOSEN)}
        />
      )}
      {propertyId ? (
        <PickerField<NewRequest, Id | null>
          form={form}
          name="roomId"
          label={t('maintenance.room')}
          options={[
            { value: null, label: roomName(null) },
            ...rooms.map(({ id, label }) => ({ value: id, label: roomName(label) })),
          ]}
        />
      ) : null}
    </RequestForm>
  );
}

export function NewRequestScreen({ route: { params } }: ScreenProps<'NewRequest'>): ReactElement {
  const isWorker = useUser().role === 'worker';
  const places = useFaultPlaces(isWorker ? null : {});
  if (isWorker) return <WorkerReport />;
  if (!places.data?.items.length) return <NoPlace query={places} />;
  return <AnyRoomForm places={places.data.items} given={params} />;
}
