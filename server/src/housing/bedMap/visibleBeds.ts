import type { BedStatus, Day, Id } from '@housing/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../platform/context';
import { type IdSet, isAmong } from '../../platform/database/expressions';
import { assignedBedsOf, bedsOf, isEmptyIn } from '../bedSets';

export type Viewer = Context<'company' | 'staff'>;

export interface VisibleBed {
  id: Id;
  label: string;
  position: number;
  roomId: Id;
  status: BedStatus;
  contractId: Id | null;
  companyId: Id | null;
  leavesOn: Day | null;
  workerId: Id | null;
}

/**
 * The beds that meet a condition, as a table. A company gets only those of its own contracts.
 * `limit 1` keeps each join a lookup by key, whatever the statistics say.
 */
export function visibleBeds(
  { caller }: Viewer,
  condition: RawBuilder<unknown>,
): RawBuilder<VisibleBed> {
  const isCompany = caller.role === 'company';
  return sql`(
    select beds.id, beds.label, beds.position, beds.room_id,
      taken.contract_id, taken.leaves_on, contract.company_id, stay.worker_id,
      case
        when beds.out_of_service then 'outOfService'
        when taken.contract_id is null then 'free'
        when contract.status = 'requested' then 'held'
        when stay.presence = 'in' then 'occupied'
        when stay.presence = 'expected' then 'notArrived'
        when stay.presence = 'away' then 'onLeave'
        else ${sql.lit(isCompany ? 'free' : 'booked')}
      end as status
    from beds
    left join lateral (
      select contract_id, leaves_on from contract_beds
      where property_id = beds.property_id and bed_id = beds.id and released_at is null limit 1
    ) taken on true
    left join lateral (
      select company_id, status from contracts where id = taken.contract_id limit 1
    ) contract on true
    left join lateral (
      select worker_id, presence from assignments where bed_id = beds.id and ended_at is null limit 1
    ) stay on true
    where ${condition} and ${isCompany ? sql`contract.company_id = ${caller.companyId}` : sql`true`}
  )`;
}

/** The contracts at a property that the viewer may see. More conditions may follow with `and`. */
export function contractsAt({ caller }: Viewer, propertyId: Id): IdSet {
  const isVisible = caller.role === 'company' ? sql`company_id = ${caller.companyId}` : sql`true`;
  return sql`select id from contracts where property_id = ${propertyId} and ${isVisible}`;
}

/** The same statuses as sets, to search a whole property without a lookup for each bed. */
export function bedsByStatus(viewer: Viewer, propertyId: Id): Record<BedStatus, IdSet> {
  const isCompany = viewer.caller.role === 'company';
  const contracts = contractsAt(viewer, propertyId);
  const active = sql<Id>`${contracts} and is_active`;
  const empty = bedsOf(active, isEmptyIn(active));
  const none = sql<Id>`select 0::bigint where false`;
  const beds = sql`select id from beds where property_id = ${propertyId}`;
  const isTaken = isAmong('id', bedsOf(sql`${contracts} and (is_active or status = 'requested')`));
  return {
    occupied: assignedBedsOf(active, sql`presence = 'in'`),
    notArrived: assignedBedsOf(active, sql`presence = 'expected'`),
    onLeave: assignedBedsOf(active, sql`presence = 'away'`),
    held: bedsOf(sql`${contracts} and status = 'requested'`),
    booked: isCompany ? none : empty,
    free: isCompany ? empty : sql`${beds} and not out_of_service and not ${isTaken}`,
    outOfService: isCompany ? none : sql`${beds} and out_of_service`,
  };
}
