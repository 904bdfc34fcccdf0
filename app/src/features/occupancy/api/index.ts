import { occupancyCalls, workerCalls } from '@housing/domain';
import { defineDownload, defineMutation, definePagedQuery, defineQuery } from '@/store';

export const useRecordChecks = defineMutation(occupancyCalls.record);
export const useSites = definePagedQuery(occupancyCalls.listSites);
export const useCrews = defineQuery(occupancyCalls.listCrews);
export const useWorkerIds = defineQuery(workerCalls.listIds);
export const useOccupancyNow = defineQuery(occupancyCalls.now);
export const useDailyOccupancy = defineQuery(occupancyCalls.daily);
export const useBookedProperties = defineQuery(occupancyCalls.listProperties);
export const useCheckEvents = definePagedQuery(occupancyCalls.listEvents);
export const useEventsExport = defineDownload(occupancyCalls.exportEvents);
