import {
  addDays,
  groupRooms,
  idSchema,
  LICENCE_WARNING_DAYS,
  type CallReply,
  type CheckedInput,
  type Id,
  type Property,
  type propertyCalls,
  type PropertyRow,
} from '@housing/domain';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Context, Work } from '../platform/context';
import { countWhere } from '../platform/database/expressions';
import { readCursor, toPage } from '../platform/database/paging';
import type { Tables } from '../platform/database/tables';
import { isVisibleTo } from './access';
import { describeProperty, SUMMARY_COLUMNS } from './describeProperty';

type Manager = Context<'owner' | 'staff'>;

export function needsNewLicence({ today }: Work): RawBuilder<boolean> {
  const horizon = addDays(today, LICENCE_WARNING_DAYS);
  return sql`(status in ('live', 'suspended') and licence_expiry <= ${horizon})`;
}

const awaitsReview = sql<boolean>`(status = 'review' or renewal_no is not null)`;

const bookedBeds = sql<number>`(
  select coalesce(sum(bed_count), 0)::int from contracts
  where property_id = properties.id and is_active
)`;
const occupiedBeds = sql<number>`(
  select coalesce(sum(people), 0)::int from contracts join head_counts on contract_id = id
  where property_id = properties.id and is_active and presence = 'in'
)`;
const openRequests = sql<number>`(
  select count(*)::int from maintenance_requests
  where property_id = properties.id and resolved_at is null
)`;

function rowsFor(manager: Manager): SelectQueryBuilder<Tables, 'properties', PropertyRow> {
  return manager.db
    .selectFrom('properties')
    .select([...SUMMARY_COLUMNS, 'status', 'renewalNo', 'renewalExpiry'])
    .select([
      bookedBeds.as('bookedBeds'),
      occupiedBeds.as('occupiedBeds'),
      openRequests.as('openRequests'),
    ])
    .where(isVisibleTo(manager));
}

export async function listProperties(
  manager: Manager,
  input: CheckedInput<typeof propertyCalls.list>,
): Promise<CallReply<typeof propertyCalls.list>> {
  const inQueue = { review: awaitsReview, licence: needsNewLicence(manager) };
  const before = readCursor(input, idSchema);
  let query = rowsFor(manager);
  if (input.queue) query = query.where(inQueue[input.queue]);
  if (before) query = query.where('id', '<', before);
  const rows = await query
    .orderBy('id', 'desc')
    .limit(input.limit + 1)
    .execute();
  const queues = await manager.db
    .selectFrom('properties')
    .select([countWhere(inQueue.review).as('review'), countWhere(inQueue.licence).as('licence')])
    .where(isVisibleTo(manager))
    .executeTakeFirstOrThrow();
  return { ...toPage(rows, input, ({ id }) => id), queues };
}

export async function showProperty(manager: Manager, { id }: { id: Id }): Promise<Property> {
  const description = await describeProperty(manager, id);
  const row = await rowsFor(manager)
    .select('rejectReason')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const rooms = await manager.db
    .selectFrom('rooms')
    .select(['label', 'bedCount'])
    .where('propertyId', '=', id)
    .orderBy('position')
    .execute();
  return { ...description, ...row, roomGroups: groupRooms(rooms) };
}
