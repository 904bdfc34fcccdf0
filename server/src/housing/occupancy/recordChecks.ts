import {
  addHours,
  type Bulk,
  type CheckType,
  dayOf,
  type Day,
  type Id,
  type Instant,
  MAX_BACKDATING_HOURS,
  type MessageCode,
  type Skipped,
} from '@housing/domain';
import { sql } from 'kysely';
import type { Context, Work } from '../../platform/context';
import { anyId, tableOf } from '../../platform/database/expressions';
import { once } from '../../platform/idempotency';
import { refuse } from '../../platform/refusal';
import { nameSkipped } from '../../workers/nameSkipped';
import type { Presence } from '../closeAssignments';
import { lockEmployers } from '../lodgers';

interface Checks {
  type: CheckType;
  workerIds: Id[];
  at?: Instant;
}

interface Stay {
  id: Id;
  workerId: Id;
  companyId: Id;
  propertyId: Id;
  presence: Presence;
  startDate: Day;
  /** Someone else was still in the bed at the time of the check. */
  bedWasTaken: boolean;
}

async function staysOf(
  { db }: Work,
  workerIds: Id[],
  at: Instant,
  seenLater: Set<Id>,
): Promise<Map<Id, Stay>> {
  const bedWasTaken = sql<boolean>`(
    select true from assignments earlier
    where bed_id = assignments.bed_id and ended_at > ${at} and worker_id <> assignments.worker_id
      and (presence = 'in' or presence = 'away' and worker_id = ${anyId([...seenLater])})
    limit 1
  ) is true`;
  const stays = await db
    .selectFrom('assignments')
    .select(['id', 'workerId', 'companyId', 'propertyId', 'presence'])
    .select(sql<Day>`(select start_date from contracts where id = contract_id)`.as('startDate'))
    .select(bedWasTaken.as('bedWasTaken'))
    .where('workerId', '=', anyId(workerIds))
    .where('endedAt', 'is', null)
    .execute();
  return new Map(stays.map((stay) => [stay.workerId, stay]));
}

async function workersSeenAfter({ db }: Work, companyIds: Id[], at: Instant): Promise<Set<Id>> {
  const later = await db
    .selectFrom('checkEvents')
    .select('workerId')
    .where('companyId', '=', anyId(companyIds))
    .where('at', '>', at)
    .execute();
  return new Set(later.map(({ workerId }) => workerId));
}

function obstacleTo(type: CheckType, at: Instant, stay: Stay): MessageCode | undefined {
  if (type === 'out') return stay.presence === 'in' ? undefined : 'notCheckedIn';
  if (stay.presence === 'in') return 'alreadyCheckedIn';
  if (dayOf(at) < stay.startDate) return 'checkBeforeStart';
  return stay.bedWasTaken ? 'checkBedWasTaken' : undefined;
}

async function writeChecks(
  { db, caller }: Context<'staff'>,
  type: CheckType,
  at: Instant,
  stays: Stay[],
): Promise<void> {
  await db
    .updateTable('assignments')
    .set({ presence: type === 'in' ? 'in' : 'away' })
    .where('id', '=', anyId(stays.map(({ id }) => id)))
    .execute();
  const rows = tableOf(stays, { workerId: 'bigint', companyId: 'bigint', propertyId: 'bigint' });
  await sql`insert into check_events (worker_id, company_id, property_id, type, at, recorded_by)
    select stays.*, ${type}, ${at}, ${caller.userId} from ${rows} stays`.execute(db);
}

export async function recordChecks(outer: Context<'staff'>, checks: Checks): Promise<Bulk> {
  const outcome = await once(outer, async (staff): Promise<Bulk> => {
    const { type, workerIds, at = staff.now } = checks;
    if (at > staff.now) throw refuse('checkInFuture', { field: 'at' });
    if (at < addHours(staff.now, -MAX_BACKDATING_HOURS)) {
      throw refuse('checkTooOld', { field: 'at', values: { limit: MAX_BACKDATING_HOURS } });
    }
    const companyIds = await lockEmployers(staff, workerIds);
    // A worker's events alternate in time, so none may be slipped in before their latest.
    const seenLater = await workersSeenAfter(staff, companyIds, at);
    const stays = await staysOf(staff, workerIds, at, seenLater);

    const changing: Stay[] = [];
    const skipped: Skipped[] = [];
    for (const workerId of workerIds) {
      const stay = stays.get(workerId);
      const obstacle = stay ? obstacleTo(type, at, stay) : 'workerNotHoused';
      const reason = obstacle ?? (seenLater.has(workerId) ? 'checkBeforeLatest' : undefined);
      if (reason) skipped.push({ workerId, reason });
      else if (stay) changing.push(stay);
    }
    await writeChecks(staff, type, at, changing);
    return { done: changing.map(({ workerId }) => ({ workerId })), skipped };
  });
  return nameSkipped(outer, outcome);
}
