import { bedMapCalls } from '@housing/domain';
import { defineMutation, definePagedQuery, defineQuery } from '@/store';

export const useMappedProperties = defineQuery(bedMapCalls.listProperties);
export const useBedCounts = defineQuery(bedMapCalls.countBeds);
export const useMapRooms = definePagedQuery(bedMapCalls.listRooms);
export const useRoom = defineQuery(bedMapCalls.showRoom);
export const useTakeOutOfService = defineMutation(bedMapCalls.takeOutOfService);
export const useRestoreBed = defineMutation(bedMapCalls.restore);
export const useReplaceBed = defineMutation(bedMapCalls.replace);
