import { randomUUID } from 'node:crypto';
import {
  addMinutes,
  type CheckedInput,
  type Id,
  type inviteCalls,
  type Session,
} from '@housing/domain';
import { sql } from 'kysely';
import { limitGuesses } from '../../accounts/guessLimits';
import { lockCompanies } from '../../accounts/lockCompanies';
import { openSession } from '../../accounts/sessions';
import type { PublicContext } from '../../platform/context';
import { refuse, type Refusal } from '../../platform/refusal';
import { sha256 } from '../../platform/secrets';

const RETRY_MINUTES = 10;

function wrongCode(): Refusal {
  return refuse('inviteCodeWrong', { field: 'code' });
}

/** Marks the code as used by this install, and gives its worker. */
async function claimCode(
  context: PublicContext,
  code: string,
  installId: string,
): Promise<Id | undefined> {
  const { db, now } = context;
  const codeHash = sha256(code);
  const installHash = sha256(installId);
  const invite = await db
    .selectFrom('invites')
    .innerJoin('workers', 'workers.id', 'invites.workerId')
    .select('companyId')
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  if (!invite) return undefined;
  await lockCompanies(context, [invite.companyId]);
  const claimed = await db
    .updateTable('invites')
    .set({
      usedByInstallHash: installHash,
      expiresAt: sql`case when used_by_install_hash is null
        then ${addMinutes(now, RETRY_MINUTES)}::timestamptz else expires_at end`,
    })
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .where((eb) => eb('usedByInstallHash', 'is', null).or('usedByInstallHash', '=', installHash))
    .returning('workerId')
    .executeTakeFirst();
  return claimed?.workerId;
}

/** The worker's account, made on first joining and again after a completed deletion. */
async function accountOf({ db, now, language }: PublicContext, workerId: Id): Promise<Id> {
  const { name, companyId, userId, isActive } = await db
    .selectFrom('workers')
    .leftJoin('users', 'users.id', 'workers.userId')
    .select(['workers.name', 'workers.companyId', 'userId', 'isActive'])
    .where('workers.id', '=', workerId)
    .where('archivedAt', 'is', null)
    .executeTakeFirstOrThrow(wrongCode);
  if (userId && isActive) return userId;
  if (userId) throw refuse('accountClosed', { field: 'code' });

  const user = await db
    .insertInto('users')
    .values({ role: 'worker', name, companyId, language, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db.updateTable('workers').set({ userId: user.id }).where('id', '=', workerId).execute();
  return user.id;
}

export async function joinByInvite(
  outer: PublicContext,
  { code, installId = randomUUID() }: CheckedInput<typeof inviteCalls.join>,
): Promise<Session> {
  const session = await limitGuesses(outer, async (context) => {
    const workerId = await claimCode(context, code, installId);
    return workerId ? openSession(context, await accountOf(context, workerId)) : undefined;
  });
  if (!session) throw wrongCode();
  return session;
}
