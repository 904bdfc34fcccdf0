import {
  assignmentCalls,
  type CheckType,
  checkTimeSchema,
  contractCalls,
  dashboardCalls,
  type Id,
  occupancyCalls,
  workerCalls,
} from '@housing/domain';
import readXlsxFile from 'read-excel-file/node';
import { beforeEach, expect, it } from 'vitest';
import { newCompany, newOwner, newStaff } from '../../testing/accounts';
import { activeContract } from '../../testing/contracts';
import { liveProperty } from '../../testing/properties';
import { at, useTestServer } from '../../testing/testServer';
import { addWorkers } from '../../testing/workers';

const server = useTestServer();

let staff: Awaited<ReturnType<typeof newStaff>>;
let company: Awaited<ReturnType<typeof newCompany>>;
let propertyId: Id;

beforeEach(async () => {
  staff = await newStaff(server);
  company = await newCompany(server);
  propertyId = await liveProperty(server, { rooms: Array(20).fill(10) });
});

async function house(count: number, booking = {}, employer = company, crew?: string) {
  const id = await activeContract(server, employer, { propertyId, bedCount: count, ...booking });
  const workerIds = await addWorkers(server, employer, count, { crew: crew ?? null });
  await employer.call(assignmentCalls.fill, { workerIds });
  return { id, workerIds };
}

const record = (type: CheckType, workerIds: Id[], time?: string) =>
  staff.call(occupancyCalls.record, { type, workerIds, at: time && at(time) });
const reasons = ({ skipped }: { skipped: { reason: string }[] }) =>
  skipped.map(({ reason }) => reason);
const events = async (filter = {}) =>
  (await company.call(occupancyCalls.listEvents, { limit: 200, ...filter })).items;
const chart = async (from: string, to: string) =>
  (await company.call(occupancyCalls.daily, { from: `2027-${from}`, to: `2027-${to}` })).days.map(
    (day) => `${day.occupiedBeds}/${day.bookedBeds}`,
  );

it('refuses a crew before its contract starts, and counts a repeated check-in once', async () => {
  const { workerIds } = await house(150, { startDate: '2027-07-15' });
  const withoutBed = await addWorkers(server, company, 2);
  await server.travelTo(at('07-14 23:50'));
  const early = await record('in', [...workerIds, ...withoutBed]);
  expect(early.done).toEqual([]);
  expect(reasons(early)).toEqual([
    ...Array(150).fill('checkBeforeStart'),
    'workerNotHoused',
    'workerNotHoused',
  ]);

  await server.travelTo(at('07-15 00:10'));
  expect(reasons(await record('in', [workerIds[0]!], '07-14 23:50'))).toEqual(['checkBeforeStart']);
  const bus = workerIds.slice(0, 147);
  const twice = await Promise.all([record('in', bus), record('in', bus)]);
  expect(twice.map(({ done }) => done.length).sort()).toEqual([0, 147]);
  expect(await events()).toHaveLength(147);
  expect(await company.call(occupancyCalls.now)).toMatchObject({
    in: 147,
    notArrived: 3,
    onLeave: 0,
  });
  expect((await company.call(dashboardCalls.show)).occupancyPercent).toBe(98);
  expect(await chart('07-14', '07-20')).toEqual(['0/0', '147/150']);
});

it('back-dates by at most 48 hours, and never before the latest event', async () => {
  const { workerIds } = await house(1);
  await server.travelTo(at('07-05 10:00'));
  const refusal = (time: string) =>
    staff.refusal(occupancyCalls.record, { type: 'in', workerIds, at: at(time) });
  expect(await refusal('07-03 09:59:59')).toMatchObject({ status: 422, code: 'checkTooOld' });
  expect(await refusal('07-05 10:00:01')).toMatchObject({ status: 422, code: 'checkInFuture' });
  expect(reasons(await record('out', workerIds))).toEqual(['notCheckedIn']);
  await record('in', workerIds, '07-03 10:00');
  await record('out', workerIds, '07-05 00:00');
  expect(reasons(await record('in', workerIds, '07-04 23:59'))).toEqual(['checkBeforeLatest']);

  expect(await company.call(occupancyCalls.now)).toMatchObject({ in: 0, onLeave: 1 });
  expect(await chart('07-02', '07-05')).toEqual(['0/1', '1/1', '1/1', '0/1']);
  expect(await events({ from: '2027-07-03', to: '2027-07-04' })).toMatchObject([{ type: 'in' }]);
  expect(await events({ from: '2027-07-05' })).toMatchObject([{ type: 'out', source: 'desk' }]);
});

it('back-dates nobody into a bed that someone else was still in', async () => {
  const { workerIds } = await house(4);
  await record('in', workerIds.slice(0, 3));
  await server.travelTo(at('07-03 09:00'));
  await record('out', workerIds.slice(0, 1), '07-02 08:00');
  await record('out', workerIds.slice(1, 2));
  await company.call(assignmentCalls.release, { workerIds });
  const newcomers = await addWorkers(server, company, 4);
  await company.call(assignmentCalls.fill, { workerIds: newcomers });

  const backDated = await record('in', newcomers, '07-02 20:00');
  expect(reasons(backDated)).toEqual(['checkBedWasTaken', 'checkBedWasTaken']);
  expect((await record('in', newcomers)).done).toHaveLength(2);
  expect(await chart('07-02', '07-03')).toEqual(['4/4', '4/4']);
});

it('shows each company only its own events in a shared property', async () => {
  const neighbour = await newCompany(server, 'Neighbour');
  const ours = await house(6);
  const theirs = await house(4, {}, neighbour);
  await record('in', ours.workerIds);
  const before = await company.call(occupancyCalls.now);
  await record('in', theirs.workerIds);
  expect(await company.call(occupancyCalls.now)).toEqual(before);

  for (const [viewer, count] of [
    [company, 6],
    [neighbour, 4],
    [staff, 10],
  ] as const) {
    expect((await viewer.call(occupancyCalls.listEvents, { propertyId })).items).toHaveLength(
      count,
    );
    expect((await viewer.call(occupancyCalls.now, { propertyId })).in).toBe(count);
    const { days } = await viewer.call(occupancyCalls.daily, {
      propertyId,
      from: '2027-07-01',
      to: '2027-07-01',
    });
    expect(days).toMatchObject([{ occupiedBeds: count, bookedBeds: count }]);
  }
  const owner = await newOwner(server);
  expect((await owner.refusal(occupancyCalls.listEvents)).status).toBe(403);
});

it('lists those checked out by the end of a contract, and keeps them in the chart', async () => {
  const { id, workerIds } = await house(4);
  await record('in', workerIds);
  await record('out', workerIds.slice(3));
  await company.call(contractCalls.cancel, { id });
  await server.travelTo(at('08-01 00:00'));
  const ended = await events({ byContractEnd: true });
  expect(ended.map(({ workerId }) => workerId).sort()).toEqual(workerIds.slice(0, 3).sort());
  expect(await chart('07-31', '08-01')).toEqual(['3/4', '0/0']);
  expect((await company.call(occupancyCalls.listProperties)).properties).toMatchObject([
    { id: propertyId },
  ]);
});

it('charts released workers and beds that are given back', async () => {
  const { workerIds } = await house(200);
  await record('in', workerIds);
  await server.travelTo(at('07-15'));
  const { bedIds } = await company.call(assignmentCalls.release, {
    workerIds: workerIds.slice(0, 40),
  });
  await company.call(contractCalls.giveBack, { bedIds });
  await server.travelTo(at('08-01'));
  expect(await chart('07-14', '07-15')).toEqual(['200/200', '160/200']);
  expect(await chart('07-31', '08-01')).toEqual(['160/200', '160/160']);
  expect(await events({ type: 'out' })).toMatchObject(Array(40).fill({ source: 'bedChange' }));
});

it('keeps the head counts through a move within the property and a release', async () => {
  const { workerIds } = await house(3);
  const [mover, leaver] = workerIds as [Id, Id];
  await record('in', [mover, leaver]);
  const { bedIds } = await company.call(assignmentCalls.release, { workerIds: [leaver] });
  await company.call(assignmentCalls.assign, { workerId: mover, bedId: bedIds[0]! });
  expect(await company.call(occupancyCalls.now)).toMatchObject({
    in: 1,
    onLeave: 0,
    notArrived: 1,
  });
  expect(await chart('07-01', '07-01')).toEqual(['1/3']);
});

it('changes the revision for a back-dated event, and pages through events of one instant', async () => {
  const { workerIds } = await house(5);
  await server.travelTo(at('07-04 00:01'));
  await record('in', workerIds.slice(1));
  const { revision } = await company.call(occupancyCalls.now);
  await record('in', workerIds.slice(0, 1), '07-02 00:01');
  expect((await company.call(occupancyCalls.now)).revision).not.toBe(revision);

  const first = await company.call(occupancyCalls.listEvents, { limit: 3 });
  const rest = await events({ cursor: first.next });
  expect([...first.items, ...rest].map(({ workerId }) => workerId)).toEqual(
    [...workerIds].reverse(),
  );
});

it('puts those with people expected first at the desk, and counts their crews', async () => {
  const { workerIds } = await house(5, {}, company, 'Steel');
  await house(9, { startDate: '2027-08-01' }, await newCompany(server, 'Later'));
  await house(2, {}, await newCompany(server, 'Waiting'));
  await record('in', workerIds.slice(1));
  await record('out', workerIds.slice(4));
  const first = await staff.call(occupancyCalls.listSites, { limit: 2 });
  const rest = await staff.call(occupancyCalls.listSites, { cursor: first.next! });
  expect([...first.items, ...rest.items].map(({ companyName }) => companyName)).toEqual([
    'Waiting',
    'Test Contracting',
    'Later',
  ]);
  const found = await staff.call(occupancyCalls.listSites, { search: 'contracting TEST' });
  expect(found).toMatchObject({ items: [{ in: 3, onLeave: 1, notArrived: 1 }], next: null });
  const { crews } = await staff.call(occupancyCalls.listCrews, {
    propertyId,
    companyId: company.caller.companyId,
  });
  expect(crews).toEqual([{ name: 'Steel', in: 3, onLeave: 1, notArrived: 1 }]);
});

it('totals a roll call that runs past its first page, however it is filtered', async () => {
  await house(5, {}, await newCompany(server), 'Steel');
  const steel = await house(9, {}, company, 'Steel');
  const drivers = await house(4, {}, company, 'Drivers');
  const elsewhere = await house(3, { propertyId: await liveProperty(server, { rooms: [3] }) });
  await addWorkers(server, company, 2);
  await record('in', [...steel.workerIds.slice(2), ...drivers.workerIds, ...elsewhere.workerIds]);
  await record('out', steel.workerIds.slice(2, 5));
  await company.call(assignmentCalls.release, { workerIds: drivers.workerIds.slice(3) });

  const total = async (filter: object) =>
    (await company.call(workerCalls.list, { ...filter, limit: 1 })).total;
  expect(await total({ propertyId })).toBe(12);
  expect(await total({ status: 'in' })).toBe(10);
  expect(await total({ status: 'in', propertyId })).toBe(7);
  expect(await total({ status: 'in', propertyId, crews: ['Steel'] })).toBe(4);
  expect(await total({ status: 'onLeave' })).toBe(3);
  expect(await total({ status: 'notArrived' })).toBe(2);
  expect(await total({ status: 'noBed' })).toBe(3);
});

it("exports in Riyadh time, with a manager's text kept as text", async () => {
  const { workerIds } = await house(1, {}, company, '=1+1');
  await server.travelTo(at('07-02 01:30'));
  await record('in', workerIds);
  const [sheet] = await readXlsxFile(await company.call(occupancyCalls.exportEvents));
  expect(sheet!.data).toHaveLength(2);
  expect(sheet!.data[1]).toEqual(
    expect.arrayContaining(['2027-07-02', '01:30', 'Check-in', '=1+1']),
  );
});

it('refuses a range that is backwards or over a year long', async () => {
  const refusal = (from: string) =>
    company.refusal(occupancyCalls.daily, { from, to: '2027-07-01' });
  expect((await refusal('2027-07-02')).code).toBe('rangeBackwards');
  expect((await refusal('2026-06-30')).code).toBe('rangeTooLong');
});

it('reads a time as the desk types it', () => {
  const read = (time: string) => checkTimeSchema.safeParse({ day: '2027-07-01', time }).data?.at;
  expect(['705', '07:05', '٠٧٠٥'].map(read)).toEqual(Array(3).fill(at('07-01 07:05')));
  expect(['2400', '7', ''].map(read)).toEqual([undefined, undefined, undefined]);
});
