import { contractCalls, propertyCalls, ratingCalls, unitCalls } from '@housing/domain';
import { expect, test } from 'vitest';
import { newCompany, newStaff } from '../testing/accounts';
import { housedCrew } from '../testing/housing';
import { signInWorker } from '../testing/invites';
import { liveProperty } from '../testing/properties';
import { at, useTestServer } from '../testing/testServer';

const server = useTestServer();

test('the price ceiling applies to the all-in price, to the halala', async () => {
  const company = await newCompany(server);
  const fees = [
    { name: 'Utilities', amountHalalas: 4999 },
    { name: 'Cleaning', amountHalalas: 1667 },
  ];
  const id = await liveProperty(server, { bedRateHalalas: 43_333, fees });
  expect((await company.call(unitCalls.list, { maxPriceHalalas: 49_998 })).items).toEqual([]);
  expect((await company.call(unitCalls.list, { maxPriceHalalas: 49_999 })).items).toMatchObject([
    { id, perBedHalalas: 49_999, freeBeds: 10 },
  ]);
});

test('filters narrow the list, and the largest are offered when none has enough beds', async () => {
  const company = await newCompany(server);
  const small = await liveProperty(server);
  const large = await liveProperty(server, { rooms: [12, 12], city: 'jeddah' });
  const women = await liveProperty(server, { rooms: [12], gender: 'female' });
  const found = async (filter: object) => {
    const { items, noneHasEnough } = await company.call(unitCalls.list, filter);
    return [items.map(({ id }) => id), noneHasEnough];
  };
  expect(await found({ city: 'jeddah' })).toEqual([[large], false]);
  expect(await found({ beds: '١٢' })).toEqual([[large, women], false]);
  expect(await found({ beds: 25, gender: 'male' })).toEqual([[large, small], true]);
  expect(await found({ beds: 25, city: 'abha' })).toEqual([[], false]);

  const { next } = await company.call(unitCalls.list, { limit: 2 });
  expect(await found({ limit: 2, cursor: next })).toEqual([[women], false]);
});

test('a unit counts its free beds by room size', async () => {
  const company = await newCompany(server);
  const id = await liveProperty(server, { rooms: [6, 6, 4] });
  await company.call(contractCalls.book, {
    propertyId: id,
    bedCount: 3,
    startDate: '2027-07-01',
    terms: 1,
  });
  expect(await company.call(unitCalls.show, { id })).toMatchObject({
    freeBeds: 13,
    roomSizes: [
      { bedsPerRoom: 4, roomCount: 1, freeBeds: 1 },
      { bedsPerRoom: 6, roomCount: 2, freeBeds: 12 },
    ],
  });
});

test('a new price is announced, then applies from its day, and cannot be back-dated', async () => {
  const staff = await newStaff(server);
  const id = await liveProperty(server);
  const price = { id, bedRateHalalas: 54_000, fees: [{ name: 'Utilities', amountHalalas: 5000 }] };
  expect(
    await staff.refusal(propertyCalls.setPrice, { ...price, effectiveFrom: '2027-06-30' }),
  ).toMatchObject({ code: 'priceInPast' });
  await staff.call(propertyCalls.setPrice, { ...price, effectiveFrom: '2027-08-01' });

  await server.travelTo(at('07-31 23:59'));
  expect(await staff.call(unitCalls.show, { id })).toMatchObject({
    price: { perBedHalalas: 55_000 },
    comingPrices: [{ effectiveFrom: '2027-08-01', perBedHalalas: 59_000 }],
  });
  await server.travelTo(at('08-01 00:00'));
  expect((await staff.call(unitCalls.list)).items).toMatchObject([{ perBedHalalas: 59_000 }]);
});

test('a price can be removed until its first day', async () => {
  const staff = await newStaff(server);
  const id = await liveProperty(server);
  for (const effectiveFrom of ['2027-07-02', '2027-08-01']) {
    await staff.call(propertyCalls.setPrice, { id, effectiveFrom, bedRateHalalas: 100, fees: [] });
  }
  await staff.call(propertyCalls.removePrice, { id, effectiveFrom: '2027-07-02' });
  const today = { id, effectiveFrom: '2027-07-01' };
  expect((await staff.refusal(propertyCalls.removePrice, today)).code).toBe('priceAlreadyApplies');
  expect(await staff.call(unitCalls.show, { id })).toMatchObject({
    price: { perBedHalalas: 55_000 },
    comingPrices: [{ effectiveFrom: '2027-08-01' }],
  });
});

test('a worker rates once a Riyadh calendar month, and companies see no name', async () => {
  const company = await newCompany(server);
  const { workerIds, propertyId: id } = await housedCrew(server, company, 1);
  const worker = await signInWorker(server, company, workerIds[0]!);

  await server.travelTo(at('07-31 23:50'));
  await worker.call(ratingCalls.rate, { stars: 4, comment: 'Clean rooms' });
  await server.travelTo(at('07-31 23:55'));
  expect(await worker.refusal(ratingCalls.rate, { stars: 1 })).toMatchObject({
    code: 'ratingAlreadyGiven',
  });
  expect(await worker.call(ratingCalls.showOwn)).toMatchObject({
    given: { stars: 4 },
    nextMonthStarts: '2027-08-01',
  });
  await server.travelTo(at('08-01 00:05'));
  await worker.call(ratingCalls.rate, { stars: 5 });

  expect((await company.call(ratingCalls.list, { id })).items).toEqual([
    { id: expect.any(String), month: '2027-08', stars: 5, comment: null },
    { id: expect.any(String), month: '2027-07', stars: 4, comment: 'Clean rooms' },
  ]);
  expect((await company.call(unitCalls.list)).items[0]?.rating).toEqual({ average: 4.5, count: 2 });
});
