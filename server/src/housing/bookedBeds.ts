import type { Day, Id, OpenBed } from '@housing/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Work } from '../platform/context';
import { anyId } from '../platform/database/expressions';

export interface BookedBed extends OpenBed {
  id: Id;
  label: string;
  position: number;
  roomLabel: string;
  roomPosition: number;
  propertyName: string;
  contractId: Id;
  startDate: Day;
  leavesOn: Day | null;
  occupantId: Id | null;
}

/**
 * The beds of a company's active contracts, or those among `bedIds`, as a table. `offset 0` keeps
 * each join a lookup by key, whatever the statistics say. Contracts that are ending, then those yet
 * to start, are filled last.
 */
export function bookedBeds({ today }: Work, companyId: Id, bedIds?: Id[]): RawBuilder<BookedBed> {
  return sql`(
    select bed.id, bed.label, bed.position, bed.room_id,
      room.label as room_label, room.position as room_position,
      contracts.property_id, property.name as property_name, property.gender_designation as gender,
      contracts.id as contract_id, contracts.start_date, booked.leaves_on,
      (contracts.start_date > ${today})::int * 2 + (contracts.status = 'ending')::int as tier,
      (select worker_id from assignments where bed_id = bed.id and ended_at is null) as occupant_id
    from contracts,
      lateral (select * from properties where id = contracts.property_id offset 0) property,
      lateral (
        select * from contract_beds where contract_id = contracts.id and released_at is null
          and ${bedIds ? sql`bed_id = ${anyId(bedIds)}` : sql`true`} offset 0
      ) booked,
      lateral (select * from beds where id = booked.bed_id offset 0) bed,
      lateral (select * from rooms where id = bed.room_id offset 0) room
    where contracts.company_id = ${companyId} and contracts.is_active
  )`;
}

export function findBookedBeds(work: Work, companyId: Id, bedIds?: Id[]): Promise<BookedBed[]> {
  return work.db
    .selectFrom(bookedBeds(work, companyId, bedIds).as('beds'))
    .selectAll()
    .orderBy('id')
    .execute();
}
