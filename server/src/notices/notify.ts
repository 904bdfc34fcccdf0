import {
  translate,
  type Id,
  type MessageCode,
  type MessageValues,
  type NoticeTarget,
} from '@housing/domain';
import { sql } from 'kysely';
import type { Work } from '../platform/context';
import { anyId, tableOf } from '../platform/database/expressions';
import { queueMessages } from '../platform/senders/outbox';

/** One user, a company's managers, all staff, or the staff leads. */
export type Audience = { userId: Id } | { companyId: Id } | 'staff' | 'leads';

export interface NewNotice {
  to: Audience;
  /** Worded when read, in the reader's language. Values hold no person's name or contact. */
  kind: MessageCode;
  values: MessageValues;
  target: NoticeTarget;
  /** Also goes by SMS or e-mail to readers who have not turned that off. */
  bySender?: boolean;
}

interface Reader {
  id: Id;
  role: string;
  companyId: Id | null;
  isLead: boolean;
}

function isIn(audience: Audience, reader: Reader): boolean {
  if (audience === 'staff') return reader.role === 'staff';
  if (audience === 'leads') return reader.isLead;
  if ('userId' in audience) return reader.id === audience.userId;
  return reader.role === 'company' && reader.companyId === audience.companyId;
}

/** Stores any number of notices with a fixed number of statements. */
export async function notify(work: Work, notices: readonly NewNotice[]): Promise<void> {
  if (notices.length === 0) return;
  const named = notices.flatMap(({ to }) => (typeof to === 'string' ? [] : [to]));
  const userIds = named.flatMap((to) => ('userId' in to ? [to.userId] : []));
  const companyIds = named.flatMap((to) => ('companyId' in to ? [to.companyId] : []));
  const readers = await work.db
    .selectFrom('users')
    .select(['id', 'role', 'companyId', 'isLead', 'language', 'messagesEnabled'])
    .select(sql<string | null>`coalesce(email, phone)`.as('address'))
    .where('isActive', '=', true)
    .where((eb) =>
      eb.or([
        eb('role', '=', 'staff'),
        eb('id', '=', anyId(userIds)),
        eb('role', '=', 'company').and('companyId', '=', anyId(companyIds)),
      ]),
    )
    .execute();
  const copies = notices.flatMap((notice) =>
    readers.filter((reader) => isIn(notice.to, reader)).map((reader) => ({ notice, reader })),
  );

  const rows = copies.map(({ notice, reader }) => ({
    userId: reader.id,
    kind: notice.kind,
    details: JSON.stringify(notice.values),
    targetType: notice.target.type,
    targetId: notice.target.id,
    createdAt: work.now,
  }));
  await work.db
    .insertInto('notices')
    .columns(['userId', 'kind', 'details', 'targetType', 'targetId', 'createdAt'])
    .expression(
      tableOf(rows, {
        userId: 'bigint',
        kind: 'text',
        details: 'jsonb',
        targetType: 'text',
        targetId: 'bigint',
        createdAt: 'timestamptz',
      }),
    )
    .execute();
  await queueMessages(
    work,
    copies.flatMap(({ notice, reader: { id: sentFor, address, language, messagesEnabled } }) =>
      notice.bySender && messagesEnabled && address
        ? [{ address, language, sentFor, text: translate(language, notice.kind, notice.values) }]
        : [],
    ),
  );
}
