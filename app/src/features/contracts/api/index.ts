import { contractCalls } from '@housing/domain';
import { defineMutation, definePagedQuery, defineQuery } from '@/store';

export const useQuote = defineQuery(contractCalls.quote);
export const useContracts = definePagedQuery(contractCalls.list);
export const useContract = defineQuery(contractCalls.show);
export const useBook = defineMutation(contractCalls.book);
export const useApprove = defineMutation(contractCalls.approve);
export const useReject = defineMutation(contractCalls.reject);
export const useCancel = defineMutation(contractCalls.cancel);
export const useUndoCancel = defineMutation(contractCalls.undoCancel);
export const useWithdraw = defineMutation(contractCalls.withdraw);
export const useRenew = defineMutation(contractCalls.renew);
export const useGiveBackCall = defineMutation(contractCalls.giveBack);
export const useUndoGiveBack = defineMutation(contractCalls.undoGiveBack);
