import { accountCalls, colleagueCalls } from '@housing/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import {
  device,
  fill,
  openApp,
  restartApp,
  setConnected,
  standIn,
  tap,
  withStandIn,
} from '@/testing';

withStandIn();

const saved = async () => (await AsyncStorage.getItem('persist:housing')) ?? '';

test('a phone number typed in Arabic digits signs up, and the token rests in the keychain only', async () => {
  await openApp();
  await screen.findByText(t('accounts.samples'));
  await fill(t('accounts.phone'), '٠٥٢ ١٢٣ ٤٥٦٧');
  await tap(t('accounts.sendCode'));
  await screen.findByText(t('accounts.codeSentTo'));
  const code = await standIn.codeSentTo('+966521234567');

  await fill(t('accounts.code'), code === '000000' ? '111111' : '000000');
  await screen.findByText(/wrong or has expired/);
  expect(device.keychain.has('token')).toBe(false);

  await fill(t('accounts.code'), code);
  await tap(t('accounts.asOwner'));
  await fill(t('accounts.yourName'), 'Huda Saleh');
  await tap(t('common.continue'));
  await screen.findByRole('tab', { name: t('menu.Profile') });

  const token = device.keychain.get('token')!;
  expect(await standIn.caller(token)(accountCalls.showProfile, {})).toMatchObject({
    role: 'owner',
    name: 'Huda Saleh',
  });
  await waitFor(async () => expect(await saved()).toContain('Huda Saleh'));
  expect(await saved()).not.toContain(token);
});

test('a signed-in user gets in after a restart without a network', async () => {
  await openApp('owner');
  act(() => setConnected(false));
  await restartApp();
  expect(await screen.findByText(t('common.offline'))).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: t('menu.Profile') })).toBeOnTheScreen();

  act(() => setConnected(true));
  await waitFor(() => expect(screen.queryByText(t('common.offline'))).toBeNull());
});

test('a 401 leads back to sign-in and drops the token', async () => {
  const manager = await standIn.as('company-new');
  await openApp(manager);
  await manager.call(accountCalls.signOut, {});
  act(() => go.to('Colleagues'));
  expect(await screen.findByText(t('accounts.samples'))).toBeOnTheScreen();
  expect(device.keychain.has('token')).toBe(false);
});

test('signing out ends the session on the server and leaves nothing of the user', async () => {
  const owner = await standIn.as('owner');
  await openApp(owner);
  await waitFor(async () => expect(await saved()).toContain(owner.user.name));
  await tap(t('menu.Profile'));
  await tap(t('accounts.signOut'));
  await screen.findByText(t('accounts.signOutMessage'));
  await tap(t('accounts.signOut'));

  await screen.findByText(t('accounts.samples'));
  expect(device.keychain.has('token')).toBe(false);
  await waitFor(async () => expect(await saved()).not.toContain(owner.user.name));
  await expect(owner.call(accountCalls.showProfile, {})).rejects.toThrow('401');
});

test('a write whose reply was lost is retried under the same key, and the next gets a new one', async () => {
  const manager = await standIn.as('company-new');
  await openApp(manager);
  act(() => go.to('Colleagues'));
  const invite = async () => {
    await tap(t('accounts.invite'));
    await fill(t('accounts.phone'), '0507770001');
    await tap(t('accounts.sendInvitation'));
  };

  device.network.losesNextReply = true;
  await invite();
  await screen.findByText(t('common.unreachable'));
  expect(screen.getByDisplayValue('0507770001')).toBeOnTheScreen();
  await tap(t('accounts.sendInvitation'));
  await screen.findByText(t('accounts.notAccepted'));
  expect((await manager.call(colleagueCalls.list, {})).invitations).toHaveLength(1);
  expect((await standIn.outbox()).filter(({ to }) => to === '+966507770001')).toHaveLength(1);

  await invite();
  const keys = () =>
    device.network.sent
      .filter(({ url }) => url === colleagueCalls.invite.path)
      .map(({ headers }) => headers['Idempotency-Key']);
  await waitFor(() => expect(keys()).toHaveLength(3));
  expect(keys()[1]).toBe(keys()[0]);
  expect(keys()[2]).not.toBe(keys()[0]);
});
