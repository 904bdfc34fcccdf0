import {
  type assignmentCalls,
  type CallReply,
  type Id,
  lastDayOfMonth,
  type Release,
} from '@housing/domain';
import type { Context } from '../platform/context';
import { anyId } from '../platform/database/expressions';
import { once } from '../platform/idempotency';
import { revokeAccess } from '../workers/invites/codes';
import { nameSkipped } from '../workers/nameSkipped';
import { closeAssignments, type EndReason } from './closeAssignments';
import { type Assigner, findLodgers, lockCompanyOf, type Lodger, sortOut } from './lodgers';

interface Selection {
  workerIds: Id[];
}

async function vacate(
  assigner: Assigner,
  workers: Lodger[],
  reason: EndReason,
): Promise<Pick<Release, 'done' | 'bedIds'>> {
  const workerIds = workers.map(({ id }) => id);
  const closed = await closeAssignments(assigner, { workerIds }, reason);
  const kept = await assigner.db
    .selectFrom('contractBeds')
    .innerJoin('contracts', 'contracts.id', 'contractId')
    .select('bedId')
    .where('contractId', '=', anyId([...new Set(closed.map(({ contractId }) => contractId))]))
    .where('releasedAt', 'is', null)
    .where('leavesOn', 'is', null)
    .where('startDate', '<=', assigner.today)
    .where('lastDay', '>', lastDayOfMonth(assigner.today))
    .execute();
  const keptIds = new Set(kept.map(({ bedId }) => bedId));
  return {
    done: closed.map(({ workerId, bedId }) => ({ workerId, bedId })),
    bedIds: closed.map(({ bedId }) => bedId).filter((id) => keptIds.has(id)),
  };
}

export async function releaseBeds(outer: Assigner, { workerIds }: Selection): Promise<Release> {
  const outcome = await once(outer, async (assigner) => {
    const companyId = await lockCompanyOf(assigner, { workerIds });
    const lodgers = await findLodgers(assigner, companyId, workerIds);
    const { ready, skipped } = sortOut(workerIds, lodgers, ({ bed }) =>
      bed ? undefined : 'workerNotHoused',
    );
    return { ...(await vacate(assigner, ready, 'released')), skipped };
  });
  return nameSkipped(outer, outcome);
}

export async function markLeft(
  outer: Context<'company'>,
  { workerIds }: Selection,
): Promise<CallReply<typeof assignmentCalls.markLeft>> {
  const outcome = await once(outer, async (manager) => {
    const lodgers = await findLodgers(manager, await lockCompanyOf(manager, {}), workerIds);
    const { ready, skipped } = sortOut(workerIds, lodgers, () => undefined);
    const { bedIds } = await vacate(manager, ready, 'left');
    const leaverIds = ready.map(({ id }) => id);
    await revokeAccess(manager, leaverIds);
    const done = await manager.db
      .updateTable('workers')
      .set({ archivedAt: manager.now })
      .where('id', '=', anyId(leaverIds))
      .returning('id as workerId')
      .execute();
    return { done, skipped, bedIds };
  });
  return nameSkipped(outer, outcome);
}
