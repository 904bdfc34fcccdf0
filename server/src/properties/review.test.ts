import fs from 'node:fs/promises';
import {
  contractCalls,
  noticeCalls,
  propertyCalls,
  requestCalls,
  unitCalls,
} from '@housing/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { newCompany, newOwner, newStaff } from '../testing/accounts';
import type { Client } from '../testing/client';
import { activeContract } from '../testing/contracts';
import { liveProperty, propertyFields } from '../testing/properties';
import { at, useTestServer } from '../testing/testServer';

const server = useTestServer();

async function noticeKinds(reader: Client): Promise<string[]> {
  return (await reader.call(noticeCalls.list)).items.map(({ kind }) => kind);
}

test('a property goes from draft through rejection to Browse', async () => {
  const [owner, staff, company] = [
    await newOwner(server),
    await newStaff(server),
    await newCompany(server),
  ];
  const { id } = await owner.call(propertyCalls.add, propertyFields);
  for (const outsider of [staff, await newOwner(server)]) {
    expect((await outsider.refusal(propertyCalls.show, { id })).status).toBe(404);
  }
  await owner.call(propertyCalls.submit, { id });
  await staff.call(propertyCalls.reject, { id, reason: 'The rooms are missing.' });
  expect(await owner.call(propertyCalls.show, { id })).toMatchObject({
    status: 'rejected',
    rejectReason: 'The rooms are missing.',
  });

  const roomGroups = [{ firstLabel: 'A-01', roomCount: 100, bedsPerRoom: 6 }];
  await owner.call(propertyCalls.edit, { ...propertyFields, id, roomGroups });
  await owner.call(propertyCalls.submit, { id });
  expect((await staff.call(propertyCalls.list, { queue: 'review' })).items).toMatchObject([{ id }]);
  expect((await staff.refusal(propertyCalls.approve, { id })).code).toBe('propertyNeedsPrice');
  await staff.call(propertyCalls.setPrice, {
    id,
    effectiveFrom: '2027-07-01',
    bedRateHalalas: 50_000,
    fees: [],
  });
  expect((await company.refusal(unitCalls.show, { id })).status).toBe(404);
  await staff.call(propertyCalls.approve, { id });

  expect((await company.call(unitCalls.list)).items).toMatchObject([{ id, freeBeds: 600 }]);
  expect(await owner.call(propertyCalls.show, { id })).toMatchObject({
    roomGroups,
    rejectReason: null,
  });
  expect(await noticeKinds(owner)).toEqual(['propertyPublished', 'propertyRejected']);
  expect((await owner.refusal(propertyCalls.edit, { ...propertyFields, id })).code).toBe(
    'propertyNotEditable',
  );
});

test('rooms whose labels overlap are refused, and nothing is saved', async () => {
  const owner = await newOwner(server);
  const roomGroups = ['101', '١٠٥'].map((firstLabel) => ({
    firstLabel,
    roomCount: 5,
    bedsPerRoom: 4,
  }));
  const { fields } = await owner.refusal(propertyCalls.add, { ...propertyFields, roomGroups });
  expect(fields).toEqual({ 'roomGroups.1.firstLabel': expect.stringContaining('105') });
  expect((await owner.call(propertyCalls.list)).items).toEqual([]);
});

test.each(['2027-06-30', '2027-07-01'])(
  'a licence ending %s cannot be submitted',
  async (licenceExpiry) => {
    const owner = await newOwner(server);
    const { id } = await owner.call(propertyCalls.add, { ...propertyFields, licenceExpiry });
    expect((await owner.refusal(propertyCalls.submit, { id })).code).toBe('licenceExpiryPassed');
  },
);

test('a photo is shrunk and stripped, kept from others while a draft, and removed from disk', async () => {
  const owner = await newOwner(server);
  const { id } = await owner.call(propertyCalls.add, propertyFields);
  const svg = {
    name: 'a.jpg',
    bytes: '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  };
  expect((await owner.refusal(propertyCalls.addPhoto, { id }, { file: svg })).code).toBe(
    'photoUnreadable',
  );

  const huge = sharp({ create: { width: 8000, height: 6400, channels: 3, background: 'red' } });
  const file = { name: 'a.jpg', bytes: await huge.jpeg({ optimiseCoding: false }).toBuffer() };
  expect((await owner.refusal(propertyCalls.addPhoto, { id }, { file })).message).toContain('50');

  const bytes = await sharp({
    create: { width: 2000, height: 1000, channels: 3, background: 'red' },
  })
    .withExif({ IFD0: { Artist: 'Owner' } })
    .jpeg()
    .toBuffer();
  const photo = await owner.call(
    propertyCalls.addPhoto,
    { id },
    { file: { name: 'a.jpg', bytes } },
  );
  const { width, exif } = await sharp(await owner.call(unitCalls.photo, photo)).metadata();
  expect([width, exif]).toEqual([1600, undefined]);
  expect((await (await newCompany(server)).refusal(unitCalls.photo, photo)).status).toBe(404);

  await owner.call(propertyCalls.removePhoto, { id, photoId: photo.id });
  expect(await fs.readdir(server.filesFolder)).toEqual([]);
});

test('a licence warns once, suspends on its day, and an accepted renewal restores the unit', async () => {
  const [owner, staff, company] = [
    await newOwner(server),
    await newStaff(server),
    await newCompany(server),
  ];
  const id = await liveProperty(server, { owner, licenceExpiry: '2027-08-20' });
  const contractId = await activeContract(server, company, { propertyId: id, bedCount: 4 });

  await server.travelTo(at('07-20 23:59'));
  expect(await noticeKinds(owner)).toEqual([]);
  await server.travelTo(at('07-21 00:00'));
  expect(await noticeKinds(staff)).toContain('licenceExpiresSoon');
  await server.travelTo(at('08-19'));
  const request = await company.call(contractCalls.book, {
    propertyId: id,
    bedCount: 2,
    startDate: '2027-08-25',
    terms: 1,
  });

  await server.travelTo(at('08-20 00:00'));
  expect(await noticeKinds(owner)).toEqual(['propertySuspendedForLicence', 'licenceExpiresSoon']);
  expect(await owner.call(propertyCalls.show, { id })).toMatchObject({
    status: 'suspended',
    bookedBeds: 4,
    freeBeds: 6,
  });
  expect((await company.call(contractCalls.show, { id: request.id })).status).toBe('rejected');
  expect(await company.call(contractCalls.show, { id: contractId })).toMatchObject({
    status: 'active',
    endDate: '2027-09-30',
  });

  const fault = { propertyId: id, category: 'ac', description: 'The hall is warm' } as const;
  expect((await company.call(requestCalls.create, fault)).status).toBe('open');

  const licence = { licenceNo: '1449-101', licenceExpiry: '2028-08-20' };
  await owner.call(propertyCalls.renewLicence, { id, ...licence });
  expect((await company.call(unitCalls.list)).items).toEqual([]);
  await staff.call(propertyCalls.approve, { id });
  expect(await company.call(unitCalls.show, { id })).toMatchObject({ status: 'live', ...licence });
});
