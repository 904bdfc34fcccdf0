import type { CallReply, CheckedInput, Id, workerCalls, WorkerDetail } from '@housing/domain';
import { lockCompanies } from '../accounts/lockCompanies';
import type { Context } from '../platform/context';
import { anyId } from '../platform/database/expressions';
import { once } from '../platform/idempotency';
import { type Refusal, refuse } from '../platform/refusal';
import { nameSkipped } from './nameSkipped';
import { showWorker } from './showWorker';
import { findByIdNumber, insertWorkers, type StoredWorker, updateWorkers } from './storeWorkers';

type Manager = Context<'company'>;

async function lockAndFindHolder(
  manager: Manager,
  idNumber: string,
): Promise<StoredWorker | undefined> {
  const { companyId } = manager.caller;
  await lockCompanies(manager, [companyId]);
  return (await findByIdNumber(manager, companyId, [idNumber])).get(idNumber);
}

function idNumberTaken({ name, archived }: StoredWorker): Refusal {
  return refuse(archived ? 'workerArchived' : 'workerIdTaken', {
    field: 'idNumber',
    values: { name },
  });
}

export async function addWorker(
  outer: Manager,
  { restore, ...fields }: CheckedInput<typeof workerCalls.add>,
): Promise<WorkerDetail> {
  const id = await once(outer, async (manager) => {
    const holder = await lockAndFindHolder(manager, fields.idNumber);
    if (!holder) return (await insertWorkers(manager, manager.caller.companyId, [fields]))[0] as Id;
    if (!holder.archived || !restore) throw idNumberTaken(holder);
    const kept = {
      id: holder.id,
      phone: fields.phone ?? holder.phone,
      crew: fields.crew ?? holder.crew,
    };
    await updateWorkers(manager, [{ ...fields, ...kept }], { restore });
    return holder.id;
  });
  return showWorker(outer, { id });
}

export async function editWorker(
  manager: Manager,
  edit: CheckedInput<typeof workerCalls.edit>,
): Promise<WorkerDetail> {
  const holder = await lockAndFindHolder(manager, edit.idNumber);
  const worker = await showWorker(manager, edit);
  if (holder && holder.id !== edit.id) throw idNumberTaken(holder);
  if (worker.bed && edit.gender !== worker.gender) {
    throw refuse('genderFixedWhileHoused', { field: 'gender' });
  }
  await updateWorkers(manager, [edit], { restore: false });
  return showWorker(manager, edit);
}

export async function setCrew(
  manager: Manager,
  { workerIds, crew }: CheckedInput<typeof workerCalls.setCrew>,
): Promise<CallReply<typeof workerCalls.setCrew>> {
  const { db, caller } = manager;
  await lockCompanies(manager, [caller.companyId]);
  const done = await db
    .updateTable('workers')
    .set({ crew })
    .where('id', '=', anyId(workerIds))
    .where('companyId', '=', caller.companyId)
    .where('archivedAt', 'is', null)
    .returning('id as workerId')
    .execute();
  const doneIds = new Set(done.map(({ workerId }) => workerId));
  const skipped = workerIds
    .filter((id) => !doneIds.has(id))
    .map((workerId) => ({ workerId, reason: 'workerNotListed' as const }));
  return nameSkipped(manager, { done, skipped });
}
