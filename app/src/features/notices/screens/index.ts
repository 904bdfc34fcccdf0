import type { ScreenTable } from '@/navigation/params';
import { NoticesScreen } from './NoticesScreen';

declare module '@/navigation/params' {
  interface ScreenParams {
    Notices: undefined;
  }
}

export const noticeScreens = { Notices: NoticesScreen } satisfies ScreenTable;
