import { propertyCalls, ratingCalls, unitCalls } from '@housing/domain';
import { defineMutation, definePagedQuery, defineQuery } from '@/store';

export const useUnits = definePagedQuery(unitCalls.list);
export const useUnit = defineQuery(unitCalls.show);
export const useRatings = definePagedQuery(ratingCalls.list);
export const useOwnRating = defineQuery(ratingCalls.showOwn);
export const useRateUnit = defineMutation(ratingCalls.rate);
export const useProperties = definePagedQuery(propertyCalls.list);
export const useProperty = defineQuery(propertyCalls.show);
export const useAddProperty = defineMutation(propertyCalls.add);
export const useEditProperty = defineMutation(propertyCalls.edit);
export const useAddPropertyPhoto = defineMutation(propertyCalls.addPhoto);
export const useRemovePropertyPhoto = defineMutation(propertyCalls.removePhoto);
export const useSubmitProperty = defineMutation(propertyCalls.submit);
export const useRenewLicence = defineMutation(propertyCalls.renewLicence);
export const useApproveProperty = defineMutation(propertyCalls.approve);
export const useRejectProperty = defineMutation(propertyCalls.reject);
export const useSetPrice = defineMutation(propertyCalls.setPrice);
