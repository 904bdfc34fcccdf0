import type { Id, Instant } from '@housing/domain';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json } from './columns';

export interface PlatformTables {
  installation: { hasSampleData: boolean };
  idempotencyKeys: {
    userId: Id;
    route: string;
    key: string;
    inputHash: string;
    outcome: Json<unknown> | null;
    createdAt: Instant;
  };
  rateLimits: { keyHash: string; count: number; resetsAt: Instant };
  outbox: {
    id: GeneratedAlways<Id>;
    address: string;
    subject: string;
    text: string;
    sentFor: Id | null;
    tries: Generated<number>;
    nextTryAt: Instant;
    expiresAt: Instant;
  };
}
