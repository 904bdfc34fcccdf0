import {
  addHours,
  endDateOf,
  HOLD_HOURS,
  type AutomaticRejection,
  type ContractDetail,
  type Id,
  type MessageCode,
} from '@housing/domain';
import { sql } from 'kysely';
import type { Context, Work } from '../platform/context';
import { anyId } from '../platform/database/expressions';
import type { TimedRule } from '../platform/sweep';
import { changeContract, closeContracts, lockContracts } from './changeContract';
import { readContracts, type Contract } from './contractQueries';
import { announce, recordEvent } from './history';

const isRequested = sql<boolean>`contracts.status = 'requested'`;

export function approveRequest(
  outer: Context<'staff'>,
  { id }: { id: Id },
): Promise<ContractDetail> {
  return changeContract(outer, id, 'approve', async (context, contract) => {
    const { db, today } = context;
    const { terms } = await db
      .selectFrom('contractPeriods')
      .select('terms')
      .where('contractId', '=', id)
      .executeTakeFirstOrThrow();
    const startDate = contract.startDate < today ? today : contract.startDate;
    const dates = { startDate, endDate: endDateOf(startDate, terms) };
    await db.updateTable('contractPeriods').set(dates).where('contractId', '=', id).execute();
    await db
      .updateTable('contracts')
      .set({ ...dates, status: 'active' })
      .where('id', '=', id)
      .execute();
    await recordEvent(context, 'contractEventApproved', [{ id, values: dates }]);
    await announce(context, [{ ...contract, ...dates }], {
      kind: 'noticeBookingApproved',
      to: ['company'],
      bySender: true,
    });
  });
}

interface Rejection<Reason extends string = string> {
  reason: Reason;
  event: MessageCode;
  notice: MessageCode;
}

const LAPSED: Rejection<AutomaticRejection> = {
  reason: 'expired',
  event: 'contractEventLapsed',
  notice: 'noticeBookingLapsed',
};

const LICENCE_LAPSED: Rejection<AutomaticRejection> = {
  reason: 'licenceExpired',
  event: 'contractEventLicenceLapsed',
  notice: 'noticeBookingLicenceLapsed',
};

async function turnDown(
  work: Work,
  requests: readonly Contract[],
  { reason, event, notice }: Rejection,
): Promise<void> {
  if (requests.length === 0) return;
  await closeContracts(work, requests, { status: 'rejected', rejectReason: reason });
  const rejected = requests.map((it) => ({ ...it, rejectReason: reason, values: { reason } }));
  await recordEvent(work, event, rejected);
  await announce(work, rejected, { kind: notice, to: ['company'], bySender: true });
}

export function rejectRequest(
  outer: Context<'staff'>,
  { id, reason }: { id: Id; reason: string },
): Promise<ContractDetail> {
  return changeContract(outer, id, 'reject', (context, contract) =>
    turnDown(context, [contract], {
      reason,
      event: 'contractEventRejected',
      notice: 'noticeBookingRejected',
    }),
  );
}

/** For properties whose licence has lapsed. The caller holds their locks. */
export async function rejectRequestsAt(work: Work, propertyIds: readonly Id[]): Promise<void> {
  const isThere = sql<boolean>`contracts.property_id = ${anyId(propertyIds)}`;
  await turnDown(work, await readContracts(work, [isRequested, isThere]), LICENCE_LAPSED);
}

export const lapseHolds: TimedRule = {
  async run(work) {
    const isDue = sql<boolean>`requested_at <= ${addHours(work.now, -HOLD_HOURS)}`;
    const due = await lockContracts(work, await readContracts(work, [isRequested, isDue]));
    const unanswered = due.filter(({ status }) => status === 'requested');
    await turnDown(work, unanswered, LAPSED);
  },
  async nextDue({ db }) {
    const oldest = await db
      .selectFrom('contracts')
      .select('requestedAt')
      .where(isRequested)
      .orderBy('requestedAt')
      .limit(1)
      .executeTakeFirst();
    return oldest ? addHours(oldest.requestedAt, HOLD_HOURS) : null;
  },
};
