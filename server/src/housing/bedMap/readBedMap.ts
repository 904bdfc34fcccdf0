import {
  searchLabelOf,
  type bedMapCalls,
  type BedStatus,
  type CallReply,
  type CheckedInput,
  type Id,
  type MapBed,
  type MapRoom,
  type Page,
  type RoomDetail,
} from '@housing/domain';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { isAmong } from '../../platform/database/expressions';
import { readCursor, toPage } from '../../platform/database/paging';
import type { Tables } from '../../platform/database/tables';
import { notFound } from '../../platform/refusal';
import type { Presence } from '../closeAssignments';
import { bedsByStatus, contractsAt, visibleBeds, type Viewer } from './visibleBeds';

function mappedProperties({
  db,
  caller,
}: Viewer): SelectQueryBuilder<Tables, 'properties', object> {
  const properties = db.selectFrom('properties');
  if (caller.role === 'staff') {
    return properties.where(
      sql<boolean>`(status in ('live', 'suspended') or free_beds < bed_count)`,
    );
  }
  return properties.where(
    sql<boolean>`id = any(array(
      select property_id from contracts
      where company_id = ${caller.companyId} and (is_active or status = 'requested')
    ))`,
  );
}

export async function listProperties(
  viewer: Viewer,
): Promise<CallReply<typeof bedMapCalls.listProperties>> {
  const items = await mappedProperties(viewer)
    .select(['id', 'name', 'city'])
    .orderBy('id')
    .execute();
  return { items, next: null };
}

export async function countBeds(
  viewer: Viewer,
  { id }: { id: Id },
): Promise<Record<BedStatus, number>> {
  const contracts = contractsAt(viewer, id);
  const bedsWhere = (condition: RawBuilder<unknown>): RawBuilder<number> =>
    sql`(select coalesce(sum(bed_count), 0)::int from contracts
      where id in (${contracts} and ${condition}))`;
  const people = (presence: Presence): RawBuilder<number> =>
    sql`(select coalesce(sum(people), 0)::int from head_counts
      where contract_id = any(array(${contracts} and is_active)) and presence = ${presence})`;
  const { bedCount, freeBeds, active, ...counts } = await mappedProperties(viewer)
    .select(['bedCount', 'freeBeds'])
    .select([
      bedsWhere(sql`is_active`).as('active'),
      bedsWhere(sql`status = 'requested'`).as('held'),
      people('in').as('occupied'),
      people('expected').as('notArrived'),
      people('away').as('onLeave'),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const empty = active - counts.occupied - counts.notArrived - counts.onLeave;
  if (viewer.caller.role === 'company')
    return { ...counts, free: empty, booked: 0, outOfService: 0 };
  const outOfService = bedCount - freeBeds - active - counts.held;
  return { ...counts, free: freeBeds, booked: empty, outOfService };
}

/** A status that this share of the beds has is met sooner room by room than by listing its beds. */
const COMMON_SHARE = 0.8;

/** The rooms worth reading. Either way, it refuses a property that the viewer may not see. */
async function candidateRooms(
  viewer: Viewer,
  id: Id,
  status?: BedStatus,
): Promise<RawBuilder<boolean>> {
  if (!status) {
    await mappedProperties(viewer)
      .select('id')
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound);
    return sql`true`;
  }
  const counts = await countBeds(viewer, { id });
  const total = Object.values(counts).reduce((sum, count) => sum + count);
  if (counts[status] > total * COMMON_SHARE) return sql`true`;
  const beds = bedsByStatus(viewer, id)[status];
  return isAmong('rooms.id', sql`select room_id from beds where id = any(array(${beds}))`);
}

export async function listRooms(
  viewer: Viewer,
  input: CheckedInput<typeof bedMapCalls.listRooms>,
): Promise<Page<MapRoom>> {
  const { id, status, search = '', limit } = input;
  const isCandidate = await candidateRooms(viewer, id, status);
  const { rows } = await sql<MapRoom & { position: number }>`
    select rooms.id, label, position, bed_count, statuses
    from (
      select * from rooms
      where property_id = ${id} and position > ${readCursor(input, z.int32()) ?? -1}
        and strpos(search_label, ${searchLabelOf(search)}) > 0 and ${isCandidate}
      order by position offset 0
    ) rooms, lateral (
      select array_agg(status order by position) as statuses
      from ${visibleBeds(viewer, sql`beds.room_id = rooms.id`)} beds
    ) shown
    where ${status ? sql`${status} = any(statuses)` : sql`statuses is not null`}
    order by position limit ${limit + 1}
  `.execute(viewer.db);
  return toPage(rows, input, ({ position }) => position);
}

export async function showRoom(viewer: Viewer, { id }: { id: Id }): Promise<RoomDetail> {
  const beds = await viewer.db
    .selectFrom(visibleBeds(viewer, sql`beds.room_id = ${id}`).as('bed'))
    .select(['id', 'label', 'status', 'contractId', 'leavesOn'])
    .select([
      sql<MapBed['company']>`(
        select json_build_object('id', id::text, 'name', name)
        from companies where id = bed.company_id
      )`.as('company'),
      sql<MapBed['occupant']>`(
        select json_build_object('id', id::text, 'name', name, 'nationality', nationality, 'crew', crew)
        from workers where id = bed.worker_id
      )`.as('occupant'),
    ])
    .orderBy('position')
    .execute();
  if (beds.length === 0) throw notFound();
  const room = await viewer.db
    .selectFrom('rooms')
    .innerJoin('properties', 'properties.id', 'propertyId')
    .select(['label', 'rooms.bedCount', 'propertyId'])
    .select(['name as propertyName', 'genderDesignation as gender'])
    .where('rooms.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return { id, ...room, beds };
}
