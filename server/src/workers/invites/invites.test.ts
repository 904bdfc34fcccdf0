import { assignmentCalls, INVITE_ALPHABET, inviteCalls, workerCalls } from '@housing/domain';
import { describe, expect, test } from 'vitest';
import { newCompany } from '../../testing/accounts';
import { Client } from '../../testing/client';
import { housedCrew } from '../../testing/housing';
import { signInWorker } from '../../testing/invites';
import { at, useTestServer } from '../../testing/testServer';
import { addWorkers } from '../../testing/workers';

const server = useTestServer();
const { join, invite, planSlips, printSlips, showHome } = inviteCalls;

async function invitedWorker(phone: string | null = null) {
  const company = await newCompany(server);
  const [id = ''] = await addWorkers(server, company, 1, { name: 'Rafiq Islam', phone });
  return { company, id, code: (await company.call(invite, { id })).code };
}

async function joinOn(installId: string, code: string) {
  const { token } = await server.visitor.call(join, { code, installId });
  return new Client(server.visitor.url, token);
}

describe('an invite code', () => {
  test('is read in lower case, with spaces and Arabic digits, and is not stored in clear', async () => {
    const { code } = await invitedWorker();
    expect(code).toMatch(new RegExp(`^[${INVITE_ALPHABET}]{8}$`));
    const stored = await server.database.db.selectFrom('invites').selectAll().execute();
    expect(JSON.stringify(stored)).not.toContain(code);
    const typed = [...code.toLowerCase()]
      .map((sign) => '٠١٢٣٤٥٦٧٨٩'[Number(sign)] ?? sign)
      .join(' ');
    const home = await (await joinOn('A', typed)).call(showHome);
    expect(home).toEqual({ name: 'Rafiq Islam', companyName: 'Test Contracting', stay: null });
  });

  test('works once without an install, and for ten minutes with one', async () => {
    const first = await invitedWorker();
    await server.visitor.call(join, { code: first.code });
    expect((await server.visitor.refusal(join, { code: first.code })).code).toBe('inviteCodeWrong');
    const { code } = await invitedWorker();
    await joinOn('A', code);
    await server.travelTo(at('07-01 09:09'));
    await joinOn('A', code);
    await server.travelTo(at('07-01 09:10'));
    expect((await server.visitor.refusal(join, { code, installId: 'A' })).status).toBe(422);
  });

  test('is retried on phone A, refused on B, and a new one moves the worker to B', async () => {
    const company = await newCompany(server);
    const id = (await housedCrew(server, company, 1)).workerIds[0]!;
    const { code } = await company.call(invite, { id });
    await joinOn('A', code);
    await server.travelTo(at('07-01 09:05'));
    const phoneA = await joinOn('A', code);
    const home = await phoneA.call(showHome);
    expect(home.stay).toMatchObject({ startDate: '2027-07-01', certificate: null });
    expect((await server.visitor.refusal(join, { code, installId: 'B' })).status).toBe(422);

    const phoneB = await joinOn('B', (await company.call(invite, { id })).code);
    expect((await phoneA.refusal(showHome)).status).toBe(401);
    expect(await phoneB.call(showHome)).toEqual(home);
  });

  test('lasts fourteen days', async () => {
    const [early, late] = [await invitedWorker(), await invitedWorker()];
    await server.travelTo(at('07-15 08:59:59'));
    await joinOn('A', early.code);
    await server.travelTo(at('07-15 09:00'));
    expect((await server.visitor.refusal(join, { code: late.code })).code).toBe('inviteCodeWrong');
  });

  test('is texted to a worker with a phone; a refused text keeps the old code', async () => {
    const { company, id } = await invitedWorker('+966501234567');
    const { code } = await company.call(invite, { id, send: true });
    expect(await server.outbox()).toMatchObject([{ text: expect.stringContaining(code) }]);
    const other = await invitedWorker();
    expect((await other.company.refusal(invite, { id: other.id, send: true })).code).toBe(
      'inviteNoPhone',
    );
    expect((await company.refusal(invite, { id: other.id })).status).toBe(404);
    await joinOn('A', other.code);
  });
});

test(
  'slips skip those who are signed in and the workers of others',
  { timeout: 60_000 },
  async () => {
    const { company, id, code } = await invitedWorker();
    const [joinedId = ''] = await addWorkers(server, company, 1);
    const joined = await signInWorker(server, company, joinedId);
    const stranger = await invitedWorker();
    const workerIds = [id, joinedId, stranger.id];
    expect(await company.call(planSlips, { workerIds })).toEqual({
      done: [{ workerId: id }],
      skipped: [
        { workerId: joinedId, reason: 'inviteSignedIn', name: expect.any(String) },
        { workerId: stranger.id, reason: 'notFound' },
      ],
    });
    expect((await company.call(printSlips, { workerIds })).toString('latin1', 0, 5)).toBe('%PDF-');
    expect((await server.visitor.refusal(join, { code })).code).toBe('inviteCodeWrong');
    expect((await joined.send(showHome)).status).toBe(200);
    await joinOn('A', stranger.code);
    expect((await company.refusal(printSlips, { workerIds: [joinedId] })).code).toBe(
      'inviteNobody',
    );
  },
);

test('a worker who left and is restored needs a new code, and gets a slip', async () => {
  const { company, id, code } = await invitedWorker();
  const phone = await joinOn('A', code);
  await company.call(assignmentCalls.markLeft, { workerIds: [id] });
  const worker = await company.call(workerCalls.show, { id });
  await company.call(workerCalls.add, { ...worker, restore: true });

  expect((await company.call(planSlips, { workerIds: [id] })).skipped).toEqual([]);
  expect((await phone.refusal(showHome)).status).toBe(401);
  expect((await server.visitor.refusal(join, { code, installId: 'A' })).code).toBe(
    'inviteCodeWrong',
  );
});
