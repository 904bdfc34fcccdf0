import { rosterCalls, workerCalls } from '@housing/domain';
import { defineDownload, defineMutation, definePagedQuery, defineQuery } from '@/store';

export const useWorkers = definePagedQuery(workerCalls.list);
export const useWorkerCounts = defineQuery(workerCalls.count);
export const useWorker = defineQuery(workerCalls.show);
export const useMatchingIds = defineMutation(workerCalls.listIds);
export const useWorkersExport = defineDownload(workerCalls.export);
export const useAddWorker = defineMutation(workerCalls.add);
export const useEditWorker = defineMutation(workerCalls.edit);
export const useSetCrew = defineMutation(workerCalls.setCrew);
export const useImportFile = defineMutation(rosterCalls.importFile);
export const useImportText = defineMutation(rosterCalls.importText);
