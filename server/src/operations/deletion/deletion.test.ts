import { accountCalls, deletionCalls, noticeCalls } from '@housing/domain';
import { expect, it } from 'vitest';
import { newCompany, newStaff } from '../../testing/accounts';
import { useTestServer } from '../../testing/testServer';

const server = useTestServer();

async function everythingStored() {
  const { rows } = await server.database.pool.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const dump = rows
    .map(({ tablename }) => `select t::text from ${tablename} t`)
    .join(' union all ');
  return JSON.stringify((await server.database.pool.query(dump)).rows);
}

it('closes a sole manager at once, asks for a successor, and erases them on completion', async () => {
  const [manager, staff] = [await newCompany(server, 'Kept Contracting'), await newStaff(server)];
  const { id, email, name } = await manager.call(accountCalls.showProfile);
  await manager.call(deletionCalls.request);
  expect((await manager.refusal(accountCalls.showProfile)).status).toBe(401);
  expect((await staff.call(noticeCalls.list)).items).toMatchObject([{ kind: 'successorNeeded' }]);
  expect((await staff.call(deletionCalls.list)).items).toMatchObject([
    { id, dueOn: '2027-07-31', needsSuccessor: true },
  ]);

  await staff.call(deletionCalls.nameSuccessor, { id, name: 'Huda', email: 'huda@example.com' });
  expect((await staff.call(deletionCalls.list)).items[0]!.needsSuccessor).toBe(false);
  expect(await everythingStored()).toContain(email);
  await staff.call(deletionCalls.complete, { id });
  const stored = await everythingStored();
  expect([email!, name, 'Kept Contracting'].map((text) => stored.includes(text))).toEqual([
    false,
    false,
    true,
  ]);
  expect((await staff.call(deletionCalls.list)).items).toEqual([]);
});

it('erases nobody who has not asked, and keeps the last lead', async () => {
  const [manager, lead] = [await newCompany(server), await newStaff(server)];
  const refusal = await lead.refusal(deletionCalls.complete, { id: manager.caller.userId });
  expect(refusal.status).toBe(404);
  expect((await lead.refusal(deletionCalls.request)).code).toBe('lastLead');
});
