import type { Id } from '@housing/domain';
import type { ScreenTable } from '@/navigation/params';
import { BrowseScreen } from './BrowseScreen';
import { UnitScreen } from './UnitScreen';

declare module '@/navigation/params' {
  interface ScreenParams {
    Browse: undefined;
    Unit: { id: Id };
  }
}

export const propertyScreens = {
  Browse: BrowseScreen,
  Unit: UnitScreen,
} satisfies ScreenTable;
