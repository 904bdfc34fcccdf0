import {
  translate,
  type ContractDetail,
  type Id,
  type MessageCode,
  type MessageValues,
} from '@housing/domain';
import { notify } from '../notices/notify';
import type { Context, Work } from '../platform/context';
import { tableOf } from '../platform/database/expressions';
import type { Contract } from './contractQueries';

interface Announcement {
  kind: MessageCode;
  to: readonly ('company' | 'staff')[];
  bySender?: boolean;
}

/** Notices may name the company, the property, the beds, the dates and the reason for rejection. */
export function announce(
  work: Work,
  contracts: readonly Contract[],
  { kind, to, bySender }: Announcement,
): Promise<void> {
  const notices = contracts.flatMap((contract) =>
    to.map((party) => ({
      to: party === 'staff' ? party : { companyId: contract.companyId },
      kind,
      bySender,
      values: {
        company: contract.companyName,
        property: contract.propertyName,
        beds: contract.bedCount,
        startDate: contract.startDate,
        lastDay: contract.lastDay,
        reason: contract.rejectReason ?? '',
      },
      target: { type: 'contract' as const, id: contract.id },
    })),
  );
  return notify(work, notices);
}

/** Adds a line to each contract's history, in the caller's name if there is a caller. */
export async function recordEvent(
  work: Work | Context,
  kind: MessageCode,
  contracts: readonly { id: Id; values?: MessageValues }[],
): Promise<void> {
  const rows = contracts.map(({ id, values = {} }) => ({
    contractId: id,
    kind,
    details: JSON.stringify(values),
    actorId: 'caller' in work ? work.caller.userId : null,
    at: work.now,
  }));
  await work.db
    .insertInto('contractEvents')
    .columns(['contractId', 'kind', 'details', 'actorId', 'at'])
    .expression(
      tableOf(rows, {
        contractId: 'bigint',
        kind: 'text',
        details: 'jsonb',
        actorId: 'bigint',
        at: 'timestamptz',
      }),
    )
    .execute();
}

export async function readHistory(
  { db, language }: Context,
  contractId: Id,
): Promise<ContractDetail['history']> {
  const events = await db
    .selectFrom('contractEvents')
    .leftJoin('users', (join) =>
      join.onRef('users.id', '=', 'actorId').on('users.deletionRequestedAt', 'is', null),
    )
    .select(['contractEvents.id', 'kind', 'details', 'at', 'users.name as actorName'])
    .where('contractId', '=', contractId)
    .orderBy('contractEvents.id', 'desc')
    .execute();
  return events.map(({ details, ...event }) => ({
    ...event,
    text: translate(language, event.kind, details),
  }));
}
