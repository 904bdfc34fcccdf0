import {
  perBedPrice,
  type CheckedInput,
  type Day,
  type Id,
  type Price,
  type propertyCalls,
} from '@housing/domain';
import type { Context, Work } from '../platform/context';
import { refuse } from '../platform/refusal';
import { findProperty } from './access';

const PRICE_COLUMNS = ['bedRateHalalas', 'fees', 'perBedHalalas'] as const;

export function priceOn({ db }: Work, propertyId: Id, day: Day): Promise<Price | undefined> {
  return db
    .selectFrom('prices')
    .select(PRICE_COLUMNS)
    .where('propertyId', '=', propertyId)
    .where('effectiveFrom', '<=', day)
    .orderBy('effectiveFrom', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function comingPrices(work: Work, id: Id): Promise<(Price & { effectiveFrom: Day })[]> {
  return work.db
    .selectFrom('prices')
    .select([...PRICE_COLUMNS, 'effectiveFrom'])
    .where('propertyId', '=', id)
    .where('effectiveFrom', '>', work.today)
    .orderBy('effectiveFrom')
    .execute();
}

/** Contracts keep their own copy of a price, so none of them changes. */
export async function setPrice(
  staff: Context<'staff'>,
  { id, effectiveFrom, bedRateHalalas, fees }: CheckedInput<typeof propertyCalls.setPrice>,
): Promise<void> {
  await findProperty(staff, id, { lock: true });
  if (effectiveFrom < staff.today) throw refuse('priceInPast', { field: 'effectiveFrom' });
  const price = {
    bedRateHalalas,
    fees: JSON.stringify(fees),
    perBedHalalas: perBedPrice(bedRateHalalas, fees),
  };
  await staff.db
    .insertInto('prices')
    .values({ propertyId: id, effectiveFrom, ...price })
    .onConflict((conflict) => conflict.columns(['propertyId', 'effectiveFrom']).doUpdateSet(price))
    .execute();
}

export async function removePrice(
  staff: Context<'staff'>,
  { id, effectiveFrom }: CheckedInput<typeof propertyCalls.removePrice>,
): Promise<void> {
  await findProperty(staff, id, { lock: true });
  if (effectiveFrom <= staff.today) throw refuse('priceAlreadyApplies');
  await staff.db
    .deleteFrom('prices')
    .where((eb) => eb.and({ propertyId: id, effectiveFrom }))
    .execute();
}
