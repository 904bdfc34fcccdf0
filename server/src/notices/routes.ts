import {
  idSchema,
  noticeCalls,
  translate,
  type CallReply,
  type CheckedInput,
  type Id,
} from '@housing/domain';
import type { Context } from '../platform/context';
import { countWhere } from '../platform/database/expressions';
import { readCursor, toPage } from '../platform/database/paging';
import { route } from '../platform/http/route';

async function listNotices(
  { db, caller, language }: Context,
  input: CheckedInput<typeof noticeCalls.list>,
): Promise<CallReply<typeof noticeCalls.list>> {
  const mine = db.selectFrom('notices').where('userId', '=', caller.userId);
  let query = mine.selectAll();
  const before = readCursor(input, idSchema);
  if (before) query = query.where('id', '<', before);
  if (input.after) query = query.where('id', '>', input.after);
  const rows = await query
    .orderBy('id', 'desc')
    .limit(input.limit + 1)
    .execute();
  const { unread } = await mine
    .select(countWhere().as('unread'))
    .where('isRead', '=', false)
    .executeTakeFirstOrThrow();
  const notices = rows.map((row) => ({
    ...row,
    text: translate(language, row.kind, row.details),
    target: { type: row.targetType, id: row.targetId },
    read: row.isRead,
  }));
  return { ...toPage(notices, input, ({ id }) => id), unread };
}

async function markRead({ db, caller }: Context, { upTo }: { upTo: Id }): Promise<void> {
  await db
    .updateTable('notices')
    .set({ isRead: true })
    .where('userId', '=', caller.userId)
    .where('isRead', '=', false)
    .where('id', '<=', upTo)
    .execute();
}

export const noticeRoutes = [
  route(noticeCalls.list, listNotices),
  route(noticeCalls.markRead, markRead),
];
