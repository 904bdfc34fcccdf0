import { deletionCalls } from '@housing/domain';
import { defineMutation, definePagedQuery } from '@/store';

export const useRequestDeletion = defineMutation(deletionCalls.request, { changesData: false });
export const useDeletions = definePagedQuery(deletionCalls.list);
export const useNameSuccessor = defineMutation(deletionCalls.nameSuccessor);
export const useCompleteDeletion = defineMutation(deletionCalls.complete);
