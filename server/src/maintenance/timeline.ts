import type { Id, RequestEventKind } from '@housing/domain';
import type { Work } from '../platform/context';
import { tableOf } from '../platform/database/expressions';

interface TimelineEntry {
  kind: RequestEventKind;
  staffId?: Id;
  note?: string;
}

export async function addToTimelines(
  { db, now }: Work,
  requests: readonly { id: Id; at?: string }[],
  entry: TimelineEntry,
): Promise<void> {
  const rows = requests.map(({ id, at = now }) => ({ ...entry, requestId: id, at }));
  await db
    .insertInto('requestEvents')
    .columns(['requestId', 'kind', 'staffId', 'note', 'at'])
    .expression(
      tableOf(rows, {
        requestId: 'bigint',
        kind: 'text',
        staffId: 'bigint',
        note: 'text',
        at: 'timestamptz',
      }),
    )
    .execute();
}
