import type { FaultPlace, FaultRoom, Id, NewRequest, Page, ReportedFault } from '@housing/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { notFound, refuse } from '../platform/refusal';
import { propertyName } from '../properties/propertyName';
import type { Reporter } from './scope';

export interface Place {
  propertyId: Id;
  roomId: Id | null;
}

/** For a row of `maintenance_jobs` or `maintenance_requests`. */
export const placeNames = [
  propertyName.as('propertyName'),
  sql<string | null>`(select label from rooms where id = room_id)`.as('roomLabel'),
] as const;

function isOpenProperty({ caller }: Reporter): RawBuilder<SqlBool> {
  if (caller.role === 'staff') return sql`properties.status in ('live', 'suspended')`;
  return caller.role === 'company'
    ? sql`properties.id in (
        select property_id from contracts where company_id = ${caller.companyId} and is_active)`
    : sql`properties.id in (
        select property_id from assignments where worker_id = ${caller.workerId} and ended_at is null)`;
}

/** A company's test stops at its first bed in the room, so it never walks a whole contract. */
function isOpenRoom({ caller }: Reporter): RawBuilder<SqlBool> {
  if (caller.role === 'staff') return sql`true`;
  return caller.role === 'company'
    ? sql`(
        select true from beds where room_id = rooms.id and (
          select contract_id from contract_beds
          where property_id = beds.property_id and bed_id = beds.id and released_at is null
        ) = any(array(select id from contracts where company_id = ${caller.companyId} and is_active))
        limit 1)`
    : sql`rooms.id in (
        select room_id from assignments join beds on beds.id = bed_id
        where worker_id = ${caller.workerId} and ended_at is null)`;
}

export async function listPlaces(context: Reporter): Promise<Page<FaultPlace>> {
  const items = await context.db
    .selectFrom('properties')
    .select(['id', 'name'])
    .where(isOpenProperty(context))
    .orderBy('name')
    .execute();
  return { items, next: null };
}

export async function listRooms(context: Reporter, { id }: { id: Id }): Promise<Page<FaultRoom>> {
  const items = await context.db
    .selectFrom('rooms')
    .select(['id', 'label'])
    .where('propertyId', '=', id)
    .where(isOpenRoom(context))
    .orderBy('position')
    .execute();
  if (items.length === 0) throw notFound();
  return { items, next: null };
}

function findRoom(context: Reporter, roomId?: Id): Promise<Place | undefined> {
  return context.db
    .selectFrom('rooms')
    .select(['propertyId', 'id as roomId'])
    .where(isOpenRoom(context))
    .where((eb) => eb.and({ id: roomId }))
    .executeTakeFirst();
}

export async function listReported(
  context: Reporter,
  { id }: { id: Id },
): Promise<Page<ReportedFault>> {
  if (!(await findRoom(context, id))) throw notFound();
  const items = await context.db
    .selectFrom('maintenanceJobs')
    .select(['category', 'status'])
    .where('roomId', '=', id)
    .where(sql<boolean>`category <> 'other'`)
    .execute();
  return { items, next: null };
}

function isAt(place: Place, { propertyId, roomId }: NewRequest): boolean {
  return (
    (propertyId ?? place.propertyId) === place.propertyId &&
    (roomId ?? place.roomId) === place.roomId
  );
}

/** Where the fault is, if the caller may report one there. */
export async function placeOf(context: Reporter, request: NewRequest): Promise<Place> {
  const { propertyId, roomId } = request;
  if (context.caller.role === 'worker') {
    const ownRoom = await findRoom(context);
    if (ownRoom && isAt(ownRoom, request)) return ownRoom;
    throw refuse(ownRoom ? 'faultOnlyOwnRoom' : 'faultNeedsBed');
  }
  if (roomId) {
    const room = await findRoom(context, roomId);
    if (room && isAt(room, request)) return room;
    throw refuse('faultPlaceNotYours', { field: 'roomId' });
  }
  if (!propertyId) throw refuse('required', { field: 'propertyId' });
  await context.db
    .selectFrom('properties')
    .select('id')
    .where('id', '=', propertyId)
    .where(isOpenProperty(context))
    .executeTakeFirstOrThrow(() => refuse('faultPlaceNotYours', { field: 'propertyId' }));
  return { propertyId, roomId: null };
}
