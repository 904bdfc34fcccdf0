import { propertyCalls, translate } from '@housing/domain';
import { expect, test } from '../support';
import { saveDraftProperty } from '../support/propertyForm';

test.use({ standInSettings: { now: '2027-07-01T09:00:00+03:00' } });

test('10. a licence that expired yesterday blocks submission until it is corrected', async ({
  app,
  t,
  standIn,
  language,
}) => {
  const owner = await standIn.as('owner');
  await app.open(owner);
  await saveDraftProperty(app, '2027-06-30');
  await app.tap(t('properties.submit'));
  await expect(app.text(translate(language, 'licenceExpiryPassed'))).toBeVisible();
  expect((await owner.call(propertyCalls.list, {})).items[0]).toMatchObject({
    name: 'Al Waha',
    status: 'draft',
  });

  await app.tap(t('common.edit'));
  await app.field(t('properties.licenceExpiry')).fill('2029-06-30');
  await app.tap(t('common.save'));
  await app.tap(t('properties.submit'));
  await expect(app.text(t('properties.submitted'))).toBeVisible();
});
