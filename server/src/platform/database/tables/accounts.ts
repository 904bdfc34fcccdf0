import type {
  City,
  Id,
  Instant,
  Language,
  MessageCode,
  MessageValues,
  NoticeTarget,
  Role,
} from '@housing/domain';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json } from './columns';

export interface AccountTables {
  companies: {
    id: GeneratedAlways<Id>;
    name: string;
    crNumber: string;
    city: City;
    contactUserId: Id;
    createdAt: Instant;
  };
  users: {
    id: GeneratedAlways<Id>;
    role: Role;
    name: Generated<string>;
    phone: string | null;
    email: string | null;
    language: Language;
    companyId: Id | null;
    isLead: Generated<boolean>;
    pushEnabled: Generated<boolean>;
    messagesEnabled: Generated<boolean>;
    createdAt: Instant;
    disabledAt: Instant | null;
    deletionRequestedAt: Instant | null;
    deletedAt: Instant | null;
    isActive: GeneratedAlways<boolean>;
  };
  sessions: { tokenHash: string; userId: Id; lastUsedAt: Instant };
  signInCodes: { address: string; codeHash: string; tries: number; expiresAt: Instant };
  colleagueInvitations: {
    id: GeneratedAlways<Id>;
    companyId: Id;
    address: string;
    createdAt: Instant;
  };
  notices: {
    id: GeneratedAlways<Id>;
    userId: Id;
    kind: MessageCode;
    details: Json<MessageValues>;
    targetType: NoticeTarget['type'];
    targetId: Id;
    createdAt: Instant;
    isRead: Generated<boolean>;
  };
}
