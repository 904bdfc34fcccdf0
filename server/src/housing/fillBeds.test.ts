import { assignmentCalls, contractCalls, type Id, workerCalls } from '@housing/domain';
import { expect, test } from 'vitest';
import { newCompany, newStaff } from '../testing/accounts';
import { activeContract } from '../testing/contracts';
import { housedCrew } from '../testing/housing';
import { liveProperty } from '../testing/properties';
import { useTestServer } from '../testing/testServer';
import { addWorkers } from '../testing/workers';

const server = useTestServer();
const { fill, release, markLeft, vacancies } = assignmentCalls;

async function companyWithBeds(bedCount: number, startDate?: string) {
  const company = await newCompany(server);
  const rooms = Array<number>(Math.ceil(bedCount / 5)).fill(5);
  const propertyId = await liveProperty(server, { rooms });
  const contractId = await activeContract(server, company, { propertyId, bedCount, startDate });
  return { company, contractId };
}

test('152 men for 150 beds that start later: the preview is what happens, and 2 get no bed', async () => {
  const { company } = await companyWithBeds(150, '2027-07-15');
  await addWorkers(server, company, 152);

  const preview = await company.call(fill, { dryRun: true });
  expect(preview.rooms?.map(({ beds }) => beds.length)).toEqual(Array(30).fill(5));
  expect((await company.call(workerCalls.count)).statuses.noBed).toBe(152);

  const filled = await company.call(fill, {});
  expect(filled.done).toEqual(preview.done);
  expect(filled.skipped).toMatchObject(
    Array(2).fill({ reason: 'noBed', name: expect.any(String) }),
  );
  expect((await company.call(workerCalls.count)).statuses).toMatchObject({
    noBed: 2,
    notArrived: 150,
  });
});

test('filling spans contracts unless one is named', async () => {
  const { company } = await companyWithBeds(3);
  const propertyId = await liveProperty(server);
  const contractId = await activeContract(server, company, { propertyId, bedCount: 2 });
  await addWorkers(server, company, 5);
  expect((await company.call(fill, { contractId, dryRun: true })).done).toHaveLength(2);
  expect((await company.call(fill, {})).done).toHaveLength(5);
});

test('beds being given back are neither filled nor counted as free', async () => {
  const company = await newCompany(server);
  const { workerIds } = await housedCrew(server, company, 4);
  const { bedIds } = await company.call(release, { workerIds: workerIds.slice(0, 3) });
  await company.call(contractCalls.giveBack, { bedIds: bedIds.slice(1) });

  expect((await company.call(vacancies)).items).toMatchObject([{ freeBeds: 1 }]);
  expect((await company.call(fill, {})).done).toMatchObject([{ bedId: bedIds[0] }]);
});

test("each skipped worker has a reason, and another company's has no name", async () => {
  const { company } = await companyWithBeds(5);
  const [housed, leaver] = (await addWorkers(server, company, 2)) as [Id, Id];
  const women = await addWorkers(server, company, 1, { gender: 'female' });
  const theirs = await addWorkers(server, await newCompany(server), 1);
  await company.call(fill, { workerIds: [housed] });
  await company.call(markLeft, { workerIds: [leaver] });

  const reply = await company.call(fill, { workerIds: [...women, housed, leaver, ...theirs] });
  expect(reply.done).toEqual([]);
  expect(reply.skipped.map(({ reason, name }) => [reason, Boolean(name)])).toEqual([
    ['noBed', true],
    ['workerAlreadyHoused', true],
    ['workerHasLeft', true],
    ['workerNotListed', false],
  ]);
});

test("another company's contract is not found", async () => {
  const { contractId } = await companyWithBeds(2);
  const other = await newCompany(server);
  expect(await other.refusal(fill, { contractId })).toMatchObject({ status: 404 });
});

test('staff fill for a company, and are recorded as having done it', async () => {
  const { company } = await companyWithBeds(2);
  const staff = await newStaff(server);
  await staff.call(fill, { workerIds: await addWorkers(server, company, 1) });
  const rows = await server.work().db.selectFrom('assignments').select('assignedBy').execute();
  expect(rows).toEqual([{ assignedBy: staff.caller.userId }]);
});

test('simultaneous fills house everyone once, and a retry gets the first result', async () => {
  const { company } = await companyWithBeds(10);
  await addWorkers(server, company, 8);
  const send = (idempotencyKey: string) => company.call(fill, {}, { idempotencyKey });
  const [first, second] = await Promise.all([send('first-manager'), send('second-manager')]);
  expect(first.done.length + second.done.length).toBe(8);
  expect([await send('first-manager'), await send('second-manager')]).toEqual([first, second]);
});
