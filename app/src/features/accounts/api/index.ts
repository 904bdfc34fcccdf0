import { accountCalls, colleagueCalls, serviceCalls, staffCalls } from '@housing/domain';
import { defineMutation, definePagedQuery, defineQuery } from '@/store';

const changesNoData = { changesData: false };

export const useHealth = defineQuery(serviceCalls.health);
export const useSampleSignIn = defineMutation(serviceCalls.signInAsSample, changesNoData);
export const useRequestCode = defineMutation(accountCalls.requestCode, changesNoData);
export const useVerifyCode = defineMutation(accountCalls.verifyCode, changesNoData);
export const useChangePreferences = defineMutation(accountCalls.changePreferences, changesNoData);
export const useOnboardCompany = defineMutation(accountCalls.onboardCompany, changesNoData);
export const useOnboardOwner = defineMutation(accountCalls.onboardOwner, changesNoData);

export const useColleagues = defineQuery(colleagueCalls.list);
export const useInviteColleague = defineMutation(colleagueCalls.invite);
export const useWithdrawInvitation = defineMutation(colleagueCalls.withdrawInvitation);
export const useRemoveColleague = defineMutation(colleagueCalls.remove);
export const useMyInvitations = defineQuery(colleagueCalls.listMyInvitations);
export const useAcceptInvitation = defineMutation(colleagueCalls.acceptInvitation, changesNoData);

export const useStaff = definePagedQuery(staffCalls.list);
export const useAddStaff = defineMutation(staffCalls.add);
export const useChangeStaff = defineMutation(staffCalls.change);
