import type { accountCalls, CheckedInput, Id, User } from '@housing/domain';
import type { Context } from '../platform/context';
import { once } from '../platform/idempotency';
import { Refusal, refuse } from '../platform/refusal';
import { showUser } from './users';

/** A role is chosen once, even by two requests at the same moment. */
export async function takeRole(
  { db, caller }: Context,
  choice: { role: 'company' | 'owner'; name: string; companyId?: Id },
): Promise<void> {
  await db
    .updateTable('users')
    .set(choice)
    .where('id', '=', caller.userId)
    .where('role', '=', 'newcomer')
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal(403, 'wrongRole'));
}

export async function onboardCompany(
  context: Context,
  { contactName, ...company }: CheckedInput<typeof accountCalls.onboardCompany>,
): Promise<User> {
  await once(context, async (first) => {
    const { id } = await first.db
      .insertInto('companies')
      .values({ ...company, contactUserId: first.caller.userId, createdAt: first.now })
      .onConflict((conflict) => conflict.column('crNumber').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => refuse('crNumberTaken', { field: 'crNumber' }));
    await takeRole(first, { role: 'company', name: contactName, companyId: id });
    return id;
  });
  return showUser(context, context.caller.userId);
}

export async function onboardOwner(context: Context, { name }: { name: string }): Promise<User> {
  await once(context, async (first) => {
    await takeRole(first, { role: 'owner', name });
    return first.caller.userId;
  });
  return showUser(context, context.caller.userId);
}
