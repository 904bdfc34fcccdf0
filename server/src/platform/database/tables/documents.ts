import type { Day, Id } from '@housing/domain';
import type { GeneratedAlways } from 'kysely';

export interface DocumentTables {
  certificates: { id: GeneratedAlways<Id>; assignmentId: Id; number: string; issuedAt: Day };
}
