import { contractCalls, dashboardCalls } from '@housing/domain';
import { describe, expect, it } from 'vitest';
import { newCompany } from '../testing/accounts';
import { bookingScene, noticesOfKind } from '../testing/bookingScene';
import { at, useTestServer } from '../testing/testServer';

const server = useTestServer();
const { book, approve, reject, list, show } = contractCalls;

describe('booking', () => {
  it('is capped at the free beds, and counts as booked only once approved', async () => {
    const { company, staff, booking, request, freeBeds } = await bookingScene(server);
    expect(await company.refusal(book, booking({ bedCount: 11 }))).toMatchObject({
      status: 422,
      fields: { bedCount: '10 beds available' },
    });
    const contract = await request({ bedCount: '٤' });
    expect(contract).toMatchObject({ status: 'requested', monthlyTotalHalalas: 220_000 });
    expect(await freeBeds()).toBe(6);
    expect((await company.call(dashboardCalls.show)).bookedBeds).toBe(0);
    const refusal = await company.refusal(book, booking({ bedCount: 7 }));
    expect(refusal.message).toBe('6 beds available');
    expect(await noticesOfKind(staff, 'noticeBookingRequested')).toHaveLength(1);

    await staff.call(approve, contract);
    expect((await company.call(dashboardCalls.show)).bookedBeds).toBe(4);
    expect(await noticesOfKind(company, 'noticeBookingApproved')).toHaveLength(1);
  });

  it('totals 650 beds to the halala, in as many statements as 6', async () => {
    const fees = [
      { name: 'Utilities', amountHalalas: 4999 },
      { name: 'Cleaning', amountHalalas: 1667 },
    ];
    const rooms = Array<number>(66).fill(10);
    const { request, freeBeds } = await bookingScene(server, {
      rooms,
      bedRateHalalas: 43_333,
      fees,
    });
    await freeBeds();
    const before = server.database.statementCount();
    await request({ bedCount: 6 });
    const forSix = server.database.statementCount() - before;
    const contract = await request({ bedCount: 650 });
    expect(server.database.statementCount() - before).toBe(2 * forSix);
    expect(contract.monthlyTotalHalalas).toBe(32_499_350);
    expect(contract.periods).toMatchObject([{ bedRateHalalas: 43_333, fees }]);
  });

  it('keeps a booking in the tightest room that fits', async () => {
    const { request } = await bookingScene(server, { rooms: [2, 4, 6, 8], gender: 'female' });
    await request({ bedCount: 6 });
    const rooms = await server.database.db
      .selectFrom('contractBeds')
      .innerJoin('beds', 'beds.id', 'bedId')
      .innerJoin('rooms', 'rooms.id', 'roomId')
      .select('rooms.bedCount')
      .distinct()
      .execute();
    expect(rooms).toEqual([{ bedCount: 6 }]);
  });

  it('refuses a total other than the one shown, and holds nothing', async () => {
    const { company, booking, setRate, freeBeds } = await bookingScene(server);
    await setRate('2027-08-01', 54_000);
    const stale = booking({ startDate: '2027-08-01', shownTotalHalalas: 220_000 });
    const refusal = await company.refusal(book, stale);
    expect(refusal).toMatchObject({ status: 422, code: 'bookingPriceChanged' });
    expect(refusal.message).toContain('2,360.00');
    expect(await freeBeds()).toBe(10);
    expect((await company.call(contractCalls.quote, stale)).perBedHalalas).toBe(59_000);
  });

  it('starts between today and 90 days ahead', async () => {
    const { company, booking, request } = await bookingScene(server);
    for (const startDate of ['2027-06-30', '2027-09-30']) {
      const { fields } = await company.refusal(book, booking({ startDate }));
      expect(fields).toEqual({ startDate: 'Choose a start date from 1 Jul 2027 to 29 Sep 2027.' });
    }
    expect((await request({ startDate: '2027-09-29' })).status).toBe('requested');
  });

  it("hides a company's contracts from others, and pages staff's queue oldest first", async () => {
    const { company, staff, booking, request, agree } = await bookingScene(server);
    const other = await newCompany(server);
    const first = await request({ bedCount: 1 });
    const second = await other.call(book, booking({ bedCount: 1 }));
    const running = await agree();

    expect((await other.refusal(show, first)).status).toBe(404);
    expect((await other.refusal(contractCalls.cancel, running)).status).toBe(404);
    const own = await company.call(list, {});
    expect(own.items.map(({ id }) => id)).toEqual([running.id, first.id]);
    expect(own.counts).toEqual({ requested: 1, current: 1, past: 0 });

    const page = await staff.call(list, { status: 'requested', limit: 1 });
    const next = await staff.call(list, { status: 'requested', limit: 1, cursor: `${page.next}` });
    expect([...page.items, ...next.items].map(({ id }) => id)).toEqual([first.id, second.id]);
    expect(next.next).toBeNull();
  });
});

describe('answering a request', () => {
  it('approves one that holds the last bed', async () => {
    const { staff, request, freeBeds } = await bookingScene(server);
    const { id } = await request({ bedCount: 10 });
    expect(await freeBeds()).toBe(0);
    expect((await staff.call(approve, { id })).status).toBe('active');
    expect(await freeBeds()).toBe(0);
    expect((await staff.refusal(reject, { id, reason: 'Late' })).code).toBe('contractNotRequested');
  });

  it('frees the beds on rejection and tells the company why', async () => {
    const { company, staff, request, freeBeds } = await bookingScene(server);
    const { id } = await request();
    const { status, history } = await staff.call(reject, { id, reason: 'Closed for repairs' });
    expect(status).toBe('rejected');
    expect(history[0]).toMatchObject({ kind: 'contractEventRejected', actorName: 'Test Staff' });
    expect(await freeBeds()).toBe(10);
    const [notice] = await noticesOfKind(company, 'noticeBookingRejected');
    expect(notice?.text).toContain('Closed for repairs');
  });

  it('lapses at exactly 48 hours, and moves a passed start to the day of approval', async () => {
    const scene = await bookingScene(server);
    const { company, staff, request, freeBeds } = scene;
    await server.travelTo(at('07-01 16:00'));
    const ignored = await request({ startDate: '2027-07-02' });
    const answered = await request({ startDate: '2027-07-02' });

    await server.travelTo(at('07-03 15:59:59'));
    expect(await freeBeds()).toBe(2);
    const dates = { startDate: '2027-07-03', endDate: '2027-08-02' };
    expect(await staff.call(approve, answered)).toMatchObject({ ...dates, periods: [dates] });

    await server.travelTo(at('07-03 16:00'));
    expect((await staff.refusal(approve, ignored)).code).toBe('contractNotRequested');
    const lapsed = await scene.show(ignored.id);
    expect(lapsed).toMatchObject({ status: 'rejected', rejectReason: 'expired' });
    expect(await freeBeds()).toBe(6);
    expect(await noticesOfKind(company, 'noticeBookingLapsed')).toHaveLength(1);
  });

  it('after downtime, lapses each when its hold or the licence ran out, whichever was first', async () => {
    const scene = await bookingScene(server, { licenceExpiry: '2027-07-04' });
    const early = await scene.request();
    await server.travelTo(at('07-02 16:00'));
    const late = await scene.request();

    await server.travelTo(at('07-09'));
    const outcomes = [await scene.show(early.id), await scene.show(late.id)];
    expect(outcomes.map(({ rejectReason, history }) => [rejectReason, history[0]?.at])).toEqual([
      ['expired', at('07-03 09:00')],
      ['licenceExpired', at('07-04 00:00')],
    ]);
  });

  it('keeps the price first shown when approval moves the start past a new one', async () => {
    const { staff, request, setRate } = await bookingScene(server);
    await server.travelTo(at('07-30 12:00'));
    const { id } = await request({ startDate: '2027-07-31' });
    await setRate('2027-08-01', 54_000);
    await server.travelTo(at('08-01'));
    expect(await staff.call(approve, { id })).toMatchObject({
      startDate: '2027-08-01',
      monthlyTotalHalalas: 220_000,
    });
  });
});
