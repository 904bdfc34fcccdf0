import { contractCalls, translate } from '@housing/domain';
import { expect, test } from '../support';
import { tenBedProperty } from '../support/booking';

test('3. booking 11 of 10 beds is refused with the number available', async ({
  app,
  t,
  standIn,
  language,
}) => {
  const company = await standIn.as('company-new');
  await app.open(company, `BookBeds/${(await tenBedProperty(company)).id}`);
  await app.field(t('contracts.bedCount')).fill('11');
  await app.tap(t('contracts.requestCount', { beds: t('common.beds', { count: 11 }) }));

  await expect(app.text(translate(language, 'bedsAvailable', { count: 10 }))).toBeVisible();
  await expect(app.field(t('contracts.bedCount'))).toHaveValue('11');
  expect((await company.call(contractCalls.list, {})).items).toEqual([]);
});
