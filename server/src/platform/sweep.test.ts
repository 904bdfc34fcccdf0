import { contractCalls } from '@housing/domain';
import { expect, it, onTestFinished } from 'vitest';
import { createService } from '../runtime/createService';
import { bookingScene } from '../testing/bookingScene';
import { Client } from '../testing/client';
import { at, useTestServer } from '../testing/testServer';

const server = useTestServer();

/** A second server on the same database, with a forecast of its own. */
async function startOther(clock: { now: () => string }, onRequest = () => undefined as unknown) {
  const sender = { send: async () => undefined };
  const { http } = await createService({ ...server, clock, sender, sampleData: true });
  onTestFinished(() => http.close());
  http.addHook('preHandler', async () => void onRequest());
  return http.listen({ host: '127.0.0.1', port: 0 });
}

it('lapses a hold on time that was made through another server', async () => {
  const { company, booking, show } = await bookingScene(server);
  const other = new Client(await startOther({ now: () => at('07-01 16:00') }), company.token);
  await company.call(contractCalls.list, {});
  const { id } = await other.call(contractCalls.book, booking());

  await server.travelTo(at('07-03 15:59:59'));
  expect((await show(id)).status).toBe('requested');
  await server.travelTo(at('07-03 16:00'));
  expect((await show(id)).status).toBe('rejected');
});

it("ends a contract whose cancellation lands after another server's midnight pass", async () => {
  const { company, agree, show, freeBeds } = await bookingScene(server);
  const { id } = await agree({ terms: 3 });
  await server.travelTo(at('08-01 00:00'));
  expect((await show(id)).status).toBe('active');

  let now = at('07-31 23:59:59');
  const url = await startOther({ now: () => now }, () => (now = at('08-01 00:00')));
  await new Client(url, company.token).call(contractCalls.cancel, { id });
  expect(await show(id)).toMatchObject({ status: 'ended', cancelEffective: '2027-07-31' });
  expect(await freeBeds()).toBe(10);
});
