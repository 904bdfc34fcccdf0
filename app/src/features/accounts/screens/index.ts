import type { Address } from '@housing/domain';
import type { ScreenTable } from '@/navigation/params';
import { CodeScreen } from './CodeScreen';
import { ColleaguesScreen } from './ColleaguesScreen';
import { CompanyOnboardingScreen } from './CompanyOnboardingScreen';
import { ProfileScreen } from './ProfileScreen';
import { RoleChoiceScreen } from './RoleChoiceScreen';
import { StaffScreen } from './StaffScreen';
import { WelcomeScreen } from './WelcomeScreen';

declare module '@/navigation/params' {
  interface ScreenParams {
    Welcome: undefined;
    Code: { address: Address };
    RoleChoice: undefined;
    CompanyOnboarding: undefined;
    Account: undefined;
    Profile: undefined;
    Colleagues: undefined;
    Staff: undefined;
  }
}

export const signInScreens = { Welcome: WelcomeScreen, Code: CodeScreen } satisfies ScreenTable;

export const newcomerScreens = {
  RoleChoice: RoleChoiceScreen,
  CompanyOnboarding: CompanyOnboardingScreen,
  Account: ProfileScreen,
} satisfies ScreenTable;

export const accountScreens = {
  Profile: ProfileScreen,
  Colleagues: ColleaguesScreen,
  Staff: StaffScreen,
} satisfies ScreenTable;
