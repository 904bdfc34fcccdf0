import { expect, test } from './support';
import { watchActivity } from './support/activity';

test('the browser’s back, forward and reload move between screens', async ({ app, t, page }) => {
  await app.open('company-new');
  await app.goTo('Colleagues');
  await expect(app.title(t('menu.Colleagues'))).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);

  await page.goBack();
  await expect(page.getByRole('tab', { name: t('menu.More') })).toBeVisible();
  await page.goForward();
  await expect(app.title(t('menu.Colleagues'))).toBeVisible();
  await page.reload();
  await expect(app.title(t('menu.Colleagues'))).toBeVisible();
  await app.tap(t('common.back'));
  await expect(page.getByRole('tab', { name: t('menu.More') })).toBeVisible();
});

test('an address that is not for this user leads home', async ({ app, t, page }) => {
  await app.open(undefined, 'Colleagues');
  await expect(app.control(t('accounts.sendCode'))).toBeVisible();
  await app.open('company-new', 'NoSuchScreen/7');
  await expect(page.getByRole('tab', { name: t('menu.More') })).toBeVisible();
});

test('a reloaded screen before sign-in still leads back', async ({ app, t }) => {
  await app.open(undefined, 'InviteCode');
  await app.tap(t('common.back'));
  await expect(app.control(t('accounts.sendCode'))).toBeVisible();
});

test('a sheet holds the keyboard focus, and gives it back', async ({ app, t, page }) => {
  await app.open('company-new', 'Colleagues');
  const opener = page.getByRole('button', { name: t('accounts.invite'), exact: true });
  await opener.press('Enter');
  const sheet = page.getByRole('dialog');
  const byEmail = sheet.getByRole('radio', { name: t('accounts.byEmail') });
  await byEmail.press('Space');
  await expect(byEmail).toBeChecked();
  for (let presses = 0; presses < 10; presses++) {
    await page.keyboard.press('Tab');
    await expect(sheet.locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
});

test('the browser’s back leaves no sheet behind, and asks before losing a form', async ({
  app,
  t,
  page,
}) => {
  await app.open('company-large');
  await app.goTo('Workers');
  await app.tap(t('menu.More'));
  await page.goBack();
  await expect(app.title(t('menu.Dashboard'))).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await app.goTo('Maintenance');
  await app.tap(t('common.filters'));
  await page.goBack();
  await expect(app.title(t('menu.Dashboard'))).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await app.goTo('Workers');
  await app.tap(t('workers.add'));
  await app.field(t('workers.field.name')).fill('Omar');
  await page.goBack();
  await app.tap(t('common.keepEditing'));
  await expect(app.field(t('workers.field.name'))).toHaveValue('Omar');
  await expect(page).toHaveURL(/AddWorker$/);
});

test('a sheet rests on the bottom edge, and closes by Escape, the backdrop or a drag', async ({
  app,
  t,
  page,
}) => {
  await app.open('company-new', 'Colleagues');
  const sheet = page.getByRole('dialog', { name: t('accounts.invite') });
  const drag = async () => {
    const { y } = (await sheet.getByRole('heading').boundingBox())!;
    await page.mouse.move(195, y - 12);
    await page.mouse.down();
    await page.mouse.move(195, 840, { steps: 12 });
    await page.mouse.up();
  };
  for (const close of [
    () => page.keyboard.press('Escape'),
    () => page.mouse.click(195, 150),
    drag,
  ]) {
    await app.tap(t('accounts.invite'));
    await expect
      .poll(async () => {
        const { y, height } = (await app.control(t('accounts.sendInvitation')).boundingBox())!;
        return Math.abs(844 - 16 - y - height);
      })
      .toBeLessThan(2);
    await close();
    await expect(sheet).toHaveCount(0);
  }
});

test('a screen sends each read once as it opens, and again on coming back to it', async ({
  app,
  page,
}) => {
  const settle = watchActivity(page);
  await app.open('company-large');
  await settle();
  const reads: string[] = [];
  page.on('request', (request) => reads.push(new URL(request.url()).pathname));
  const workerReads = () => reads.filter((path) => path.startsWith('/workers'));
  await app.goTo('Workers');
  await settle();
  expect(workerReads()).toEqual(['/workers', '/workers/counts']);
  await app.goTo('Dashboard');
  await app.goTo('Workers');
  await expect.poll(workerReads).toHaveLength(4);
});

test('offline, a screen says so and offers a retry, then recovers by itself', async ({
  app,
  t,
}) => {
  await app.open('company-new');
  await app.setOffline(true);
  await app.goTo('Colleagues');
  await expect(app.text(t('common.offline'))).toBeVisible();
  await expect(app.control(t('common.retry'))).toBeVisible();
  await app.setOffline(false);
  await expect(app.text(t('accounts.managers'))).toBeVisible();
  await expect(app.text(t('common.offline'))).toBeHidden();
});

test('a server that stays silent for 20 seconds gives a retry', async ({
  app,
  t,
  page,
  language,
}) => {
  test.skip(language === 'ar', 'The wait is the same in both languages.');
  await app.open('company-new');
  await page.route('**/colleagues', () => undefined, { times: 1 });
  await app.goTo('Colleagues');
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await expect(app.text(t('common.timedOut'))).toBeVisible({ timeout: 40_000 });
  await app.tap(t('common.retry'));
  await expect(app.text(t('accounts.managers'))).toBeVisible();
});

test('on a wide window the content keeps to a centred column', async ({ app, t, page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await app.open('company-new', 'Colleagues');
  const { x, width } = (await app.control(t('accounts.invite')).boundingBox())!;
  expect(width).toBeLessThanOrEqual(720);
  expect(x + width / 2).toBeCloseTo(720, -1);
});
