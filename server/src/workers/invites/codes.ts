import {
  addHours,
  INVITE_ALPHABET,
  INVITE_DAYS,
  INVITE_LENGTH,
  type Id,
  type Instant,
} from '@housing/domain';
import { closeSessionsOf } from '../../accounts/sessions';
import type { Work } from '../../platform/context';
import { anyId, tableOf } from '../../platform/database/expressions';
import { randomCode, sha256 } from '../../platform/secrets';

export function newInviteCode(): string {
  return randomCode(INVITE_ALPHABET, INVITE_LENGTH);
}

export function inviteExpiry({ now }: Work): Instant {
  return addHours(now, INVITE_DAYS * 24);
}

/** Replaces these workers' codes. The caller holds their company's lock. */
export async function storeInvites(
  work: Work,
  invites: readonly { workerId: Id; code: string }[],
): Promise<void> {
  const expiresAt = inviteExpiry(work);
  const rows = invites.map(({ workerId, code }) => ({
    workerId,
    codeHash: sha256(code),
    expiresAt,
  }));
  const workerIds = invites.map(({ workerId }) => workerId);
  await work.db.deleteFrom('invites').where('workerId', '=', anyId(workerIds)).execute();
  await work.db
    .insertInto('invites')
    .columns(['workerId', 'codeHash', 'expiresAt'])
    .expression(tableOf(rows, { workerId: 'bigint', codeHash: 'text', expiresAt: 'timestamptz' }))
    .execute();
}

/** Voids these workers' codes and signs them out. The caller holds their company's lock. */
export async function revokeAccess(work: Work, workerIds: readonly Id[]): Promise<void> {
  const ids = anyId(workerIds);
  await work.db.deleteFrom('invites').where('workerId', '=', ids).execute();
  const workers = await work.db
    .selectFrom('workers')
    .select('userId')
    .where('id', '=', ids)
    .execute();
  await closeSessionsOf(
    work,
    workers.flatMap(({ userId }) => userId ?? []),
  );
}
