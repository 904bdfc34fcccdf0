import { accountCalls, jobCalls, requestCalls, type NewRequest } from '@housing/domain';
import sharp from 'sharp';
import { expect, test, type App, type StandIn } from './support';
import { heightOnScreen, replySizesOver, scrollTo } from './support/polling';

async function report(standIn: StandIn, faults: Omit<NewRequest, 'propertyId'>[]) {
  const company = await standIn.as('company-small');
  const [place] = (await company.call(requestCalls.places, {})).items;
  for (const fault of faults) {
    await company.call(requestCalls.create, { ...fault, propertyId: place!.id });
  }
}

const numbered = (count: number, words: string) =>
  Array.from({ length: count }, (_, n) => ({
    category: 'other' as const,
    description: `${words} number ${n}.`,
  }));

test('staff resolve eight reports of one fault among 80 in four taps, then all the rest', async ({
  app,
  t,
  standIn,
  page,
}) => {
  const [staff, worker] = [await standIn.as('staff'), await standIn.as('worker')];
  const waiting = async () => (await staff.call(requestCalls.list, {})).counts.unresolved;
  const { ids: jobIds } = await staff.call(jobCalls.listIds, {});
  await staff.call(jobCalls.resolve, { jobIds, note: 'Repaired' });
  for (const { description } of numbered(8, 'Warm air')) {
    await worker.call(requestCalls.create, { category: 'ac', description });
  }
  await report(standIn, numbered(72, 'Loose tile'));

  await app.open('staff');
  await app.goTo('Jobs');
  await expect(app.text(t('jobs.reports', { count: 8 }))).toBeVisible();
  await app.tap(t('jobs.resolve'));
  await app.tap(t('jobs.preset.repaired'));
  await app.tap(t('jobs.markResolved'));
  expect(app.taps).toBe(4);
  await expect(app.text('Warm air')).toBeHidden();
  expect(await waiting()).toBe(72);

  await app.tap(page.getByRole('checkbox').first());
  await app.tap(t('common.selectAll'));
  await expect(app.text(t('common.selected', { count: 72 }))).toBeVisible();
  await app.tap(t('jobs.resolve'));
  await app.field(t('jobs.note')).fill('New grout');
  await app.tap(t('jobs.preset.repaired'));
  await app.tap(t('jobs.preset.cleaned'));
  await expect(app.field(t('jobs.note'))).toHaveValue(`${t('jobs.preset.cleaned')}\nNew grout`);
  await app.tap(t('jobs.markResolved'));
  await expect(app.text(t('jobs.emptyTitle'))).toBeVisible();
  expect(await waiting()).toBe(0);
});

test("a poll costs under 1 KB while idle, and brings changes without moving the reader's row", async ({
  app,
  t,
  standIn,
  page,
}) => {
  await report(standIn, numbered(60, 'Cracked pane'));
  await page.clock.install();
  await app.open('company-small', 'Maintenance');
  const row = page.getByText('Cracked pane number 12.');
  const height = await scrollTo(page, row);

  const sizes = await replySizesOver(page, 15);
  expect(sizes.length).toBeLessThanOrEqual(2);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(1000);

  // The only change is on the second page.
  const staff = await standIn.as('staff');
  const { items } = await staff.call(requestCalls.list, { limit: 60 });
  const { job } = await staff.call(requestCalls.show, items[59 - 12]!);
  await staff.call(jobCalls.start, { jobIds: [job!.id] });
  await page.clock.runFor(15_000);
  await expect(page.getByText(t('maintenance.status.in_progress'))).toHaveCount(2);

  await report(standIn, numbered(2, 'Stuck door'));
  await page.clock.runFor(15_000);
  await expect(page.getByRole('radio', { name: t('maintenance.status.open') })).toContainText('61');
  await expect.poll(() => heightOnScreen(row)).toBe(height);
});

test('a photo is resized to 1600 px, and is not dropped without a question', async ({
  app,
  t,
  page,
}) => {
  const picture = sharp({ create: { width: 2400, height: 3200, channels: 3, background: 'teal' } });
  const buffer = await picture.jpeg().toBuffer();
  await app.open('worker');
  await app.tap(t('maintenance.report'));
  const choosing = page.waitForEvent('filechooser');
  await app.tap(t('newRequest.choosePhotos'));
  await (await choosing).setFiles({ name: 'leak.jpg', mimeType: 'image/jpeg', buffer });

  const shown = page.getByRole('img', { name: t('maintenance.photo', { number: 1 }) });
  await expect(shown).toHaveJSProperty('naturalHeight', 1600);
  await expect(shown).toHaveJSProperty('naturalWidth', 1200);
  await app.tap(t('common.back'));
  await expect(app.text(t('common.discardTitle'))).toBeVisible();
});

test.describe('a request queued when the session ends', () => {
  /** The manager has never opened the form with a signal. */
  async function queueThenExpire(app: App, standIn: StandIn, description: string) {
    const { t, page } = app;
    const session = await standIn.as('company-small');
    const keptRooms = page.waitForResponse(/maintenance-places\/\d+\/rooms/);
    await app.open(session);
    await (await keptRooms).finished();
    await app.control(t('maintenance.report')).waitFor();
    await app.setOffline(true);
    await app.tap(t('maintenance.report'));
    await app.pick(t('maintenance.room'), t('maintenance.sharedArea'));
    await app.tap(t('maintenance.category.pest'));
    await app.field(t('newRequest.description')).fill(description);
    await app.tap(t('newRequest.send'));
    await expect(app.text(t('newRequest.queuedHint'))).toBeVisible();
    await expect(app.text(t('common.unreachable'))).toBeHidden();

    await session.call(accountCalls.signOut, {});
    await app.setOffline(false);
    await page.reload();
  }

  async function countSaying(standIn: StandIn, description: string) {
    const { items } = await (await standIn.as('staff')).call(requestCalls.list, {});
    return items.filter((request) => request.description === description).length;
  }

  test('is sent when the same person signs in again', async ({ app, t, standIn }) => {
    await queueThenExpire(app, standIn, 'Ants in the kitchen');
    await app.tap(t('accounts.sample.company-small'));
    await expect(app.text(t('newRequest.sent'))).toBeVisible();
    expect(await countSaying(standIn, 'Ants in the kitchen')).toBe(1);
  });

  test('is gone, with the saved screens, for the next person', async ({
    app,
    t,
    standIn,
    page,
  }) => {
    const saved = () => page.evaluate(() => JSON.stringify(localStorage));
    await queueThenExpire(app, standIn, 'Moths in the store');
    expect(await saved()).toContain('Moths in the store');
    await app.tap(t('accounts.sample.company-new'));
    await app.goTo('Maintenance');
    await expect(app.text(t('maintenance.emptyTitle'))).toBeVisible();
    await expect.poll(saved).not.toMatch(/Moths in the store|Dar Al Safa|Lamsa/);
    expect(await countSaying(standIn, 'Moths in the store')).toBe(0);
  });
});
