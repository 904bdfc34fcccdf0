import { unitCalls, type Id } from '@housing/domain';
import type { Account } from './standIn';

/** The sample property that has exactly ten free beds at 500 + 50 SAR. */
export async function tenBedProperty(company: Account): Promise<{ id: Id; name: string }> {
  const { items } = await company.call(unitCalls.list, {});
  const unit = items.find(({ freeBeds }) => freeBeds === 10);
  if (!unit) throw new Error('No sample property has ten free beds.');
  return unit;
}
