import type { ScreenTable } from '@/navigation/params';
import { ProfileScreen } from './ProfileScreen';
import { WelcomeScreen } from './WelcomeScreen';

declare module '@/navigation/params' {
  interface ScreenParams {
    Welcome: undefined;
    Profile: undefined;
  }
}

export const signInScreens = { Welcome: WelcomeScreen } satisfies ScreenTable;
export const newcomerScreens = { Profile: ProfileScreen } satisfies ScreenTable;
export const accountScreens = { Profile: ProfileScreen } satisfies ScreenTable;
