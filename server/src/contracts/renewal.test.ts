import { contractCalls } from '@housing/domain';
import { describe, expect, it } from 'vitest';
import { bookingScene, noticesOfKind } from '../testing/bookingScene';
import { at, useTestServer } from '../testing/testServer';

const server = useTestServer();
const { renew } = contractCalls;

describe('renewing', () => {
  it('counts from the first start, one unstarted period at a time', async () => {
    await server.travelTo(at('01-31'));
    const { company, agree } = await bookingScene(server);
    const { id } = await agree();
    await server.travelTo(at('02-20'));
    expect((await company.call(renew, { id, terms: 1 })).endDate).toBe('2027-03-30');
    await server.travelTo(at('02-21'));
    expect((await company.refusal(renew, { id, terms: 1 })).code).toBe('contractRenewedAhead');
    await server.travelTo(at('03-20'));
    expect((await company.call(renew, { id, terms: 1 })).endDate).toBe('2027-04-30');
  });

  it('takes a new price only for the new period', async () => {
    const { company, agree, setRate, show } = await bookingScene(server);
    const { id } = await agree({ terms: 2 });
    await setRate('2027-08-01', 54_000);
    await server.travelTo(at('08-20'));
    expect((await show(id)).renewal?.monthlyTotalHalalas).toBe(236_000);
    const stale = await company.refusal(renew, { id, terms: 1, shownTotalHalalas: 220_000 });
    expect(stale.code).toBe('bookingPriceChanged');
    await company.call(renew, { id, terms: 1, shownTotalHalalas: 236_000 });
    await setRate('2027-09-01', 90_000);

    await server.travelTo(at('08-31 23:59:59'));
    expect((await show(id)).monthlyTotalHalalas).toBe(220_000);
    await server.travelTo(at('09-01 00:00'));
    expect(await show(id)).toMatchObject({
      status: 'active',
      monthlyTotalHalalas: 236_000,
      periods: [{ monthlyTotalHalalas: 220_000 }, { monthlyTotalHalalas: 236_000 }],
    });
  });

  it('is refused, like a booking, once the licence has expired', async () => {
    const scene = await bookingScene(server, { licenceExpiry: '2027-08-20' });
    const { id } = await scene.agree({ terms: 3 });
    await server.travelTo(at('08-20 00:00'));
    const refused = { status: 422, code: 'bookingPropertyClosed' };
    expect(await scene.company.refusal(renew, { id, terms: 1 })).toMatchObject(refused);
    expect(await scene.company.refusal(contractCalls.book, scene.booking())).toMatchObject(refused);
    expect(await scene.show(id)).toMatchObject({ status: 'active', renewal: null });
  });
});

describe('warnings', () => {
  it('come 14, 7 and 1 days before the end, to company and staff, also by sender', async () => {
    const { company, staff, agree } = await bookingScene(server);
    await agree();
    const counts = [];
    for (const day of ['16', '17', '18', '23', '24', '29', '30', '31']) {
      await server.travelTo(at(`07-${day}`));
      counts.push((await noticesOfKind(company, 'noticeContractEndsSoon')).length);
    }
    expect(counts).toEqual([0, 1, 1, 1, 2, 2, 3, 3]);
    expect(await noticesOfKind(staff, 'noticeContractEndsSoon')).toHaveLength(3);
    expect((await server.outbox()).filter(({ text }) => text.includes('31 '))).toHaveLength(6);
  });

  it('come once after downtime, and again before the renewed end', async () => {
    const { company, agree } = await bookingScene(server);
    const { id } = await agree();
    await server.travelTo(at('07-30'));
    await company.call(renew, { id, terms: 1 });
    await server.travelTo(at('08-17'));
    const warnings = await noticesOfKind(company, 'noticeContractEndsSoon');
    expect(warnings.map(({ text }) => /\d+ \w+ 2027/.exec(text)?.[0])).toEqual([
      '31 Aug 2027',
      '31 Jul 2027',
    ]);
  });
});
