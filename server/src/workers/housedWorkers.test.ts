import fs from 'node:fs';
import {
  accountCalls,
  assignmentCalls,
  type Id,
  occupancyCalls,
  rosterCalls,
  workerCalls,
  type WorkerFilter,
} from '@housing/domain';
import { beforeEach, expect, it } from 'vitest';
import { bookingScene, type BookingScene } from '../testing/bookingScene';
import { signInWorker } from '../testing/invites';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
const crewOfSix = fs.readFileSync(
  new URL('../../../fixtures/rosters/crew-6.csv', import.meta.url),
  'utf8',
);

let company: BookingScene['company'];
let ids: Id[];

const upload = (bytes: string, options = {}) =>
  company.call(rosterCalls.importFile, options, { file: { name: 'crew.csv', bytes } });
const matching = async (filter: WorkerFilter) =>
  (await company.call(workerCalls.listIds, filter)).ids.sort();
const show = (index: number) => company.call(workerCalls.show, { id: ids[index]! });

/** The first three have beds in rooms B-1, B-2 and B-12, the fourth had one, and the last has left. */
beforeEach(async () => {
  const scene = await bookingScene(server, {
    name: 'Sulay',
    rooms: [1, 1, 1, 1],
    roomLabels: ['B-1', 'B-2', 'B-12', 'B-30'],
  });
  company = scene.company;
  await scene.agree();
  ids = (await upload(crewOfSix)).workers.map(({ id }) => id!);
  const those = (...indexes: number[]) => ({ workerIds: indexes.map((index) => ids[index]!) });
  for (const index of [0, 1, 2, 3]) await company.call(assignmentCalls.fill, those(index));
  await scene.staff.call(occupancyCalls.record, { type: 'in', ...those(0, 1, 3) });
  await scene.staff.call(occupancyCalls.record, { type: 'out', ...those(1) });
  await company.call(assignmentCalls.release, those(3));
  await company.call(assignmentCalls.markLeft, those(5));
});

it('filters and counts by status and property', async () => {
  const expected = { in: [0], onLeave: [1], notArrived: [2], noBed: [3, 4], left: [5] };
  const { statuses, properties } = await company.call(workerCalls.count);
  for (const [status, indexes] of Object.entries(expected) as [keyof typeof expected, number[]][]) {
    expect(await matching({ status })).toEqual(indexes.map((index) => ids[index]).sort());
    expect(statuses[status]).toBe(indexes.length);
    expect((await show(indexes[0]!)).status).toBe(status);
  }
  expect(properties).toMatchObject([{ name: 'Sulay', count: 3 }]);
  expect(await matching({ propertyId: properties[0]!.id })).toEqual(ids.slice(0, 3).sort());
  expect(await matching({})).toHaveLength(5);
});

it('finds a room by its exact label before any that only hold it', async () => {
  expect(await matching({ search: 'b1' })).toEqual([ids[0]]);
  expect(await matching({ search: '١٢' })).toEqual([ids[2]]);
  expect(await matching({ search: 'B-30' })).toEqual([]);
});

it('shows the present bed and those before it', async () => {
  expect(await show(0)).toMatchObject({
    bed: { roomLabel: 'B-1', propertyName: 'Sulay' },
    history: [{ to: null }],
  });
  expect(await show(3)).toMatchObject({
    bed: null,
    history: [{ roomLabel: 'B-30', to: server.work().now }],
  });
});

it("changes no housed worker's gender, by form or by import", async () => {
  const edit = { ...(await show(0)), gender: 'female' as const };
  expect((await company.refusal(workerCalls.edit, edit)).code).toBe('genderFixedWhileHoused');
  const { refused } = await upload(crewOfSix.replaceAll('Male', 'Female'));
  expect(refused.map(({ row }) => row)).toEqual([2, 3, 4]);
  expect([(await show(0)).gender, (await show(3)).gender]).toEqual(['male', 'female']);
});

it("renames a worker's login with them, by form or by import", async () => {
  const worker = await signInWorker(server, company, ids[0]!);
  await company.call(workerCalls.edit, { ...(await show(0)), name: 'Arif Butt' });
  expect((await worker.call(accountCalls.showProfile)).name).toBe('Arif Butt');
  await upload(crewOfSix);
  expect((await worker.call(accountCalls.showProfile)).name).toBe('Arif Kamal Butt');
});

it('keeps phones, and a leaver archived until asked, when the six come again without phones', async () => {
  const withoutPhones = crewOfSix.replace(/,(Mobile|05\d{8})/g, '');
  const again = await upload(withoutPhones);
  expect(again.workers).toMatchObject(
    Array(5).fill({ outcome: 'unchanged', phone: expect.stringMatching(/^\+9665/) }),
  );
  expect(again.archived).toMatchObject([{ id: ids[5] }]);
  expect((await show(5)).status).toBe('left');
  await upload(withoutPhones, { restore: true });
  expect(await show(5)).toMatchObject({ status: 'noBed', phone: '+966526132402' });
});

it('offers to restore a leaver whose ID is added again, and leaves them archived when edited', async () => {
  const leaver = await show(5);
  expect((await company.call(workerCalls.edit, { ...leaver, name: 'Tariq Reyes' })).status).toBe(
    'left',
  );
  expect((await company.refusal(workerCalls.add, leaver)).code).toBe('workerArchived');
  const restored = await company.call(workerCalls.add, { ...leaver, phone: '', restore: true });
  expect(restored).toMatchObject({ id: leaver.id, status: 'noBed', phone: leaver.phone });
});
