import type { Id, WorkerDetail } from '@housing/domain';
import type { Context } from '../platform/context';
import { notFound } from '../platform/refusal';
import { bedOfAssignment, workerColumns } from './workerQueries';

export async function showWorker(
  { db, caller }: Context<'company' | 'staff'>,
  { id }: { id: Id },
): Promise<WorkerDetail> {
  const worker = await db
    .selectFrom('workers')
    .select([...workerColumns, 'companyId'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!worker || (caller.role === 'company' && worker.companyId !== caller.companyId)) {
    throw notFound();
  }
  const stays = await db
    .selectFrom('assignments')
    .select(['id', 'assignedAt as from', 'endedAt as to', bedOfAssignment.as('bed')])
    .where('workerId', '=', id)
    .orderBy('id', 'desc')
    .execute();
  return { ...worker, history: stays.map(({ bed, ...stay }) => ({ ...bed, ...stay })) };
}
