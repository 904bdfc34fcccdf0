import { rosterCalls, workerCalls } from '@housing/domain';
import { route } from '../platform/http/route';
import { addWorker, editWorker, setCrew } from './editWorkers';
import { exportWorkers } from './exportWorkers';
import { importWorkers } from './importWorkers';
import { inviteRoutes } from './invites/routes';
import { countWorkers, listWorkerIds, listWorkers } from './listWorkers';
import { showWorker } from './showWorker';

export const workerRoutes = [
  route(workerCalls.list, listWorkers),
  route(workerCalls.listIds, listWorkerIds),
  route(workerCalls.count, countWorkers),
  route(workerCalls.export, exportWorkers),
  route(workerCalls.show, showWorker),
  route(workerCalls.add, addWorker),
  route(workerCalls.edit, editWorker),
  route(workerCalls.setCrew, setCrew),
  ...inviteRoutes,

  route(
    rosterCalls.importFile,
    (manager, input) => importWorkers(manager, input.file.bytes, input),
    { ownTransaction: true },
  ),
  route(rosterCalls.importText, (manager, input) => importWorkers(manager, input.text, input), {
    ownTransaction: true,
  }),
];
