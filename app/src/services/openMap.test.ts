import { waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { t } from '@/i18n';
import { openMap } from './openMap';
import { currentToast } from './toast';

test("a place opens in the phone's maps app, and a phone without one says so", async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no app'));
  openMap({ lat: 24.69, lon: 46.72 }, 'Sulay A&B');
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'maps://?ll=24.69,46.72&q=Sulay%20A%26B'
      : 'geo:24.69,46.72?q=24.69,46.72',
  );
  await waitFor(() => expect(currentToast.get()?.message).toBe(t('invites.noMaps')));
});
