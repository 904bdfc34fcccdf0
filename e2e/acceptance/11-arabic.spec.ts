import { accountCalls } from '@housing/domain';
import type { Locator } from '@playwright/test';
import { createTranslator } from '../../app/src/i18n/translator';
import { expect, test } from '../support';

const arabic = createTranslator('ar');
const leftOf = async (target: Locator) => (await target.boundingBox())!.x;

test.skip(({ language }) => language === 'ar', 'It starts in English and switches.');

test('11. the welcome screen switches to Arabic, right to left', async ({ app, page }) => {
  await app.open();
  await app.tap('العربية');
  await expect(app.title(arabic('common.productName'))).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  expect(await leftOf(app.control(arabic('accounts.byPhone')))).toBeGreaterThan(
    await leftOf(app.control(arabic('accounts.byEmail'))),
  );
  await expect(app.control(arabic('accounts.sample.worker'))).toBeVisible();
  expect((await app.front.innerText()).match(/[A-Za-z]+/g)).toEqual(['English']);
});

test('11. a signed-in manager switches to Arabic, and every tab is mirrored and in Arabic', async ({
  app,
  page,
  standIn,
}) => {
  const manager = await standIn.as('company-new');
  await app.open(manager);
  await app.goTo('Profile');
  await app.tap('العربية');
  await expect(app.title(arabic('menu.Profile'))).toBeVisible();
  await expect
    .poll(() => manager.call(accountCalls.showProfile, {}))
    .toMatchObject({ language: 'ar' });

  await page.goto(`${standIn.url}/app/Colleagues`);
  const back = app.control(arabic('common.back'));
  expect(await leftOf(back)).toBeGreaterThan(300);
  await expect(back.locator('[aria-hidden]')).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');
  await app.tap(back);

  const tabs = page.getByRole('tab');
  await expect(tabs.last()).toHaveAccessibleName(arabic('menu.More'));
  expect(await leftOf(tabs.first())).toBeGreaterThan(await leftOf(tabs.last()));
  const ownWords = `${manager.user.name} ${manager.user.companyName} ${manager.user.email} English`;
  for (const tab of await tabs.all()) {
    await app.tap(tab);
    await expect(page.getByRole('progressbar', { name: arabic('common.loading') })).toHaveCount(0);
    const latin = (await app.front.innerText()).match(/[A-Za-z]{2,}/g) ?? [];
    expect(
      latin.filter((word) => !ownWords.includes(word) && !/^(xlsx|csv|Excel|CSV|PDF)$/.test(word)),
    ).toEqual([]);
  }
});
