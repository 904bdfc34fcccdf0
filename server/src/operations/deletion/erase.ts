import type { Id } from '@housing/domain';
import { changeUser, showUser } from '../../accounts/users';
import type { Work } from '../../platform/context';
import { discardPhotos } from '../../platform/photos';
import { eraseListings } from './eraseListings';
import { findPending } from './queue';

async function eraseReports(work: Work, userId: Id): Promise<void> {
  const { db } = work;
  const reports = db.selectFrom('maintenanceRequests').select('id').where('raisedBy', '=', userId);
  const photos = await db
    .deleteFrom('requestPhotos')
    .where('requestId', 'in', reports)
    .returning(['fileKey', 'thumbnailKey'])
    .execute();
  await discardPhotos(work, photos);
  await db
    .updateTable('maintenanceRequests')
    .set({ description: '' })
    .where('raisedBy', '=', userId)
    .execute();
}

/** What a member of staff wrote on resolving a job is on each request and in its timeline. */
async function eraseNotes({ db }: Work, userId: Id): Promise<void> {
  await db
    .updateTable('maintenanceRequests as request')
    .from('requestEvents as event')
    .set({ resolutionNote: null })
    .whereRef('event.requestId', '=', 'request.id')
    .whereRef('event.note', '=', 'request.resolutionNote')
    .where('event.staffId', '=', userId)
    .execute();
  await db.updateTable('requestEvents').set({ note: null }).where('staffId', '=', userId).execute();
}

async function eraseAddress({ db }: Work, address: string | null): Promise<void> {
  for (const table of ['signInCodes', 'colleagueInvitations', 'outbox'] as const) {
    await db.deleteFrom(table).where('address', '=', address).execute();
  }
}

/** The employer's record of the worker stays, with its assignments and certificates. */
async function eraseWorkerLogin(work: Work, userId: Id): Promise<void> {
  const { db } = work;
  const worker = await db
    .selectFrom('workers')
    .select(['id', 'phone'])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  const { id } = worker;
  await db.updateTable('workers').set({ userId: null, phone: null }).where('id', '=', id).execute();
  await db.updateTable('ratings').set({ comment: null }).where('workerId', '=', id).execute();
  await db.deleteFrom('invites').where('workerId', '=', id).execute();
  await db.deleteFrom('outbox').where('address', '=', worker.phone).execute();
}

export async function completeDeletion(work: Work, { id }: { id: Id }): Promise<void> {
  const { db, now } = work;
  const { role } = await findPending(work, id);
  const { phone, email } = await showUser(work, id);
  if (role === 'worker') await eraseWorkerLogin(work, id);
  else await eraseAddress(work, phone ?? email);
  for (const table of ['notices', 'idempotencyKeys'] as const) {
    await db.deleteFrom(table).where('userId', '=', id).execute();
  }
  await eraseListings(work, id);
  await eraseReports(work, id);
  await eraseNotes(work, id);
  await changeUser(work, id, { name: '', phone: null, email: null, deletedAt: now });
}
