import {
  translate,
  type Address,
  type CallReply,
  type colleagueCalls,
  type Id,
  type User,
} from '@housing/domain';
import type { Context, Work } from '../platform/context';
import { once } from '../platform/idempotency';
import { notFound, Refusal, refuse } from '../platform/refusal';
import { lockCompanies } from './lockCompanies';
import { takeRole } from './onboarding';
import { sendInvitation } from './sendInvitation';
import { closeSessionsOf } from './sessions';
import { addressField, addressText, changeUser, showUser } from './users';

function listManagers(
  { db }: Work,
  companyId: Id,
): Promise<Pick<User, 'id' | 'name' | 'phone' | 'email'>[]> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'phone', 'email'])
    .where('companyId', '=', companyId)
    .where('role', '=', 'company')
    .where('isActive', '=', true)
    .orderBy('id')
    .execute();
}

export async function listColleagues(
  context: Context<'company'>,
): Promise<CallReply<typeof colleagueCalls.list>> {
  const { companyId } = context.caller;
  const invitations = await context.db
    .selectFrom('colleagueInvitations')
    .select(['id', 'address'])
    .where('companyId', '=', companyId)
    .orderBy('id')
    .execute();
  return { items: await listManagers(context, companyId), next: null, invitations };
}

/** Says nothing of whether the address has an account elsewhere. */
export function inviteColleague(outer: Context<'company'>, input: Address): Promise<{ id: Id }> {
  return once(outer, async (context) => {
    const { db, caller, language, now } = context;
    const address = addressText(input);
    const field = addressField(input);
    const managers = await listManagers(context, caller.companyId);
    if (managers.some((manager) => manager[field] === address)) {
      throw refuse('alreadyColleague', { field });
    }
    const { companyName } = await showUser(context, caller.userId);
    const text = translate(language, 'colleagueInvited', { company: companyName ?? '' });
    await sendInvitation(context, address, text);
    return db
      .insertInto('colleagueInvitations')
      .values({ companyId: caller.companyId, address, createdAt: now })
      .onConflict((conflict) =>
        conflict.columns(['address', 'companyId']).doUpdateSet({ createdAt: now }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

export async function withdrawInvitation(
  { db, caller }: Context<'company'>,
  { id }: { id: Id },
): Promise<void> {
  await db
    .deleteFrom('colleagueInvitations')
    .where('id', '=', id)
    .where('companyId', '=', caller.companyId)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}

export async function listMyInvitations({ db, caller }: Context): Promise<{
  items: { id: Id; companyId: Id; companyName: string }[];
  next: null;
}> {
  const items = await db
    .selectFrom('users')
    .innerJoin('colleagueInvitations as invitations', (join) =>
      join.on((eb) => eb('invitations.address', '=', eb.fn.coalesce('users.phone', 'users.email'))),
    )
    .innerJoin('companies', 'companies.id', 'invitations.companyId')
    .select(['invitations.id', 'invitations.companyId', 'companies.name as companyName'])
    .where('users.id', '=', caller.userId)
    .orderBy('invitations.id')
    .execute();
  return { items, next: null };
}

export async function acceptInvitation(
  outer: Context,
  { id, name }: { id: Id; name: string },
): Promise<User> {
  await once(outer, async (context) => {
    const { items } = await listMyInvitations(context);
    if (!items.some((invitation) => invitation.id === id)) throw notFound();
    const { companyId } = await context.db
      .deleteFrom('colleagueInvitations')
      .where('id', '=', id)
      .returning('companyId')
      .executeTakeFirstOrThrow(notFound);
    await takeRole(context, { role: 'company', name, companyId });
    return companyId;
  });
  return showUser(outer, outer.caller.userId);
}

export async function removeColleague(
  context: Context<'company'>,
  { id }: { id: Id },
): Promise<void> {
  const { db, caller } = context;
  if (id === caller.userId) throw refuse('cannotRemoveSelf');
  await lockCompanies(context, [caller.companyId]);
  const managerIds = (await listManagers(context, caller.companyId)).map((manager) => manager.id);
  // Two managers removing each other at once must not leave the company with none.
  if (!managerIds.includes(caller.userId)) throw new Refusal(401, 'signedOut');
  if (!managerIds.includes(id)) throw notFound();

  await changeUser(context, id, { role: 'newcomer', companyId: null });
  await closeSessionsOf(context, [id]);
  await db.deleteFrom('notices').where('userId', '=', id).execute();
  await db
    .updateTable('companies')
    .set({ contactUserId: caller.userId })
    .where('id', '=', caller.companyId)
    .where('contactUserId', '=', id)
    .execute();
}
