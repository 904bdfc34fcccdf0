import { jobCalls, requestCalls } from '@housing/domain';
import { expect, test } from '../support';

test.use({ standInSettings: { now: '2027-07-01T07:00:00.000Z' } });

test('6. a request filed at 10:00 is overdue at 10:00 the next day, until staff resolve it', async ({
  app,
  t,
  standIn,
}) => {
  const staff = await standIn.as('staff');
  const jobIds = (await staff.call(jobCalls.list, {})).items.map(({ id }) => id);
  await staff.call(jobCalls.resolve, { jobIds, note: 'Repaired' });

  await app.open('worker');
  await app.tap(t('maintenance.report'));
  await app.tap(t('maintenance.category.ac'));
  await app.tap(t('newRequest.send'));
  await expect(app.text(t('newRequest.sent'))).toBeVisible();
  expect(app.taps).toBe(3);
  const { items } = await staff.call(requestCalls.list, { status: 'unresolved' });
  expect(items).toMatchObject([{ description: t('newRequest.text.ac') }]);
  const detail = `Request/${items[0]?.id}`;

  await standIn.setClock('2027-07-02T06:59:00.000Z');
  await app.open('worker', detail);
  const time = t('maintenance.duration', { hours: 0, minutes: 1 });
  await expect(app.text(t('maintenance.timeLeft', { time }))).toBeVisible();

  await standIn.setClock('2027-07-02T07:00:00.000Z');
  await app.open('worker', detail);
  await expect(app.text(t('maintenance.status.overdue'))).toBeVisible();

  await app.open('staff');
  app.taps = 0;
  await app.goTo('Jobs');
  await app.tap(t('jobs.resolve'));
  await app.tap(t('jobs.preset.repaired'));
  await app.tap(t('jobs.markResolved'));
  await expect(app.text(t('jobs.emptyTitle'))).toBeVisible();
  expect(app.taps).toBe(4);

  await app.open('worker', detail);
  await expect(app.text(t('maintenance.fixedLate'))).toBeVisible();
  await app.tap(t('maintenance.notFixed'));
  await expect(app.text(t('maintenance.event.reopened'))).toBeVisible();
});
