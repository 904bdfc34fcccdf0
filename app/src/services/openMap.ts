import type { Pin } from '@housing/domain';
import { Linking, Platform } from 'react-native';
import { t } from '@/i18n';
import { showToast } from './toast';

/** Shows a place in the device's maps app. */
export function openMap({ lat, lon }: Pin, name: string): void {
  const link = Platform.select({
    ios: `maps://?ll=${lat},${lon}&q=${encodeURIComponent(name)}`,
    android: `geo:${lat},${lon}?q=${lat},${lon}`,
    default: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=17/${lat}/${lon}`,
  });
  Linking.openURL(link).catch(() => showToast(t('invites.noMaps'), 'bad'));
}
