import { isPublished, type Id } from '@housing/domain';
import type { Work } from '../../platform/context';
import { anyId } from '../../platform/database/expressions';
import { discardFiles } from '../../platform/files';
import { discardPhotos } from '../../platform/photos';
import { deleteRooms } from '../../properties/editProperties';

/**
 * Removes the photos that the user added to any property, and their own properties that were never
 * published. A published one stays, because contracts and certificates name it.
 */
export async function eraseListings(work: Work, userId: Id): Promise<void> {
  const { db } = work;
  const owned = await db
    .selectFrom('properties')
    .select(['id', 'status'])
    .where('ownerId', '=', userId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const ids = owned.filter(({ status }) => !isPublished(status)).map(({ id }) => id);
  const photos = await db
    .deleteFrom('propertyPhotos')
    .where((eb) => eb('addedBy', '=', userId).or('propertyId', '=', anyId(ids)))
    .returning(['fileKey', 'thumbnailKey'])
    .execute();
  await discardPhotos(work, photos);

  const documents = await db
    .deleteFrom('complianceDocuments')
    .where('propertyId', '=', anyId(ids))
    .returning('fileKey')
    .execute();
  await discardFiles(
    work,
    documents.map(({ fileKey }) => fileKey),
  );
  await db
    .deleteFrom('notices')
    .where('targetType', '=', 'property')
    .where('targetId', '=', anyId(ids))
    .execute();
  await db.deleteFrom('prices').where('propertyId', '=', anyId(ids)).execute();
  await deleteRooms(work, ids);
  await db.deleteFrom('properties').where('id', '=', anyId(ids)).execute();
}
