import {
  assignmentCalls,
  contractCalls,
  dashboardCalls,
  requestCalls,
  occupancyCalls,
  type Id,
} from '@housing/domain';
import { beforeEach, expect, test } from 'vitest';
import { newCompany, newStaff } from '../../testing/accounts';
import { activeContract } from '../../testing/contracts';
import { liveProperty } from '../../testing/properties';
import { at, useTestServer } from '../../testing/testServer';
import { addWorkers } from '../../testing/workers';

const server = useTestServer();
let company: Awaited<ReturnType<typeof newCompany>>;
let staff: Awaited<ReturnType<typeof newStaff>>;

beforeEach(async () => {
  company = await newCompany(server);
  staff = await newStaff(server);
});

const dashboard = () => company.call(dashboardCalls.show);

async function house(contractId: Id, assigned: number, checkedIn: number) {
  const workerIds = await addWorkers(server, company, assigned);
  await company.call(assignmentCalls.fill, { workerIds, contractId });
  if (checkedIn === 0) return;
  await staff.call(occupancyCalls.record, { type: 'in', workerIds: workerIds.slice(0, checkedIn) });
}

test('sums beds over properties, and leaves held beds out', async () => {
  let propertyId = '';
  for (const [bedCount, assigned, checkedIn] of [
    [400, 380, 375],
    [200, 190, 188],
    [50, 30, 20],
  ] as const) {
    propertyId = await liveProperty(server, { rooms: Array(bedCount / 10 + 3).fill(10) });
    await house(
      await activeContract(server, company, { propertyId, bedCount }),
      assigned,
      checkedIn,
    );
  }
  const request = { propertyId, bedCount: 30, startDate: '2027-07-05', terms: 1 };
  await company.call(contractCalls.book, request);

  expect(await dashboard()).toMatchObject({
    bookedBeds: 650,
    assignedBeds: 600,
    freeBeds: 50,
    occupiedBeds: 583,
    occupancyPercent: 90,
    heldBeds: 30,
    activeContracts: 3,
    workersNotArrived: 17,
    idleContracts: [20, 10, 20].map((bedCount) => ({
      bedCount,
      monthlyHalalas: bedCount * 55_000,
    })),
    properties: [
      { bookedBeds: 400, freeBeds: 20, occupancyPercent: 94, heldBeds: 0 },
      { bookedBeds: 200, freeBeds: 10, occupancyPercent: 94, heldBeds: 0 },
      { bookedBeds: 50, freeBeds: 20, occupancyPercent: 40, heldBeds: 30 },
    ],
  });
});

test("a new company sees zeros, whatever its neighbours' figures", async () => {
  const propertyId = await liveProperty(server);
  await house(await activeContract(server, company, { propertyId, bedCount: 4 }), 3, 2);
  const newcomer = await newCompany(server);
  const { properties, endingContracts, idleContracts, ...figures } = await newcomer.call(
    dashboardCalls.show,
  );
  expect([...properties, ...endingContracts, ...idleContracts]).toEqual([]);
  expect(new Set(Object.values(figures))).toEqual(new Set([0]));
});

test('nobody is late before the start, and an end shows 14 days ahead until renewed', async () => {
  const booking = { bedCount: 4, startDate: '2027-07-03', terms: 1 };
  const id = await activeContract(server, company, {
    ...booking,
    propertyId: await liveProperty(server),
  });
  await house(id, 3, 0);
  await addWorkers(server, company, 2);
  expect(await dashboard()).toMatchObject({ workersNotArrived: 0, workersWithoutBed: 2 });

  await server.travelTo(at('07-18 23:59'));
  expect(await dashboard()).toMatchObject({ workersNotArrived: 3, endingContracts: [] });
  await server.travelTo(at('07-19 00:00'));
  expect((await dashboard()).endingContracts).toMatchObject([{ id, lastDay: '2027-08-02' }]);
  await company.call(contractCalls.renew, { id, terms: 1 });
  expect((await dashboard()).endingContracts).toEqual([]);
});

test('empty beds stop asking for attention once given back or cancelled', async () => {
  const propertyId = await liveProperty(server);
  const id = await activeContract(server, company, { propertyId, bedCount: 8 });
  await house(id, 3, 3);
  await company.call(contractCalls.giveBack, { contractId: id, bedCount: 3 });
  expect(await dashboard()).toMatchObject({
    freeBeds: 5,
    idleContracts: [{ id, bedCount: 2, monthlyHalalas: 110_000 }],
  });
  await company.call(contractCalls.cancel, { id });
  expect(await dashboard()).toMatchObject({ bookedBeds: 8, activeContracts: 1, idleContracts: [] });
});

test('a request counts as overdue from exactly 24 hours', async () => {
  const propertyId = await liveProperty(server);
  await activeContract(server, company, { propertyId, bedCount: 2 });
  await company.call(requestCalls.create, {
    propertyId,
    category: 'ac',
    description: 'The hall is not being cooled.',
  });
  await server.travelTo(at('07-02 08:59:59'));
  expect(await dashboard()).toMatchObject({ openRequests: 1, overdueRequests: 0 });
  await server.travelTo(at('07-02 09:00'));
  expect(await dashboard()).toMatchObject({ openRequests: 1, overdueRequests: 1 });
});
