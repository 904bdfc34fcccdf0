import {
  idSchema,
  type CallReply,
  type CheckedInput,
  type contractCalls,
  type ContractStatus,
} from '@housing/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import { countWhere } from '../platform/database/expressions';
import { readCursor, toPage } from '../platform/database/paging';
import { inScope, readContracts, toRow, type Party } from './contractQueries';

function hasStatus(status: ContractStatus | 'current' | 'past'): Expression<SqlBool> {
  if (status === 'current') return sql`contracts.is_active`;
  if (status === 'past') return sql`contracts.status in ('ended', 'rejected', 'cancelled')`;
  return sql`contracts.status = ${status}`;
}

export async function listContracts(
  context: Party,
  input: CheckedInput<typeof contractCalls.list>,
): Promise<CallReply<typeof contractCalls.list>> {
  const scope = [inScope(context)];
  if (input.propertyId) scope.push(sql`contracts.property_id = ${input.propertyId}`);
  const counts = await context.db
    .selectFrom('contracts')
    .select([
      countWhere(hasStatus('requested')).as('requested'),
      countWhere(hasStatus('current')).as('current'),
      countWhere(hasStatus('past')).as('past'),
    ])
    .where((eb) => eb.and(scope))
    .executeTakeFirstOrThrow();

  // Requests are a queue: the one closest to lapsing comes first.
  const order = input.status === 'requested' ? 'asc' : 'desc';
  const after = readCursor(input, idSchema);
  const conditions = [...scope];
  if (input.status) conditions.push(hasStatus(input.status));
  if (after) conditions.push(sql`contracts.id ${order === 'asc' ? sql`>` : sql`<`} ${after}`);
  const contracts = await readContracts(context, conditions, { order, limit: input.limit + 1 });
  return { ...toPage(contracts.map(toRow), input, ({ id }) => id), counts };
}
