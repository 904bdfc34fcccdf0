import type { Address, Id, Language, User } from '@housing/domain';
import type { Selectable, Updateable } from 'kysely';
import type { Work } from '../platform/context';
import type { Tables } from '../platform/database/tables';
import { refuse } from '../platform/refusal';

type UserRow = Selectable<Tables['users']>;

export function addressText({ phone, email }: Address): string {
  return phone ?? email ?? '';
}

export function addressField({ phone }: Address): 'phone' | 'email' {
  return phone ? 'phone' : 'email';
}

export function showUser({ db }: Work, userId: Id): Promise<User> {
  return db
    .selectFrom('users')
    .leftJoin('companies', 'companies.id', 'users.companyId')
    .selectAll('users')
    .select('companies.name as companyName')
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
}

export async function changeUser(
  work: Work,
  userId: Id,
  changes: Updateable<Tables['users']>,
): Promise<User> {
  if (Object.values(changes).some((value) => value !== undefined)) {
    await work.db.updateTable('users').set(changes).where('id', '=', userId).execute();
  }
  return showUser(work, userId);
}

/** The user at an address, locked; a newcomer is made if there is none. */
export function claimAddress(
  { db, now }: Work,
  address: Address,
  language: Language,
): Promise<UserRow> {
  const column = addressField(address);
  const contact = { [column]: addressText(address) };
  return db
    .insertInto('users')
    .values({ ...contact, role: 'newcomer', language, createdAt: now })
    .onConflict((conflict) => conflict.column(column).doUpdateSet(contact))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Gives a role to whoever has this address, unless they already have one. */
export async function enrol(
  work: Work,
  address: Address,
  account: Updateable<Tables['users']>,
): Promise<Id> {
  const user = await claimAddress(work, address, 'ar');
  if (user.role !== 'newcomer' || !user.isActive) {
    throw refuse('addressTaken', { field: addressField(address) });
  }
  await changeUser(work, user.id, account);
  return user.id;
}
