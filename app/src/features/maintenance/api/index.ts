import { jobCalls, requestCalls, staffCalls } from '@housing/domain';
import { defineMutation, definePagedQuery, defineQuery } from '@/store';

export const POLLED = { pollSeconds: 15 };
const keptOffline = { keptOffline: true };

export const useRequests = definePagedQuery(requestCalls.list, keptOffline);
export const useRequest = defineQuery(requestCalls.show);
export const useReopenRequest = defineMutation(requestCalls.reopen);
export const useFaultPlaces = defineQuery(requestCalls.places, keptOffline);
export const useFaultRooms = defineQuery(requestCalls.rooms, keptOffline);
export const useReportedFaults = defineQuery(requestCalls.reported);
export const useFaultFigures = definePagedQuery(requestCalls.figures);

export const useJobs = definePagedQuery(jobCalls.list);
export const useJobIds = defineMutation(jobCalls.listIds);
export const useAssignees = definePagedQuery(staffCalls.list);
export const useAssignJobs = defineMutation(jobCalls.assign);
export const useStartJobs = defineMutation(jobCalls.start);
export const useResolveJobs = defineMutation(jobCalls.resolve);
