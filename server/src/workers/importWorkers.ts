import type { Id, ImportOptions, ImportOutcome, ImportReport } from '@housing/domain';
import { lockCompanies } from '../accounts/lockCompanies';
import type { Context } from '../platform/context';
import { once } from '../platform/idempotency';
import { type ImportPlan, planImport, type PlannedWorker } from './planImport';
import { readInBackground } from './roster/readInBackground';
import type { Roster } from './roster/readRoster';
import { findByIdNumber, insertWorkers, updateWorkers } from './storeWorkers';

type Manager = Context<'company'>;

async function planFor(
  manager: Manager,
  roster: Roster,
  options: ImportOptions,
): Promise<ImportPlan> {
  const idNumbers = roster.accepted.map(({ worker }) => worker.idNumber);
  const known = await findByIdNumber(manager, manager.caller.companyId, idNumbers);
  return planImport(roster, known, options, manager.language);
}

/** Writes the plan and gives each new worker in it their id. */
async function carryOut(manager: Manager, workers: PlannedWorker[]): Promise<void> {
  const added = workers.filter(({ outcome }) => outcome === 'new');
  const edited = workers.filter(({ outcome }) => outcome === 'changed' || outcome === 'restored');
  await updateWorkers(manager, edited as (PlannedWorker & { id: Id })[], { restore: true });
  const ids = await insertWorkers(manager, manager.caller.companyId, added);
  added.forEach((worker, index) => (worker.id = ids[index] ?? null));
}

async function save(outer: Manager, roster: Roster, options: ImportOptions): Promise<ImportPlan> {
  let plan: ImportPlan | undefined;
  const outcomes = await once(outer, async (manager): Promise<Record<Id, ImportOutcome>> => {
    await lockCompanies(manager, [manager.caller.companyId]);
    plan = await planFor(manager, roster, options);
    await carryOut(manager, plan.workers);
    return Object.fromEntries(plan.workers.map(({ id, outcome }) => [id, outcome]));
  });
  if (plan) return plan;
  // A replay finds everyone already saved, and tells what the first request did to each.
  plan = await planFor(outer, roster, options);
  const workers = plan.workers.flatMap((worker) => {
    const outcome = worker.id && outcomes[worker.id];
    return outcome ? { ...worker, outcome, changes: [] } : [];
  });
  return { ...plan, workers };
}

/** The list is read before any transaction opens, so a slow file holds no connection. */
export async function importWorkers(
  manager: Manager,
  source: Uint8Array | string,
  options: ImportOptions,
): Promise<ImportReport> {
  const roster = await readInBackground(source, manager.language);
  const plan = await (options.dryRun ? planFor : save)(manager, roster, options);
  return {
    ...plan,
    columns: roster.columns,
    workers: plan.workers.filter(({ outcome }) => outcome !== 'archived'),
    archived: plan.workers.filter(({ outcome }) => outcome === 'archived'),
  };
}
