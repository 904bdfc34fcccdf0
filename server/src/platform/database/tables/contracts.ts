import type { Day, Id, Instant } from '@housing/domain';
import type { GeneratedAlways } from 'kysely';
import type { Json } from './columns';
import type { PriceColumns } from './properties';

export interface ContractTables {
  contracts: {
    id: GeneratedAlways<Id>;
    companyId: Id;
    propertyId: Id;
    status: 'requested' | 'active' | 'ending' | 'ended' | 'rejected' | 'cancelled';
    bedCount: number;
    startDate: Day;
    endDate: Day;
    cancelEffective: Day | null;
    lastDay: GeneratedAlways<Day>;
    isActive: GeneratedAlways<boolean>;
    rejectReason: string | null;
    requestedAt: Instant;
  };
  contractPeriods: PriceColumns & { contractId: Id; startDate: Day; endDate: Day; terms: number };
  contractBeds: {
    contractId: Id;
    bedId: Id;
    propertyId: Id;
    takenAt: Instant;
    leavesOn: Day | null;
    releasedAt: Instant | null;
  };
  contractEvents: {
    id: GeneratedAlways<Id>;
    contractId: Id;
    kind: string;
    details: Json<Record<string, string | number>>;
    actorId: Id | null;
    at: Instant;
  };
}
