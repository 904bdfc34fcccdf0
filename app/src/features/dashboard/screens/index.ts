import type { ScreenTable } from '@/navigation/params';
import { CompanyHomeScreen } from './CompanyHomeScreen';

declare module '@/navigation/params' {
  interface ScreenParams {
    Dashboard: undefined;
  }
}

export const dashboardScreens = { Dashboard: CompanyHomeScreen } satisfies ScreenTable;
