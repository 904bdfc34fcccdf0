import { deletionCalls } from '@housing/domain';
import { route } from '../../platform/http/route';
import { completeDeletion } from './erase';
import { listDeletions, nameSuccessor, requestDeletion } from './queue';

export const deletionRoutes = [
  route(deletionCalls.request, requestDeletion),
  route(deletionCalls.list, listDeletions),
  route(deletionCalls.nameSuccessor, nameSuccessor),
  route(deletionCalls.complete, completeDeletion),
];
