import { MAX_PROPERTY_PHOTOS, type Id } from '@housing/domain';
import type { Context, Work } from '../platform/context';
import type { Download } from '../platform/http/route';
import { once } from '../platform/idempotency';
import { discardPhotos, photoDownload, resizePhoto, storePhoto } from '../platform/photos';
import { notFound, refuse } from '../platform/refusal';
import { findProperty, isVisibleTo, type Viewer } from './access';

export async function photoIdsOf({ db }: Work, propertyId: Id): Promise<Id[]> {
  const photos = await db
    .selectFrom('propertyPhotos')
    .select('id')
    .where('propertyId', '=', propertyId)
    .orderBy('id')
    .execute();
  return photos.map(({ id }) => id);
}

export async function addPropertyPhoto(
  context: Context<'owner' | 'staff'>,
  { id, file }: { id: Id; file: { bytes: Buffer } },
): Promise<{ id: Id }> {
  await findProperty(context, id);
  const resized = await resizePhoto(file.bytes);
  return once(context, async (editor) => {
    // Written before the lock, which bookings wait for. A refusal removes the files again.
    const photo = await storePhoto(editor, resized);
    await findProperty(editor, id, { lock: true });
    if ((await photoIdsOf(editor, id)).length >= MAX_PROPERTY_PHOTOS) {
      throw refuse('propertyPhotosFull', { field: 'file', values: { limit: MAX_PROPERTY_PHOTOS } });
    }
    return editor.db
      .insertInto('propertyPhotos')
      .values({ propertyId: id, addedBy: editor.caller.userId, ...photo })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

export async function removePropertyPhoto(
  editor: Context<'owner' | 'staff'>,
  { id, photoId }: { id: Id; photoId: Id },
): Promise<void> {
  await findProperty(editor, id);
  const photo = await editor.db
    .deleteFrom('propertyPhotos')
    .where((eb) => eb.and({ id: photoId, propertyId: id }))
    .returning(['fileKey', 'thumbnailKey'])
    .executeTakeFirstOrThrow(notFound);
  await discardPhotos(editor, [photo]);
}

export async function showPropertyPhoto(
  viewer: Viewer,
  { id, thumbnail }: { id: Id; thumbnail: boolean },
): Promise<Download> {
  const photo = await viewer.db
    .selectFrom('propertyPhotos')
    .innerJoin('properties', 'properties.id', 'propertyPhotos.propertyId')
    .select(['fileKey', 'thumbnailKey'])
    .where('propertyPhotos.id', '=', id)
    .where(isVisibleTo(viewer))
    .executeTakeFirstOrThrow(notFound);
  return photoDownload(viewer, photo, thumbnail);
}
