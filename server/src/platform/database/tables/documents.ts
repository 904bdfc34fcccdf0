import type { ComplianceKind, Day, Id } from '@housing/domain';
import type { GeneratedAlways } from 'kysely';

export interface DocumentTables {
  certificates: {
    id: GeneratedAlways<Id>;
    assignmentId: Id;
    companyId: Id;
    number: string;
    issuedAt: Day;
  };
  complianceDocuments: {
    id: GeneratedAlways<Id>;
    propertyId: Id;
    kind: ComplianceKind;
    fileKey: string;
    uploadedOn: Day;
  };
}
