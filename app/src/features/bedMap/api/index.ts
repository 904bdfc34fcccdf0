import { bedMapCalls } from '@housing/domain';
import { defineMutation, definePagedQuery, defineQuery } from '@/store';

const keptOffline = { keptOffline: true };

export const useMappedProperties = defineQuery(bedMapCalls.listProperties, keptOffline);
export const useBedCounts = defineQuery(bedMapCalls.countBeds, keptOffline);
export const useMapRooms = definePagedQuery(bedMapCalls.listRooms, keptOffline);
export const useRoom = defineQuery(bedMapCalls.showRoom, keptOffline);
export const useTakeOutOfService = defineMutation(bedMapCalls.takeOutOfService);
export const useRestoreBed = defineMutation(bedMapCalls.restore);
export const useReplaceBed = defineMutation(bedMapCalls.replace);
