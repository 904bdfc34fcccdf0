import { dayOf, type Day, type Id, type Instant, type Language, type Role } from '@housing/domain';
import type { Db } from './database/tables';
import type { Channel } from './senders/sender';

interface CallerFacts {
  newcomer: object;
  company: { companyId: Id };
  worker: { companyId: Id; workerId: Id };
  owner: object;
  staff: { isLead: boolean };
}

export type Caller<R extends Role = Role> = {
  [Each in R]: { role: Each; userId: Id } & CallerFacts[Each];
}[R];

export interface Resources {
  db: Db;
  filesFolder: string;
  /** Starts sending what the outbox holds. */
  wakeCourier: () => void;
  missingChannel?: Channel;
}

type Effect = () => void | Promise<void>;

/** What one request, or one pass of the sweep, works with. Its time stands still. */
export interface Work extends Resources {
  now: Instant;
  today: Day;
  /** Present inside a transaction: what must happen outside the database when it ends. */
  effects?: { onCommit: Effect[]; onRollback: Effect[] };
}

export interface PublicContext extends Work {
  language: Language;
  clientAddress: string;
}

export interface Context<R extends Role = Role> extends PublicContext {
  caller: Caller<R>;
  /** Names the session that made the request. */
  tokenHash?: string;
  /** Present when the request carried an Idempotency-Key. */
  idempotency?: { route: string; key: string; inputHash: string };
}

export function workAt(resources: Resources, now: Instant): Work {
  const { db, filesFolder, wakeCourier, missingChannel } = resources;
  return { db, filesFolder, wakeCourier, missingChannel, now, today: dayOf(now) };
}

/** Runs in a new transaction, or joins the one that is open. */
export async function inTransaction<W extends Work, Result>(
  work: W,
  run: (work: W) => Promise<Result>,
): Promise<Result> {
  if (work.effects) return run(work);
  const effects: Work['effects'] = { onCommit: [], onRollback: [] };
  const result = await work.db.transaction().execute(async (db) => {
    try {
      return await run({ ...work, db, effects });
    } catch (error) {
      // Only here is the rollback certain: a failed commit may have gone through.
      await Promise.allSettled(effects.onRollback.map(async (effect) => effect()));
      throw error;
    }
  });
  await Promise.all(effects.onCommit.map(async (effect) => effect()));
  return result;
}

export async function afterCommit(work: Work, effect: Effect): Promise<void> {
  if (work.effects) work.effects.onCommit.push(effect);
  else await effect();
}
