import {
  assignmentCalls,
  contractCalls,
  dashboardCalls,
  type Id,
  occupancyCalls,
  unitCalls,
  workerCalls,
} from '@housing/domain';
import { beforeEach, expect, test } from 'vitest';
import { newCompany, newStaff } from '../testing/accounts';
import { activeContract } from '../testing/contracts';
import { housedCrew } from '../testing/housing';
import { liveProperty } from '../testing/properties';
import { at, useTestServer } from '../testing/testServer';
import { addWorkers } from '../testing/workers';

const server = useTestServer();
const { assign, move, release, markLeft, bedChoices, fill } = assignmentCalls;

let company: Awaited<ReturnType<typeof newCompany>>;
beforeEach(async () => {
  company = await newCompany(server);
});

const show = (id: Id) => company.call(workerCalls.show, { id });
const bedOf = async (id: Id) => (await show(id)).bed?.bedId as Id;
const freeBedsFor = async (id: Id) =>
  (await company.call(bedChoices, { id })).items.map((bed) => bed.id) as [Id, Id];

async function checkIn(workerIds: Id[]) {
  await (await newStaff(server)).call(occupancyCalls.record, { type: 'in', workerIds });
}

function checkOuts() {
  const events = server.work().db.selectFrom('checkEvents');
  return events.select(['workerId', 'cause']).where('type', '=', 'out').execute();
}

/** Two housed men and two spare beds in one property. */
async function twoOfFour() {
  const { workerIds, propertyId } = await housedCrew(server, company, 2);
  await activeContract(server, company, { propertyId, bedCount: 2 });
  const [ali, omar] = workerIds as [Id, Id];
  return { ali, omar, propertyId, spare: await freeBedsFor(ali) };
}

async function bedsElsewhere(bedCount: number, startDate?: string) {
  const propertyId = await liveProperty(server);
  await activeContract(server, company, { propertyId, bedCount, startDate });
  return propertyId;
}

test('two moves in one day keep the history, and the worker stays checked in', async () => {
  const { ali, spare } = await twoOfFour();
  const first = await bedOf(ali);
  await checkIn([ali]);
  for (const bedId of [...spare, spare[1]]) await company.call(assign, { workerId: ali, bedId });

  const { status, history } = await show(ali);
  expect(history.map(({ bedId }) => bedId)).toEqual([spare[1], spare[0], first]);
  expect(status).toBe('in');
  expect(await checkOuts()).toEqual([]);
});

test('a taken bed is refused unless a swap with its occupant is asked for', async () => {
  const { ali, omar } = await twoOfFour();
  const before = [await bedOf(ali), await bedOf(omar)] as const;
  const onto = { workerId: ali, bedId: before[1] };
  expect(await company.refusal(assign, onto)).toMatchObject({ status: 422, code: 'bedTaken' });
  expect([await bedOf(ali), await bedOf(omar)]).toEqual(before);

  await checkIn([omar]);
  await company.call(assign, { ...onto, swapWith: omar });
  expect([await bedOf(omar), await bedOf(ali)]).toEqual(before);
  expect([(await show(ali)).status, (await show(omar)).status]).toEqual(['notArrived', 'in']);
});

test('a released worker is not moved, from a stale screen or in a selection', async () => {
  const { ali, spare } = await twoOfFour();
  const stale = { workerId: ali, fromBedId: await bedOf(ali), bedId: spare[0] };
  await company.call(release, { workerIds: [ali] });

  expect(await company.refusal(assign, stale)).toMatchObject({ code: 'workerBedChanged' });
  const moved = await company.call(move, { workerIds: [ali], propertyId: await bedsElsewhere(1) });
  expect(moved).toMatchObject({ done: [], skipped: [{ reason: 'workerNotHoused' }] });
  expect((await show(ali)).bed).toBeNull();
});

test('of two managers taking one bed, one succeeds', async () => {
  const { ali, omar, spare } = await twoOfFour();
  const replies = await Promise.all(
    [ali, omar].map((workerId) => company.send(assign, { workerId, bedId: spare[0] })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect((await company.call(workerCalls.count)).statuses.noBed).toBe(0);
});

test("a man is refused a women's bed, and anyone another company's bed or worker", async () => {
  const propertyId = await liveProperty(server, { gender: 'female', rooms: [2, 4, 6, 8] });
  await activeContract(server, company, { propertyId, bedCount: 6 });
  const [woman] = (await addWorkers(server, company, 1, { gender: 'female' })) as [Id];
  const [workerId] = (await addWorkers(server, company, 1)) as [Id];
  const [bedId] = await freeBedsFor(woman);
  expect(await freeBedsFor(workerId)).toEqual([]);
  expect((await company.refusal(assign, { workerId, bedId })).code).toBe('bedWrongGender');

  const other = await newCompany(server);
  const [theirs] = (await addWorkers(server, other, 1, { gender: 'female' })) as [Id];
  expect((await other.refusal(assign, { workerId: theirs, bedId })).code).toBe('bedNotBooked');
  expect((await other.refusal(assign, { workerId: woman, bedId })).status).toBe(404);
  expect((await other.refusal(bedChoices, { id: woman })).status).toBe(404);
});

test('a contract yet to start takes and releases a new worker, but not a housed one', async () => {
  const [housed] = (await housedCrew(server, company, 1)).workerIds as [Id];
  const propertyId = await bedsElsewhere(2, '2027-07-15');
  const [newcomer] = (await addWorkers(server, company, 1)) as [Id];
  const [bedId] = await freeBedsFor(newcomer);

  expect((await company.refusal(assign, { workerId: housed, bedId })).code).toBe('bedNotStarted');
  const moved = await company.call(move, { workerIds: [housed], propertyId });
  expect(moved).toMatchObject({ done: [], skipped: [{ reason: 'bedNotStarted' }] });

  await company.call(fill, {});
  await company.call(release, { workerIds: [newcomer] });
  expect(await show(newcomer)).toMatchObject({ bed: null, history: [{ to: server.work().now }] });
});

test('moving to another property checks out the mover, and who does not fit keeps his bed', async () => {
  const { ali, omar, propertyId: home } = await twoOfFour();
  await checkIn([ali, omar]);
  const propertyId = await bedsElsewhere(1);

  const moved = await company.call(move, { workerIds: [ali, omar], propertyId });
  expect(moved.skipped).toMatchObject([{ workerId: omar, reason: 'noBed' }]);
  expect(await show(ali)).toMatchObject({ status: 'notArrived', bed: { propertyId } });
  expect(await show(omar)).toMatchObject({ status: 'in', bed: { propertyId: home } });
  expect(await checkOuts()).toEqual([{ workerId: ali, cause: 'moved' }]);
});

test('the bed picker pages through free beds, and finds a colleague by name', async () => {
  const { ali, omar, spare } = await twoOfFour();
  const first = await company.call(bedChoices, { id: ali, limit: 1 });
  const second = await company.call(bedChoices, { id: ali, limit: 1, cursor: first.next ?? '' });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(spare);
  expect(second.next).toBeNull();

  const find = (search: string) => company.call(bedChoices, { id: ali, taken: true, search });
  expect((await find((await show(omar)).name)).items).toMatchObject([{ occupant: { id: omar } }]);
  expect((await find('nobody')).items).toEqual([]);
});

test('the bed picker offers the same property first, and finds a room or a property', async () => {
  const annex = await liveProperty(server, { name: 'Annex', rooms: [1, 1] });
  await activeContract(server, company, { propertyId: annex, bedCount: 2 });
  const { ali } = await twoOfFour();
  const find = async (search: string) =>
    (await company.call(bedChoices, { id: ali, search })).items.map(
      (bed) => `${bed.propertyName} ${bed.roomLabel}`,
    );
  const home = ['Test Residence 102', 'Test Residence 102'];
  expect(await find('')).toEqual([...home, 'Annex 101', 'Annex 102']);
  expect(await find('١٠٢')).toEqual([...home, 'Annex 102']);
  expect(await find('annex')).toEqual(['Annex 101', 'Annex 102']);
  expect((await company.call(assignmentCalls.vacancies)).items).toMatchObject([
    { name: 'Annex', freeBeds: 2 },
    { name: 'Test Residence', freeBeds: 2 },
  ]);
});

test('the database itself refuses a second open assignment for a bed or a worker', async () => {
  const { ali, omar } = await twoOfFour();
  const { db } = server.work();
  const omars = db.updateTable('assignments').where('workerId', '=', omar);
  await expect(omars.set({ bedId: await bedOf(ali) }).execute()).rejects.toMatchObject({
    constraint: 'one_assignment_per_bed',
  });
  await expect(omars.set({ workerId: ali }).execute()).rejects.toMatchObject({
    constraint: 'one_assignment_per_worker',
  });
});

test('marking as left frees the bed, checks out and archives', async () => {
  const { ali } = await twoOfFour();
  const bedId = await bedOf(ali);
  await checkIn([ali]);
  const workerIds = [ali, ...(await addWorkers(server, company, 1))];

  expect(await company.call(markLeft, { workerIds })).toMatchObject({ bedIds: [bedId] });
  expect((await company.call(workerCalls.count)).statuses.left).toBe(2);
  expect(await checkOuts()).toEqual([{ workerId: ali, cause: 'left' }]);
  expect((await company.refusal(assign, { workerId: ali, bedId })).code).toBe('workerHasLeft');
});

test('releasing 40 of 200 and giving back their beds: 80% in July, 100% of 160 in August', async () => {
  const { workerIds, propertyId, contractId: id } = await housedCrew(server, company, 200);
  await checkIn(workerIds);
  await server.travelTo(at('07-15'));
  const { bedIds } = await company.call(release, { workerIds: workerIds.slice(0, 40) });
  await company.call(contractCalls.giveBack, { bedIds });

  async function figuresAt(time: string) {
    await server.travelTo(at(time));
    const { bookedBeds, occupancyPercent } = await company.call(dashboardCalls.show);
    const { monthlyTotalHalalas } = await company.call(contractCalls.show, { id });
    const { freeBeds } = await company.call(unitCalls.show, { id: propertyId });
    return [bookedBeds, occupancyPercent, monthlyTotalHalalas, freeBeds];
  }
  expect(await figuresAt('07-31 23:59')).toEqual([200, 80, 11_000_000, 0]);
  expect(await figuresAt('08-01 00:00')).toEqual([160, 100, 8_800_000, 40]);
});
