import type { WorkerFilter } from '@housing/domain';
import type { Context } from '../platform/context';
import { type Download, XLSX_TYPE } from '../platform/http/route';
import { matchingWorkers } from './matchingWorkers';
import { rosterTasks } from './roster/readInBackground';
import { workerColumns } from './workerQueries';

export async function exportWorkers(
  manager: Context<'company'>,
  filter: WorkerFilter,
): Promise<Download> {
  const { matching } = await matchingWorkers(manager, filter);
  const workers = await matching
    .select(workerColumns)
    .orderBy('searchName')
    .orderBy('id')
    .execute();
  return {
    contentType: XLSX_TYPE,
    filename: `workers-${manager.today}.xlsx`,
    bytes: await rosterTasks.run('write', workers, manager.language),
  };
}
