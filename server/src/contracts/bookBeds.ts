import {
  addDays,
  chooseBeds,
  endDateOf,
  MAX_DAYS_AHEAD,
  monthlyTotalOf,
  type CallReply,
  type CheckedInput,
  type contractCalls,
  type ContractDetail,
  type Id,
} from '@housing/domain';
import { sql } from 'kysely';
import type { Context, Work } from '../platform/context';
import { once } from '../platform/idempotency';
import { notFound, refuse } from '../platform/refusal';
import { isListed } from '../properties/access';
import { lockProperties } from '../properties/lockProperties';
import { priceOn } from '../properties/prices';
import { findContract } from './contractQueries';
import { announce, recordEvent } from './history';
import { freezePeriod, requireShownTotal } from './periods';
import { showContract } from './showContract';

type Booking = CheckedInput<typeof contractCalls.book>;

export async function quoteBooking(
  work: Work,
  { propertyId, startDate }: CheckedInput<typeof contractCalls.quote>,
): Promise<CallReply<typeof contractCalls.quote>> {
  const property = await work.db
    .selectFrom('properties')
    .select(isListed(work).as('isOpen'))
    .where('id', '=', propertyId)
    .where('status', 'in', ['live', 'suspended'])
    .executeTakeFirstOrThrow(notFound);
  const range = { first: work.today, last: addDays(work.today, MAX_DAYS_AHEAD) };
  if (startDate < range.first || startDate > range.last) {
    throw refuse('bookingStartOutOfRange', { field: 'startDate', values: range });
  }
  const price = await priceOn(work, propertyId, startDate);
  if (!price || !property.isOpen) throw refuse('bookingPropertyClosed');
  return price;
}

async function pickFreeBeds({ db }: Work, { propertyId, bedCount }: Booking): Promise<Id[]> {
  // NOT IN is hashed once, whatever the planner believes about a table that was just filled.
  const { rows } = await sql<{ beds: Id[] }>`
    select array_agg(id::text order by position) as beds from beds
    where property_id = ${propertyId} and not out_of_service and id not in (
      select bed_id from contract_beds where property_id = ${propertyId} and released_at is null
    )
    group by room_id order by (select position from rooms where rooms.id = room_id)
  `.execute(db);
  const bedIds = chooseBeds(
    rows.map(({ beds }) => beds),
    bedCount,
  );
  if (bedIds.length < bedCount) {
    throw refuse('bedsAvailable', { field: 'bedCount', values: { count: bedIds.length } });
  }
  return bedIds;
}

async function holdBeds(context: Context<'company'>, booking: Booking): Promise<Id> {
  const { db, caller, now } = context;
  const { propertyId, bedCount, startDate, terms } = booking;
  await lockProperties(context, [propertyId]);
  const price = await quoteBooking(context, booking);
  const bedIds = await pickFreeBeds(context, booking);
  requireShownTotal(monthlyTotalOf(price, bedCount), booking.shownTotalHalalas);

  const dates = { startDate, endDate: endDateOf(startDate, terms) };
  const { id } = await db
    .insertInto('contracts')
    .values({
      ...dates,
      companyId: caller.companyId,
      propertyId,
      bedCount,
      status: 'requested',
      requestedAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await freezePeriod(context, id, { ...price, ...dates, terms });
  await sql`
    insert into contract_beds (contract_id, bed_id, property_id, taken_at)
    select ${id}::bigint, unnest(${bedIds}::bigint[]), ${propertyId}::bigint, ${now}::timestamptz
  `.execute(db);
  await recordEvent(context, 'contractEventRequested', [{ id, values: { beds: bedCount } }]);
  await announce(context, [await findContract(context, id)], {
    kind: 'noticeBookingRequested',
    to: ['staff'],
  });
  return id;
}

export async function bookBeds(
  context: Context<'company'>,
  booking: Booking,
): Promise<ContractDetail> {
  return showContract(context, { id: await once(context, (it) => holdBeds(it, booking)) });
}
