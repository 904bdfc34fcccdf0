import { lastDayOfMonth, noticeEndsOn, type ContractDetail, type Id } from '@housing/domain';
import { sql } from 'kysely';
import type { Context, Work } from '../platform/context';
import { anyId } from '../platform/database/expressions';
import { changeContract } from './changeContract';
import type { Contract } from './contractQueries';
import { announce, recordEvent } from './history';

/** Sets locked, running contracts to end with this month. */
export async function giveNotice(work: Work, contracts: readonly Contract[]): Promise<void> {
  if (contracts.length === 0) return;
  await work.db
    .updateTable('contracts')
    .set({
      status: 'ending',
      cancelEffective: sql`least(end_date, ${lastDayOfMonth(work.today)}::date)`,
    })
    .where('id', '=', anyId(contracts.map(({ id }) => id)))
    .execute();
  const ending = contracts.map((contract) => {
    const lastDay = noticeEndsOn(work.today, contract.endDate);
    return { ...contract, lastDay, values: { lastDay } };
  });
  await recordEvent(work, 'contractEventCancelled', ending);
  await announce(work, ending, { kind: 'noticeContractCancelled', to: ['staff'] });
}

export function cancelContract(
  outer: Context<'company'>,
  { id }: { id: Id },
): Promise<ContractDetail> {
  return changeContract(outer, id, 'cancel', (context, contract) =>
    giveNotice(context, [contract]),
  );
}

export function undoCancellation(
  outer: Context<'company'>,
  { id }: { id: Id },
): Promise<ContractDetail> {
  return changeContract(outer, id, 'undoCancel', async (context, contract) => {
    await context.db
      .updateTable('contracts')
      .set({ status: 'active', cancelEffective: null })
      .where('id', '=', id)
      .execute();
    await recordEvent(context, 'contractEventCancelUndone', [contract]);
    await announce(context, [contract], { kind: 'noticeContractKept', to: ['staff'] });
  });
}
