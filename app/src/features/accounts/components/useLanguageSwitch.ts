import type { Language } from '@housing/domain';
import { useContext } from 'react';
import { language, saveLanguage } from '@/i18n/language';
import { restartIn } from '@/i18n/layoutDirection';
import { FlushStoreContext } from '@/store';

/** Each in its own language, so that it can be found from either. */
export const LANGUAGE_NAMES: Record<Language, string> = { ar: 'العربية', en: 'English' };

export function useLanguageSwitch(): (chosen: Language) => Promise<void> {
  const flushStore = useContext(FlushStoreContext);
  return async (chosen) => {
    if (chosen === language) return;
    saveLanguage(chosen);
    await flushStore();
    await restartIn(chosen);
  };
}
