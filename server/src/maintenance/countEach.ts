import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { countWhere } from '../platform/database/expressions';

/** How many of the rows meet each named condition, in one pass. */
export async function countEach<Name extends string, Db, From extends keyof Db>(
  rows: SelectQueryBuilder<Db, From, object>,
  conditions: Record<Name, RawBuilder<boolean>>,
): Promise<Record<Name, number>> {
  const names = Object.keys(conditions) as Name[];
  const each = sql.join(names.map((name) => countWhere(conditions[name])));
  const { counts } = await rows
    .select(sql`array[${each}]`.as('counts'))
    .$castTo<{ counts: number[] }>()
    .executeTakeFirstOrThrow();
  return Object.fromEntries(names.map((name, at) => [name, counts[at]])) as Record<Name, number>;
}
