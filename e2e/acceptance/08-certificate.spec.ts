import { certificateCalls, inviteCalls } from '@housing/domain';
import { expect, test } from '../support';
import { savedPdfText } from '../support/files';
import { signInByInvite } from '../support/signUp';

test('8. staff issue a certificate, and the worker shares its PDF, even offline', async ({
  app,
  t,
  standIn,
}) => {
  const staff = await standIn.as('staff');
  const { workerId, workerName } = (await staff.call(certificateCalls.listNeeding, {})).items[0]!;
  await app.open(staff, 'Certificates');
  await app.tap(workerName);
  await app.tap(t('documents.issue'));
  await expect(app.text(t('documents.issued', { number: 1 }))).toBeVisible();
  const issued = (await staff.call(certificateCalls.list, {})).items[0]!;
  expect(issued.workerId).toBe(workerId);

  const manager = await standIn.as('company-large');
  const { code } = await manager.call(inviteCalls.invite, { id: workerId });
  await signInByInvite(app, code);
  await app.tap(t('documents.certificate'));
  await expect(app.control(t('common.share'))).toBeVisible();

  await app.setOffline(true);
  await app.page.reload();
  expect(await savedPdfText(app, t('common.share'))).toContain(issued.number);
});
