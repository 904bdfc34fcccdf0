import type { Id } from '@housing/domain';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

/** `count(*)` as a number: uncast it is a bigint, which reads as a string. */
export function countWhere(condition?: Expression<SqlBool>): RawBuilder<number> {
  return condition ? sql`(count(*) filter (where ${condition}))::int` : sql`count(*)::int`;
}

/** For `where(column, '=', anyId(ids))`: one parameter however many ids, and fine with none. */
export function anyId(ids: readonly Id[]): RawBuilder<Id> {
  return sql`any(${ids}::bigint[])`;
}

/** A query that gives ids. */
export type IdSet = RawBuilder<Id>;

/** `is true` keeps the set a hash that is built once; a join can turn quadratic before ANALYZE. */
export function isAmong(column: string, ids: IdSet): RawBuilder<boolean> {
  return sql`((${sql.ref(column)} in (${ids})) is true)`;
}

type SqlType = 'bigint' | 'integer' | 'text' | 'boolean' | 'date' | 'timestamptz' | 'jsonb';

/**
 * Rows as a table to select from or join, sent as one array per column, so that a statement's
 * text is the same for one row as for thousands. Alias it with `.as(name)`.
 */
export function tableOf<Row extends object, Column extends keyof Row & string>(
  rows: readonly Row[],
  types: Record<Column, SqlType>,
): RawBuilder<Pick<Row, Column>> {
  const columns = (Object.keys(types) as Column[]).map((column) => {
    const values = rows.map((row) => row[column] ?? null);
    return sql`unnest(${values}::${sql.raw(types[column])}[]) as ${sql.ref(column)}`;
  });
  return sql`(select ${sql.join(columns)})`;
}
