import { contractCalls } from '@housing/domain';
import { route, type Route } from '../platform/http/route';
import { approveRequest, rejectRequest } from './answerRequests';
import { bookBeds, quoteBooking } from './bookBeds';
import { cancelContract, undoCancellation } from './cancelContract';
import { giveBackBeds, undoGiveBack } from './giveBackBeds';
import { listContracts } from './listContracts';
import { renewContract } from './renewContract';
import { showContract } from './showContract';

export const contractRoutes: Route[] = [
  route(contractCalls.quote, quoteBooking),
  route(contractCalls.book, bookBeds),
  route(contractCalls.list, listContracts),
  route(contractCalls.show, showContract),
  route(contractCalls.approve, approveRequest),
  route(contractCalls.reject, rejectRequest),
  route(contractCalls.cancel, cancelContract),
  route(contractCalls.undoCancel, undoCancellation),
  route(contractCalls.renew, renewContract),
  route(contractCalls.giveBack, giveBackBeds),
  route(contractCalls.undoGiveBack, undoGiveBack),
];
