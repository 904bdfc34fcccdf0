import { contractCalls, formatDay, translate, workerCalls } from '@housing/domain';
import { expect, test } from '../support';

test('5. an assigned worker signs in with the invite code and sees room, bed and dates', async ({
  app,
  t,
  standIn,
}) => {
  const manager = await standIn.as('company-small');
  const { id, bed } = (await manager.call(workerCalls.list, {})).items.find((row) => row.bed)!;
  const contract = await manager.call(contractCalls.show, { id: bed!.contractId });

  await app.open(manager, `WorkerDetail/${id}`);
  await app.tap(t('invites.invite'));
  await app.tap(t('invites.makeCode'));
  const code = await app.front.getByText(/^[A-Z2-9]{8}$/).innerText();

  await app.open();
  await app.tap(t('invites.haveCode'));
  await app.field(t('invites.code')).fill('00000000');
  await app.tap(t('accounts.signIn'));
  await expect(app.text(translate(app.language, 'inviteCodeWrong'))).toBeVisible();
  await app.field(t('invites.code')).fill(code.toLowerCase());
  await app.tap(t('accounts.signIn'));

  const figure = (label: string) => app.page.getByRole('group', { name: `${label}:` });
  await expect(figure(t('invites.room'))).toContainText(bed!.roomLabel);
  await expect(figure(t('invites.bed'))).toContainText(bed!.bedLabel);
  await expect(app.text(formatDay(contract.startDate, app.language))).toBeVisible();
  await expect(app.text(formatDay(contract.endDate, app.language))).toBeVisible();
});
