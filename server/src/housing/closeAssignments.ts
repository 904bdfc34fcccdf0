import type { Id } from '@housing/domain';
import { sql } from 'kysely';
import type { Work } from '../platform/context';
import { anyId, tableOf } from '../platform/database/expressions';
import type { HousingTables } from '../platform/database/tables/housing';

type Target =
  { contractIds: readonly Id[] } | { bedIds: readonly Id[] } | { workerIds: readonly Id[] };

/** Without a caller, as in the sweep, nobody is recorded as having done it. */
type Closer = Work & { caller?: { userId: Id } };

export type EndReason = 'moved' | 'released' | 'left' | 'bedGivenBack' | 'contractEnded';

export type Presence = HousingTables['assignments']['presence']['__select__'];

interface ClosedAssignment {
  workerId: Id;
  companyId: Id;
  contractId: Id;
  propertyId: Id;
  bedId: Id;
  presence: Presence;
}

function columnOf(target: Target): ['contractId' | 'bedId' | 'workerId', readonly Id[]] {
  if ('contractIds' in target) return ['contractId', target.contractIds];
  return 'bedIds' in target ? ['bedId', target.bedIds] : ['workerId', target.workerIds];
}

/**
 * Ends open assignments, and checks out those who were in unless they are among `staying`, who
 * only change beds within their property. The caller holds the companies' locks.
 */
export async function closeAssignments(
  { db, now, caller }: Closer,
  target: Target,
  reason: EndReason,
  staying: ReadonlySet<Id> = new Set(),
): Promise<ClosedAssignment[]> {
  const [column, ids] = columnOf(target);
  const actorId = caller?.userId ?? null;
  const closed = await db
    .updateTable('assignments')
    // A request that waited for the lock may be older than the assignment it ends.
    .set({ endedAt: sql`greatest(assigned_at, ${now})`, endedBy: actorId, endReason: reason })
    .where(column, '=', anyId(ids))
    .where('endedAt', 'is', null)
    .returning(['workerId', 'companyId', 'contractId', 'propertyId', 'bedId', 'presence'])
    .execute();

  const checkOuts = closed
    .filter(({ presence, workerId }) => presence === 'in' && !staying.has(workerId))
    .map((row) => ({ ...row, type: 'out', at: now, cause: reason, recordedBy: actorId }));
  await db
    .insertInto('checkEvents')
    .columns(['workerId', 'companyId', 'propertyId', 'type', 'at', 'cause', 'recordedBy'])
    .expression(
      tableOf(checkOuts, {
        workerId: 'bigint',
        companyId: 'bigint',
        propertyId: 'bigint',
        type: 'text',
        at: 'timestamptz',
        cause: 'text',
        recordedBy: 'bigint',
      }),
    )
    .execute();
  return closed;
}
