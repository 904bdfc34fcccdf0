import { inTransaction, type Context } from './context';
import { refuse } from './refusal';

/**
 * Makes a write happen once per Idempotency-Key. A replay, even a simultaneous one, gets the first
 * outcome. The outcome is stored, so it holds ids and reason codes, never a name or a secret.
 * Call it before taking any lock.
 */
export function once<C extends Context, Outcome extends object | string>(
  outer: C,
  write: (context: C) => Promise<Outcome>,
): Promise<Outcome> {
  return inTransaction(outer, async (context) => {
    const { db, caller, idempotency, now } = context;
    if (!idempotency) return write(context);

    const { inputHash, ...slot } = { ...idempotency, userId: caller.userId };
    // The no-op update waits for a simultaneous first request and then returns its row.
    const stored = await db
      .insertInto('idempotencyKeys')
      .values({ ...slot, inputHash, createdAt: now })
      .onConflict((conflict) =>
        conflict.columns(['userId', 'route', 'key']).doUpdateSet({ key: slot.key }),
      )
      .returning(['inputHash', 'outcome'])
      .executeTakeFirstOrThrow();
    if (stored.inputHash !== inputHash) throw refuse('keyReused');
    if (stored.outcome !== null) return stored.outcome as Outcome;

    const outcome = await write({ ...context, idempotency: undefined });
    await db
      .updateTable('idempotencyKeys')
      .set({ outcome: JSON.stringify(outcome) })
      .where((eb) => eb.and(slot))
      .execute();
    return outcome;
  });
}
