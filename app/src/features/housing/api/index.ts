import { assignmentCalls } from '@housing/domain';
import { defineMutation, definePagedQuery, defineQuery } from '@/store';

export const useFillBeds = defineMutation(assignmentCalls.fill);
export const useAssignBed = defineMutation(assignmentCalls.assign);
export const useMoveWorkers = defineMutation(assignmentCalls.move);
export const useReleaseBeds = defineMutation(assignmentCalls.release);
export const useMarkLeft = defineMutation(assignmentCalls.markLeft);
export const useBedChoices = definePagedQuery(assignmentCalls.bedChoices);
export const useVacancies = defineQuery(assignmentCalls.vacancies);
