import { noticeEndsOn, type ContractDetail, type Id } from '@housing/domain';
import type { Context, Work } from '../platform/context';
import { tableOf } from '../platform/database/expressions';
import { changeContract } from './changeContract';
import type { Contract } from './contractQueries';
import { announce, recordEvent } from './history';

/** Sets locked, running contracts to end with this month. */
export async function giveNotice(work: Work, contracts: readonly Contract[]): Promise<void> {
  if (contracts.length === 0) return;
  const ending = contracts.map((contract) => {
    const lastDay = noticeEndsOn(work.today, contract.endDate);
    return { ...contract, lastDay, values: { lastDay } };
  });
  await work.db
    .updateTable('contracts')
    .from(tableOf(ending, { id: 'bigint', lastDay: 'date' }).as('ending'))
    .set((eb) => ({ status: 'ending', cancelEffective: eb.ref('ending.lastDay') }))
    .whereRef('contracts.id', '=', 'ending.id')
    .execute();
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
