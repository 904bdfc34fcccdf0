import type { ScreenTable } from '@/navigation/params';
import { DeletionsScreen } from './DeletionsScreen';

declare module '@/navigation/params' {
  interface ScreenParams {
    Deletions: undefined;
  }
}

export const deletionScreens = { Deletions: DeletionsScreen } satisfies ScreenTable;
