import { accountCalls } from '@housing/domain';
import { expect, test } from '../support';
import { registerCompany, signInByEmail } from '../support/signUp';

test.use({ standInSettings: { empty: true } });

test('1. from a new install, a user signs up as a company and completes onboarding', async ({
  app,
  t,
  standIn,
  page,
  language,
}) => {
  await signInByEmail(app, standIn, 'salma@example.com');
  await registerCompany(app, 'Red Sea Builders', '4030123456');
  await expect(app.text(t('dashboard.emptyTitle'))).toBeVisible();
  for (const figure of ['booked', 'assigned', 'free'] as const) {
    await expect(page.getByRole('group', { name: `${t(`dashboard.${figure}`)}: 0` })).toBeVisible();
  }
  await expect(app.control(t('menu.Browse')).first()).toBeVisible();

  const token = await page.evaluate(() => localStorage.getItem('token'));
  expect(await standIn.caller(token!)(accountCalls.showProfile, {})).toMatchObject({
    role: 'company',
    companyName: 'Red Sea Builders',
    language,
  });
});
