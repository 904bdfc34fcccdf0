import type { Language } from '@housing/domain';
import { getLocales } from 'expo-localization';
import { deviceStore } from '@/services/deviceStore';

const LANGUAGE_KEY = 'language';

/** Fixed while the app runs: the two languages differ in direction, so a change restarts it. */
export const language: Language =
  (deviceStore.read(LANGUAGE_KEY) ?? getLocales()[0]?.languageCode) === 'ar' ? 'ar' : 'en';

export const isRightToLeft = language === 'ar';
export const direction = isRightToLeft ? 'rtl' : 'ltr';

export function saveLanguage(chosen: Language): void {
  deviceStore.write(LANGUAGE_KEY, chosen);
}
