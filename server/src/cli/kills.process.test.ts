import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { assignmentCalls, contractCalls, type Id } from '@housing/domain';
import { expect, it } from 'vitest';
import { newCompany, newStaff } from '../testing/accounts';
import { brokenInvariants } from '../testing/invariants';
import { liveProperty } from '../testing/properties';
import type { ServerProcess } from '../testing/serverProcess';
import { bookingOf, embeddedSite, temporaryFolder, via, type Site } from '../testing/site';
import { addWorkers } from '../testing/workers';

const KILLS = 20;
const BEDS_EACH = 12;

function seed(site: Site) {
  return site.seed(async (place) => {
    const company = await newCompany(place);
    await addWorkers(place, company, 1800);
    const propertyId = await liveProperty(place, { rooms: Array(150).fill(BEDS_EACH) });
    return { company, staff: await newStaff(place), booking: bookingOf(propertyId, BEDS_EACH) };
  });
}

/** Two managers book, get approval and fill without pause, until the server dies under them. */
async function workUntilKilled(
  server: ServerProcess,
  { company, staff, booking }: Awaited<ReturnType<typeof seed>>,
  acknowledged: Set<string>,
  round: number,
) {
  // Each round dies after another number of replies, and at another moment of the next write.
  const fatalCount = acknowledged.size + 1 + (round % 7);
  let killed: Promise<unknown> | undefined;
  const note = (step: string, id: Id) => {
    if (acknowledged.add(`${id} ${step}`).size < fatalCount) return;
    killed ??= sleep((round * 7) % 23).then(() => server.stop('SIGKILL'));
  };
  const manage = async () => {
    for (;;) {
      const { id } = await via(server, company).call(contractCalls.book, booking);
      note('booked', id);
      await via(server, staff).call(contractCalls.approve, { id });
      note('approved', id);
      await via(server, company).call(assignmentCalls.fill, { contractId: id });
      note('filled', id);
    }
  };
  const endings = await Promise.all([manage(), manage()].map((work) => work.catch((it) => it)));
  // A refusal is an Error, and a cut connection a TypeError.
  for (const ending of endings) expect(ending).toBeInstanceOf(TypeError);
  await killed;
}

it(`loses no acknowledged write to ${KILLS} kills, and leaves none half done`, async () => {
  const site = embeddedSite();
  const scene = await seed(site);
  const acknowledged = new Set<string>();
  for (let round = 0; round < KILLS; round++) {
    await workUntilKilled(await site.start(), scene, acknowledged, round);
  }

  await site.inspect(async (database) => {
    const { rows } = await database.pool.query(`select id, is_active,
      (select count(*)::int from assignments where contract_id = contracts.id) as workers,
      (select count(*)::int from contract_events where contract_id = contracts.id) as events
      from contracts`);
    const stored = rows.flatMap(({ id, is_active, workers }) => [
      `${id} booked`,
      is_active && `${id} approved`,
      workers > 0 && `${id} filled`,
    ]);
    expect([...acknowledged].filter((write) => !stored.includes(write))).toEqual([]);
    expect(new Set(rows.map(({ workers }) => workers))).toEqual(new Set([0, BEDS_EACH]));
    expect(rows.filter(({ is_active, events }) => events !== (is_active ? 2 : 1))).toEqual([]);
    expect(await brokenInvariants(database)).toEqual([]);
  });
}, 600_000);

it('keeps its data folder from other users, and from a second process until it is killed', async () => {
  const site = embeddedSite();
  const first = await site.start();
  const modeOf = (name: string) => fs.statSync(path.join(site.environment.DATA_DIR, name)).mode;
  expect(['database', 'files'].map((name) => modeOf(name) & 0o777)).toEqual([0o700, 0o700]);
  await expect(site.start()).rejects.toThrow('is in use. Stop the running server first.');
  expect((await site.run('backup', temporaryFolder())).output).toContain('is in use');
  await first.stop('SIGKILL');
  expect(await (await site.start()).stop()).toBe(0);
});
