import { bedMapCalls, dashboardCalls, type RoomDetail, workerCalls } from '@housing/domain';
import { expect, test } from './support';
import type { StandIn } from './support/standIn';

async function firstRoomOf(
  standIn: StandIn,
  account: 'company-small' | 'company-large',
): Promise<RoomDetail> {
  const company = await standIn.as(account);
  const { items: properties } = await company.call(bedMapCalls.listProperties, {});
  const { items: rooms } = await company.call(bedMapCalls.listRooms, { id: properties[0]!.id });
  return company.call(bedMapCalls.showRoom, { id: rooms[0]!.id });
}

test('a manager releases a bed, finds it from the dashboard and assigns it again', async ({
  app,
  t,
  standIn,
  page,
}) => {
  const room = await firstRoomOf(standIn, 'company-small');
  const { label, occupant } = room.beds[0]!;
  const company = await standIn.as('company-small');
  const man = await company.call(workerCalls.add, {
    name: 'Omar Farouk',
    idNumber: '2987654321',
    nationality: 'EG',
    gender: 'male',
  });
  await app.open('company-small', `Room/${room.id}`);
  await app.tap(t('bedMap.bed', { label }));
  await app.tap(t('bedMap.release'));
  await app.tap(t('housing.release'));
  await app.tap(t('contracts.keepBeds'));

  await app.open('company-small');
  await expect(page.getByRole('group', { name: `${t('dashboard.free')}: 1` })).toBeVisible();
  await app.tap(room.propertyName);
  await app.tap(t('bedMap.status.free'));
  await app.tap(t('housing.freeCount', { count: 1 }));
  await app.tap(t('bedMap.assign'));
  await expect(app.control(occupant!.name)).toBeVisible();
  await expect(app.control(man.name)).toHaveCount(0);
  await app.tap(occupant!.name);
  await expect(app.control(t('bedMap.bed', { label }))).toContainText(
    t('bedMap.status.notArrived'),
  );
  expect(await company.call(dashboardCalls.show, {})).toMatchObject({ freeBeds: 0 });
});

test('staff replace an occupied bed, restore it and take it out again', async ({
  app,
  t,
  standIn,
}) => {
  const room = await firstRoomOf(standIn, 'company-large');
  const bed = app.control(t('bedMap.bed', { label: room.beds[0]!.label }));
  await app.open('staff', `Room/${room.id}`);
  await app.tap(bed);
  await app.tap(t('bedMap.replace'));
  await expect(app.control(t('common.cancel'))).toBeVisible();
  await app.tap(t('bedMap.replace'));
  await expect(bed).toContainText(t('bedMap.status.outOfService'));

  await app.tap(bed);
  await app.tap(t('bedMap.restore'));
  await expect(bed).toContainText(t('bedMap.status.free'));
  await app.tap(bed);
  await app.tap(t('bedMap.takeOut'));
  await expect(bed).toContainText(t('bedMap.status.outOfService'));
});

test('a chosen bed is given back from its room, and kept after all', async ({
  app,
  t,
  standIn,
}) => {
  const room = await firstRoomOf(standIn, 'company-small');
  const { label, contractId } = room.beds[1]!;
  const company = await standIn.as('company-small');
  const leavingLabels = async () => {
    const { beds } = await company.call(bedMapCalls.showRoom, { id: room.id });
    return beds.flatMap((bed) => (bed.leavesOn ? bed.label : []));
  };

  await app.open(company, `Room/${room.id}`);
  await app.tap(t('contracts.action.giveBack'));
  await app.tap(app.front.getByRole('checkbox', { name: label }));
  await expect(app.text(t('contracts.giveBackEvicts'))).toBeVisible();
  await app.tap(t('contracts.giveBack'));
  await expect.poll(leavingLabels).toEqual([label]);

  await app.open(company, `Contract/${contractId}`);
  await app.tap(t('contracts.action.undoGiveBack'));
  await app.tap(t('contracts.keepBeds'));
  await expect.poll(leavingLabels).toEqual([]);
});

test('the bed map and a room that was opened are still there offline, after a restart', async ({
  app,
  t,
  standIn,
  page,
}) => {
  const room = await firstRoomOf(standIn, 'company-large');
  const { name } = room.beds.find(({ occupant }) => occupant)!.occupant!;
  const tile = page.getByRole('button', { name: t('housing.room', { room: room.label }) });
  await app.open('company-large', 'BedMap');
  await app.tap(tile);
  await page.waitForFunction((name) => JSON.stringify(localStorage).includes(name), name);
  await app.setOffline(true);
  await page.goto(`${standIn.url}/app/BedMap`);
  await app.tap(tile);
  await expect(app.text(name)).toBeVisible();
  await expect(app.text(t('common.lastUpdated', { time: '' }))).toBeVisible();
});
