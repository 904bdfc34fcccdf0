import type { Skipped } from '@housing/domain';
import type { Context } from '../platform/context';
import { anyId } from '../platform/database/expressions';

/** Adds the names that the caller may see. Call it after `once`, which must store none. */
export async function nameSkipped<Outcome extends { skipped: Skipped[] }>(
  { db, caller }: Context<'company' | 'staff'>,
  outcome: Outcome,
): Promise<Outcome> {
  if (outcome.skipped.length === 0) return outcome;
  const workers = await db
    .selectFrom('workers')
    .select(['id', 'name', 'companyId'])
    .where('id', '=', anyId(outcome.skipped.map(({ workerId }) => workerId)))
    .execute();
  const names = new Map(
    workers
      .filter(({ companyId }) => caller.role === 'staff' || companyId === caller.companyId)
      .map(({ id, name }) => [id, name]),
  );
  const skipped = outcome.skipped.map((each) => ({ ...each, name: names.get(each.workerId) }));
  return { ...outcome, skipped };
}
