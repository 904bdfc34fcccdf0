import { formatMoney, unitCalls } from '@housing/domain';
import { expect, test } from '../support';
import { tenBedProperty } from '../support/booking';

test('2. booking 4 of 10 beds shows 2,200 SAR a month and leaves 6 free', async ({
  app,
  t,
  standIn,
  language,
}) => {
  const company = await standIn.as('company-new');
  const { id, name } = await tenBedProperty(company);
  await app.open(company, `Unit/${id}`);
  await app.tap(t('contracts.bookBeds'));
  await app.field(t('contracts.bedCount')).fill('4');
  await expect(app.text(formatMoney(220_000, language))).toBeVisible();
  await app.tap(t('contracts.requestCount', { beds: t('common.beds', { count: 4 }) }));

  await expect(app.title(t('menu.Bookings'))).toBeVisible();
  await expect(app.control(name)).toContainText(t('contracts.status.requested'));
  expect((await company.call(unitCalls.show, { id })).freeBeds).toBe(6);
  await app.open(company, `BookBeds/${id}`);
  await expect(app.text(t('contracts.free', { beds: 6 }))).toBeVisible();
});
