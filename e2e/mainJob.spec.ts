import { fileURLToPath } from 'node:url';
import { formatMoney, unitCalls } from '@housing/domain';
import { expect, test } from './support';
import { registerCompany, signInByEmail } from './support/signUp';

const roster = fileURLToPath(new URL('../fixtures/rosters/muqeem-650.xlsx', import.meta.url));
const COMPANY = 'Nukhba Builders';

test('a new company books 650 beds and houses its crew from a spreadsheet', async ({
  app,
  t,
  standIn,
  language,
  page,
}) => {
  test.slow();
  const staff = await standIn.as('staff');
  const asStaff = () => app.open(staff);
  const figure = (label: string, value: string) =>
    page.getByRole('group', { name: `${label}: ${value}` }).filter({ visible: true });

  await signInByEmail(app, standIn, 'hr@example.com');
  await registerCompany(app, COMPANY, '1010999650');
  await expect(app.text(t('dashboard.emptyTitle'))).toBeVisible();
  const token = (await page.evaluate(() => localStorage.getItem('token')))!;

  await test.step('book', async () => {
    const { items } = await standIn.caller(token)(unitCalls.list, {});
    const camp = items.find(({ freeBeds }) => freeBeds >= 700)!;
    await app.tap(t('menu.Browse'));
    await app.tap(app.front.getByRole('button').filter({ hasText: camp.name }).first());
    await app.tap(t('contracts.bookBeds'));
    await app.field(t('contracts.bedCount')).fill('650');
    await expect(app.text(formatMoney(650 * camp.perBedHalalas, language))).toBeVisible();
    await app.tap(t('contracts.requestCount', { beds: t('common.beds', { count: 650 }) }));
    await expect(app.text(t('contracts.requestSent'))).toBeVisible();
  });

  await test.step('staff approve', async () => {
    await asStaff();
    await expect(app.text(COMPANY)).toBeVisible();
    await app.tap(app.control(t('contracts.action.approve')).last());
    await expect(page.getByRole('dialog')).toContainText(COMPANY);
    await app.tap(t('contracts.action.approve'));
    await expect(app.text(COMPANY)).toBeHidden();
  });

  await test.step('from the dashboard, file to beds in at most 10 taps', async () => {
    await app.open({ token });
    await expect(figure(t('dashboard.booked'), '650')).toBeVisible();
    app.taps = 0;
    await app.tap(t('workers.import'));
    const chooser = page.waitForEvent('filechooser');
    await app.tap(t('roster.chooseFile'));
    await (await chooser).setFiles(roster);
    // Choosing the file in the system's picker is a tap too.
    app.taps += 1;
    await app.tap(t('roster.confirm', { count: 650 }));
    await app.tap(t('housing.confirmFill', { count: 650 }));
    await expect(figure(t('dashboard.assigned'), '650')).toBeVisible();
    expect(app.taps).toBeLessThanOrEqual(10);
  });

  await test.step('staff check the crew in', async () => {
    await asStaff();
    await app.goTo('CheckInDesk');
    await app.tap(app.front.getByRole('button').filter({ hasText: COMPANY }));
    await app.tap(t('occupancy.record.in', { number: '650' }));
    await app.tap(t('occupancy.confirm'));
    const workers = t('common.workers', { count: 650 });
    await expect(app.text(t('occupancy.recorded.in', { workers }))).toBeVisible();
  });

  await app.open({ token });
  await expect(figure(t('dashboard.occupancy'), '100%')).toBeVisible();
});
