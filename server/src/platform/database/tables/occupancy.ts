import type { Id, Instant } from '@housing/domain';
import type { GeneratedAlways } from 'kysely';

export interface OccupancyTables {
  checkEvents: {
    id: GeneratedAlways<Id>;
    workerId: Id;
    companyId: Id;
    propertyId: Id;
    type: 'in' | 'out';
    at: Instant;
    cause: string | null;
    recordedBy: Id | null;
  };
  headCounts: { contractId: Id; presence: string; people: number };
}
