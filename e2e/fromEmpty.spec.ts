import { formatMoney, nationalityName } from '@housing/domain';
import sharp from 'sharp';
import { type App, expect, type StandIn, test } from './support';
import { chooseFiles, savedPdfText } from './support/files';
import { saveDraftProperty } from './support/propertyForm';
import { registerCompany, signInByEmail, signInByInvite } from './support/signUp';

// The database holds one row: the first lead, enrolled by the function behind `add-staff`.
test.use({ standInSettings: { empty: true, now: '2027-07-01T09:00:00+03:00' } });

const REASON = 'The address lacks a building number.';

/** Gives the session, to come back to after someone else has used the browser. */
async function signIn(app: App, standIn: StandIn, email: string): Promise<{ token: string }> {
  await signInByEmail(app, standIn, email);
  const token = await app.page.waitForFunction(() => localStorage.getItem('token'));
  return { token: (await token.jsonValue())! };
}

test("from an empty database to a worker's certificate, through the screens alone", async ({
  app,
  t,
  standIn,
  language,
  page,
}) => {
  test.slow();
  const staff = await signIn(app, standIn, 'staff@example.com');
  const owner = await signIn(app, standIn, 'owner@example.com');
  const review = async () => {
    await app.open(staff);
    await app.tap(t('properties.all'));
    await app.tap('Al Waha');
  };

  await test.step('an owner submits a property with photos', async () => {
    await app.tap(t('accounts.asOwner'));
    await app.field(t('accounts.yourName')).fill('Huda Saleh');
    await app.tap(t('common.continue'));
    await saveDraftProperty(app, '2029-06-30');
    const picture = sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } });
    const photo = {
      name: 'gate.png',
      mimeType: 'image/png',
      buffer: await picture.png().toBuffer(),
    };
    await chooseFiles(app, t('properties.addPhotos'), [photo, photo]);
    await app.tap(t('properties.removePhoto', { photo: t('properties.photo', { number: 2 }) }));
    await app.tap(t('common.remove'));
    await app.tap(t('properties.submit'));
    await expect(app.text(t('properties.submitted'))).toBeVisible();
  });

  await test.step('staff reject it, and the owner puts it right', async () => {
    await review();
    await app.tap(t('properties.reject'));
    await app.field(t('properties.reason')).fill(REASON);
    await app.tap(t('properties.reject'));
    await expect(app.text(t('properties.status.rejected'))).toBeVisible();

    await app.open(owner);
    await app.tap('Al Waha');
    await expect(app.text(REASON)).toBeVisible();
    await app.tap(t('common.edit'));
    await app.field(t('properties.address')).fill('Building 7, King Fahd Road');
    await app.tap(t('common.save'));
    await app.tap(t('properties.submit'));
    await expect(app.text(REASON)).toBeHidden();
  });

  await test.step('staff price and publish it', async () => {
    await review();
    await app.tap(t('properties.setPrice'));
    await app.field(t('properties.bedRate')).fill('433.33');
    await app.tap(t('properties.addFee'));
    await app.field(t('properties.feeName')).fill('Utilities');
    await app.field(t('properties.feeAmount')).fill('66.66');
    await app.tap(t('common.save'));
    await app.tap(t('properties.publish'));
    await expect(app.text(t('properties.approved'))).toBeVisible();
  });

  const manager = await signIn(app, standIn, 'salma@example.com');
  await test.step('a company finds it and books the beds that it searched for', async () => {
    await registerCompany(app, 'Red Sea Builders', '4030123456');
    await app.tap(t('menu.Browse'));
    await app.tap(t('common.filters'));
    await app.field(t('properties.bedsNeeded')).fill('4');
    await app.tap(t('common.apply'));
    await app.tap('Al Waha');
    const photo = (number: number) =>
      page.getByRole('img', { name: t('properties.photo', { number }) });
    await expect(photo(1)).toHaveJSProperty('naturalWidth', 900);
    await expect(photo(2)).toHaveCount(0);
    await app.tap(t('contracts.bookBeds'));
    await expect(app.text(formatMoney(4 * 49_999, language))).toBeVisible();
    await app.tap(t('contracts.requestCount', { beds: t('common.beds', { count: 4 }) }));
    await expect(app.text(t('contracts.requestSent'))).toBeVisible();
  });

  await test.step('staff approve the booking', async () => {
    await app.open(staff);
    await app.tap(t('contracts.action.approve'));
    await page.getByRole('dialog').waitFor();
    await app.tap(t('contracts.action.approve'));
    await expect(app.text('Red Sea Builders')).toBeHidden();
  });

  const code = await test.step('the company houses and invites a worker', async () => {
    await app.open(manager, 'Workers');
    await app.tap(t('workers.add'));
    await app.field(t('workers.field.name')).fill('Rafiq Islam');
    await app.field(t('workers.field.idNumber')).fill('2412345678');
    await app.pick(t('workers.field.nationality'), nationalityName('BD', language));
    await app.tap(t('common.male'));
    await app.tap(t('common.save'));
    await app.tap('Rafiq Islam');
    await app.tap(t('housing.assign'));
    await app.tap(t('workers.place', { room: '101', bed: 'B-1' }));
    await app.tap(t('invites.invite'));
    await app.tap(t('invites.makeCode'));
    return app.front.getByText(/^[A-Z2-9]{8}$/).innerText();
  });

  await test.step('staff issue the certificate, and the worker opens it', async () => {
    await app.open(staff);
    await app.goTo('Certificates');
    await app.tap('Rafiq Islam');
    await app.tap(t('documents.issue'));
    await expect(app.text(t('documents.noneNeeded'))).toBeVisible();

    await signInByInvite(app, code);
    await app.tap(t('documents.certificate'));
    const text = await savedPdfText(app, t('common.share'));
    for (const fact of [
      'HC-2027-000001',
      'Rafiq Islam',
      'Al Waha',
      'Building 7',
      'Tabuk',
      'B-1',
      '1448-220',
      '31 Jul 2027',
    ]) {
      expect(text).toContain(fact);
    }
  });
});
