import { ratingCalls, unitCalls } from '@housing/domain';
import { definePagedQuery, defineQuery } from '@/store';

export const useUnits = definePagedQuery(unitCalls.list);
export const useUnit = defineQuery(unitCalls.show);
export const useRatings = definePagedQuery(ratingCalls.list);
