import type { Language } from '@housing/domain';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { deviceStore } from '@/services/deviceStore';
import { isRightToLeft, language } from './language';

const RESTARTED_FOR_KEY = 'restartedFor';

/** Phones mirror a text's `left` themselves, but not an input's. */
export const textEdges = { start: 'left', end: 'right', center: 'center' } as const;

export async function restartIn(chosen: Language): Promise<void> {
  deviceStore.write(RESTARTED_FOR_KEY, chosen);
  I18nManager.allowRTL(chosen === 'ar');
  I18nManager.forceRTL(chosen === 'ar');
  await reloadAppAsync();
}

/** Covers English on an Urdu phone. It restarts once only, in case the phone resets the choice. */
export function alignDirection(): void {
  const isAligned = I18nManager.isRTL === isRightToLeft;
  if (!isAligned && deviceStore.read(RESTARTED_FOR_KEY) !== language) void restartIn(language);
}
