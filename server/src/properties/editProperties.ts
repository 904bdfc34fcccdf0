import {
  isEditable,
  inLabelOrder,
  labelOrder,
  MAX_PROPERTY_ROOMS,
  roomsOf,
  searchLabelOf,
  type Id,
  type PropertyFields,
  type RoomGroup,
  type RoomPlan,
} from '@housing/domain';
import { sql } from 'kysely';
import type { Context, Work } from '../platform/context';
import { anyId, tableOf } from '../platform/database/expressions';
import { once } from '../platform/idempotency';
import { refuse } from '../platform/refusal';
import { findProperty, type StoredProperty } from './access';

/** Every room of the groups, in label order. */
function planRooms(groups: readonly RoomGroup[]): RoomPlan[] {
  if (groups.reduce((sum, group) => sum + group.roomCount, 0) > MAX_PROPERTY_ROOMS) {
    throw refuse('roomsTooMany', { field: 'roomGroups', values: { limit: MAX_PROPERTY_ROOMS } });
  }
  const rooms = new Map<string, RoomPlan>();
  groups.forEach((group, index) => {
    for (const room of roomsOf(group)) {
      const order = labelOrder(room.label);
      if (rooms.has(order)) {
        const field = `roomGroups.${index}.firstLabel`;
        throw refuse('roomLabelRepeated', { field, values: { label: room.label } });
      }
      rooms.set(order, room);
    }
  });
  return inLabelOrder(rooms.values(), ({ label }) => label);
}

async function insertRooms({ db }: Work, propertyId: Id, groups: RoomGroup[]): Promise<void> {
  const rooms = tableOf(
    planRooms(groups).map((room, index) => ({
      ...room,
      propertyId,
      searchLabel: searchLabelOf(room.label),
      position: index + 1,
    })),
    {
      propertyId: 'bigint',
      label: 'text',
      searchLabel: 'text',
      position: 'integer',
      bedCount: 'integer',
    },
  );
  await sql`
    with added as (
      insert into rooms (property_id, label, search_label, position, bed_count) ${rooms} returning *
    )
    insert into beds (room_id, property_id, label, position)
    select added.id, property_id, 'B-' || place, place
    from added, generate_series(1, bed_count) as place
    order by added.position, place
  `.execute(db);
}

export async function deleteRooms({ db }: Work, propertyIds: readonly Id[]): Promise<void> {
  await db.deleteFrom('beds').where('propertyId', '=', anyId(propertyIds)).execute();
  await db.deleteFrom('rooms').where('propertyId', '=', anyId(propertyIds)).execute();
}

export function addProperty(
  context: Context<'owner'>,
  { roomGroups, ...details }: PropertyFields,
): Promise<{ id: Id }> {
  return once(context, async (owner) => {
    const added = await owner.db
      .insertInto('properties')
      .values({ ...details, ownerId: owner.caller.userId, status: 'draft', createdAt: owner.now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await insertRooms(owner, added.id, roomGroups);
    return added;
  });
}

export async function lockEditable(owner: Context<'owner'>, id: Id): Promise<StoredProperty> {
  const property = await findProperty(owner, id, { lock: true });
  if (!isEditable(property.status)) throw refuse('propertyNotEditable');
  return property;
}

/** An editable property has never been live, so none of its beds has been used. */
export async function editProperty(
  owner: Context<'owner'>,
  { id, roomGroups, ...details }: PropertyFields & { id: Id },
): Promise<{ id: Id }> {
  await lockEditable(owner, id);
  await owner.db.updateTable('properties').set(details).where('id', '=', id).execute();
  await deleteRooms(owner, [id]);
  await insertRooms(owner, id, roomGroups);
  return { id };
}
