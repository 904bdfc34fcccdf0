import { randomBytes } from 'node:crypto';
import { addHours, addMinutes, type Id, type Session } from '@housing/domain';
import type { Caller, Context, Work } from '../platform/context';
import { anyId } from '../platform/database/expressions';
import type { Identity } from '../platform/http/admit';
import { sha256 } from '../platform/secrets';
import type { TimedRule } from '../platform/sweep';
import { showUser } from './users';

const IDLE_HOURS = 90 * 24;
/** Use is recorded no more often than this, so that reads stay reads. */
const USE_RECORDED_MINUTES = 5;

export async function openSession(work: Work, userId: Id): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await work.db
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), userId, lastUsedAt: work.now })
    .execute();
  return { token, user: await showUser(work, userId) };
}

export async function closeSessionsOf({ db }: Work, userIds: readonly Id[]): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', anyId(userIds)).execute();
}

export async function closeSession({ db, tokenHash = '' }: Context): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function identify(
  { db, now }: Work,
  tokenHash: string,
): Promise<Identity | undefined> {
  const found = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('workers', 'workers.userId', 'users.id')
    .select(['sessions.userId', 'role', 'users.companyId', 'isLead', 'workers.id as workerId'])
    .select(['language', 'lastUsedAt'])
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedAt', '>', addHours(now, -IDLE_HOURS))
    .where('isActive', '=', true)
    .where('workers.archivedAt', 'is', null)
    .executeTakeFirst();
  if (!found || (found.role === 'worker' && !found.workerId)) return undefined;

  const { language, lastUsedAt, ...caller } = found;
  if (lastUsedAt < addMinutes(now, -USE_RECORDED_MINUTES)) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  // A check constraint gives a company to exactly the roles that need one.
  return { caller: caller as Caller, language };
}

export const forgetExpiredSignIns: TimedRule = {
  async run({ db, now }) {
    await db.deleteFrom('sessions').where('lastUsedAt', '<=', addHours(now, -IDLE_HOURS)).execute();
    await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  },
};
