import { contractCalls, dashboardCalls } from '@housing/domain';
import { expect, test } from './support';
import { tenBedProperty } from './support/booking';

test.use({ standInSettings: { now: '2027-07-20T06:00:00.000Z' } });

test('the dashboard keeps its figures offline, across a restart', async ({ app, t, page }) => {
  const booked = page.getByRole('group', { name: `${t('dashboard.booked')}: 650` });
  await app.open('company-large');
  await expect(booked).toBeVisible();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('bookedBeds'));
  await app.setOffline(true);
  await page.reload();
  await expect(app.text(t('common.offline'))).toBeVisible();
  await expect(booked).toBeVisible();
});

test('saved figures give their age when a proxy answers in place of the server', async ({
  app,
  t,
  page,
}) => {
  await app.open('company-large');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('bookedBeds'));
  await page.route('**/dashboard', (route) => route.fulfill({ status: 502 }));
  await page.reload();
  await expect(page.getByRole('alert')).toContainText(t('common.lastUpdated', { time: '20' }));
  await expect(page.getByRole('group', { name: `${t('dashboard.booked')}: 650` })).toBeVisible();
});

test('each line that needs attention leads to its fix in one tap', async ({ app, t, standIn }) => {
  const company = await standIn.as('company-large');
  const { items } = await company.call(contractCalls.list, { status: 'current' });
  await company.call(contractCalls.cancel, { id: items.at(-1)!.id });
  const { endingContracts, idleContracts, workersNotArrived, overdueRequests } = await company.call(
    dashboardCalls.show,
    {},
  );
  const [ending, idle] = [endingContracts[0]!, idleContracts.at(-1)!];
  const fixes = [
    [t('dashboard.overdue', { count: overdueRequests }), app.title(t('menu.Maintenance'))],
    [t('dashboard.ending', ending), app.title(t('contracts.numbered', ending))],
    [t('dashboard.fillHint'), app.text(t('housing.fillHint'))],
    [t('dashboard.notArrivedHint'), app.text(t('workers.matching', { count: workersNotArrived }))],
    [
      t('dashboard.idleHint', { property: idle.propertyName, cost: idle.monthlyHalalas }),
      app.title(t('contracts.numbered', idle)),
    ],
  ] as const;
  for (const [line, fix] of fixes) {
    await app.open(company);
    await app.tap(line);
    await expect(fix).toBeVisible();
  }
});

test('a company whose booking waits is led to add workers, and not to book again', async ({
  app,
  t,
  standIn,
}) => {
  const company = await standIn.as('company-new');
  const { id: propertyId } = await tenBedProperty(company);
  await company.call(contractCalls.book, {
    propertyId,
    bedCount: 2,
    startDate: '2027-07-20',
    terms: 1,
  });

  await app.open(company);
  await app.tap(t('dashboard.step.workers'));
  await app.field(t('roster.pasteLabel')).fill('Omar Saleh\t2000000001\tYemen\tMale');
  await app.tap(t('roster.readPasted'));
  await app.tap(t('roster.confirm', { count: 1 }));
  await expect(app.text(t('housing.awaitingApprovalHint'))).toBeVisible();
  await app.tap(t('common.done'));
  await app.tap(t('dashboard.heldHint'));
  await expect(app.text(t('contracts.status.requested'))).toBeVisible();
});
