import {
  addHours,
  endDateOf,
  HOLD_HOURS,
  startOfDay,
  type AutomaticRejection,
  type ContractDetail,
  type Id,
  type Instant,
  type MessageCode,
} from '@housing/domain';
import { sql } from 'kysely';
import type { Context, Work } from '../platform/context';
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
  request: Contract,
  { reason, event, notice }: Rejection,
  at: Instant = work.now,
): Promise<void> {
  const then = { ...work, now: at };
  await closeContracts(then, [request], { status: 'rejected', rejectReason: reason });
  await recordEvent(then, event, [{ id: request.id, values: { reason } }]);
  await announce(work, [{ ...request, rejectReason: reason }], {
    kind: notice,
    to: ['company'],
    bySender: true,
  });
}

export function rejectRequest(
  outer: Context<'staff'>,
  { id, reason }: { id: Id; reason: string },
): Promise<ContractDetail> {
  return changeContract(outer, id, 'reject', (context, contract) =>
    turnDown(context, contract, {
      reason,
      event: 'contractEventRejected',
      notice: 'noticeBookingRejected',
    }),
  );
}

/** A request lapses when its hold or the property's licence runs out, whichever is first. */
export const lapseRequests: TimedRule = {
  async run(work) {
    const isDue = sql<boolean>`(
      requested_at <= ${addHours(work.now, -HOLD_HOURS)} or licence_expiry <= ${work.today}
    )`;
    const due = await lockContracts(work, await readContracts(work, [isRequested, isDue]));
    for (const request of due) {
      const { holdEndsAt } = request;
      // Answered while this waited for the lock.
      if (!holdEndsAt) continue;
      const licenceEndsAt = startOfDay(request.licenceExpiry);
      if (licenceEndsAt < holdEndsAt) await turnDown(work, request, LICENCE_LAPSED, licenceEndsAt);
      else await turnDown(work, request, LAPSED, holdEndsAt);
    }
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
