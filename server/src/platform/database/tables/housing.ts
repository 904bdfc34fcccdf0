import type { Id, Instant } from '@housing/domain';
import type { Generated, GeneratedAlways } from 'kysely';

export interface HousingTables {
  assignments: {
    id: GeneratedAlways<Id>;
    workerId: Id;
    bedId: Id;
    contractId: Id;
    companyId: Id;
    propertyId: Id;
    presence: Generated<'expected' | 'in' | 'away'>;
    assignedAt: Instant;
    assignedBy: Id;
    endedAt: Instant | null;
    endedBy: Id | null;
    endReason: string | null;
  };
}
