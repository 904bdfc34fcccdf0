import type { requestCalls } from '@housing/domain';
import { discardFiles } from '../platform/files';
import type { Download, InputOf } from '../platform/http/route';
import { photoDownload, resizePhoto, storePhoto } from '../platform/photos';
import { notFound } from '../platform/refusal';
import { visibleTo, type Reporter } from './scope';

/** Needs no transaction, so resizing holds no connection. A repeat leaves the first photo. */
export async function addRequestPhoto(
  context: Reporter,
  { id, position, file }: InputOf<typeof requestCalls.addPhoto>,
): Promise<void> {
  const { db, caller } = context;
  await db
    .selectFrom('maintenanceRequests')
    .select('id')
    .where('id', '=', id)
    .where('raisedBy', '=', caller.userId)
    .executeTakeFirstOrThrow(notFound);
  const stored = await storePhoto(context, await resizePhoto(file.bytes));
  const added = await db
    .insertInto('requestPhotos')
    .values({ ...stored, requestId: id, position })
    .onConflict((conflict) => conflict.columns(['requestId', 'position']).doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) await discardFiles(context, [stored.fileKey, stored.thumbnailKey]);
}

export async function showRequestPhoto(
  context: Reporter,
  { id, thumbnail }: InputOf<typeof requestCalls.photo>,
): Promise<Download> {
  const photo = await context.db
    .selectFrom('requestPhotos as photo')
    .innerJoin('maintenanceRequests as request', 'request.id', 'photo.requestId')
    .select(['fileKey', 'thumbnailKey'])
    .where('photo.id', '=', id)
    .where(visibleTo(context.caller))
    .executeTakeFirstOrThrow(notFound);
  return photoDownload(context, photo, thumbnail);
}
