import { newRequestSchema, type FaultCategory, type NewRequest } from '@housing/domain';
import { useContext, useState, type ReactElement } from 'react';
import {
  Button,
  EmptyState,
  Field,
  Note,
  QueryView,
  Screen,
  TextField,
  useField,
} from '@/components';
import { useCallForm, useUser } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import type { Outcome } from '@/services/failure';
import type { PickedFile } from '@/services/fileTypes';
import { FlushStoreContext, useAppDispatch } from '@/store';
import { useFaultPlaces, useFaultRooms } from '../api';
import { CategoryTiles } from '../components/CategoryTiles';
import { placeName, statusPill } from '../components/faultLooks';
import { PhotoSlots } from '../components/PhotoSlots';
import { PlaceFields } from '../components/PlaceFields';
import { queueRequest } from '../queue/unsentRequests';

/** Every request goes through the queue, so a weak signal and no signal behave alike. */
function useQueueRequest(): (input: NewRequest, photos: PickedFile[]) => Promise<Outcome<null>> {
  const dispatch = useAppDispatch();
  const flush = useContext(FlushStoreContext);
  return async (input, photos) => {
    try {
      await dispatch(queueRequest(input, photos));
    } catch {
      return { failure: { kind: 'serverFault', message: t('newRequest.notStored') } };
    }
    await flush();
    return { data: null };
  };
}

export function NewRequestScreen({ route: { params } }: ScreenProps<'NewRequest'>): ReactElement {
  const { role } = useUser();
  const isWorker = role === 'worker';
  const queue = useQueueRequest();
  const [photos, setPhotos] = useState<PickedFile[]>([]);
  const places = useFaultPlaces();
  const onlyPlace = places.data?.items.length === 1 ? places.data.items[0] : undefined;
  const form = useCallForm({
    schema: newRequestSchema,
    // A blank room must still be chosen, while null is the shared area.
    defaults: { description: '', ...(!isWorker && { roomId: '', ...params }) },
    send: (_, input) => queue({ ...input, ...placeChosen() }, photos),
    onSaved: () => go.replace(isWorker ? 'Requests' : role === 'staff' ? 'Jobs' : 'Maintenance'),
  });
  const propertyId = form.watch('propertyId') ?? onlyPlace?.id;
  const rooms = useFaultRooms(propertyId ? { id: propertyId } : null).data?.items ?? [];
  const room = isWorker ? rooms[0] : rooms.find(({ id }) => id === form.watch('roomId'));

  /** Fixed now, so that a request that waits through a move is not filed under another room. */
  function placeChosen(): Pick<NewRequest, 'propertyId' | 'roomId'> {
    return isWorker ? { roomId: room?.id } : { propertyId };
  }

  const category = useField<FaultCategory, NewRequest>(form, 'category', (chosen) => {
    const typed = form.getValues('description');
    if (typed && typed !== (category.value && t(`newRequest.text.${category.value}`))) return;
    form.setValue('description', t(`newRequest.text.${chosen}`));
    form.clearErrors('description');
  });
  const reported = room?.reported.find((fault) => fault.category === category.value);

  if (places.data?.items.length === 0) {
    return (
      <Screen title={t('maintenance.report')}>
        <EmptyState
          icon="bed"
          title={t('newRequest.noPlaceTitle')}
          hint={t('newRequest.noPlaceHint')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('maintenance.report')}
      subtitle={
        onlyPlace && room
          ? placeName({ roomLabel: room.label, propertyName: onlyPlace.name })
          : onlyPlace?.name
      }
      form={form}
      footer={
        <Button
          icon="send"
          label={t('newRequest.send')}
          busy={form.isSaving}
          onPress={form.submit}
        />
      }
    >
      {!isWorker && (
        <QueryView query={places}>
          {({ items }) => <PlaceFields form={form} places={items} rooms={rooms} />}
        </QueryView>
      )}
      <Field label={t('newRequest.whatIsWrong')} error={category.error}>
        <CategoryTiles value={category.value} onChange={category.change} />
      </Field>
      {reported && (
        <Note
          message={t('newRequest.alreadyReported', { status: statusPill(reported.status).label })}
        />
      )}
      <TextField
        form={form}
        name="description"
        kind="multiline"
        label={t('newRequest.description')}
        hint={t('newRequest.descriptionHint')}
      />
      <PhotoSlots photos={photos} onChange={setPhotos} />
    </Screen>
  );
}
