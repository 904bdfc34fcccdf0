import type { Id, WorkerFilter } from '@housing/domain';
import type { ScreenTable } from '@/navigation/params';
import { AddWorkerScreen } from './AddWorkerScreen';
import { EditWorkerScreen } from './EditWorkerScreen';
import { ImportWorkersScreen } from './ImportWorkersScreen';
import { WorkerDetailScreen } from './WorkerDetailScreen';
import { WorkersScreen } from './WorkersScreen';

declare module '@/navigation/params' {
  interface ScreenParams {
    Workers: Pick<WorkerFilter, 'status' | 'propertyId'> | undefined;
    WorkerDetail: { id: Id };
    AddWorker: undefined;
    EditWorker: { id: Id };
    ImportWorkers: undefined;
  }
}

export const workerScreens = {
  Workers: WorkersScreen,
  WorkerDetail: WorkerDetailScreen,
  AddWorker: AddWorkerScreen,
  EditWorker: EditWorkerScreen,
  ImportWorkers: ImportWorkersScreen,
} satisfies ScreenTable;
