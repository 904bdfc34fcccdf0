import { contractCalls, formatMoney, type Id } from '@housing/domain';
import { expect, test } from './support';
import { tenBedProperty } from './support/booking';
import type { Account } from './support/standIn';

test.use({ standInSettings: { now: '2027-07-01T06:00:00.000Z' } });

let company: Account;
let propertyId: Id | undefined;

async function request(bedCount: number): Promise<Id> {
  propertyId ??= (await tenBedProperty(company)).id;
  const booking = { propertyId, bedCount, startDate: '2027-07-01', terms: 2 };
  return (await company.call(contractCalls.book, booking)).id;
}

test.beforeEach(async ({ standIn }) => {
  company = await standIn.as('company-new');
});

test('staff reject with a reason, which a notice leads the company to', async ({ app, t }) => {
  const id = await request(2);
  await app.open('staff');
  await expect(app.control(company.user.companyName!)).toBeVisible();
  await app.tap(app.control(t('contracts.action.reject')).last());
  await app.field(t('contracts.reason')).fill('Rooms are being painted');
  await app.tap(t('contracts.action.reject'));
  await expect(app.text(t('contracts.rejected'))).toBeVisible();

  await app.open(company);
  await app.goTo('Notices');
  await expect(app.control(/Rooms are being painted/)).toContainText(t('notices.new'));
  await app.tap(/Rooms are being painted/);
  await expect(app.title(t('contracts.numbered', { id }))).toBeVisible();
  await expect(app.text(t('contracts.status.rejected'))).toBeVisible();
});

test('a request is withdrawn', async ({ app, t }) => {
  const id = await request(2);
  await app.open(company, `Contract/${id}`);
  await app.tap(t('contracts.action.withdraw'));
  await expect(app.text(t('contracts.withdrawMessage'))).toBeVisible();
  await app.tap(t('contracts.action.withdraw'));
  await expect(app.text(t('contracts.withdrawn'))).toBeVisible();
  expect((await company.call(contractCalls.show, { id })).status).toBe('cancelled');
});

test('an approved contract is cancelled, kept, made smaller and renewed', async ({
  app,
  t,
  language,
}) => {
  const id = await request(4);
  await app.open('staff');
  await expect(app.control(company.user.companyName!)).toBeVisible();
  await app.tap(app.control(t('contracts.action.approve')).last());
  await expect(app.front).toContainText(formatMoney(220_000, language));
  await app.tap(t('contracts.action.approve'));
  await expect(app.text(t('contracts.approved'))).toBeVisible();

  await company.call(contractCalls.cancel, { id });
  await app.open(company, `Contract/${id}`);
  await app.tap(t('contracts.action.undoCancel'));
  await app.tap(t('contracts.keep'));

  await app.tap(t('contracts.action.giveBack'));
  await expect(app.text(t('contracts.giveBackCancels'))).toBeVisible();
  await app.field(t('contracts.bedCount')).fill('3');
  await expect(app.front).toContainText(formatMoney(165_000, language));
  await app.tap(t('contracts.giveBack'));
  await expect(app.text(t('contracts.leaving', { count: 3, day: '2027-07-31' }))).toBeVisible();

  await app.tap(t('contracts.action.renew'));
  await app.tap(app.front.getByRole('radio', { name: '3', exact: true }));
  await expect(app.front).toContainText(t('contracts.runsUntil', { day: '2027-11-30' }));
  await app.tap(t('contracts.action.renew'));
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  expect(await company.call(contractCalls.show, { id })).toMatchObject({
    status: 'active',
    endDate: '2027-11-30',
    leavingBeds: 3,
  });
});
