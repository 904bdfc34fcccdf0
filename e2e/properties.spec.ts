import {
  accountCalls,
  contractCalls,
  documentCalls,
  propertyCalls,
  translate,
  unitCalls,
} from '@housing/domain';
import { drawPaper } from '../server/src/sample/papers';
import { expect, test } from './support';
import { tenBedProperty } from './support/booking';
import { chooseFiles, savedPdfText } from './support/files';

test.use({ standInSettings: { now: '2027-07-01T09:00:00+03:00' } });

test('staff announce a price and take it back', async ({ app, t, standIn }) => {
  const staff = await standIn.as('staff');
  await app.open(staff, `Property/${(await tenBedProperty(staff)).id}`);
  await app.tap(t('properties.setPrice'));
  await app.field(t('properties.bedRate')).fill('540');
  await app.field(t('properties.effectiveFrom')).fill('2027-08-01');
  await app.tap(t('common.save'));
  const coming = app.text(t('properties.comingPrice', { day: '2027-08-01', price: 59_000 }));
  await expect(coming).toBeVisible();
  await app.tap(t('common.remove'));
  await expect(coming).toBeHidden();
});

test('staff replace a licence file, and a company saves it and its contract', async ({
  app,
  t,
  standIn,
  language,
}) => {
  const [staff, company] = [await standIn.as('staff'), await standIn.as('company-small')];
  const [home] = (await company.call(documentCalls.listCompliance, {})).items;
  await app.open(staff, `Property/${home!.id}`);
  const replace = `${t('documents.replace')}: ${t('documents.licence')}`;
  const file = (buffer: Buffer) => ({ name: 'licence.pdf', mimeType: 'application/pdf', buffer });
  await chooseFiles(app, replace, file(Buffer.from('A renamed letter')));
  await expect(app.text(translate(language, 'documentNotPdf'))).toBeVisible();
  await chooseFiles(app, replace, file(drawPaper(['Stamped copy'])));
  await expect(app.text(t('documents.uploaded'))).toBeVisible();

  await app.open(company, 'Documents');
  await app.tap(t('documents.compliance'));
  expect(await savedPdfText(app, t('common.share'))).toContain('Stamped copy');

  const [contract] = (await company.call(contractCalls.list, {})).items;
  await app.open(company, `Contract/${contract!.id}`);
  expect(await savedPdfText(app, t('documents.contractPdf'))).toContain('4,350.00 SAR');
});

test('a licence warns, lapses, is renewed at the second try, and the unit returns', async ({
  app,
  t,
  standIn,
  language,
}) => {
  const [owner, staff] = [await standIn.as('owner'), await standIn.as('staff')];
  const [due] = (await owner.call(propertyCalls.list, { queue: 'licence' })).items;
  const { id, name, licenceExpiry: day } = due!;
  const isListed = async () =>
    (await staff.call(unitCalls.list, {})).items.some((unit) => unit.id === id);
  const renew = async (licenceNo: string) => {
    await app.tap(t('properties.renewLicence'));
    await app.field(t('properties.licenceNo')).fill(licenceNo);
    await app.field(t('properties.licenceExpiry')).fill('2028-07-25');
    await app.tap(t('properties.submit'));
    await expect(app.text(t('properties.renewalWaiting'))).toBeVisible();
    await app.open(staff);
    await app.tap(t('properties.all'));
    await app.tap(name);
  };

  await app.open(staff);
  await app.tap(t('properties.all'));
  await app.tap(t('properties.licencesDue', { count: 1 }));
  await expect(app.control(name)).toContainText(t('properties.licence.expiring', { day }));

  const mailsToOwner = async () =>
    (await standIn.outbox()).filter(({ to }) => to === owner.user.email);
  expect(await mailsToOwner()).toHaveLength(1);
  await app.open(owner, 'Profile');
  await app.tap(t('accounts.messagesEnabled'));
  await expect
    .poll(() => owner.call(accountCalls.showProfile, {}))
    .toMatchObject({ messagesEnabled: false });

  await standIn.setClock(`${day}T00:00:00+03:00`);
  expect(await isListed()).toBe(false);
  expect(await mailsToOwner(), 'no more mail, once it is turned off').toHaveLength(1);
  await app.open(owner);
  await app.tap(t('properties.queue.licence'));
  await expect(app.control(name)).toContainText(t('properties.status.suspended'));
  await app.goTo('Notices');
  await app.tap(translate(language, 'propertySuspendedForLicence', { property: name }));
  await expect(app.text(t('properties.licenceHint.suspended'))).toBeVisible();
  await renew('1449-1');
  await app.tap(t('properties.reject'));
  await app.field(t('properties.reason')).fill('The number is cut short.');
  await app.tap(t('properties.reject'));
  await expect(app.text(t('properties.renewalRejectedBecause'))).toBeVisible();

  await app.open(owner, `Property/${id}`);
  await expect(app.text('The number is cut short.')).toBeVisible();
  await renew('1449-101');
  await app.tap(t('properties.acceptLicence'));
  await expect(app.text(t('properties.licenceAccepted'))).toBeVisible();
  expect(await isListed()).toBe(true);
});
