import type { Id } from '@housing/domain';
import { changeUser, showUser } from '../../accounts/users';
import type { Work } from '../../platform/context';
import { discardFiles } from '../../platform/files';
import { findPending } from './queue';

async function eraseReports(work: Work, userId: Id): Promise<void> {
  const { db } = work;
  const reports = db.selectFrom('maintenanceRequests').select('id').where('raisedBy', '=', userId);
  const photos = await db
    .deleteFrom('requestPhotos')
    .where('requestId', 'in', reports)
    .returning(['fileKey', 'thumbnailKey'])
    .execute();
  await discardFiles(
    work,
    photos.flatMap(({ fileKey, thumbnailKey }) => [fileKey, thumbnailKey]),
  );
  await db
    .updateTable('maintenanceRequests')
    .set({ description: '' })
    .where('raisedBy', '=', userId)
    .execute();
}

/** The employer's record of the worker stays, with its assignments and certificates. */
async function eraseWorkerLogin({ db }: Work, userId: Id): Promise<void> {
  const worker = await db
    .updateTable('workers')
    .set({ userId: null, phone: null })
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirst();
  if (!worker) return;
  await db
    .updateTable('ratings')
    .set({ comment: null })
    .where('workerId', '=', worker.id)
    .execute();
  await db.deleteFrom('invites').where('workerId', '=', worker.id).execute();
}

export async function completeDeletion(work: Work, { id }: { id: Id }): Promise<void> {
  const { db, now } = work;
  await findPending(work, id);
  const { phone, email } = await showUser(work, id);
  for (const table of ['signInCodes', 'colleagueInvitations', 'outbox'] as const) {
    await db
      .deleteFrom(table)
      .where('address', '=', phone ?? email)
      .execute();
  }
  for (const table of ['notices', 'idempotencyKeys'] as const) {
    await db.deleteFrom(table).where('userId', '=', id).execute();
  }
  await eraseReports(work, id);
  await eraseWorkerLogin(work, id);
  await changeUser(work, id, { name: '', phone: null, email: null, deletedAt: now });
}
