import type { Id, JobFilter, RequestFilter } from '@housing/domain';
import type { ScreenTable } from '@/navigation/params';
import { FaultFiguresScreen } from './FaultFiguresScreen';
import { JobsScreen } from './JobsScreen';
import { NewRequestScreen } from './NewRequestScreen';
import { RequestListScreen } from './RequestListScreen';
import { RequestScreen } from './RequestScreen';

declare module '@/navigation/params' {
  interface ScreenParams {
    Maintenance: RequestFilter | undefined;
    Requests: undefined;
    Request: { id: Id };
    NewRequest: { propertyId?: Id; roomId?: Id } | undefined;
    Jobs: JobFilter | undefined;
    FaultFigures: undefined;
  }
}

export const maintenanceScreens = {
  Maintenance: RequestListScreen,
  Requests: RequestListScreen,
  Request: RequestScreen,
  NewRequest: NewRequestScreen,
  Jobs: JobsScreen,
  FaultFigures: FaultFiguresScreen,
} satisfies ScreenTable;
