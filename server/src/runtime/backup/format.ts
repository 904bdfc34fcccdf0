import type pg from 'pg';

/** A backup is a folder of `files/` and this file, whose JSON rows load into either database. */
export const ROWS_FILE = 'rows.jsonl.gz';

export type Line = { migrations: string[] } | { table: string; rows: object[] };

/** Unsent codes rest in the outbox, and a restored outbox would send old messages. */
const LEFT_OUT = '^(kysely_|outbox$)';

export async function firstColumn(client: pg.PoolClient, text: string): Promise<string[]> {
  const { rows } = await client.query<[string]>({ text, rowMode: 'array' });
  return rows.map(([value]) => value);
}

export function tableNames(client: pg.PoolClient): Promise<string[]> {
  return firstColumn(
    client,
    `select tablename from pg_tables
     where schemaname = current_schema and tablename !~ '${LEFT_OUT}' order by 1`,
  );
}

export function migrationNames(client: pg.PoolClient): Promise<string[]> {
  return firstColumn(client, 'select name from kysely_migration order by 1');
}

export async function inRawTransaction(
  pool: pg.Pool,
  run: (client: pg.PoolClient) => Promise<void>,
): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('begin isolation level repeatable read');
    await run(client);
    await client.query('commit');
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}
