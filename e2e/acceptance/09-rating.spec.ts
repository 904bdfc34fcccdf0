import { expect, test } from '../support';

test.use({ standInSettings: { now: '2027-07-15T09:00:00+03:00' } });

test('9. a worker who has rated this month cannot rate again until the next', async ({
  app,
  t,
  standIn,
}) => {
  await app.open('worker', 'RateUnit');
  await app.tap(t('properties.stars', { stars: 4 }));
  await app.tap(t('properties.sendRating'));
  await expect(app.text(t('properties.rated'))).toBeVisible();

  await app.open('worker', 'RateUnit');
  await expect(app.text(t('properties.rateAgain', { day: '2027-08-01' }))).toBeVisible();
  await expect(app.control(t('properties.sendRating'))).toBeDisabled();

  await standIn.setClock('2027-08-01T00:05:00+03:00');
  await app.open('worker', 'RateUnit');
  await expect(app.control(t('properties.sendRating'))).toBeEnabled();
});
