import {
  dayOf,
  inLabelOrder,
  type CallReply,
  type Id,
  type inviteCalls,
  type WorkerRow,
} from '@housing/domain';
import { sql } from 'kysely';
import { lockCompanies } from '../../accounts/lockCompanies';
import { inTransaction, type Context } from '../../platform/context';
import { anyId } from '../../platform/database/expressions';
import type { Download } from '../../platform/http/route';
import { refuse } from '../../platform/refusal';
import { workerColumns } from '../workerQueries';
import { inviteExpiry, newInviteCode, storeInvites } from './codes';
import { renderSlips } from './slipsPdf';

type Manager = Context<'company'>;
type Selection = { workerIds: Id[] };
type Candidate = WorkerRow & { isSignedIn: boolean };

function findCandidates({ db, caller }: Manager, workerIds: Id[]): Promise<Candidate[]> {
  return db
    .selectFrom('workers')
    .select(workerColumns)
    .select(
      sql<boolean>`exists (select from sessions where user_id = workers.user_id)`.as('isSignedIn'),
    )
    .where('id', '=', anyId(workerIds))
    .where('companyId', '=', caller.companyId)
    .where('archivedAt', 'is', null)
    .orderBy('searchName')
    .execute();
}

export async function planSlips(
  manager: Manager,
  { workerIds }: Selection,
): Promise<CallReply<typeof inviteCalls.planSlips>> {
  const found = new Map((await findCandidates(manager, workerIds)).map((row) => [row.id, row]));
  const getsSlip = (id: Id): boolean => found.get(id)?.isSignedIn === false;
  return {
    done: workerIds.filter(getsSlip).map((workerId) => ({ workerId })),
    skipped: workerIds
      .filter((id) => !getsSlip(id))
      .map((workerId) => ({
        workerId,
        reason: found.has(workerId) ? 'inviteSignedIn' : 'notFound',
        name: found.get(workerId)?.name,
      })),
  };
}

function placeOf({ bed }: WorkerRow): string {
  return bed ? `${bed.propertyName} ${bed.roomLabel} ${bed.bedLabel}` : '';
}

/** The codes are stored only once their PDF exists, so a failure voids nobody's old slip. */
export async function printSlips(outer: Manager, { workerIds }: Selection): Promise<Download> {
  // Slips are handed out room by room.
  const slips = inLabelOrder(await findCandidates(outer, workerIds), placeOf)
    .filter(({ isSignedIn }) => !isSignedIn)
    .map((worker) => ({ ...worker, workerId: worker.id, code: newInviteCode() }));
  if (slips.length === 0) throw refuse('inviteNobody');

  const pdf = await renderSlips(slips, dayOf(inviteExpiry(outer)));
  await inTransaction(outer, async (manager) => {
    await lockCompanies(manager, [manager.caller.companyId]);
    await storeInvites(manager, slips);
  });
  return pdf;
}
