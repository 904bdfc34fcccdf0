import type { Day, Id, MessageCode, Skipped, Sleeper } from '@housing/domain';
import { sql } from 'kysely';
import { lockCompanies } from '../accounts/lockCompanies';
import type { Context, Work } from '../platform/context';
import { anyId } from '../platform/database/expressions';
import { notFound } from '../platform/refusal';
import { companyInScope } from '../workers/workerQueries';

/** Whoever may change a company's assignments. */
export type Assigner = Context<'company' | 'staff'>;

/** A worker, with the bed they have now. */
export interface Lodger extends Sleeper {
  id: Id;
  name: string;
  hasLeft: boolean;
  bed: { id: Id; propertyId: Id; startDate: Day } | null;
}

interface CompanyClues {
  companyId?: Id;
  contractId?: Id;
  workerIds?: readonly Id[];
}

/** A manager's own company. Staff act for the one that their input points to. */
export async function companyOf({ db, caller }: Assigner, clues: CompanyClues): Promise<Id> {
  const { companyId, contractId, workerIds } = clues;
  const ids = contractId ? [contractId] : workerIds;
  if (caller.role === 'company' || companyId || !ids) return companyInScope(caller, companyId);
  const found = await db
    .selectFrom(contractId ? 'contracts' : 'workers')
    .select('companyId')
    .where('id', '=', anyId(ids))
    .orderBy('id')
    .limit(1)
    .executeTakeFirstOrThrow(notFound);
  return found.companyId;
}

export async function lockCompanyOf(assigner: Assigner, clues: CompanyClues): Promise<Id> {
  const companyId = await companyOf(assigner, clues);
  await lockCompanies(assigner, [companyId]);
  return companyId;
}

/** For staff who act on the workers of several companies at once. Gives the companies. */
export async function lockEmployers(work: Work, workerIds: Id[]): Promise<Id[]> {
  const employers = await work.db
    .selectFrom('workers')
    .select('companyId')
    .distinct()
    .where('id', '=', anyId(workerIds))
    .execute();
  const companyIds = employers.map(({ companyId }) => companyId);
  await lockCompanies(work, companyIds);
  return companyIds;
}

const presentBed = sql<Lodger['bed']>`(
  select json_build_object(
    'id', bed_id::text,
    'propertyId', property_id::text,
    'startDate', (select start_date from contracts where id = contract_id)
  )
  from assignments where worker_id = workers.id and ended_at is null
)`;

/** These workers of the company or, without ids, all of them. */
export function findLodgers({ db }: Work, companyId: Id, ids?: readonly Id[]): Promise<Lodger[]> {
  return db
    .selectFrom('workers')
    .select(['id', 'name', 'gender', 'crew', 'nationality'])
    .select([sql<boolean>`archived_at is not null`.as('hasLeft'), presentBed.as('bed')])
    .where('companyId', '=', companyId)
    .where((eb) => (ids ? eb('id', '=', anyId(ids)) : eb('archivedAt', 'is', null)))
    .orderBy('id')
    .execute();
}

/** Splits a selection into those whom a call can serve, and the rest with the reason. */
export function sortOut(
  workerIds: readonly Id[],
  lodgers: readonly Lodger[],
  objection: (lodger: Lodger) => MessageCode | undefined,
): { ready: Lodger[]; skipped: Skipped[] } {
  const byId = new Map(lodgers.map((lodger) => [lodger.id, lodger]));
  const ready: Lodger[] = [];
  const skipped: Skipped[] = [];
  for (const workerId of workerIds) {
    const lodger = byId.get(workerId);
    const reason = lodger && (lodger.hasLeft ? 'workerHasLeft' : objection(lodger));
    if (lodger && !reason) ready.push(lodger);
    else skipped.push({ workerId, reason: reason ?? 'workerNotListed' });
  }
  return { ready, skipped };
}
