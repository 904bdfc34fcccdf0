import { assignmentCalls, translate, type WorkerRow, workerCalls } from '@housing/domain';
import { expect, test } from './support';

test.use({ standInSettings: { now: '2027-07-15T06:00:00.000Z' } });

test('finding one worker among 650 and moving them takes at most 6 taps', async ({
  app,
  t,
  standIn,
}) => {
  const { call } = await standIn.as('company-large');
  const { items } = await call(workerCalls.list, { search: 'a' });
  const worker = await call(workerCalls.show, {
    id: (items.findLast(({ bed }) => bed) as WorkerRow).id,
  });
  const [bed] = (await call(assignmentCalls.bedChoices, { id: worker.id })).items;

  await app.open('company-large');
  await app.goTo('Workers');
  await app.tap(app.field(t('workers.search')));
  await app.page.keyboard.type(worker.idNumber);
  await expect(app.text(t('workers.matching', { count: 1 }))).toBeVisible();
  await app.tap(worker.name);
  await app.tap(t('housing.moveOrSwap'));
  await app.tap(t('workers.place', { room: bed?.roomLabel, bed: bed?.label }));

  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  expect((await call(workerCalls.show, { id: worker.id })).bed?.bedId).toBe(bed?.id);
  expect(app.taps).toBeLessThanOrEqual(6);
});

test('releasing a crew of 40 and giving back its beds takes at most 10 taps', async ({
  app,
  t,
  standIn,
}) => {
  const { call } = await standIn.as('company-large');
  const { crews } = await call(workerCalls.count, {});
  const crew = crews.find(({ count }) => count === 40)?.name as string;
  const { items: before } = await call(assignmentCalls.vacancies, {});

  await app.open('company-large');
  await app.goTo('Workers');
  await app.tap(t('common.filters'));
  await app.tap(crew);
  await app.tap(t('common.apply'));
  await expect(app.text(t('workers.matching', { count: 40 }))).toBeVisible();
  await app.tap(t('common.selectAll'));
  await app.tap(t('housing.release'));
  await expect(app.text(t('housing.releaseEffect'))).toBeVisible();
  await app.tap(t('housing.release'));
  await expect(app.text(t('contracts.monthlySaving'))).toBeVisible();
  await app.tap(t('contracts.giveBack'));

  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  expect((await call(workerCalls.list, { crew, status: 'noBed' })).total).toBe(40);
  // Beds that are being given back do not count as free to fill.
  expect((await call(assignmentCalls.vacancies, {})).items).toEqual(before);
  expect(app.taps).toBeLessThanOrEqual(10);
});

test('two colleagues swap beds, then one is marked as left and brought back', async ({
  app,
  t,
  standIn,
}) => {
  const { call } = await standIn.as('company-small');
  const [one, other] = (await call(workerCalls.list, {})).items as [WorkerRow, WorkerRow];
  const show = ({ id }: WorkerRow) => call(workerCalls.show, { id });

  await app.open('company-small', `WorkerDetail/${one.id}`);
  await app.tap(t('housing.moveOrSwap'));
  await app.tap(t('housing.swapWithColleague'));
  await expect(app.control(other.name)).toBeVisible();
  await expect(app.front.getByRole('searchbox')).toHaveCount(0);
  await app.tap(other.name);
  await app.tap(t('housing.swap'));
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  expect([(await show(one)).bed, (await show(other)).bed]).toEqual([other.bed, one.bed]);

  await app.tap(t('housing.markLeft'));
  await expect(app.page.getByRole('dialog')).toContainText(one.name);
  await app.tap(t('housing.markLeft'));
  await app.tap(t('contracts.keepBeds'));
  await app.tap(t('workers.restore'));
  await expect(app.page.getByRole('dialog')).toBeVisible();
  await app.tap(t('workers.restore'));
  await expect(app.control(t('housing.assign'))).toBeVisible();
  expect(await show(one)).toMatchObject({ status: 'noBed' });
});

test('moving everyone fills the other property, and says who stayed and why', async ({
  app,
  t,
  standIn,
}) => {
  const { call } = await standIn.as('company-large');
  const [target] = (await call(assignmentCalls.vacancies, {})).items;
  const livingThere = async () => (await call(workerCalls.list, { propertyId: target!.id })).total;
  const before = await livingThere();

  await app.open('company-large', 'Workers');
  await app.tap(t('common.selectAll'));
  await app.tap(t('housing.moreActions'));
  await app.tap(t('housing.moveToProperty'));
  await app.tap(target!.name);
  await app.tap(t('housing.move'));

  const workers = t('common.workers', { count: target!.freeBeds });
  await expect(app.front).toContainText(t('housing.moved', { workers }));
  await expect(app.front).toContainText(translate(app.language, 'noBed'));
  expect(await livingThere()).toBe(before + target!.freeBeds);
});

test('everyone without a bed gets one after a preview', async ({ app, t, standIn }) => {
  const { call } = await standIn.as('company-large');
  const { done, skipped, rooms } = await call(assignmentCalls.fill, { dryRun: true });

  await app.open('company-large', 'Workers');
  await app.tap(t('housing.fill'));
  await expect(app.text(t('housing.room', { room: rooms?.[0]?.label }))).toBeVisible();
  await app.tap(t('housing.confirmFill', { count: done.length }));

  const workers = t('common.workers', { count: done.length });
  await expect(app.text(t('housing.filled', { workers }))).toBeVisible();
  expect((await call(workerCalls.count, {})).statuses.noBed).toBe(skipped.length);
});
