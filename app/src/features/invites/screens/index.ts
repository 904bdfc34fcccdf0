import type { ScreenTable } from '@/navigation/params';
import { InviteCodeScreen } from './InviteCodeScreen';
import { WorkerHomeScreen } from './WorkerHomeScreen';

declare module '@/navigation/params' {
  interface ScreenParams {
    InviteCode: undefined;
    WorkerHome: undefined;
  }
}

export const inviteScreens = { InviteCode: InviteCodeScreen } satisfies ScreenTable;
export const workerHomeScreens = { WorkerHome: WorkerHomeScreen } satisfies ScreenTable;
