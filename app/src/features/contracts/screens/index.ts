import type { Id } from '@housing/domain';
import type { ScreenTable } from '@/navigation/params';
import { BookBedsScreen } from './BookBedsScreen';
import { ContractListScreen } from './ContractListScreen';
import { ContractScreen } from './ContractScreen';

declare module '@/navigation/params' {
  interface ScreenParams {
    /** `id` is the property's. */
    BookBeds: { id: Id; bedCount?: number };
    /** With `booked`, the list starts afresh, so that no filter hides the new request. */
    Bookings: { booked: Id } | undefined;
    Contracts: undefined;
    Contract: { id: Id };
  }
}

export const contractScreens = {
  BookBeds: BookBedsScreen,
  Bookings: ContractListScreen,
  Contracts: ContractListScreen,
  Contract: ContractScreen,
} satisfies ScreenTable;
