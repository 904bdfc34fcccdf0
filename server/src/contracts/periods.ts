import type { ContractPeriod, Id } from '@housing/domain';
import type { Work } from '../platform/context';
import { refuse } from '../platform/refusal';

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
