import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { at, useTestServer } from '../../testing/testServer';
import { createCourier } from './courier';
import { queueMessages } from './outbox';
import { createRemoteSender } from './remoteSender';

const server = useTestServer();

it('keeps a mail that the SMTP server refused, sends it later and then wipes it', async () => {
  const received: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream: any, _: any, done: any) {
      done(received.push(await text(stream)) === 1 ? new Error('Try later') : null);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtp.close());
  const { db } = server.database;
  const url = `smtp://127.0.0.1:${smtp.server.address().port}`;
  const sender = createRemoteSender({ mail: { url, from: 'housing@example.com' } });
  let now = at('07-01 09:00');
  const onError = vi.fn();
  const courier = createCourier({ db, clock: { now: () => now }, sender, onError });

  await queueMessages({ ...server.work(), wakeCourier: () => undefined }, [
    { address: 'sara@example.com', language: 'en', text: 'Your code is 123456' },
  ]);
  await courier.deliver();
  expect(onError).toHaveBeenCalledOnce();
  now = at('07-01 09:01');
  await courier.deliver();
  expect(received).toHaveLength(2);
  expect(received[1]).toMatch(/To: sara@example.com[^]*Your code is 123456/);
  expect(await db.selectFrom('outbox').selectAll().execute()).toEqual([]);
});
