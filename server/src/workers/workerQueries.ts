import type { Day, Id, WorkerRow, WorkerStatus } from '@housing/domain';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Caller } from '../platform/context';
import type { Db, Tables } from '../platform/database/tables';
import { refuse } from '../platform/refusal';

/** The company whose workers are asked for: a manager's own, or the one that staff name. */
export function companyInScope(caller: Caller<'company' | 'staff'>, asked?: Id): Id {
  if (caller.role === 'company') return caller.companyId;
  if (!asked) throw refuse('required', { field: 'companyId' });
  return asked;
}

/** How many workers a company has, apart from those who left. */
export function workerCountOf(companyId: Id): RawBuilder<number> {
  return sql`(select coalesce(sum(people), 0)::int from crew_counts
    where company_id = ${companyId} and not has_left)`;
}

export const PRESENCE_OF_STATUS = { notArrived: 'expected', in: 'in', onLeave: 'away' } as const;

/** Holds for a company's open rows of `assignments`, which are indexed by contract. */
export function isOpenAssignmentOf(companyId: Id): RawBuilder<boolean> {
  return sql`assignments.ended_at is null and assignments.contract_id = any(array(
    select id from contracts where company_id = ${companyId} and is_active
  ))`;
}

/** The same rows, already counted by contract and presence. */
export function headCountsOf(
  db: Db,
  companyId: Id,
): SelectQueryBuilder<Tables, 'headCounts' | 'contracts', object> {
  return db
    .selectFrom('headCounts')
    .innerJoin('contracts', 'contracts.id', 'contractId')
    .where('companyId', '=', companyId);
}

/** For a row of `assignments`. */
export const statusOfAssignment = sql<WorkerStatus>`case presence
  when 'expected' then 'notArrived' when 'in' then 'in' else 'onLeave' end`;

/** For a row of `assignments`. Each name is its own lookup by key, whatever the statistics say. */
export const bedOfAssignment = sql<NonNullable<WorkerRow['bed']>>`(
  select json_build_object(
    'contractId', assignments.contract_id::text,
    'propertyId', assignments.property_id::text,
    'propertyName', (select name from properties where id = assignments.property_id),
    'roomId', beds.room_id::text,
    'roomLabel', (select label from rooms where id = beds.room_id),
    'bedId', beds.id::text,
    'bedLabel', beds.label
  )
  from beds where beds.id = assignments.bed_id
)`;

/** For a row of `assignments`. Follows renewal, cancellation and giving the bed back. */
export const lastDayOfAssignment = sql<Day>`least(
  (select last_day from contracts where id = assignments.contract_id),
  (select leaves_on from contract_beds
    where contract_id = assignments.contract_id and bed_id = assignments.bed_id)
)`;

const openAssignment = sql`from assignments where worker_id = workers.id and ended_at is null`;

/** What every view of a worker shows, for a row of `workers`. */
export const workerColumns = [
  'id',
  'name',
  'idNumber',
  'nationality',
  'gender',
  'phone',
  'crew',
  sql<string>`right(id_number, 4)`.as('idLastFour'),
  sql<WorkerStatus>`case when archived_at is not null then 'left'
    else coalesce((select ${statusOfAssignment} ${openAssignment}), 'noBed') end`.as('status'),
  sql<WorkerRow['bed']>`(select ${bedOfAssignment} ${openAssignment})`.as('bed'),
] as const;
