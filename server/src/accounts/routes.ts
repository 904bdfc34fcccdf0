import { accountCalls, colleagueCalls, staffCalls } from '@housing/domain';
import { route } from '../platform/http/route';
import { requestCode, verifyCode } from './codes';
import {
  acceptInvitation,
  inviteColleague,
  listColleagues,
  listMyInvitations,
  removeColleague,
  withdrawInvitation,
} from './colleagues';
import { onboardCompany, onboardOwner } from './onboarding';
import { closeSession } from './sessions';
import { addStaff, listStaff } from './staff';
import { changeUser, showUser } from './users';

export const accountRoutes = [
  route(accountCalls.requestCode, requestCode),
  route(accountCalls.verifyCode, verifyCode, { ownTransaction: true }),
  route(accountCalls.signOut, closeSession),
  route(accountCalls.showProfile, (context) => showUser(context, context.caller.userId)),
  route(accountCalls.changePreferences, (context, preferences) =>
    changeUser(context, context.caller.userId, preferences),
  ),
  route(accountCalls.onboardCompany, onboardCompany),
  route(accountCalls.onboardOwner, onboardOwner),

  route(colleagueCalls.list, listColleagues),
  route(colleagueCalls.invite, inviteColleague),
  route(colleagueCalls.withdrawInvitation, withdrawInvitation),
  route(colleagueCalls.listMyInvitations, listMyInvitations),
  route(colleagueCalls.acceptInvitation, acceptInvitation),
  route(colleagueCalls.remove, removeColleague),

  route(staffCalls.list, listStaff),
  route(staffCalls.add, addStaff),
];
