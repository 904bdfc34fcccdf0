import type { Id, Presence, Site } from '@housing/domain';
import type { ScreenTable } from '@/navigation/params';
import { CheckInDeskScreen } from './CheckInDeskScreen';
import { OccupancyScreen } from './OccupancyScreen';
import { RollCallScreen } from './RollCallScreen';

declare module '@/navigation/params' {
  interface ScreenParams {
    CheckInDesk: undefined;
    RollCall: { site: Site; status: keyof Presence };
    Occupancy: { propertyId?: Id } | undefined;
  }
}

export const occupancyScreens = {
  CheckInDesk: CheckInDeskScreen,
  RollCall: RollCallScreen,
  Occupancy: OccupancyScreen,
} satisfies ScreenTable;
