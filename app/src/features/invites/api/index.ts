import { inviteCalls } from '@housing/domain';
import { defineMutation, defineQuery } from '@/store';

const changesNoData = { changesData: false };

export const useJoin = defineMutation(inviteCalls.join, changesNoData);
export const useInvite = defineMutation(inviteCalls.invite, changesNoData);
export const usePlanSlips = defineMutation(inviteCalls.planSlips, changesNoData);
export const usePrintSlips = defineMutation(inviteCalls.printSlips);
export const useWorkerHome = defineQuery(inviteCalls.showHome, { keptOffline: true });
