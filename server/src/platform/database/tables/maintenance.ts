import type {
  FaultCategory,
  Id,
  Instant,
  JobStatus,
  RequestEventKind,
  RequestStatus,
} from '@housing/domain';
import type { Generated, GeneratedAlways } from 'kysely';

interface FaultColumns {
  id: GeneratedAlways<Id>;
  propertyId: Id;
  roomId: Id | null;
  category: FaultCategory;
  dueAt: Instant;
  staffId: Id | null;
}

export interface MaintenanceTables {
  maintenanceJobs: FaultColumns & { status: JobStatus; leadsTold: Generated<boolean> };
  maintenanceRequests: FaultColumns & {
    companyId: Id | null;
    raisedBy: Id;
    jobId: Id | null;
    description: string;
    status: RequestStatus;
    createdAt: Instant;
    resolvedAt: Instant | null;
    resolutionNote: string | null;
  };
  requestEvents: {
    id: GeneratedAlways<Id>;
    requestId: Id;
    kind: RequestEventKind;
    staffId: Id | null;
    note: string | null;
    at: Instant;
  };
  requestPhotos: {
    id: GeneratedAlways<Id>;
    requestId: Id;
    position: number;
    fileKey: string;
    thumbnailKey: string;
  };
}
