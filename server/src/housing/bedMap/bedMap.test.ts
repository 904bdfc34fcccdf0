import {
  assignmentCalls,
  bedMapCalls,
  bedStatusSchema,
  contractCalls,
  dashboardCalls,
  occupancyCalls,
  unitCalls,
  workerCalls,
  type Id,
} from '@housing/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { newCompany, newStaff } from '../../testing/accounts';
import type { Client } from '../../testing/client';
import { activeContract } from '../../testing/contracts';
import { liveProperty } from '../../testing/properties';
import { at, useTestServer } from '../../testing/testServer';
import { addWorkers } from '../../testing/workers';

const server = useTestServer();
let company: Awaited<ReturnType<typeof newCompany>>;
let staff: Client;
let propertyId: Id;
let contractId: Id;
let workerIds: Id[];

/** The first room's six beds are: occupied, on leave, not arrived, booked, and two free. */
beforeEach(async () => {
  company = await newCompany(server);
  staff = await newStaff(server);
  propertyId = await liveProperty(server, { rooms: [6, 6] });
  contractId = await activeContract(server, company, { propertyId, bedCount: 4 });
  workerIds = await addWorkers(server, company, 3, { nationality: 'IN', crew: null });
  await company.call(assignmentCalls.fill, { workerIds });
  await staff.call(occupancyCalls.record, { type: 'in', workerIds: workerIds.slice(0, 2) });
  await staff.call(occupancyCalls.record, { type: 'out', workerIds: workerIds.slice(1, 2) });
});

async function rooms(viewer: Client, filter = {}) {
  return (await viewer.call(bedMapCalls.listRooms, { id: propertyId, ...filter })).items;
}

async function beds(viewer: Client, roomIndex = 0) {
  const { id } = (await rooms(staff))[roomIndex]!;
  return (await viewer.call(bedMapCalls.showRoom, { id })).beds;
}

const bedAt = async (index: number) => ({ id: (await beds(staff))[index]!.id });
const freeBeds = async () => (await company.call(unitCalls.show, { id: propertyId })).freeBeds;

describe('the map', () => {
  test("staff see every bed's status, and a company only its own beds", async () => {
    const neighbour = await newCompany(server);
    const request = { propertyId, bedCount: 1, startDate: '2027-07-02', terms: 1 };
    await neighbour.call(contractCalls.book, request);
    await staff.call(bedMapCalls.takeOutOfService, await bedAt(5));

    const people = ['occupied', 'onLeave', 'notArrived'];
    expect((await rooms(staff)).map(({ statuses }) => statuses)).toEqual([
      [...people, 'booked', 'held', 'outOfService'],
      Array(6).fill('free'),
    ]);
    expect(await rooms(company)).toMatchObject([{ bedCount: 6, statuses: [...people, 'free'] }]);
    expect((await beds(company)).map(({ occupant }) => occupant?.id)).toEqual([
      ...workerIds,
      undefined,
    ]);
    expect(await beds(neighbour)).toMatchObject([{ status: 'held', occupant: null }]);
    expect(await company.call(bedMapCalls.countBeds, { id: propertyId })).toEqual({
      free: 1,
      notArrived: 1,
      occupied: 1,
      onLeave: 1,
      booked: 0,
      held: 0,
      outOfService: 0,
    });

    for (const viewer of [staff, company, neighbour]) {
      const all = await rooms(viewer);
      const counts = await viewer.call(bedMapCalls.countBeds, { id: propertyId });
      for (const status of bedStatusSchema.options) {
        const shown = all.flatMap(({ statuses }) => statuses).filter((it) => it === status);
        expect(counts[status], status).toBe(shown.length);
        expect(await rooms(viewer, { status }), status).toEqual(
          all.filter(({ statuses }) => statuses.includes(status)),
        );
      }
    }
  });

  test('a company with no bed there finds neither the property nor its rooms', async () => {
    const stranger = await newCompany(server);
    const [room] = await rooms(staff);
    expect((await stranger.call(bedMapCalls.listProperties)).items).toEqual([]);
    for (const status of [undefined, 'free'] as const) {
      const refusal = await stranger.refusal(bedMapCalls.listRooms, { id: propertyId, status });
      expect(refusal.status).toBe(404);
    }
    expect((await stranger.refusal(bedMapCalls.countBeds, { id: propertyId })).status).toBe(404);
    expect((await stranger.refusal(bedMapCalls.showRoom, { id: room!.id })).status).toBe(404);
  });

  test('staff get the counts of the property that they ask for', async () => {
    const id = await liveProperty(server, { rooms: [3] });
    expect(await staff.call(bedMapCalls.countBeds, { id })).toMatchObject({
      free: 3,
      outOfService: 0,
    });
    expect((await staff.refusal(bedMapCalls.listRooms, { id: '999999' })).status).toBe(404);
  });

  test('rooms are filtered by status and label, and come in pages', async () => {
    const [first, second] = await rooms(staff);
    expect(await rooms(staff, { status: 'notArrived' })).toEqual([first]);
    expect(await rooms(staff, { search: second!.label })).toEqual([second]);
    expect(await rooms(staff, { search: '%' })).toEqual([]);
    const page = await staff.call(bedMapCalls.listRooms, { id: propertyId, limit: 1 });
    expect(page.items).toEqual([first]);
    expect(await rooms(staff, { cursor: page.next })).toEqual([second]);
  });

  test('a status that nearly every bed has still leaves out the rooms without it', async () => {
    propertyId = await liveProperty(server, { rooms: [1, 6, 6] });
    await staff.call(bedMapCalls.takeOutOfService, await bedAt(0));
    const [, ...others] = await rooms(staff);
    expect(others).toHaveLength(2);
    expect(await rooms(staff, { status: 'free' })).toEqual(others);
  });
});

describe('servicing beds', () => {
  test('a free bed cannot be booked until it is restored; a contracted one is refused', async () => {
    await staff.call(bedMapCalls.takeOutOfService, await bedAt(5));
    expect(await freeBeds()).toBe(7);
    await staff.call(bedMapCalls.restore, await bedAt(5));
    expect(await freeBeds()).toBe(8);
    const refusal = await staff.refusal(bedMapCalls.takeOutOfService, await bedAt(3));
    expect(refusal.code).toBe('bedInContract');
  });

  test('replacing moves the worker, still checked in, and a retry takes no second bed', async () => {
    const [old, spare] = [await bedAt(0), await bedAt(4)];
    const before = await company.call(dashboardCalls.show);
    const replace = () => staff.call(bedMapCalls.replace, old, { idempotencyKey: 'replace-once' });
    expect([await replace(), await replace()]).toMatchObject([spare, spare]);
    expect((await staff.refusal(bedMapCalls.replace, old)).code).toBe('bedNotInContract');

    expect(await company.call(workerCalls.show, { id: workerIds[0]! })).toMatchObject({
      status: 'in',
      bed: { bedId: spare.id, contractId },
    });
    expect((await beds(staff))[0]).toMatchObject({ status: 'outOfService', contractId: null });
    expect(await freeBeds()).toBe(7);
    expect(await company.call(dashboardCalls.show)).toEqual(before);
    const { history } = await company.call(contractCalls.show, { id: contractId });
    expect(history[0]?.text).toContain('was replaced by');
  });

  test('a restored bed can return to the contract that it left', async () => {
    const old = await bedAt(0);
    const { id } = await staff.call(bedMapCalls.replace, old);
    await staff.call(bedMapCalls.restore, old);
    expect(await staff.call(bedMapCalls.replace, { id })).toMatchObject(old);
    expect((await beds(company))[0]).toMatchObject({ ...old, status: 'occupied' });
  });

  test('the replacement of a bed being given back leaves on the same day', async () => {
    const old = await bedAt(3);
    await company.call(contractCalls.giveBack, { bedIds: [old.id] });
    await staff.call(bedMapCalls.replace, old);
    expect((await beds(company)).at(-1)?.leavesOn).toBe('2027-07-31');
    await server.travelTo(at('08-01 00:00'));
    expect(await beds(company)).toHaveLength(3);
  });

  test('a replacement that was once given back leaves the past months as they were', async () => {
    await company.call(contractCalls.giveBack, { contractId, bedCount: 1 });
    await server.travelTo(at('08-02'));
    const givenBack = await bedAt(3);
    expect(await staff.call(bedMapCalls.replace, await bedAt(0))).toMatchObject(givenBack);
    const { days } = await company.call(occupancyCalls.daily, {
      from: '2027-07-31',
      to: '2027-08-01',
    });
    expect(days.map(({ bookedBeds }) => bookedBeds)).toEqual([4, 3]);
  });

  test('with no free bed, replacing is refused and nothing changes', async () => {
    await activeContract(server, await newCompany(server), { propertyId, bedCount: 8 });
    const before = await beds(staff);
    expect((await staff.refusal(bedMapCalls.replace, await bedAt(0))).code).toBe(
      'noReplacementBed',
    );
    expect(await beds(staff)).toEqual(before);
  });
});
