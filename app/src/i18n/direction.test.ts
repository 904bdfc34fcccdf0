import * as fileSystem from 'expo-file-system';
import { device } from '@/testing/device';

/** Loads the language modules afresh, as a start of the app does. */
function launch({ isRTL }: { isRTL: boolean }) {
  let launched: any;
  jest.isolateModules(() => {
    const manager = { isRTL, allowRTL: jest.fn(), forceRTL: jest.fn() };
    const reload = jest.fn();
    jest.doMock('expo', () => ({ reloadAppAsync: reload }));
    jest.doMock('react-native', () => ({ I18nManager: manager }));
    jest.doMock('expo-file-system', () => fileSystem);
    require('./applyDirection');
    launched = {
      manager,
      reload,
      ...require('./language'),
      ...require('./layoutDirection'),
      ...require('.'),
    };
  });
  return launched;
}

test('choosing Arabic turns the layout round and restarts once', async () => {
  device.languageCode = 'en';
  const first = launch({ isRTL: false });
  expect(first.reload).not.toHaveBeenCalled();
  first.saveLanguage('ar');
  await first.restartIn('ar');
  expect(first.manager.forceRTL).toHaveBeenCalledWith(true);
  expect(first.reload).toHaveBeenCalledTimes(1);

  const second = launch({ isRTL: true });
  expect(second.language).toBe('ar');
  expect(second.reload).not.toHaveBeenCalled();
});

test('English on an Urdu phone is laid out left to right, without a restart loop', () => {
  device.languageCode = 'ur';
  const first = launch({ isRTL: true });
  expect(first.language).toBe('en');
  expect(first.manager.allowRTL).toHaveBeenCalledWith(false);
  expect(first.reload).toHaveBeenCalledTimes(1);
  expect(launch({ isRTL: true }).reload).not.toHaveBeenCalled();
});

test('a new install ignores what an earlier one left in the keychain', async () => {
  device.languageCode = 'en';
  const first = launch({ isRTL: false });
  first.saveLanguage('ar');
  await first.restartIn('ar');

  // Removing an app on iOS takes its files and its direction, and leaves the keychain.
  for (const file of fileSystem.Paths.document.list()) file.delete();
  expect(launch({ isRTL: false }).language).toBe('en');
});

test('an Arabic phone starts in Arabic, with every plural form', () => {
  device.languageCode = 'ar';
  const { t } = launch({ isRTL: true });
  expect([1, 2, 3, 11, 100, 6500].map((count) => t('common.beds', { count }))).toEqual([
    'سرير واحد',
    'سريران',
    '3 أسرّة',
    '11 سريرًا',
    '100 سرير',
    '6,500 سرير',
  ]);
});
