import { contractCalls, serviceCalls } from '@housing/domain';
import { expect, it, onTestFinished } from 'vitest';
import { connectToServer } from '../platform/database/connect';
import { newCompany } from '../testing/accounts';
import { startPostgres } from '../testing/postgresServer';
import { liveProperty } from '../testing/properties';
import { bookingOf, postgresSite, siteOn, via, type Site } from '../testing/site';

const patiently = { timeout: 20_000 };

async function startScene(site: Site) {
  const { company, booking } = await site.seed(async (place) => ({
    company: await newCompany(place),
    booking: bookingOf(await liveProperty(place), 2),
  }));
  const server = await site.start();
  const manager = via(server, company);
  await manager.call(serviceCalls.health);
  const book = () => manager.send(contractCalls.book, booking, { idempotencyKey: 'two-beds' });
  return { server, manager, book };
}

/** Leaves a request waiting inside its transaction, for the lock on the property. */
async function holdInFlight({ environment }: Site, send: () => Promise<Response>) {
  const { pool, close } = connectToServer(environment.DATABASE_URL!);
  const holder = await pool.connect();
  await holder.query('begin; select from properties for update');
  const reply = send();
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await pool.query(waiting)).rowCount, patiently).toBe(1);
  return { reply, letGo: () => (holder.release(), close()) };
}

it.each(['fast', 'immediate'] as const)(
  'answers 503 after PostgreSQL stops (%s), and recovers when it is back',
  async (mode) => {
    const postgres = await startPostgres();
    onTestFinished(postgres.remove);
    const site = siteOn(postgres.url);
    const { manager, book } = await startScene(site);
    const { reply, letGo } = await holdInFlight(site, book);

    await postgres.stop(mode);
    await letGo();
    for (const response of [await reply, await book(), await manager.send(serviceCalls.health)]) {
      expect(response.status).toBe(503);
      expect(await response.json()).toMatchObject({ code: 'databaseUnavailable' });
    }
    await expect(site.start()).rejects.toThrow('The database at DATABASE_URL cannot be used');

    await postgres.start();
    expect((await manager.call(serviceCalls.health)).status).toBe('ok');
    expect((await book()).status).toBe(200);
    expect((await manager.call(contractCalls.list, {})).items).toHaveLength(1);
  },
);

it('finishes a request in flight when told to stop, takes no new one, and exits', async () => {
  const site = await postgresSite();
  const { server, book } = await startScene(site);
  const { reply, letGo } = await holdInFlight(site, book);

  let exitCode: number | null | undefined;
  void server.stop('SIGTERM').then((code) => (exitCode = code));
  const isServing = () => server.visitor.call(serviceCalls.health).then(Boolean, () => false);
  await expect.poll(isServing, patiently).toBe(false);
  await letGo();
  expect(await (await reply).json()).toMatchObject({ status: 'requested' });
  await expect.poll(() => exitCode, patiently).toBe(0);
});
