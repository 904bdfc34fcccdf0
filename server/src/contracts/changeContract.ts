import type { ContractAction, ContractDetail, Id } from '@housing/domain';
import { sql } from 'kysely';
import { lockCompanies } from '../accounts/lockCompanies';
import type { Work } from '../platform/context';
import { anyId } from '../platform/database/expressions';
import { once } from '../platform/idempotency';
import { lockProperties } from '../properties/lockProperties';
import { requireAllowed } from './contractActions';
import { findContract, readContracts, type Contract, type Party } from './contractQueries';
import { showContract } from './showContract';

type Parties = Pick<Contract, 'id' | 'companyId' | 'propertyId'>;

/** Takes every lock that a change to these contracts needs, and reads them again under it. */
export async function lockContracts(
  work: Work,
  contracts: readonly Parties[],
): Promise<Contract[]> {
  if (contracts.length === 0) return [];
  const idsOf = (key: keyof Parties): Id[] => contracts.map((contract) => contract[key]);
  await lockCompanies(work, idsOf('companyId'));
  await lockProperties(work, idsOf('propertyId'));
  return readContracts(work, [sql`contracts.id = ${anyId(idsOf('id'))}`]);
}

/** Applies an action once, under lock and only if the contract allows it, then shows the result. */
export async function changeContract(
  outer: Party,
  id: Id,
  action: ContractAction,
  apply: (context: Party, contract: Contract) => Promise<void>,
): Promise<ContractDetail> {
  await once(outer, async (context) => {
    for (const contract of await lockContracts(context, [await findContract(context, id)])) {
      requireAllowed(action, contract);
      await apply(context, contract);
    }
    return id;
  });
  return showContract(outer, { id });
}

/** Closes contracts for good and frees their beds. Their assignments must be closed already. */
export async function closeContracts(
  { db, now }: Work,
  contracts: readonly Contract[],
  outcome: { status: 'ended' | 'cancelled' } | { status: 'rejected'; rejectReason: string },
): Promise<void> {
  const ids = anyId(contracts.map(({ id }) => id));
  await db.updateTable('contracts').set(outcome).where('id', '=', ids).execute();
  await db
    .updateTable('contractBeds')
    .set({ releasedAt: now, leavesOn: null })
    .where('contractId', '=', ids)
    .where('releasedAt', 'is', null)
    .execute();
}
