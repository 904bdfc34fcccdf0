import { translate } from '@housing/domain';
import { expect, test } from '../support';

test.use({ standInSettings: { now: '2027-07-01T09:00:00+03:00' } });

test('a licence that expired yesterday blocks submission; corrected, the property goes live', async ({
  app,
  t,
  page,
  language,
}) => {
  await app.open('owner', 'AddProperty');
  await app.field(t('properties.name')).fill('Al Waha');
  await app.tap(t('common.housingFor.male'));
  await app.pick(t('common.city'), t('common.city.tabuk'));
  const typed = {
    district: 'Al Muruj',
    address: '14 King Fahd Road',
    latitude: '28.39',
    longitude: '٣٦٫٥٧',
    licenceNo: '1448-220',
    licenceExpiry: '2027-06-30',
    roomCount: '100',
    bedsPerRoom: '6',
  };
  for (const key of Object.keys(typed) as (keyof typeof typed)[]) {
    await app.field(t(`properties.${key}`)).fill(typed[key]);
  }
  await app.tap(t('properties.saveDraft'));
  await app.tap(t('properties.submit'));
  await expect(app.text(translate(language, 'licenceExpiryPassed'))).toBeVisible();
  await expect(app.text(t('properties.status.draft'))).toBeVisible();

  await app.tap(t('common.edit'));
  await app.field(t('properties.licenceExpiry')).fill('2029-06-30');
  await app.tap(t('common.save'));
  await app.tap(t('properties.submit'));
  await expect(app.text(t('properties.status.review'))).toBeVisible();

  await app.open('staff', 'Properties');
  await app.tap('Al Waha');
  await app.tap(t('properties.setPrice'));
  await app.field(t('properties.bedRate')).fill('433.33');
  await app.tap(t('properties.addFee'));
  await app.field(t('properties.feeName')).fill('Utilities');
  await app.field(t('properties.feeAmount')).fill('66.66');
  await app.tap(t('common.save'));
  await app.tap(t('properties.publish'));
  await expect(app.text(t('properties.approved'))).toBeVisible();

  await app.open('company-new', 'Browse');
  await app.tap(t('common.filters'));
  await app.pick(t('common.city'), t('common.city.tabuk'));
  await app.field(t('properties.bedsNeeded')).fill('650');
  await app.tap(t('common.apply'));
  await expect(app.text(t('properties.noneHasEnough'))).toBeVisible();
  await expect(app.control('Al Waha')).toContainText('499.99');
  await app.tap('Al Waha');
  await expect(page.getByRole('group', { name: `${t('properties.freeBeds')}: 600` })).toBeVisible();
});
