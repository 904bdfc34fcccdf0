import { accountCalls, propertyCalls, translate } from '@housing/domain';
import { expect, test } from './support';
import { registerCompany, signInByEmail } from './support/signUp';

test('a wrong number and a wrong code are explained, and the right ones sign in', async ({
  app,
  t,
  standIn,
  language,
}) => {
  await app.open();
  await app.field(t('accounts.phone')).fill('011 234 5678');
  await app.tap(t('accounts.sendCode'));
  await expect(app.text(translate(language, 'phoneInvalid'))).toBeVisible();

  await app.field(t('accounts.phone')).fill('٠٥٢ ١٢٣ ٤٥٦٧');
  await app.tap(t('accounts.sendCode'));
  await expect(app.text('+966521234567')).toBeVisible();
  const code = await standIn.codeSentTo('+966521234567');
  await app.field(t('accounts.code')).fill(code === '000000' ? '111111' : '000000');
  await expect(app.text(translate(language, 'codeWrong'))).toBeVisible();

  await app.field(t('accounts.code')).fill(code.replace(/\d/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'[+digit]!));
  await expect(app.title(t('accounts.roleTitle'))).toBeVisible();
});

test('a new code can be asked for after the countdown', async ({ app, t, standIn, page }) => {
  await page.clock.install();
  await app.open();
  await app.field(t('accounts.phone')).fill('0530000001');
  await app.tap(t('accounts.sendCode'));
  await expect(app.title(t('accounts.codeTitle'))).toBeVisible();
  await expect(app.control(t('accounts.resend'))).toHaveCount(0);

  await page.clock.fastForward(31_000);
  await standIn.setClock(new Date(Date.parse(await standIn.now()) + 31_000).toISOString());
  await app.tap(t('accounts.resend'));
  await expect(app.text(t('accounts.codeResent'))).toBeVisible();
  await app.field(t('accounts.code')).fill(await standIn.codeSentTo('+966530000001'));
  await expect(app.title(t('accounts.roleTitle'))).toBeVisible();
});

test('a taken registration number is refused beside its field, and nothing typed is lost', async ({
  app,
  t,
  standIn,
  language,
  page,
}) => {
  const first = await standIn.signIn('first@example.com');
  await first.call(accountCalls.onboardCompany, {
    name: 'First',
    crNumber: '7001234567',
    city: 'riyadh',
    contactName: 'Omar',
  });
  await signInByEmail(app, standIn, 'second@example.com');
  await registerCompany(app, 'Second', '٧٠٠١٢٣٤٥٦٧');
  await expect(app.text(translate(language, 'crNumberTaken'))).toBeVisible();
  await expect(app.field(t('accounts.crNumber'))).toBeFocused();

  for (const leave of [() => app.tap(t('common.back')), () => page.goBack()]) {
    await leave();
    await app.tap(t('common.keepEditing'));
    await expect(app.field(t('accounts.companyName'))).toHaveValue('Second');
  }
  await app.tap(t('common.back'));
  await app.tap(t('common.discard'));
  await expect(app.title(t('accounts.roleTitle'))).toBeVisible();
});

test('a colleague is invited, accepts, and is removed', async ({ app, t, standIn }) => {
  const manager = await standIn.as('company-new');
  await app.open(manager);
  await app.goTo('Colleagues');
  await app.tap(t('accounts.invite'));
  await app.tap(t('accounts.byEmail'));
  await app.field(t('accounts.email')).fill('Nora@Example.com');
  await app.tap(t('accounts.sendInvitation'));
  await expect(app.text(t('accounts.notAccepted'))).toBeVisible();

  await signInByEmail(app, standIn, 'nora@example.com');
  await app.tap(t('accounts.join', { company: manager.user.companyName! }));
  await app.field(t('accounts.yourName')).fill('Nora Fahad');
  await app.tap(t('common.continue'));
  await app.goTo('Profile');
  await expect(app.text(manager.user.companyName!)).toBeVisible();

  await app.open(manager, 'Colleagues');
  await app.tap(t('accounts.removeColleague', { name: 'Nora Fahad' }));
  await app.tap(t('common.remove'));
  await expect(app.page.getByText('Nora Fahad')).toHaveCount(0);
});

test('a lead adds and disables staff, and the last lead stays', async ({
  app,
  t,
  standIn,
  language,
}) => {
  const lead = await standIn.as('staff');
  await app.open(lead);
  await app.goTo('Staff');
  await app.tap(t('accounts.addStaff'));
  await app.field(t('accounts.name')).fill('Aamer Saeed');
  await app.field(t('accounts.phone')).fill('0541112233');
  await app.tap(t('common.save'));
  await app.tap('Aamer Saeed');
  await app.tap(t('accounts.canSignIn'));
  await app.tap(t('common.save'));
  await expect(app.control('Aamer Saeed')).toContainText(t('accounts.disabled'));

  await app.tap(lead.user.name);
  await app.tap(t('accounts.role.lead'));
  await app.tap(t('common.save'));
  await expect(app.text(translate(language, 'lastLead'))).toBeVisible();
});

test('signing out leads to the welcome screen and leaves nothing of the user', async ({
  app,
  t,
  standIn,
  page,
}) => {
  const owner = await standIn.as('owner');
  await app.open(owner);
  await app.goTo('Profile');
  await app.tap(t('accounts.signOut'));
  await page.getByRole('dialog').waitFor();
  await app.tap(t('accounts.signOut'));
  await expect(app.control(t('accounts.sendCode'))).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(owner.user.name);
  await app.tap(t('accounts.sample.owner'));
  await expect(page.getByRole('tab', { name: t('menu.Profile') })).toBeVisible();
});

test('a sole manager leaves, and staff name a successor and erase the data', async ({
  app,
  t,
  standIn,
  language,
  page,
}) => {
  const deleteAccount = async () => {
    await app.goTo('Profile');
    await app.tap(t('deletion.request'));
    await page.getByRole('dialog').waitFor();
    await app.tap(t('deletion.request'));
  };
  const manager = await standIn.as('company-small');
  await app.open(manager);
  await deleteAccount();
  await expect(app.text(t('deletion.requested'))).toBeVisible();
  await expect(app.control(t('accounts.sendCode'))).toBeVisible();

  await app.open('staff');
  await app.goTo('Deletions');
  await app.tap(t('deletion.complete'));
  await expect(app.text(t('deletion.noSuccessor'))).toBeVisible();
  await app.tap(t('common.cancel'));
  await app.tap(t('deletion.nameSuccessor'));
  await app.field(t('accounts.name')).fill('Huda Saleh');
  await app.tap(t('accounts.byEmail'));
  await app.field(t('accounts.email')).fill('huda@example.com');
  await app.tap(t('common.save'));
  await expect(app.control(t('deletion.nameSuccessor'))).toHaveCount(0);
  await app.tap(t('deletion.complete'));
  await page.getByRole('dialog').waitFor();
  await app.tap(t('deletion.complete'));
  await expect(app.text(t('deletion.none'))).toBeVisible();

  await app.tap(t('common.back'));
  await deleteAccount();
  await expect(app.text(translate(language, 'lastLead'))).toBeVisible();

  await signInByEmail(app, standIn, 'huda@example.com');
  await expect(page.getByRole('group', { name: `${t('dashboard.booked')}: 6` })).toBeVisible();
});

test('a screen that cannot be drawn gives way to a page that leads back', async ({
  app,
  t,
  page,
}) => {
  await app.open('worker');
  await page.route('**/me/certificate*', (route) =>
    route.fulfill({ json: { certificate: { issuedAt: 'never' } } }),
  );
  await app.tap(t('documents.certificate'));
  await expect(app.text(t('common.crashTitle'))).toBeVisible();
  await app.tap(t('common.retry'));
  await expect(app.control(t('maintenance.report'))).toBeVisible();
});

test('a new notice raises an alert, until alerts are turned off', async ({
  app,
  t,
  standIn,
  language,
  page,
}) => {
  const [owner, staff] = [await standIn.as('owner'), await standIn.as('staff')];
  const { id, name } = (await staff.call(propertyCalls.list, { queue: 'review' })).items[0]!;
  const alert = app.text(translate(language, 'propertyRejected', { property: name }));
  await page.clock.install();
  const firstPoll = page.waitForResponse(/notices\?limit=5/);
  await app.open(owner, 'Profile');
  await (await firstPoll).finished();
  await staff.call(propertyCalls.reject, { id, reason: 'The photos are too dark.' });
  await expect(async () => {
    await page.clock.fastForward(31_000);
    await expect(alert).toBeVisible({ timeout: 3000 });
  }).toPass();

  const alerts = app.control(t('accounts.pushEnabled'));
  await app.tap(alerts);
  await expect(alerts).toBeEnabled();
  await expect(alerts).not.toBeChecked();
  const polls: string[] = [];
  page.on('request', (request) => request.url().includes('after=') && polls.push(request.url()));
  await page.clock.fastForward(31_000);
  await app.goTo('Notices');
  await expect(alert).toBeVisible();
  expect(polls).toEqual([]);
});
