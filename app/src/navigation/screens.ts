import { accountScreens, newcomerScreens, signInScreens } from '@/features/accounts/screens';
import { bedMapScreens } from '@/features/bedMap/screens';
import { dashboardScreens } from '@/features/dashboard/screens';
import { deletionScreens } from '@/features/deletion/screens';
import { consoleScreens } from '@/features/console/screens';
import { contractScreens } from '@/features/contracts/screens';
import { housingScreens } from '@/features/housing/screens';
import { maintenanceScreens } from '@/features/maintenance/screens';
import { occupancyScreens } from '@/features/occupancy/screens';
import { propertyScreens } from '@/features/properties/screens';
import { documentScreens } from '@/features/documents/screens';
import { inviteScreens, workerHomeScreens } from '@/features/invites/screens';
import { noticeScreens } from '@/features/notices/screens';
import { workerScreens } from '@/features/workers/screens';
import type { ScreenTable } from './params';

/** The first of each table is where its users start. */
export const signedOutScreens: ScreenTable = {
  ...signInScreens,
  ...inviteScreens,
};

export const onboardingScreens: ScreenTable = newcomerScreens;

export const signedInScreens: ScreenTable = {
  ...accountScreens,
  ...dashboardScreens,
  ...deletionScreens,
  ...bedMapScreens,
  ...contractScreens,
  ...consoleScreens,
  ...noticeScreens,
  ...workerScreens,
  ...propertyScreens,
  ...maintenanceScreens,
  ...occupancyScreens,
  ...workerHomeScreens,
  ...documentScreens,
  ...housingScreens,
};
