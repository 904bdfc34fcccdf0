import {
  assignmentCalls,
  certificateCalls,
  contractCalls,
  dashboardCalls,
  occupancyCalls,
  type Id,
} from '@housing/domain';
import { describe, expect, it } from 'vitest';
import { undoGiveBack as keepBeds } from '../contracts/giveBackBeds';
import { actingAs } from '../sample/accounts';
import { newCompany } from '../testing/accounts';
import { bookingScene, noticesOfKind, type BookingScene } from '../testing/bookingScene';
import { at, useTestServer } from '../testing/testServer';
import { addWorkers } from '../testing/workers';

const server = useTestServer();
const { cancel, undoCancel, withdraw, giveBack, undoGiveBack, renew } = contractCalls;

async function house({ company }: BookingScene, count: number): Promise<Id[]> {
  const workerIds = await addWorkers(server, company, count);
  await company.call(assignmentCalls.fill, { workerIds });
  return workerIds;
}

async function houseAndCheckIn(scene: BookingScene, count: number): Promise<Id[]> {
  const workerIds = await house(scene, count);
  await scene.staff.call(occupancyCalls.record, { type: 'in', workerIds });
  return workerIds;
}

function assignments() {
  return server.database.db.selectFrom('assignments').selectAll().orderBy('id').execute();
}

describe('cancelling', () => {
  it('ends with the month, closing assignments and checking out those who were in', async () => {
    await server.travelTo(at('03-03'));
    const scene = await bookingScene(server);
    const { id } = await scene.agree({ terms: 3 });
    const workerIds = await houseAndCheckIn(scene, 3);
    await scene.staff.call(certificateCalls.issue, { workerIds });
    await server.travelTo(at('04-15'));
    expect(await scene.show(id)).toMatchObject({
      cancelWouldEndOn: '2027-04-30',
      assignedWorkers: 3,
    });
    expect(await scene.company.call(cancel, { id })).toMatchObject({
      status: 'ending',
      cancelEffective: '2027-04-30',
      actions: ['undoCancel'],
    });
    await server.travelTo(at('04-20'));
    await house(scene, 1);

    await server.travelTo(at('04-30 23:59:59'));
    expect(await scene.freeBeds()).toBe(6);
    await server.travelTo(at('05-01 00:00'));
    expect(await scene.show(id)).toMatchObject({ status: 'ended', assignedWorkers: 0 });
    expect(await scene.freeBeds()).toBe(10);
    const endings = (await assignments()).map(({ endedAt }) => endedAt);
    expect(endings).toEqual(Array(4).fill(at('05-01 00:00')));
    const { items } = await scene.company.call(occupancyCalls.listEvents, {});
    expect(items.filter(({ type }) => type === 'out')).toHaveLength(3);
    const revoked = await scene.company.call(certificateCalls.list, { status: 'revoked' });
    expect(revoked.items).toHaveLength(3);
    expect((await scene.company.refusal(undoCancel, { id })).code).toBe('contractNotEnding');
  });

  it('never runs past the end date', async () => {
    await server.travelTo(at('03-03'));
    const { company, agree } = await bookingScene(server);
    const { id } = await agree({ terms: 2 });
    await server.travelTo(at('05-01'));
    expect((await company.call(cancel, { id })).cancelEffective).toBe('2027-05-02');
  });

  it('shows no price for days after the last, until it is undone', async () => {
    const { company, agree } = await bookingScene(server);
    const { id } = await agree({ terms: 2 });
    await company.call(renew, { id, terms: 1 });
    expect((await company.call(cancel, { id })).periods).toMatchObject([{ endDate: '2027-07-31' }]);
    expect((await company.call(undoCancel, { id })).periods).toMatchObject([
      { endDate: '2027-08-31' },
      { endDate: '2027-09-30' },
    ]);
  });

  it('can be undone on the last day', async () => {
    const { company, agree, show } = await bookingScene(server);
    const { id } = await agree({ terms: 3 });
    await company.call(cancel, { id });
    expect((await company.refusal(renew, { id, terms: 1 })).code).toBe('contractIsEnding');
    await server.travelTo(at('07-31 23:59:59'));
    await company.call(undoCancel, { id });
    await server.travelTo(at('08-01'));
    expect(await show(id)).toMatchObject({ status: 'active', lastDay: '2027-09-30' });
  });
});

describe('withdrawing', () => {
  it('frees the beds and the workers of an unstarted contract at once', async () => {
    const scene = await bookingScene(server);
    const { id } = await scene.agree({ startDate: '2027-07-15' });
    await house(scene, 2);
    expect((await scene.company.refusal(cancel, { id })).code).toBe('contractNotStarted');
    const withdrawn = await scene.company.call(withdraw, { id });
    expect(withdrawn).toMatchObject({ status: 'cancelled', assignedWorkers: 0, actions: [] });
    expect(await scene.freeBeds()).toBe(10);
  });

  it('is open to a request, but not to a contract that has started', async () => {
    const { company, request, agree } = await bookingScene(server);
    expect((await company.call(withdraw, await request())).status).toBe('cancelled');
    expect((await company.refusal(withdraw, await agree())).code).toBe('contractStarted');
  });
});

describe('giving beds back', () => {
  it("keeps a released crew's beds to month end, then drops them from the total", async () => {
    const scene = await bookingScene(server, { rooms: Array<number>(20).fill(10) });
    const { company, show, freeBeds } = scene;
    const { id } = await scene.agree({ bedCount: 200, terms: 3 });
    const workerIds = (await houseAndCheckIn(scene, 200)).slice(0, 40);
    await server.travelTo(at('07-15'));
    await company.call(assignmentCalls.release, { workerIds });
    const bedIds = (await assignments()).flatMap((row) => (row.endedAt ? row.bedId : []));

    const effect = {
      bedCount: 40,
      workerCount: 0,
      savingHalalas: 2_200_000,
      lastDay: '2027-07-31',
    };
    expect(await company.call(giveBack, { bedIds, dryRun: true })).toMatchObject(effect);
    expect((await show(id)).leavingBeds).toBe(0);
    expect(await company.call(giveBack, { bedIds })).toMatchObject(effect);
    expect((await company.refusal(giveBack, { bedIds })).code).toBe('giveBackAlreadyLeaving');

    const figures = async () => {
      const { bookedBeds, occupancyPercent } = await company.call(dashboardCalls.show);
      return [bookedBeds, occupancyPercent, (await show(id)).monthlyTotalHalalas, await freeBeds()];
    };
    await server.travelTo(at('07-31 23:59:59'));
    expect(await figures()).toEqual([200, 80, 11_000_000, 0]);
    await server.travelTo(at('08-01 00:00'));
    expect(await figures()).toEqual([160, 100, 8_800_000, 40]);
  });

  it('takes empty beds first, and leaves them out of a renewal', async () => {
    const scene = await bookingScene(server);
    const { company, show } = scene;
    const { id } = await scene.agree({ bedCount: 5 });
    await house(scene, 3);
    const effect = await company.call(giveBack, { contractId: id, bedCount: 3 });
    expect(effect).toMatchObject({ bedCount: 3, workerCount: 1, savingHalalas: 165_000 });
    const tooMany = await company.refusal(giveBack, { contractId: id, bedCount: 3 });
    expect(tooMany.fields).toEqual({ bedCount: expect.stringContaining('is 2') });
    await company.call(renew, { id, terms: 1, shownTotalHalalas: 110_000 });

    await server.travelTo(at('08-01'));
    expect(await show(id)).toMatchObject({
      assignedWorkers: 2,
      leavingBeds: 0,
      periods: [{ monthlyTotalHalalas: 275_000 }, { monthlyTotalHalalas: 110_000 }],
    });
  });

  it('saves what the beds would cost next month, after a renewal at a new price', async () => {
    const { company, agree, show, setRate } = await bookingScene(server);
    const { id } = await agree();
    await setRate('2027-08-01', 54_000);
    await company.call(renew, { id, terms: 1 });
    const effect = await company.call(giveBack, { contractId: id, bedCount: 1 });
    expect([effect.savingHalalas, (await show(id)).savingHalalas]).toEqual([59_000, 59_000]);
  });

  it('keeps the last day of beds given back before a renewal apart from those after it', async () => {
    const { company, agree, show } = await bookingScene(server);
    const { id } = await agree({ startDate: '2027-07-15' });
    await server.travelTo(at('08-05'));
    await company.call(giveBack, { contractId: id, bedCount: 2 });
    await company.call(renew, { id, terms: 1 });
    await company.call(giveBack, { contractId: id, bedCount: 1 });
    expect((await show(id)).departures).toEqual([
      { beds: 2, leavesOn: '2027-08-14' },
      { beds: 1, leavesOn: '2027-08-31' },
    ]);
  });

  it('can be undone on the last day, but not for beds that have gone', async () => {
    const scene = await bookingScene(server);
    const { company, show } = scene;
    const { id } = await scene.agree({ bedCount: 5, terms: 3 });
    await house(scene, 4);
    await company.call(giveBack, { contractId: id, bedCount: 1 });
    await server.travelTo(at('08-01'));
    expect((await company.refusal(undoGiveBack, { id })).code).toBe('contractNotGivingBack');

    await company.call(giveBack, { contractId: id, bedCount: 2 });
    await server.travelTo(at('08-31 23:59:59'));
    const { history } = await company.call(undoGiveBack, { id });
    expect(history[0]?.text).toBe('Giving back undone. Beds kept: 2.');
    await server.travelTo(at('09-01'));
    expect(await show(id)).toMatchObject({ bedCount: 4, assignedWorkers: 4, leavingBeds: 0 });
  });

  it('is not undone by a request that began before midnight and lost to the sweep', async () => {
    const { company, agree, show } = await bookingScene(server);
    const { id } = await agree({ terms: 3 });
    await company.call(giveBack, { contractId: id, bedCount: 1 });
    await server.travelTo(at('07-31 23:59:59'));
    const slowRequest = actingAs(server.work(), company.caller);
    await server.travelTo(at('08-01 00:00'));
    expect((await show(id)).bedCount).toBe(3);
    await expect(keepBeds(slowRequest, { id })).rejects.toMatchObject({
      code: 'contractNotGivingBack',
    });
  });

  it("spans contracts, cancels one that is emptied, and never reaches another company's", async () => {
    const { company, agree, show } = await bookingScene(server);
    const small = await agree({ bedCount: 1, terms: 3 });
    const large = await agree({ bedCount: 4, terms: 3 });
    const beds = server.database.db.selectFrom('contractBeds').select('bedId');
    const bedIds = (await beds.orderBy('contractId').limit(3).execute()).map((bed) => bed.bedId);
    const stranger = await newCompany(server);
    expect((await stranger.refusal(giveBack, { bedIds })).code).toBe('giveBackBedsGone');

    const effect = await company.call(giveBack, { bedIds });
    expect(effect).toMatchObject({ bedCount: 3, cancelledContracts: 1 });
    expect((await show(small.id)).status).toBe('ending');
    expect(await show(large.id)).toMatchObject({ status: 'active', leavingBeds: 2 });
  });
});

it('ends a contract by itself, and after downtime records each step at its own midnight', async () => {
  const scene = await bookingScene(server);
  const { id } = await scene.agree({ bedCount: 2, terms: 2 });
  await house(scene, 2);
  await scene.company.call(giveBack, { contractId: id, bedCount: 1 });
  await server.travelTo(at('10-10'));
  expect(await scene.show(id)).toMatchObject({ status: 'ended', bedCount: 1 });
  const endings = (await assignments()).map(({ endedAt }) => endedAt);
  expect(endings.sort()).toEqual([at('08-01 00:00'), at('09-01 00:00')]);
  expect(await scene.freeBeds()).toBe(10);
  expect(await noticesOfKind(scene.company, 'noticeContractEnded')).toHaveLength(1);
});
