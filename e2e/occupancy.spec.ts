import { occupancyCalls, timeOf, translate, workerCalls } from '@housing/domain';
import { expect, test } from './support';

test('staff check in a crew but for one no-show in six taps', async ({ app, t, standIn, page }) => {
  const staff = await standIn.as('staff');
  const site = (await staff.call(occupancyCalls.listSites)).sites[0]!;
  const { crews } = await staff.call(occupancyCalls.listCrews, site);
  const crew = crews.find(({ notArrived }) => notArrived > 1)!;

  await app.open('staff');
  await app.goTo('CheckInDesk');
  await app.tap(new RegExp(site.propertyName));
  await app.tap(page.getByRole('radio', { name: crew.name! }));
  await app.tap(page.getByRole('checkbox').first());
  await app.tap(t('occupancy.record.in', { number: crew.notArrived - 1 }));
  await app.tap(t('occupancy.confirm'));
  expect(app.taps).toBeLessThanOrEqual(6);

  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  const after = await staff.call(occupancyCalls.listCrews, site);
  expect(after.crews.find(({ name }) => name === crew.name)!.notArrived).toBe(1);
});

test('the tracker shows a new check-out by itself', async ({ app, standIn, page }) => {
  const company = await standIn.as('company-small');
  const worker = (await company.call(workerCalls.list, { status: 'in' })).items[0]!;
  await page.clock.install();
  await app.open('company-small', 'Occupancy');
  await expect(app.text(app.t('occupancy.noEvents'))).toBeVisible();

  const staff = await standIn.as('staff');
  await staff.call(occupancyCalls.record, { type: 'out', workerIds: [worker.id] });
  await page.clock.runFor(15_000);
  await expect(app.text(worker.name)).toBeVisible();
  const onLeave = `${app.t('workers.status.onLeave')}: 1`;
  await expect(page.getByRole('group', { name: onLeave })).toBeVisible();
});

test('staff find someone on leave and back-date their return', async ({
  app,
  t,
  standIn,
  page,
}) => {
  const staff = await standIn.as('staff');
  const { sites } = await staff.call(occupancyCalls.listSites);
  const { propertyId, companyId, propertyName } = sites.find(({ onLeave }) => onLeave > 5)!;
  const { items } = await staff.call(occupancyCalls.listEvents, { propertyId, type: 'out' });
  const away = await staff.call(workerCalls.listIds, { companyId, propertyId, status: 'onLeave' });
  const longestAway = items.findLast(({ workerId }) => away.ids.includes(workerId))!;

  await app.open('staff', 'CheckInDesk');
  await app.tap(new RegExp(propertyName));
  await app.tap(t('workers.status.onLeave'));
  await page.getByRole('searchbox').fill(longestAway.workerName);
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await app.tap(longestAway.workerName);
  await app.tap(t('occupancy.record.in', { number: 1 }));
  await app.tap(t('occupancy.earlierToday'));
  await app.field(t('occupancy.time')).fill('2500');
  await app.tap(t('occupancy.confirm'));
  await expect(app.text(translate(app.language, 'checkTimeInvalid'))).toBeVisible();
  await app.field(t('occupancy.time')).fill('٠٠٠٠');
  await app.tap(t('occupancy.confirm'));
  await expect(page.getByRole('checkbox')).toHaveCount(0);

  const returns = await staff.call(occupancyCalls.listEvents, { propertyId, type: 'in' });
  const saved = returns.items.find(({ workerId }) => workerId === longestAway.workerId)!;
  expect(timeOf(saved.at)).toBe('00:00');
});

test('staff give a bed to an arrival who has none', async ({ app, t, standIn, page }) => {
  const company = await standIn.as('company-large');
  const worker = (await company.call(workerCalls.list, { status: 'noBed' })).items[0]!;
  await app.open('staff', 'CheckInDesk');
  await app.tap(/Rakaez/);
  await app.tap(t('workers.status.noBed'));
  await app.tap(worker.name);
  await app.tap(page.getByRole('dialog').getByRole('button', { name: /B-\d/ }).first());
  await expect
    .poll(async () => (await company.call(workerCalls.show, { id: worker.id })).status)
    .toBe('notArrived');
});
