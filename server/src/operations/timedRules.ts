import { forgetExpiredSignIns } from '../accounts/sessions';
import { lapseRequests } from '../contracts/answerRequests';
import { warnOfEnds } from '../contracts/warnOfEnds';
import { closeResolvedRequests, tellLeadsOfOverdueJobs } from '../maintenance/deadlines';
import { forgetExpiredRecords } from '../platform/expiry';
import type { TimedRule } from '../platform/sweep';
import { endContractsAndReturnBeds } from './endContracts';
import { watchLicences } from './watchLicences';

/** Everything that happens because time has passed, in the order in which the sweep applies it. */
export const timedRules: TimedRule[] = [
  lapseRequests,
  watchLicences,
  endContractsAndReturnBeds,
  warnOfEnds,
  tellLeadsOfOverdueJobs,
  closeResolvedRequests,
  forgetExpiredSignIns,
  forgetExpiredRecords,
];
