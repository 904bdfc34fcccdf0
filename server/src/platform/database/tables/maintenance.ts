import type { Id, Instant } from '@housing/domain';
import type { GeneratedAlways } from 'kysely';

export interface MaintenanceTables {
  maintenanceRequests: {
    id: GeneratedAlways<Id>;
    propertyId: Id;
    roomId: Id | null;
    companyId: Id | null;
    raisedBy: Id;
    category: 'plumbing' | 'electrical' | 'ac' | 'pest' | 'furniture' | 'other';
    description: string;
    status: 'open' | 'assigned' | 'in_progress' | 'resolved' | 'closed';
    createdAt: Instant;
    dueAt: Instant;
    resolvedAt: Instant | null;
    staffId: Id | null;
    resolutionNote: string | null;
  };
}
