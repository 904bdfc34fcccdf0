import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { json, text } from 'node:stream/consumers';
import { accountCalls, serviceCalls } from '@housing/domain';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { Client } from '../testing/client';

let folder: string;
let children: ChildProcess[];

beforeEach(() => {
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'worker-housing-'));
  children = [];
});
afterEach(() => {
  for (const child of children) child.kill('SIGKILL');
  fs.rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
});

function start(args: string[], settings = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts', ...args], {
    env: { PATH: process.env.PATH, DATA_DIR: folder, PORT: '0', ...settings },
  });
  children.push(child);
  return child;
}

async function run(args: string[], settings = {}) {
  const child = start(args, settings);
  const [error, [code]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  return { code, error };
}

async function serve(settings: object) {
  const child = start(['serve'], settings);
  const [line] = await once(child.stdout, 'data');
  return { child, client: new Client(/http:\S+/.exec(String(line))![0]) };
}

it('refuses to serve without a way to send codes, or with a wrong setting', async () => {
  expect(await run(['serve'])).toMatchObject({
    code: 1,
    error: expect.stringContaining('SMTP_URL'),
  });
  expect((await run(['demo'], { PORT: 'eighty' })).error).toContain('PORT');
});

it('serves real data to the first lead, alone on its folder, and keeps it through a kill', async () => {
  const webhook = http.createServer().listen(0, '127.0.0.1').unref();
  await once(webhook, 'listening');
  const settings = {
    SMS_WEBHOOK_URL: `http://127.0.0.1:${(webhook.address() as AddressInfo).port}`,
  };
  const phone = '+966501234567';
  expect((await run(['add-staff', '--name', 'Fahad', '--phone', '0501234567'])).code).toBe(0);
  expect((await run(['demo'])).error).toContain('holds real data');

  const { child, client } = await serve(settings);
  expect((await run(['serve'], settings)).error).toContain('in use');
  expect((await client.refusal(serviceCalls.signInAsSample, { account: 'staff' })).status).toBe(
    404,
  );

  const delivery = once(webhook, 'request');
  await client.call(accountCalls.requestCode, { phone });
  const [request, response] = await delivery;
  const message = (await json(request)) as { to: string; text: string };
  response.end();
  expect(message.to).toBe(phone);
  const code = /\d{6}/.exec(message.text)![0];
  const { token } = await client.call(accountCalls.verifyCode, { phone, code });

  child.kill('SIGKILL');
  await once(child, 'exit');
  const restarted = await serve(settings);
  const lead = await new Client(restarted.client.url, token).call(accountCalls.showProfile);
  expect(lead).toMatchObject({ role: 'staff', isLead: true });
  restarted.child.kill('SIGTERM');
  expect(await once(restarted.child, 'exit')).toEqual([0, null]);
  webhook.close();
}, 300_000);
