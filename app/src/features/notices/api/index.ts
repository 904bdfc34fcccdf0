import { noticeCalls } from '@housing/domain';
import { defineMutation, definePagedQuery, defineQuery } from '@/store';

export const useNotices = definePagedQuery(noticeCalls.list);
export const useNoticePage = defineQuery(noticeCalls.list);
export const useMarkRead = defineMutation(noticeCalls.markRead);
