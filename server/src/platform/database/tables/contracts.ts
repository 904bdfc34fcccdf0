import type { ContractStatus, Day, Id, Instant, MessageCode, MessageValues } from '@housing/domain';
import type { GeneratedAlways } from 'kysely';
import type { Json } from './columns';
import type { PriceColumns } from './properties';

export interface ContractTables {
  contracts: {
    id: GeneratedAlways<Id>;
    companyId: Id;
    propertyId: Id;
    status: ContractStatus;
    bedCount: number;
    startDate: Day;
    endDate: Day;
    cancelEffective: Day | null;
    lastDay: GeneratedAlways<Day>;
    isActive: GeneratedAlways<boolean>;
    rejectReason: string | null;
    requestedAt: Instant;
    warnedOn: Day | null;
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
    kind: MessageCode;
    details: Json<MessageValues>;
    actorId: Id | null;
    at: Instant;
  };
}
