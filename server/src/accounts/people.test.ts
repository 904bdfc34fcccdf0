import { accountCalls, colleagueCalls, staffCalls } from '@housing/domain';
import { expect, it } from 'vitest';
import { newCompany, newStaff, signIn } from '../testing/accounts';
import { useTestServer } from '../testing/testServer';
import { claimAddress } from './users';

const server = useTestServer();

async function newcomer(email: string) {
  const { id } = await claimAddress(server.work(), { email }, 'en');
  return signIn(server, { role: 'newcomer', userId: id });
}

it('lets only the invited address join a company, and signs a removed colleague out', async () => {
  const manager = await newCompany(server);
  const { id } = await manager.call(colleagueCalls.invite, { email: 'huda@example.com' });
  const acceptance = { id, name: 'Huda' };
  const stranger = await newcomer('other@example.com');
  expect((await stranger.refusal(colleagueCalls.acceptInvitation, acceptance)).status).toBe(404);

  const colleague = await newcomer('huda@example.com');
  const joined = await colleague.call(colleagueCalls.acceptInvitation, acceptance);
  expect(joined.companyId).toBe(manager.caller.companyId);
  const rival = await newCompany(server);
  expect((await rival.refusal(colleagueCalls.remove, { id: joined.id })).status).toBe(404);

  await manager.call(colleagueCalls.remove, { id: joined.id });
  expect((await colleague.refusal(accountCalls.showProfile)).status).toBe(401);
  expect((await manager.call(colleagueCalls.list)).items).toHaveLength(1);
});

it('lets leads alone manage staff, and keeps the last lead', async () => {
  const lead = await newStaff(server);
  const member = await newStaff(server, { isLead: false });
  const disableLead = { id: lead.caller.userId, disabled: true };
  expect((await member.refusal(staffCalls.change, disableLead)).status).toBe(403);
  expect((await lead.refusal(staffCalls.change, disableLead)).code).toBe('lastLead');

  await lead.call(staffCalls.change, { id: member.caller.userId, isLead: true });
  await member.call(staffCalls.change, disableLead);
  expect((await lead.refusal(accountCalls.showProfile)).status).toBe(401);
});
