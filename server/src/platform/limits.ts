import { addMinutes, minutesBetween } from '@housing/domain';
import { sql } from 'kysely';
import type { Work } from './context';
import { Refusal } from './refusal';
import { sha256 } from './secrets';

export interface Limit {
  name: string;
  max: number;
  minutes: number;
}

/**
 * Counts one use of a limit by an address, client or company, and answers 429 past the maximum.
 * The count is in the database, so all processes share it, and a rollback takes it back.
 */
export async function spend({ db, now }: Work, limit: Limit, who: string, uses = 1): Promise<void> {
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
  if (count > limit.max) {
    const minutes = Math.ceil(minutesBetween(now, resetsAt));
    throw new Refusal(429, 'tooManyTries', { values: { minutes } });
  }
}
