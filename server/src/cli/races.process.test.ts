import {
  accountCalls,
  addDays,
  assignmentCalls,
  contractCalls,
  midnightAfter,
  occupancyCalls,
  type Id,
} from '@housing/domain';
import { expect, it } from 'vitest';
import { timedRules } from '../operations/timedRules';
import { createSweep } from '../platform/sweep';
import { newCompany, newStaff } from '../testing/accounts';
import type { Client } from '../testing/client';
import { activeContract } from '../testing/contracts';
import { brokenInvariants } from '../testing/invariants';
import { liveProperty } from '../testing/properties';
import { bookingOf, postgresSite, via } from '../testing/site';
import { addWorkers } from '../testing/workers';

const range = (length: number) => Array.from({ length }, (_, index) => index);

/** Started at once on a new database, so that they also race to migrate it. */
async function startTwo() {
  const site = await postgresSite();
  const servers = await Promise.all([site.start(), site.start()]);
  const either = (person: Client, turn: number) => via(servers[turn % 2], person);
  return { site, servers, either };
}

/** A deadlock or a broken constraint would be a 500. */
async function bodiesOf(requests: Promise<Response>[]): Promise<any[]> {
  const responses = await Promise.all(requests);
  expect(responses.filter(({ status }) => ![200, 404, 422].includes(status))).toEqual([]);
  return Promise.all(responses.map((response) => response.json()));
}

it('sells exactly the beds there are to 200 bookings through two processes', async () => {
  const { site, either } = await startTwo();
  await site.seed(async (place) => {
    const propertyId = await liveProperty(place, { rooms: Array(10).fill(10) });
    const companies = await Promise.all(range(5).map(() => newCompany(place)));
    const booking = bookingOf(propertyId, 3);
    const replies = await bodiesOf(
      range(200).map((turn) => either(companies[turn % 5], turn).send(contractCalls.book, booking)),
    );
    expect(replies.map(({ status, message }) => status ?? message).sort()).toEqual([
      ...Array(167).fill('1 bed available'),
      ...Array(33).fill('requested'),
    ]);
  });
  expect(await site.inspect(brokenInvariants)).toEqual([]);
});

it('leaves nobody in a bed when assignments race the end of its contract', async () => {
  const { site, either } = await startTwo();
  await site.seed(async (place) => {
    const [company, staff] = [await newCompany(place), await newStaff(place)];
    const propertyId = await liveProperty(place, { rooms: [12, 12] });
    const workerIds = await addWorkers(place, company, 24);
    const workOn = (contractId: Id) =>
      workerIds.flatMap((workerId, turn) => {
        const one = { workerIds: [workerId] };
        return [
          either(company, turn).send(assignmentCalls.fill, { ...one, contractId }),
          either(staff, turn).send(occupancyCalls.record, { type: 'in', workerIds }),
        ];
      });

    let placed = 0;
    for (const round of range(10)) {
      const { db, today } = place.work();
      // A contract that has not started is withdrawn. One that has is ended by a third process's sweep.
      const startDate = addDays(today, (round % 2) * 2);
      const booking = { propertyId, bedCount: 24, startDate, terms: 1 };
      const id = await activeContract(place, company, booking);
      const requests = workOn(id);
      await Promise.race(requests);
      await (startDate === today
        ? createSweep(place.work(), timedRules).catchUp(midnightAfter(addDays(today, 32)))
        : either(company, round >> 1).call(contractCalls.withdraw, { id }));
      await bodiesOf(requests);

      const stays = await db.selectFrom('assignments').selectAll().execute();
      expect(stays.filter(({ endedAt }) => !endedAt)).toEqual([]);
      expect(await site.inspect(brokenInvariants)).toEqual([]);
      placed = stays.length;
    }
    expect(placed).toBeGreaterThan(0);
  });
});

it('shares idempotency keys, limits and the outbox between processes', async () => {
  const { site, servers, either } = await startTwo();
  await site.seed(async (place) => {
    const [company, propertyId] = [await newCompany(place), await liveProperty(place)];
    const booking = bookingOf(propertyId, 1);
    const replay = (turn: number) =>
      either(company, turn).call(contractCalls.book, booking, { idempotencyKey: 'one-bed' });
    const contracts = await Promise.all(range(10).map(replay));
    expect(new Set(contracts.map(({ id }) => id)).size).toBe(1);
  });

  const ask = (turn: number) =>
    servers[turn % 2].visitor.send(accountCalls.requestCode, { phone: '0501234567' });
  const statuses = (await Promise.all(range(20).map(ask))).map(({ status }) => status);
  expect(statuses.sort()).toEqual([...Array(5).fill(200), ...Array(15).fill(429)]);
  await Promise.all(servers.map((server) => server.stop()));
  expect(servers.flatMap(({ messages }) => messages)).toHaveLength(5);
});
