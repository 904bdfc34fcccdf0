import { contractCalls, formatDay, formatMoney, unitCalls } from '@housing/domain';
import { expect, test } from '../support';
import { tenBedProperty } from '../support/booking';

test.use({ standInSettings: { now: '2027-03-03T06:00:00.000Z' } });

test('4. a contract cancelled on 15 April ends on 30 April, and its beds are free on 1 May', async ({
  app,
  t,
  standIn,
  language,
}) => {
  const company = await standIn.as('company-new');
  const staff = await standIn.as('staff');
  const property = await tenBedProperty(company);
  const freeBeds = async () => (await company.call(unitCalls.show, { id: property.id })).freeBeds;
  const booking = { propertyId: property.id, bedCount: 4, startDate: '2027-03-03', terms: 3 };
  const { id } = await company.call(contractCalls.book, booking);
  await staff.call(contractCalls.approve, { id });

  await standIn.setClock('2027-04-15T09:00:00.000Z');
  await app.open(company, `Contract/${id}`);
  await app.tap(t('contracts.action.cancel'));
  await expect(app.front).toContainText(formatMoney(220_000, language));
  await app.tap(t('contracts.endOn', { date: formatDay('2027-04-30', language, 'd MMM') }));
  await expect(app.text(t('contracts.endingNote'))).toBeVisible();
  await expect(app.text(t('contracts.endsOn', { day: '2027-04-30' }))).toBeVisible();
  expect(await company.call(contractCalls.show, { id })).toMatchObject({
    status: 'ending',
    cancelEffective: '2027-04-30',
  });

  await standIn.setClock('2027-04-30T20:59:59.000Z');
  expect(await freeBeds()).toBe(6);
  await standIn.setClock('2027-04-30T21:00:00.000Z');
  expect(await freeBeds()).toBe(10);
  await app.open(company);
  await app.goTo('Bookings');
  await expect(app.control(property.name)).toContainText(t('contracts.status.ended'));
});
