import type { Id } from '@housing/domain';
import type { Caller } from '../platform/context';
import { inviteAndJoin } from '../sample/invites';
import type { Actor, Reachable } from './accounts';
import { Client } from './client';

export async function signInWorker(
  server: Reachable,
  company: { caller: Caller<'company'> },
  workerId: Id,
): Promise<Actor<Caller<'worker'>>> {
  const { token, caller } = await inviteAndJoin(server.work(), company.caller, workerId);
  return Object.assign(new Client(server.visitor.url, token), { caller });
}
