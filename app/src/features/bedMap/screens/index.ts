import type { Id } from '@housing/domain';
import type { ScreenTable } from '@/navigation/params';
import { BedMapScreen } from './BedMapScreen';
import { RoomScreen } from './RoomScreen';

declare module '@/navigation/params' {
  interface ScreenParams {
    BedMap: { propertyId: Id } | undefined;
    Room: { id: Id };
  }
}

export const bedMapScreens = { BedMap: BedMapScreen, Room: RoomScreen } satisfies ScreenTable;
