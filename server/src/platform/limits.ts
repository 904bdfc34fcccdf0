import { addMinutes, minutesBetween, type Instant, type MessageCode } from '@housing/domain';
import { sql } from 'kysely';
import type { Work } from './context';
import { Refusal } from './refusal';
import { sha256 } from './secrets';

export const DAY_MINUTES = 24 * 60;

export interface Limit {
  name: string;
  max: number;
  /** The count starts again this long after its first use. */
  minutes: number;
  /** What to say past the maximum, which it may name as `limit`. By default, how long to wait. */
  message?: MessageCode;
}

type Counter = Pick<Work, 'db' | 'now'>;

/**
 * Counts uses of a limit by an address, client or company; a negative number gives some back.
 * The count is in the database, so all processes share it, and a rollback takes it back.
 * Past the maximum it gives the time at which the count starts again.
 */
export async function countUses(
  { db, now }: Counter,
  limit: Limit,
  who: string,
  uses = 1,
): Promise<Instant | undefined> {
  const hasReset = sql`rate_limits.resets_at <= ${now}`;
  const { count, resetsAt } = await db
    .insertInto('rateLimits')
    .values({
      keyHash: sha256(`${limit.name} ${who}`),
      count: uses,
      resetsAt: addMinutes(now, limit.minutes),
    })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        count: sql`excluded.count + case when ${hasReset} then 0 else rate_limits.count end`,
        resetsAt: sql`case when ${hasReset} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  return count > limit.max ? resetsAt : undefined;
}

/** Counts one use, and answers 429 past the maximum. */
export async function spend(counter: Counter, limit: Limit, who: string): Promise<void> {
  const resetsAt = await countUses(counter, limit, who);
  if (!resetsAt) return;
  const minutes = Math.ceil(minutesBetween(counter.now, resetsAt));
  const message = limit.message ?? (minutes > 60 ? 'tooManyTriesToday' : 'tooManyTries');
  const values = { minutes, hours: Math.ceil(minutes / 60), limit: limit.max };
  throw new Refusal(429, message, { values, waitMinutes: minutes });
}
