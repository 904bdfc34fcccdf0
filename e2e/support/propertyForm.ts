import type { Day } from '@housing/domain';
import type { App } from './app';

/** Fills in Add property for Al Waha, 100 men's rooms of 6 in Tabuk, and saves the draft. */
export async function saveDraftProperty(app: App, licenceExpiry: Day): Promise<void> {
  const { t } = app;
  await app.tap(t('properties.add'));
  await app.field(t('properties.name')).fill('Al Waha');
  await app.tap(t('common.housingFor.male'));
  await app.pick(t('common.city'), t('common.city.tabuk'));
  const typed = {
    district: 'Al Muruj',
    address: '14 King Fahd Road',
    latitude: '28.3912, ٣٦٫٥٧',
    licenceNo: '1448-220',
    licenceExpiry,
    roomCount: '100',
    bedsPerRoom: '6',
  };
  for (const key of Object.keys(typed) as (keyof typeof typed)[]) {
    await app.field(t(`properties.${key}`)).fill(typed[key]);
  }
  await app.tap(t('properties.saveDraft'));
}
