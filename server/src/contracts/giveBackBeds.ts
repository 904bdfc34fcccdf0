import {
  monthlyTotalOf,
  noticeEndsOn,
  type CheckedInput,
  type contractCalls,
  type ContractDetail,
  type Day,
  type GiveBackEffect,
  type Id,
} from '@housing/domain';
import { sql } from 'kysely';
import type { Context, Work } from '../platform/context';
import { anyId } from '../platform/database/expressions';
import { once } from '../platform/idempotency';
import { refuse } from '../platform/refusal';
import { giveNotice } from './cancelContract';
import { changeContract, lockContracts } from './changeContract';
import { requireAllowed } from './contractActions';
import { findContract, inScope, readContracts, type Contract } from './contractQueries';
import { recordEvent } from './history';

type GiveBack = CheckedInput<typeof contractCalls.giveBack>;

interface BookedBed {
  bedId: Id;
  contractId: Id;
  isLeaving: boolean;
  isAssigned: boolean;
}

/** What one contract gives back. */
interface Share {
  contract: Contract;
  beds: BookedBed[];
  lastDay: Day;
  isEveryBed: boolean;
}

/** Empty beds first, and those from the last room backwards, since filling starts at the first. */
async function readBookedBeds({ db }: Work, contracts: Contract[]): Promise<BookedBed[]> {
  const ids = anyId(contracts.map(({ id }) => id));
  const { rows } = await sql<BookedBed>`
    select bed_id, contract_id, leaves_on is not null as is_leaving,
      bed_id in (
        select bed_id from assignments where contract_id = ${ids} and ended_at is null
      ) as is_assigned
    from contract_beds where contract_id = ${ids} and released_at is null
    order by is_assigned, bed_id desc
  `.execute(db);
  return rows;
}

function pickBeds(booked: BookedBed[], { bedIds, bedCount = 0 }: GiveBack): BookedBed[] {
  if (!bedIds) {
    const staying = booked.filter(({ isLeaving }) => !isLeaving);
    if (bedCount <= staying.length) return staying.slice(0, bedCount);
    throw refuse('giveBackTooMany', { field: 'bedCount', values: { limit: staying.length } });
  }
  const wanted = new Set(bedIds);
  const named = booked.filter(({ bedId }) => wanted.has(bedId));
  if (named.length < wanted.size) throw refuse('giveBackBedsGone');
  return named.filter(({ isLeaving }) => !isLeaving);
}

async function planShares(context: Context<'company'>, input: GiveBack): Promise<Share[]> {
  const found = input.contractId
    ? [await findContract(context, input.contractId)]
    : await readContracts(context, [inScope(context), sql`contracts.is_active`]);
  const contracts = input.dryRun ? found : await lockContracts(context, found);
  if (input.contractId) contracts.forEach((contract) => requireAllowed('giveBack', contract));
  const booked = await readBookedBeds(context, contracts);
  const picked = pickBeds(booked, input);

  return contracts.flatMap((contract) => {
    const isInContract = (bed: BookedBed): boolean => bed.contractId === contract.id;
    const beds = picked.filter(isInContract);
    // A cancelled contract's beds all go at month end as it is.
    if (beds.length === 0 || contract.status === 'ending') return [];
    requireAllowed('giveBack', contract);
    const staying = booked.filter((bed) => isInContract(bed) && !bed.isLeaving);
    const lastDay = noticeEndsOn(context.today, contract.endDate);
    return { contract, beds, lastDay, isEveryBed: beds.length === staying.length };
  });
}

function effectOf(shares: Share[]): GiveBackEffect {
  const lastDay = shares
    .map((share) => share.lastDay)
    .sort()
    .at(-1);
  if (!lastDay) throw refuse('giveBackAlreadyLeaving');
  const beds = shares.flatMap((share) => share.beds);
  return {
    bedCount: beds.length,
    workerCount: beds.filter(({ isAssigned }) => isAssigned).length,
    savingHalalas: shares.reduce(
      (sum, it) => sum + monthlyTotalOf(it.contract.nextMonth, it.beds.length),
      0,
    ),
    lastDay,
    cancelledContracts: shares.filter(({ isEveryBed }) => isEveryBed).length,
  };
}

async function markLeaving(work: Work, shares: Share[]): Promise<void> {
  for (const { contract, beds, lastDay } of shares) {
    await work.db
      .updateTable('contractBeds')
      .set({ leavesOn: lastDay })
      .where('contractId', '=', contract.id)
      .where('bedId', '=', anyId(beds.map(({ bedId }) => bedId)))
      .execute();
  }
  const events = shares.map(({ contract, beds, lastDay }) => ({
    id: contract.id,
    values: { beds: beds.length, lastDay },
  }));
  await recordEvent(work, 'contractEventBedsGivenBack', events);
}

export async function giveBackBeds(
  outer: Context<'company'>,
  input: GiveBack,
): Promise<GiveBackEffect> {
  if (input.dryRun) return effectOf(await planShares(outer, input));
  return once(outer, async (context) => {
    const shares = await planShares(context, input);
    const effect = effectOf(shares);
    const shrunk = shares.filter(({ isEveryBed }) => !isEveryBed);
    const emptied = shares.flatMap(({ isEveryBed, contract }) => (isEveryBed ? contract : []));
    await markLeaving(context, shrunk);
    await giveNotice(context, emptied);
    return effect;
  });
}

export function undoGiveBack(
  outer: Context<'company'>,
  { id }: { id: Id },
): Promise<ContractDetail> {
  return changeContract(outer, id, 'undoGiveBack', async (context) => {
    const { numUpdatedRows } = await context.db
      .updateTable('contractBeds')
      .set({ leavesOn: null })
      .where('contractId', '=', id)
      .where('leavesOn', 'is not', null)
      .where('releasedAt', 'is', null)
      .executeTakeFirstOrThrow();
    const values = { beds: Number(numUpdatedRows) };
    await recordEvent(context, 'contractEventGiveBackUndone', [{ id, values }]);
  });
}
