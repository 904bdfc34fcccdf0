import { I18nManager } from 'react-native';
import { direction, isRightToLeft, language } from './language';

export const textEdges = {
  start: isRightToLeft ? 'right' : 'left',
  end: isRightToLeft ? 'left' : 'right',
  center: 'center',
} as const;

export async function restartIn(): Promise<void> {
  location.reload();
}

export function alignDirection(): void {
  Object.assign(document.documentElement, { dir: direction, lang: language });
  // react-native-web's I18nManager always says left to right, and libraries ask it.
  const constants = { isRTL: isRightToLeft };
  Object.assign(I18nManager, constants, { getConstants: () => constants });
}
