import { accountCalls, addHours, type Address } from '@housing/domain';
import { describe, expect, it } from 'vitest';
import { newCompany } from '../testing/accounts';
import { Client } from '../testing/client';
import { at, useTestServer } from '../testing/testServer';

const server = useTestServer();
const phone = '+966521234567';
const company = {
  name: 'Acme',
  crNumber: '7001234567',
  city: 'riyadh',
  contactName: 'Sara',
} as const;

async function codeFor(address: Address): Promise<string> {
  await server.visitor.call(accountCalls.requestCode, address);
  return /\d{6}/.exec((await server.outbox()).at(-1)!.text)![0];
}

async function signUp(address: Address): Promise<Client> {
  const code = await codeFor(address);
  const { token } = await server.visitor.call(accountCalls.verifyCode, { ...address, code });
  return new Client(server.visitor.url, token);
}

describe('one-time codes', () => {
  it('reads a phone and a code typed in Arabic or Persian digits, and signs up a newcomer', async () => {
    const code = await codeFor({ phone: '\u200f٠٥٢ ١٢٣ ٤٥٦٧' });
    expect((await server.outbox())[0]!.to).toBe(phone);
    const persian = code.replace(/\d/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'[Number(digit)]!);
    const session = await server.visitor.call(accountCalls.verifyCode, { phone, code: persian });
    expect(session.user).toMatchObject({ role: 'newcomer', phone });
  });

  it('leaves no code or token in clear, and gives none in a reply', async () => {
    expect(await server.visitor.call(accountCalls.requestCode, { phone })).toEqual({});
    const code = /\d{6}/.exec((await server.outbox())[0]!.text)![0];
    const { db } = server.database;
    expect(await db.selectFrom('outbox').selectAll().execute()).toEqual([]);
    const stored = await db.selectFrom('signInCodes').selectAll().executeTakeFirstOrThrow();
    expect(stored.codeHash).not.toContain(code);
    const { token } = await server.visitor.call(accountCalls.verifyCode, { phone, code });
    expect(JSON.stringify(await db.selectFrom('sessions').selectAll().execute())).not.toContain(
      token,
    );
  });

  it('works once', async () => {
    const code = await codeFor({ phone });
    await server.visitor.call(accountCalls.verifyCode, { phone, code });
    const again = await server.visitor.refusal(accountCalls.verifyCode, { phone, code });
    expect(again).toMatchObject({ status: 422, code: 'codeWrong' });
  });

  it('lapses after five minutes', async () => {
    const code = await codeFor({ phone });
    await server.travelTo(at('07-01 09:05'));
    const late = await server.visitor.refusal(accountCalls.verifyCode, { phone, code });
    expect(late.code).toBe('codeWrong');
  });

  it.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong tries answers the right code with %i', async (tries, status) => {
    const code = await codeFor({ phone });
    const wrong = code === '000000' ? '111111' : '000000';
    for (let n = 0; n < tries; n++) {
      await server.visitor.refusal(accountCalls.verifyCode, { phone, code: wrong });
    }
    expect((await server.visitor.send(accountCalls.verifyCode, { phone, code })).status).toBe(
      status,
    );
  });

  it("names a wrong field in the caller's language", async () => {
    const refusal = await server.visitor.refusal(
      accountCalls.requestCode,
      { phone: '0112345678' },
      { language: 'ar' },
    );
    expect(refusal.status).toBe(422);
    expect(refusal.fields!.phone).toContain('رقم جوال');
  });
});

describe('sessions', () => {
  it('last 90 days from their last use', async () => {
    const manager = await newCompany(server);
    const used = addHours(at('07-01'), 89 * 24);
    server.setClock(used);
    await manager.call(accountCalls.showProfile);
    server.setClock(addHours(used, 89 * 24));
    await manager.call(accountCalls.showProfile);
    server.setClock(addHours(used, 179 * 24));
    expect((await manager.refusal(accountCalls.showProfile)).status).toBe(401);
  });

  it('end one device at a time on signing out', async () => {
    const [first, second] = [await signUp({ phone }), await signUp({ phone })];
    await first.call(accountCalls.signOut);
    expect((await first.refusal(accountCalls.showProfile)).status).toBe(401);
    expect((await second.call(accountCalls.showProfile)).phone).toBe(phone);
  });
});

describe('onboarding', () => {
  it('registers one company, however often the same request arrives', async () => {
    const client = await signUp({ email: 'Sara@Example.com ' });
    const send = () => client.call(accountCalls.onboardCompany, company, { idempotencyKey: 'k' });
    const [first, second] = await Promise.all([send(), send()]);
    expect(first).toMatchObject({
      role: 'company',
      companyName: 'Acme',
      email: 'sara@example.com',
    });
    expect(second).toEqual(first);

    const other = { ...company, crNumber: '1010101010' };
    const reused = await client.refusal(accountCalls.onboardCompany, other, {
      idempotencyKey: 'k',
    });
    expect(reused.code).toBe('keyReused');
    expect((await client.refusal(accountCalls.onboardCompany, other)).status).toBe(403);
    expect(await server.database.db.selectFrom('companies').select('id').execute()).toHaveLength(1);
  });

  it('never joins an existing company through its CR number', async () => {
    await (await signUp({ phone })).call(accountCalls.onboardCompany, company);
    const second = await signUp({ email: 'other@example.com' });
    const refusal = await second.refusal(accountCalls.onboardCompany, {
      ...company,
      crNumber: '٧٠٠١٢٣٤٥٦٧',
    });
    expect(refusal.fields!.crNumber).toContain('already registered');
    expect((await second.call(accountCalls.showProfile)).role).toBe('newcomer');
  });
});
