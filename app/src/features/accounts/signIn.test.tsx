import { accountCalls, colleagueCalls } from '@housing/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { format, t } from '@/i18n';
import {
  closeApp,
  device,
  fill,
  goTo,
  newCompany,
  openApp,
  randomDigits,
  restartApp,
  setConnected,
  standIn,
  tap,
} from '@/testing';

const savedState = () => AsyncStorage.getItem('persist:housing');
const inArabicDigits = (text: string) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[+digit]!);

test('a phone number typed in Arabic digits signs up, and the token rests in the keychain only', async () => {
  const phone = `5${randomDigits(8)}`;
  await openApp();
  await fill(t('accounts.phone'), inArabicDigits(`0${phone}`));
  await tap(t('accounts.sendCode'));
  await screen.findByText(t('accounts.codeSentTo'));
  await fill(t('accounts.code'), await standIn.codeSentTo(`+966${phone}`));
  await tap(t('accounts.asOwner'));
  await fill(t('accounts.yourName'), 'Huda Saleh');
  await tap(t('common.continue'));
  await screen.findByRole('tab', { name: t('menu.Profile') });
  await closeApp();

  const [token] = device.keychain.values();
  const user = await standIn.caller(token)(accountCalls.showProfile, {});
  expect(user).toMatchObject({ role: 'owner', name: 'Huda Saleh' });
  expect(await savedState()).toContain('Huda Saleh');
  expect(await savedState()).not.toContain(token);
});

test('a restart without a network opens the saved dashboard, with its age, and nothing else', async () => {
  await openApp(await newCompany());
  await screen.findByText(t('dashboard.emptyTitle'));
  goTo('Colleagues');
  await screen.findByText(t('accounts.managers'));
  setConnected(false);
  await restartApp();

  await screen.findByText(t('dashboard.emptyTitle'));
  const age = t('common.lastUpdated', { time: format.instant(await standIn.now()) });
  await screen.findByText(age, { exact: false });
  goTo('Colleagues');
  await screen.findByRole('button', { name: t('common.retry') });
  expect(screen.queryByText(t('accounts.managers'))).toBeNull();

  setConnected(true);
  await screen.findByText(t('accounts.managers'));
});

test('signing out ends the session on the server and leaves nothing of the user', async () => {
  const manager = await newCompany();
  await openApp(manager);
  await waitFor(async () => expect(await savedState()).toContain(manager.user.name));
  goTo('Profile');
  await tap(t('accounts.signOut'));
  await screen.findByText(t('accounts.signOutMessage'));
  await tap(t('accounts.signOut'));
  await screen.findByText(t('accounts.samples'));
  await closeApp();

  expect(device.keychain.size).toBe(0);
  expect(await savedState()).not.toContain(manager.user.name);
  await expect(manager.call(accountCalls.showProfile, {})).rejects.toThrow('401');
});

test('a write whose reply was lost is retried under the same key, and the next gets a new one', async () => {
  const manager = await newCompany();
  const phone = `05${randomDigits(8)}`;
  await openApp(manager);
  goTo('Colleagues');
  const invite = async () => {
    await tap(t('accounts.invite'));
    await fill(t('accounts.phone'), phone);
    await tap(t('accounts.sendInvitation'));
  };

  device.losesNextReply = true;
  await invite();
  await screen.findByText(t('common.unreachable'));
  expect(screen.getByDisplayValue(phone)).toBeOnTheScreen();
  await tap(t('accounts.sendInvitation'));
  await screen.findByText(t('accounts.notAccepted'));
  expect((await manager.call(colleagueCalls.list, {})).invitations).toHaveLength(1);

  await invite();
  const keys = () =>
    device.sent
      .filter(({ url }) => url.endsWith(colleagueCalls.invite.path))
      .map(({ headers }) => headers['idempotency-key']);
  await waitFor(() => expect(keys()).toHaveLength(3));
  expect(keys()[1]).toBe(keys()[0]);
  expect(keys()[2]).not.toBe(keys()[0]);
});
