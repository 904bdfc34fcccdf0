import type { Id } from '@housing/domain';
import type { ScreenTable } from '@/navigation/params';
import { FillBedsScreen } from './FillBedsScreen';

declare module '@/navigation/params' {
  interface ScreenParams {
    FillBeds: { workerIds?: Id[] } | undefined;
  }
}

export const housingScreens = { FillBeds: FillBedsScreen } satisfies ScreenTable;
