import { newRequestSchema, type NewRequest } from '@housing/domain';
import { useContext } from 'react';
import { useCallForm, useUser, type CallForm } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { Outcome } from '@/services/failure';
import { FlushStoreContext, useAppDispatch } from '@/store';
import { queueRequest } from '../queue/unsentRequests';
import { usePhotos, type Photos } from './usePhotos';

export type Place = Pick<NewRequest, 'propertyId' | 'roomId'>;

export interface Draft {
  form: CallForm<NewRequest>;
  photos: Photos;
}

/** Every request goes through the queue, so a weak signal and no signal behave alike. */
export function useDraft(place: Place): Draft {
  const { role } = useUser();
  const dispatch = useAppDispatch();
  const flush = useContext(FlushStoreContext);
  const photos = usePhotos();

  async function queue(input: NewRequest): Promise<Outcome<null>> {
    try {
      await dispatch(queueRequest(input, photos.files));
    } catch {
      return { failure: { kind: 'serverFault', message: t('newRequest.notStored') } };
    }
    await flush();
    return { data: null };
  }

  const form = useCallForm({
    schema: newRequestSchema,
    defaults: { description: '', ...place },
    send: (_, input) => queue(input),
    onSaved: () =>
      go.replace(role === 'worker' ? 'Requests' : role === 'staff' ? 'Jobs' : 'Maintenance'),
  });
  return { form, photos };
}
