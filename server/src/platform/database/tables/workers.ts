import type { Gender, Id, Instant } from '@housing/domain';
import type { GeneratedAlways } from 'kysely';

export interface WorkerTables {
  workers: {
    id: GeneratedAlways<Id>;
    companyId: Id;
    userId: Id | null;
    name: string;
    searchName: string;
    idNumber: string;
    nationality: string;
    gender: Gender;
    phone: string | null;
    crew: string | null;
    createdAt: Instant;
    archivedAt: Instant | null;
  };
  crewCounts: { companyId: Id; hasLeft: boolean; crew: string | null; people: number };
  invites: { workerId: Id; codeHash: string; expiresAt: Instant; usedByInstallHash: string | null };
}
