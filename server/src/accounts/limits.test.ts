import { accountCalls, addMinutes, colleagueCalls, inviteCalls, type Call } from '@housing/domain';
import { describe, expect, it } from 'vitest';
import { newCompany } from '../testing/accounts';
import { Client } from '../testing/client';
import { housedCrew } from '../testing/housing';
import { otherService } from '../testing/otherService';
import { at, useTestServer } from '../testing/testServer';
import { addWorkers } from '../testing/workers';
import { newInviteCode, storeInvites } from '../workers/invites/codes';

const server = useTestServer();
const { requestCode } = accountCalls;
const phone = '+966501234567';
const [HOME, CAMP, ELSEWHERE] = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];

/** The status of a call handed straight to the server, as if from this client address. */
async function from(remoteAddress: string, call: Call, payload: object, via: any = {}) {
  const { http = server.http, headers } = via;
  const request = { method: call.method, url: call.path, payload, remoteAddress, headers };
  return (await http.inject(request)).statusCode;
}

/** How many calls in a row are let through before the first 429. */
async function allowed(send: (n: number) => Promise<number>) {
  let count = 0;
  while (count < 300 && (await send(count)) !== 429) count++;
  return count;
}

const anyone = (n: number) => ({ email: `person${n}@example.com` });

describe('one-time codes', () => {
  it('go to an address 5 times an hour and 8 a day for one client, and 15 a day in all', async () => {
    const askFrom = (client: string) => allowed(() => from(client, requestCode, { phone }));
    expect([await askFrom(ELSEWHERE), await askFrom(CAMP)]).toEqual([5, 5]);
    server.setClock(at('07-01 10:00'));
    expect([await askFrom(ELSEWHERE), await askFrom(HOME)]).toEqual([3, 2]);

    const refused = await server.visitor.send(requestCode, { phone });
    expect(refused.headers.get('retry-after')).toBe(String(23 * 3600));
    expect(await refused.json()).toMatchObject({ message: expect.stringContaining('wait 23 h') });
    server.setClock(at('07-02 09:00'));
    expect(await askFrom(HOME)).toBe(5);
  });

  it('cannot be spoiled by a stranger who keeps guessing', async () => {
    const guess = () => from(ELSEWHERE, accountCalls.verifyCode, { phone, code: '000000' });
    expect(await allowed(guess)).toBe(25);
    await from(HOME, requestCode, { phone });
    for (let n = 0; n < 5; n++) await guess();
    const [code] = /\d{6}/.exec((await server.outbox())[0]!.text)!;
    expect(await from(HOME, accountCalls.verifyCode, { phone, code })).toBe(200);
  });

  it('are given to a client 60 times an hour and 200 a day, a whole IPv6 /64 being one', async () => {
    const counts = [];
    for (const hour of [10, 11, 12, 13]) {
      server.setClock(at(`07-01 ${hour}:00`));
      counts.push(await allowed((n) => from(`2001:db8::${hour}:${n}`, requestCode, anyone(n))));
    }
    expect(counts).toEqual([60, 60, 60, 20]);
    expect(await from('2001:db8:0:1::1', requestCode, { phone })).toBe(200);
  });

  it('are counted by X-Forwarded-For only when it comes from a trusted proxy', async () => {
    const { http } = await otherService(server, { trustProxy: HOME });
    const askThrough = (proxy: string, address: object) =>
      allowed((n) =>
        from(proxy, requestCode, address, {
          http,
          headers: { 'x-forwarded-for': `198.51.100.${n}` },
        }),
      );
    expect(await askThrough(HOME, anyone(1))).toBe(15);
    expect(await askThrough(ELSEWHERE, anyone(2))).toBe(5);
  });
});

describe('invite codes', () => {
  const guess = (client: string) => from(client, inviteCalls.join, { code: 'AAAAAAAA' });

  async function slips(count: number) {
    const workerIds = await addWorkers(server, await newCompany(server), count);
    const invites = workerIds.map((workerId) => ({ workerId, code: newInviteCode() }));
    await storeInvites(server.work(), invites);
    return invites.map(({ code }) => ({ code }));
  }

  it('can be guessed at 100 times, even all at once, and then not even rightly', async () => {
    const [slip] = await slips(1);
    const statuses = await Promise.all(Array.from({ length: 120 }, () => guess(ELSEWHERE)));
    expect(statuses.filter((status) => status === 422)).toHaveLength(100);
    expect(await from(ELSEWHERE, inviteCalls.join, slip!)).toBe(429);
    expect(await from(HOME, inviteCalls.join, slip!)).toBe(200);
  });

  it('can be guessed at 2,000 times a day', async () => {
    await guess(ELSEWHERE);
    await server.database.db.updateTable('rateLimits').set({ count: 1990 }).execute();
    server.setClock(at('07-01 10:00'));
    expect(await allowed(() => guess(ELSEWHERE))).toBe(10);
  });

  it('let 650 workers behind one router join in a quarter of an hour, each after a typo', async () => {
    const waiting = await slips(650);
    const statuses = new Set<number>();
    while (waiting.length > 0) {
      const join = async (slip: object) => {
        await guess(CAMP);
        statuses.add(await from(CAMP, inviteCalls.join, slip));
      };
      await Promise.all(waiting.splice(0, 65).map(join));
      server.setClock(addMinutes(server.work().now, 1));
    }
    expect([...statuses]).toEqual([200]);
  });
});

describe('invitations', () => {
  it('stop at 20 a day for a company whose booking staff have not yet approved', async () => {
    const company = await newCompany(server);
    const invite = async (n: number) =>
      (await company.send(colleagueCalls.invite, anyone(n))).status;
    expect(await allowed(invite)).toBe(20);
    const [id = ''] = await addWorkers(server, company, 1, { phone });
    expect((await company.refusal(inviteCalls.invite, { id, send: true })).message).toContain('20');

    await housedCrew(server, company, 1);
    const text = async () => (await company.send(inviteCalls.invite, { id, send: true })).status;
    expect(await allowed(text)).toBe(50);
  });
});

describe('the daily cap', () => {
  it('keeps four fifths for customers, and does not tell strangers who they are', async () => {
    const customer = await newCompany(server);
    await housedCrew(server, customer, 1);
    const { email } = await customer.call(accountCalls.showProfile);
    const upstart = await newCompany(server);
    await server.outbox();
    await server.database.db.deleteFrom('rateLimits').execute();

    const { visitor, outbox } = await otherService(server, { messagesPerDay: 10 });
    for (let n = 0; n < 12; n++) expect(await visitor.call(requestCode, anyone(n))).toEqual({});
    await new Client(visitor.url, upstart.token).call(colleagueCalls.invite, { phone });
    expect(await outbox()).toHaveLength(2);
    await visitor.call(requestCode, { email: email! });
    expect((await outbox()).at(-1)!.to).toBe(email);

    server.setClock(at('07-01 12:00'));
    const manager = new Client(visitor.url, customer.token);
    for (let n = 0; n < 9; n++) await manager.call(colleagueCalls.invite, anyone(n));
    expect(await outbox()).toHaveLength(10);
    server.setClock(at('07-02 09:00'));
    expect(await outbox()).toHaveLength(12);
  });
});
