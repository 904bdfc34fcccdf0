import type { Id } from '@housing/domain';
import type { ScreenTable } from '@/navigation/params';
import { BrowseScreen } from './BrowseScreen';
import { PropertiesScreen, type PropertyQueue } from './PropertiesScreen';
import { AddPropertyScreen, EditPropertyScreen } from './PropertyFormScreens';
import { PropertyScreen } from './PropertyScreen';
import { RateUnitScreen } from './RateUnitScreen';
import { UnitScreen } from './UnitScreen';

declare module '@/navigation/params' {
  interface ScreenParams {
    Browse: undefined;
    /** `bedCount` goes on to the booking form. */
    Unit: { id: Id; bedCount?: number };
    Properties: { queue?: PropertyQueue } | undefined;
    Property: { id: Id };
    AddProperty: undefined;
    EditProperty: { id: Id };
    RateUnit: undefined;
  }
}

export const propertyScreens = {
  Browse: BrowseScreen,
  Unit: UnitScreen,
  Properties: PropertiesScreen,
  Property: PropertyScreen,
  AddProperty: AddPropertyScreen,
  EditProperty: EditPropertyScreen,
  RateUnit: RateUnitScreen,
} satisfies ScreenTable;
