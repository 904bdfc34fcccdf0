import {
  assignmentCalls,
  contractCalls,
  dayOf,
  occupancyCalls,
  timeOf,
  translate,
  unitCalls,
  workerCalls,
} from '@housing/domain';
import { generatePeople } from '../server/src/sample/people';
import { expect, test, type StandIn } from './support';
import { heightOnScreen, replySizesOver, scrollTo } from './support/polling';

/** A new company whose crews have beds from today, and have yet to arrive. */
async function expectCrews(standIn: StandIn, sizes: Record<string, number>) {
  const [company, staff] = [await standIn.as('company-new'), await standIn.as('staff')];
  const crews = Object.entries(sizes).flatMap(([crew, size]) => Array<string>(size).fill(crew));
  const camp = (await company.call(unitCalls.list, {})).items.find((unit) => unit.freeBeds > 500)!;
  const startDate = dayOf(await standIn.now());
  const booking = { propertyId: camp.id, bedCount: crews.length, startDate, terms: 1 };
  await staff.call(contractCalls.approve, await company.call(contractCalls.book, booking));
  for (const [place, person] of generatePeople(crews.length, { seed: 4 }).entries()) {
    await company.call(workerCalls.add, { ...person, crew: crews[place] });
  }
  const { ids: workerIds } = await company.call(workerCalls.listIds, {});
  await company.call(assignmentCalls.fill, { workerIds });
  return { campName: camp.name, presence: () => company.call(occupancyCalls.now, {}) };
}

test('staff check in a bus of 50 from two crews in six taps, and no-shows stay out', async ({
  app,
  t,
  standIn,
  page,
}) => {
  const sizes = { A1: 30, B2: 20, B3: 1, B4: 1, B5: 1, C3: 3, D4: 2 };
  const { campName, presence } = await expectCrews(standIn, sizes);
  const crew = (name: string) =>
    page.getByRole('group', { name: t('workers.field.crew') }).getByRole('checkbox', { name });
  async function checkIn(number: number) {
    await app.tap(t('occupancy.record.in', { number }));
    await app.tap(t('occupancy.confirm'));
    await expect(app.control(t('occupancy.record.in', { number: 0 }))).toBeVisible();
  }

  await app.open('staff');
  await app.goTo('CheckInDesk');
  await app.tap(new RegExp(campName));
  await expect(crew('D4')).toBeAttached();
  await app.tap(crew('A1'));
  await app.tap(crew('B2'));
  await checkIn(50);
  expect(app.taps).toBe(6);
  expect(await presence()).toMatchObject({ in: 50, notArrived: 8 });

  await app.tap(crew('C3'));
  await app.tap(page.getByRole('checkbox', { name: /••.*C3/ }).first());
  await checkIn(2);
  await app.tap(crew('C3'));
  await app.tap(crew('D4'));
  for (const nth of [0, 1]) await app.tap(page.getByRole('checkbox', { name: /••.*D4/ }).nth(nth));
  await app.tap(t('common.selectAll'));
  await app.tap(crew('C3'));
  await expect(page.getByRole('checkbox', { name: /••.*C3/ })).not.toBeChecked();
  await checkIn(2);
  expect(await presence()).toMatchObject({ in: 54, notArrived: 4 });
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
  const { items: sites } = await staff.call(occupancyCalls.listSites, {});
  const { propertyId, companyId, propertyName } = sites.find(({ onLeave }) => onLeave > 5)!;
  const { items } = await staff.call(occupancyCalls.listEvents, { propertyId, type: 'out' });
  const away = await staff.call(workerCalls.listIds, { companyId, propertyId, status: 'onLeave' });
  const longestAway = items.findLast(({ workerId }) => away.ids.includes(workerId))!;

  await app.open('staff', 'CheckInDesk');
  await app.tap(new RegExp(propertyName));
  await app.tap(t('workers.status.onLeave'));
  const people = page.getByRole('checkbox', { name: '••' });
  await app.front.getByRole('searchbox').last().fill(longestAway.workerName);
  await expect(people).toHaveCount(1);
  await app.tap(longestAway.workerName);
  await app.tap(t('occupancy.record.in', { number: 1 }));
  await app.tap(t('occupancy.earlierToday'));
  await app.field(t('occupancy.time')).fill('2500');
  await app.tap(t('occupancy.confirm'));
  await expect(app.text(translate(app.language, 'checkTimeInvalid'))).toBeVisible();
  await app.field(t('occupancy.time')).fill('٠٠٠٠');
  await app.tap(t('occupancy.confirm'));
  await expect(people).toHaveCount(0);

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

test("the tracker's idle poll is under 1 KB, and a busload does not move the reader's row", async ({
  app,
  t,
  standIn,
  page,
}) => {
  const [company, staff] = [await standIn.as('company-large'), await standIn.as('staff')];
  const { items } = await company.call(occupancyCalls.listEvents, { limit: 8 });
  await page.clock.install();
  await app.open('company-large', 'Occupancy');
  const row = page.getByText(items.at(-1)!.workerName).first();
  const height = await scrollTo(page, row);
  const sizes = await replySizesOver(page, 15);
  expect(sizes.length).toBeLessThanOrEqual(2);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(1000);

  const { ids } = await company.call(workerCalls.listIds, { status: 'in' });
  await staff.call(occupancyCalls.record, { type: 'out', workerIds: ids.slice(0, 50) });
  await page.clock.runFor(15_000);
  await expect(app.control(t('occupancy.showNew'))).toBeVisible();
  expect(await heightOnScreen(row)).toBe(height);

  await app.tap(t('occupancy.showNew'));
  const [newest] = (await company.call(occupancyCalls.listEvents, { limit: 1 })).items;
  await expect(app.text(newest!.workerName)).toBeInViewport();
});
