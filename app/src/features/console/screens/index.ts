import type { ScreenTable } from '@/navigation/params';
import { ConsoleScreen } from './ConsoleScreen';

declare module '@/navigation/params' {
  interface ScreenParams {
    Console: undefined;
  }
}

export const consoleScreens = { Console: ConsoleScreen } satisfies ScreenTable;
