import { inviteCalls } from '@housing/domain';
import { route } from '../../platform/http/route';
import { inviteWorker } from './inviteWorker';
import { joinByInvite } from './joinByInvite';
import { showHome } from './showHome';
import { planSlips, printSlips } from './slips';

export const inviteRoutes = [
  route(inviteCalls.join, joinByInvite, { ownTransaction: true }),
  route(inviteCalls.invite, inviteWorker),
  route(inviteCalls.planSlips, planSlips),
  route(inviteCalls.printSlips, printSlips, { ownTransaction: true }),
  route(inviteCalls.showHome, showHome),
];
