import fs from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { accountCalls, occupancyCalls, workerCalls } from '@housing/domain';
import { describe, expect, it, vi } from 'vitest';
import { newCompany } from '../../testing/accounts';
import { Client } from '../../testing/client';
import { otherService } from '../../testing/otherService';
import { useTestServer } from '../../testing/testServer';
import { addWorkers } from '../../testing/workers';
import { privateLogger } from '../logging';

const server = useTestServer();

describe('the API', () => {
  it('sends its security headers, refusals included, in under 450 bytes', async () => {
    for (const client of [await newCompany(server), server.visitor]) {
      const { headers } = await client.send(occupancyCalls.now);
      expect(Object.fromEntries(headers)).toMatchObject({
        'cache-control': 'no-store',
        'content-security-policy': expect.stringContaining("default-src 'none'"),
        'x-content-type-options': 'nosniff',
      });
      expect([...headers].map((pair) => pair.join(': ')).join('\r\n').length).toBeLessThan(450);
    }
  });

  it('compresses a long reply', async () => {
    const company = await newCompany(server);
    await addWorkers(server, company, 40);
    const reply = await company.send(workerCalls.list);
    expect(reply.headers.get('content-encoding')).toBe('gzip');
    expect(await reply.json()).toMatchObject({ total: 40 });
  });

  it.each([
    ['AR-sa', 'يُرجى'],
    ['ur-PK, ar;q=0.8, en;q=0.5', 'يُرجى'],
    ['es-AR', 'Please'],
  ])('answers Accept-Language: %s in a language that it has', async (asked, word) => {
    const reply = await server.http.inject({ url: '/me', headers: { 'accept-language': asked } });
    expect(reply.json().message).toContain(word);
  });

  it.each([
    ['/nothing-here', 404, 'notFound'],
    ['/workers/%zz', 400, 'requestUnreadable'],
  ])('refuses the address %s in its usual form', async (url, status, code) => {
    const reply = await fetch(server.visitor.url + url);
    expect([reply.status, await reply.json()]).toEqual([
      status,
      { code, message: expect.any(String) },
    ]);
  });
});

it('serves the web app compressed, keeping hashed files for a year and its page never', async () => {
  const script = `index-${'0f'.repeat(16)}.js`;
  const webFolder = server.filesFolder;
  await fs.writeFile(path.join(webFolder, 'index.html'), 'the page');
  await fs.writeFile(path.join(webFolder, script), 'the script');
  await fs.writeFile(path.join(webFolder, `${script}.gz`), gzipSync('the script'));
  const { url } = (await otherService(server, { webFolder })).visitor;

  for (const address of ['/', '/app', '/app/workers/12']) {
    const page = await fetch(url + address);
    expect([page.status, await page.text()]).toEqual([200, 'the page']);
    expect(Object.fromEntries(page.headers)).toMatchObject({
      'cache-control': 'no-cache',
      'content-security-policy': expect.stringContaining("script-src 'self'"),
      'x-frame-options': 'SAMEORIGIN',
    });
  }
  const { headers } = await fetch(`${url}/app/${script}`);
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  expect((await fetch(`${url}/app/old-${script}`)).status).toBe(404);
});

it.each([
  ['', "connect-src 'self' data: blob:;"],
  [
    'https://key@errors.example.com/7',
    "connect-src 'self' data: blob: https://errors.example.com;",
  ],
])('lets a web app built with the DSN "%s" reach only itself and that', async (dsn, policy) => {
  vi.stubEnv('EXPO_PUBLIC_SENTRY_DSN', dsn);
  await fs.writeFile(path.join(server.filesFolder, 'index.html'), 'the page');
  const { url } = (await otherService(server, { webFolder: server.filesFolder })).visitor;
  const { headers } = await fetch(`${url}/app/`);
  expect(`${headers.get('content-security-policy')};`).toContain(policy);
});

it('logs each request and fault without anything that the caller sent', async () => {
  const lines: string[] = [];
  const phone = '+966501234567';
  const { visitor, courier, http } = await otherService(server, {
    logger: { ...privateLogger, stream: { write: (line) => void lines.push(line) } },
    sender: { send: ({ to, text }) => Promise.reject(new Error(`${to} refused:\n    at ${text}`)) },
  });
  const company = new Client(visitor.url, (await newCompany(server)).token);
  await visitor.call(accountCalls.requestCode, { phone });
  await courier.deliver();
  await company.call(workerCalls.list, { search: 'Rafiq' });
  await company.refusal(workerCalls.show, { id: '2345678901' });
  await fetch(`${visitor.url}/sara@example.com`);

  const { pool } = server.database;
  await pool.query('alter table workers add constraint broken check (false)');
  const worker = { name: 'Rafiq', idNumber: '2345678901', nationality: 'BD', phone };
  await company.refusal(workerCalls.add, { ...worker, gender: 'male' });
  await pool.query('alter table workers drop constraint broken');
  await http.close();

  const ms = expect.any(Number);
  expect(lines.map((line) => JSON.parse(line))).toEqual(
    expect.arrayContaining(
      [
        { method: 'GET', route: '/workers', status: 200, role: 'company', ms },
        { method: 'GET', route: '/workers/:id', status: 404, role: 'company', ms },
        { method: 'POST', route: '/workers', status: 500 },
        { route: '/workers', err: expect.objectContaining({ message: '23514 broken' }) },
        { msg: 'message not sent' },
      ].map((line) => expect.objectContaining(line)),
    ),
  );
  expect(lines.filter((line) => line.includes('"msg":"request"'))).toHaveLength(5);
  for (const secret of [phone, 'Your Worker', 'Rafiq', '2345678901', 'sara@', company.token]) {
    expect(lines.join()).not.toContain(secret);
  }
});
