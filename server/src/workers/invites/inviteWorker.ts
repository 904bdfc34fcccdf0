import {
  languageSchema,
  translate,
  type CallReply,
  type CheckedInput,
  type inviteCalls,
} from '@housing/domain';
import { lockCompanies } from '../../accounts/lockCompanies';
import { sendInvitation } from '../../accounts/sendInvitation';
import { closeSessionsOf } from '../../accounts/sessions';
import type { Context } from '../../platform/context';
import { notFound, refuse } from '../../platform/refusal';
import { inviteExpiry, newInviteCode, storeInvites } from './codes';

/** A retry makes another code, because none is kept in clear to be given again. */
export async function inviteWorker(
  manager: Context<'company'>,
  { id, send }: CheckedInput<typeof inviteCalls.invite>,
): Promise<CallReply<typeof inviteCalls.invite>> {
  const { db, caller } = manager;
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
    await sendInvitation(manager, phone, message);
  }
  return { code, message, expiresAt: inviteExpiry(manager) };
}
