import { requestCalls } from '@housing/domain';
import sharp from 'sharp';
import { expect, test } from '../support';

const description = 'Sparks from the socket by the window';

test('7. a request made offline with two photos outlasts a restart and a lost reply, and arrives once', async ({
  app,
  t,
  standIn,
  page,
}) => {
  const picture = sharp({ create: { width: 3200, height: 2400, channels: 3, background: 'teal' } });
  const photo = {
    name: 'socket.png',
    mimeType: 'image/png',
    buffer: await picture.png().toBuffer(),
  };
  await app.open('worker');
  await app.control(t('maintenance.report')).waitFor();
  await app.setOffline(true);
  await app.tap(t('maintenance.report'));
  await app.tap(t('maintenance.category.electrical'));
  await app.field(t('newRequest.description')).fill(description);
  const choosing = page.waitForEvent('filechooser');
  await app.tap(t('newRequest.choosePhotos'));
  await (await choosing).setFiles([photo, photo]);
  await app.control(t('newRequest.removePhoto', { number: 2 })).waitFor();
  await app.tap(t('newRequest.send'));
  await expect(app.text(t('newRequest.queuedHint'))).toBeVisible();

  // The address follows the screen a moment later, and the reload opens what it names.
  await page.waitForURL('**/Requests');
  await page.reload();
  await app.goTo('Requests');
  await expect(app.text(description)).toBeVisible();
  await expect(app.text(t('newRequest.queuedHint'))).toBeVisible();

  let tries = 0;
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    async (route, request) => {
      const isCreate = request.method() === 'POST' && request.url().endsWith('-requests');
      if (!isCreate || ++tries > 1) return route.continue();
      await route.fetch();
      await route.abort('connectionreset');
    },
  );
  await expect(app.text(t('newRequest.queuedHint'))).toBeHidden({ timeout: 40_000 });
  expect(tries).toBe(2);

  const staff = await standIn.as('staff');
  const { items } = await staff.call(requestCalls.list, {});
  const arrived = items.filter((request) => request.description === description);
  expect(arrived).toHaveLength(1);
  const { photos, timeline } = await staff.call(requestCalls.show, { id: arrived[0]!.id });
  expect([photos.length, timeline.length]).toEqual([2, 1]);

  await app.open('staff');
  await app.goTo('Jobs');
  await app.tap(t('common.filters'));
  await app.tap(t('maintenance.category.electrical'));
  await app.tap(t('common.apply'));
  await expect(app.text(description)).toBeVisible();
  await app.tap(app.control(new RegExp(`^${t('maintenance.category.electrical')} · `)).last());
  await expect(app.control(t('maintenance.photo', { number: 2 }))).toBeVisible();
});
