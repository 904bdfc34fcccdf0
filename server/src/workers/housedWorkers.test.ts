import fs from 'node:fs';
import { type Id, rosterCalls, workerCalls, type WorkerFilter } from '@housing/domain';
import { sql } from 'kysely';
import { beforeEach, expect, it } from 'vitest';
import { newCompany } from '../testing/accounts';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
const crewOfSix = fs.readFileSync(
  new URL('../../../fixtures/rosters/crew-6.csv', import.meta.url),
  'utf8',
);

let company: Awaited<ReturnType<typeof newCompany>>;
let ids: Id[];

const upload = (bytes: string, options = {}) =>
  company.call(rosterCalls.importFile, options, { file: { name: 'crew.csv', bytes } });
const matching = async (filter: WorkerFilter) =>
  (await company.call(workerCalls.listIds, filter)).ids.sort();
const show = (index: number) => company.call(workerCalls.show, { id: ids[index]! });

/** The first three have beds in rooms B-1, B-2 and B-12, the fourth had one, and the last has left. */
beforeEach(async () => {
  company = await newCompany(server);
  ids = (await upload(crewOfSix)).workers.map(({ id }) => id!);
  const { companyId, userId } = company.caller;
  const { db, now } = server.work();
  await sql
    .raw(
      `
    insert into properties (owner_id, name, city, district, address, lat, lon, licence_no,
      licence_expiry, status, amenities, gender_designation, created_at)
    values (${userId}, 'Sulay', 'riyadh', '', '', 24, 46, '1', '2030-01-01', 'live', '{}', 'male', '${now}');
    insert into rooms (property_id, label, search_label, position, bed_count)
    select id, 'B-' || n, 'b' || n, n, 1 from properties, unnest(array[1, 2, 12, 30]) n;
    insert into beds (room_id, property_id, label, position) select id, property_id, 'A', 1 from rooms;
    insert into contracts (company_id, property_id, status, bed_count, start_date, end_date, requested_at)
    select ${companyId}, id, 'active', 4, '2027-07-01', '2027-12-31', '${now}' from properties;
    insert into contract_beds (contract_id, bed_id, property_id, taken_at)
    select contracts.id, beds.id, property_id, '${now}' from contracts join beds using (property_id);
    insert into assignments (worker_id, bed_id, contract_id, company_id, property_id, presence, assigned_at, assigned_by)
    select worker, beds.id, contracts.id, ${companyId}, beds.property_id, presence, '${now}', ${userId}
    from (values (${ids[0]}, 1, 'in'), (${ids[1]}, 2, 'away'), (${ids[2]}, 12, 'expected'), (${ids[3]}, 30, 'in'))
      as stays (worker, position, presence)
    join rooms using (position) join beds on beds.room_id = rooms.id cross join contracts;
    update assignments set ended_at = '${now}', end_reason = 'released' where worker_id = ${ids[3]};
    update workers set archived_at = '${now}' where id = ${ids[5]};
  `,
    )
    .execute(db);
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
