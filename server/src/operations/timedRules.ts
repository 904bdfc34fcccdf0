import { forgetExpiredSignIns } from '../accounts/sessions';
import { forgetExpiredRecords } from '../platform/expiry';
import type { TimedRule } from '../platform/sweep';

/** Everything that happens because time has passed, in the order in which the sweep applies it. */
export const timedRules: TimedRule[] = [forgetExpiredSignIns, forgetExpiredRecords];
