import type { Id } from '@housing/domain';
import { openSession } from '../accounts/sessions';
import { enrolStaff } from '../accounts/staff';
import type { Caller, Work } from '../platform/context';
import { addCompany, addOwner } from '../sample/accounts';
import { Client } from './client';

/** As much of a running server as the builders need. */
export interface Reachable {
  visitor: Client;
  work: () => Work;
}

/** A signed-in client, with the caller that `actingAs` takes. */
export type Actor<C extends Caller = Caller> = Client & { caller: C };

let accountsMade = 0;

export async function signIn<C extends Caller>(server: Reachable, caller: C): Promise<Actor<C>> {
  const { token } = await openSession(server.work(), caller.userId);
  return Object.assign(new Client(server.visitor.url, token), { caller });
}

export async function newCompany(
  server: Reachable,
  name = 'Test Contracting',
): Promise<Actor<Caller<'company'>>> {
  const number = ++accountsMade;
  const caller = await addCompany(server.work(), `manager${number}`, {
    name,
    crNumber: String(1_000_000_000 + number),
    city: 'riyadh',
    contactName: 'Test Manager',
  });
  return signIn(server, caller);
}

export async function newOwner(server: Reachable): Promise<Actor<Caller<'owner'>>> {
  return signIn(server, await addOwner(server.work(), `owner${++accountsMade}`, 'Test Owner'));
}

export async function newStaff(
  server: Reachable,
  { isLead = true } = {},
): Promise<Actor<Caller<'staff'>>> {
  const email = `staff${++accountsMade}@example.com`;
  const userId: Id = await enrolStaff(server.work(), { email, name: 'Test Staff', isLead });
  return signIn(server, { role: 'staff', userId, isLead });
}
