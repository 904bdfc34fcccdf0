import {
  endDateOf,
  type CheckedInput,
  type contractCalls,
  type ContractDetail,
} from '@housing/domain';
import type { Context } from '../platform/context';
import { refuse } from '../platform/refusal';
import { changeContract } from './changeContract';
import { recordEvent } from './history';
import { freezePeriod, requireShownTotal } from './periods';
import { showContract } from './showContract';

export function renewContract(
  outer: Context<'company'>,
  { id, terms, shownTotalHalalas }: CheckedInput<typeof contractCalls.renew>,
): Promise<ContractDetail> {
  return changeContract(outer, id, 'renew', async (context, { startDate }) => {
    const { renewal } = await showContract(context, { id });
    if (!renewal) throw refuse('bookingPropertyClosed');
    const total = renewal.monthlyTotalHalalas;
    requireShownTotal(total, shownTotalHalalas);

    const endDate = endDateOf(startDate, renewal.termsSoFar + terms);
    await freezePeriod(context, id, { ...renewal, endDate, terms });
    await context.db.updateTable('contracts').set({ endDate }).where('id', '=', id).execute();
    await recordEvent(context, 'contractEventRenewed', [{ id, values: { endDate, total } }]);
  });
}
