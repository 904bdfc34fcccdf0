import { MAX_PROPERTY_PHOTOS, type Id, type Property } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { Button, Column, ConfirmSheet, IconButton, ProgressBar } from '@/components';
import { t } from '@/i18n';
import { pickPhotos } from '@/services/pickPhotos';
import { showToast } from '@/services/toast';
import { useAddPropertyPhoto, useRemovePropertyPhoto } from '../api';
import { PhotoStrip } from './PhotoStrip';

export function PropertyPhotos({
  property: { id, photoIds },
}: {
  property: Property;
}): ReactElement {
  const add = useAddPropertyPhoto();
  const remove = useRemovePropertyPhoto();
  const [unwanted, setUnwanted] = useState<Id>();
  const room = MAX_PROPERTY_PHOTOS - photoIds.length;

  async function addPhotos(): Promise<void> {
    const files = await pickPhotos('library', room).catch(() =>
      showToast(t('common.fileFailed'), 'bad'),
    );
    for (const file of Array.isArray(files) ? files : []) {
      if (!(await add.run({ id, file }))) return;
    }
  }

  return (
    <Column gap="sm">
      <PhotoStrip
        photoIds={photoIds}
        renderCorner={(photoId, photo) => (
          <IconButton
            round
            kind="secondary"
            icon="trash-outline"
            label={t('properties.removePhoto', { photo })}
            onPress={() => setUnwanted(photoId)}
          />
        )}
      />
      {add.isSending && <ProgressBar fraction={add.progress} label={t('properties.addPhotos')} />}
      {room > 0 && (
        <Button
          kind="tonal"
          small
          icon="images-outline"
          label={t('properties.addPhotos')}
          busy={add.isSending}
          onPress={addPhotos}
        />
      )}
      {unwanted && (
        <ConfirmSheet
          danger
          title={t('properties.removePhotoTitle')}
          message={t('properties.removePhotoMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={() => remove.send({ id, photoId: unwanted })}
          onClose={() => setUnwanted(undefined)}
        />
      )}
    </Column>
  );
}
