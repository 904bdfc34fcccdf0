import {
  languageSchema,
  translate,
  type CallReply,
  type CheckedInput,
  type inviteCalls,
} from '@housing/domain';
import { lockCompanies } from '../../accounts/lockCompanies';
import { closeSessionsOf } from '../../accounts/sessions';
import type { Context } from '../../platform/context';
import { spend, type Limit } from '../../platform/limits';
import { notFound, refuse } from '../../platform/refusal';
import { queueMessages } from '../../platform/senders/outbox';
import { inviteExpiry, newInviteCode, storeInvites } from './codes';

const TEXTS_PER_COMPANY: Limit = { name: 'invite texts per company', max: 200, minutes: 24 * 60 };

/** A retry makes another code, because none is kept in clear to be given again. */
export async function inviteWorker(
  manager: Context<'company'>,
  { id, send }: CheckedInput<typeof inviteCalls.invite>,
): Promise<CallReply<typeof inviteCalls.invite>> {
  const { db, caller, language } = manager;
  await lockCompanies(manager, [caller.companyId]);
  const { name, phone, userId } = await db
    .selectFrom('workers')
    .select(['name', 'phone', 'userId'])
    .where('id', '=', id)
    .where('companyId', '=', caller.companyId)
    .where('archivedAt', 'is', null)
    .executeTakeFirstOrThrow(notFound);

  const code = newInviteCode();
  await storeInvites(manager, [{ workerId: id, code }]);
  if (userId) await closeSessionsOf(manager, [userId]);

  // The worker has not chosen a language yet.
  const message = languageSchema.options
    .map((each) => translate(each, 'inviteMessage', { name, code }))
    .join('\n');
  if (send) {
    if (!phone) throw refuse('inviteNoPhone');
    await spend(manager, TEXTS_PER_COMPANY, caller.companyId);
    await queueMessages(manager, [{ address: phone, language, text: message }]);
  }
  return { code, message, expiresAt: inviteExpiry(manager) };
}
