import type { Id, Presence, Site } from '@housing/domain';
import type { ScreenTable } from '@/navigation/params';
import { CheckInDeskScreen } from './CheckInDeskScreen';
import { type EventKind, OccupancyScreen } from './OccupancyScreen';
import { RollCallScreen } from './RollCallScreen';

declare module '@/navigation/params' {
  interface ScreenParams {
    CheckInDesk: { search?: string } | undefined;
    RollCall: { site: Site; status: keyof Presence };
    Occupancy: { propertyId?: Id; kind?: EventKind } | undefined;
  }
}

export const occupancyScreens = {
  CheckInDesk: CheckInDeskScreen,
  RollCall: RollCallScreen,
  Occupancy: OccupancyScreen,
} satisfies ScreenTable;
