import type { Context } from '../platform/context';
import { DAY_MINUTES, spend, type Limit } from '../platform/limits';
import { queueMessages, requireChannelTo } from '../platform/senders/outbox';
import { isVetted } from './isVetted';

const PER_COMPANY: Limit = {
  name: 'invitations per company',
  max: 1000,
  minutes: DAY_MINUTES,
  message: 'tooManyInvitations',
};
const PER_NEW_COMPANY: Limit = { ...PER_COMPANY, max: 20 };
/** Enough for a foreman whose phone the whole crew shares. */
const PER_ADDRESS: Limit = { name: 'invitations per address', max: 50, minutes: DAY_MINUTES };

/** Sends a company's invitation to a colleague or a worker, within the company's daily limits. */
export async function sendInvitation(
  manager: Context<'company'>,
  address: string,
  text: string,
): Promise<void> {
  const { caller, language } = manager;
  requireChannelTo(manager, address);
  const limit = (await isVetted(manager, caller.userId)) ? PER_COMPANY : PER_NEW_COMPANY;
  await spend(manager, limit, caller.companyId);
  await spend(manager, PER_ADDRESS, `${caller.companyId} ${address}`);
  await queueMessages(manager, [{ address, language, text, sentFor: caller.userId }]);
}
