import { once } from 'node:events';
import http from 'node:http';
import { json, text } from 'node:stream/consumers';
import { accountCalls, type Address } from '@housing/domain';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { otherService } from '../../testing/otherService';
import { at, useTestServer } from '../../testing/testServer';
import { createRemoteSender } from './remoteSender';

const server = useTestServer();
const phone = '+966501234567';
const email = 'sara@example.com';

/** A mail server that refuses the first mail. */
async function mailSender(received: string[]) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream: any, _: any, done: any) {
      done(received.push(await text(stream)) === 1 ? new Error('Try later') : null);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtp.close());
  const url = `smtp://127.0.0.1:${smtp.server.address().port}`;
  return createRemoteSender({ mail: { url, from: 'housing@example.com' } });
}

/** A webhook that gives these answers in turn. */
async function smsSender(received: any[], answers: (number | 'hang up')[]) {
  const webhook = http.createServer(async (request, response) => {
    received.push({ ...((await json(request)) as object), token: request.headers.authorization });
    const answer = answers.shift() ?? 503;
    if (answer === 'hang up') response.destroy();
    else response.writeHead(answer, { location: '/elsewhere' }).end();
  });
  await once(webhook.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void webhook.close());
  const url = `http://127.0.0.1:${(webhook.address() as any).port}`;
  return createRemoteSender({ sms: { url, token: 'secret' } });
}

/** Asks for a code at 09:00, and counts what has been received by each of these times. */
async function triesBy(times: string[], sender: any, address: Address, received: unknown[]) {
  const { visitor, courier, sweep } = await otherService(server, { sender });
  await visitor.call(accountCalls.requestCode, address);
  const counts = [];
  for (const time of times) {
    server.setClock(at(`07-01 ${time}`));
    await courier.deliver();
    await sweep.catchUp(server.work().now);
    counts.push(received.length);
  }
  return counts;
}

const stillQueued = () => server.database.db.selectFrom('outbox').selectAll().execute();

it('keeps a mail that the SMTP server refused, sends it later and then wipes it', async () => {
  const received: string[] = [];
  const sender = await mailSender(received);
  expect(await triesBy(['09:00', '09:01', '09:03'], sender, { email }, received)).toEqual([
    1, 2, 2,
  ]);
  expect(received[1]).toMatch(/From: housing@example.com[^]*To: sara@example.com[^]*code is \d{6}/);
  expect(await stillQueued()).toEqual([]);
});

it('retries the webhook after growing waits, following no redirect, until it accepts', async () => {
  const received: any[] = [];
  const sender = await smsSender(received, [500, 'hang up', 307, 204]);
  const times = ['09:00', '09:00:29', '09:00:30', '09:01:29', '09:01:30', '09:03:30'];
  expect(await triesBy(times, sender, { phone }, received)).toEqual([1, 1, 2, 2, 3, 4]);
  expect(received[3]).toEqual({
    to: phone,
    text: expect.stringMatching(/\d{6}/),
    token: 'Bearer secret',
  });
  expect(await stillQueued()).toEqual([]);
});

it('wipes a code that could not be sent in its five minutes', async () => {
  const received: any[] = [];
  const sender = await smsSender(received, []);
  expect(await triesBy(['09:00', '09:05'], sender, { phone }, received)).toEqual([1, 1]);
  expect(await stillQueued()).toEqual([]);
});

it('says so at once when it has no way to reach an address', async () => {
  const { visitor } = await otherService(server, { sender: await smsSender([], []) });
  const { fields } = await visitor.refusal(accountCalls.requestCode, { email });
  expect(fields).toEqual({ email: 'This service sends text messages only, not e-mail.' });
});
