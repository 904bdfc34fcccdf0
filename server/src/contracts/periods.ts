import type { ContractPeriod, Day, Id } from '@housing/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Work } from '../platform/context';
import { refuse } from '../platform/refusal';

/** For a row of `contracts`: the price of a bed on this day, or on the contract's nearest. */
export function perBedOn(day: Day): RawBuilder<number> {
  return sql`(
    select per_bed_halalas from contract_periods period
    where contract_id = contracts.id
      and period.start_date <= greatest(contracts.start_date, least(${day}::date, last_day))
    order by period.start_date desc limit 1
  )`;
}

export function requireShownTotal(total: number, shownTotal: number | undefined): void {
  if (shownTotal !== undefined && shownTotal !== total) {
    throw refuse('bookingPriceChanged', { values: { total } });
  }
}

/** Stores a period with its own copy of the price lines, which later prices never touch. */
export async function freezePeriod(
  { db }: Work,
  contractId: Id,
  period: Omit<ContractPeriod, 'bedCount' | 'monthlyTotalHalalas'>,
): Promise<void> {
  const { startDate, endDate, terms, bedRateHalalas, perBedHalalas } = period;
  const fees = JSON.stringify(period.fees);
  await db
    .insertInto('contractPeriods')
    .values({ contractId, startDate, endDate, terms, bedRateHalalas, fees, perBedHalalas })
    .execute();
}
