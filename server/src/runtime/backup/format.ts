import path from 'node:path';
import type pg from 'pg';
import { z } from 'zod';

/**
 * A backup is a folder of `files/`, `rows/` and a manifest. Rows are gzipped JSON, which loads into
 * either database, in batches small enough to hold in memory. The manifest is written last.
 */
export function backupPaths(folder: string): {
  manifest: string;
  files: string;
  rows: string;
  batch: (table: string, index: number) => string;
} {
  const rows = path.join(folder, 'rows');
  return {
    manifest: path.join(folder, 'manifest.json'),
    files: path.join(folder, 'files'),
    rows,
    batch: (table, index) => path.join(rows, `${table}.${index}.json.gz`),
  };
}

export const manifestSchema = z.object({
  migration: z.string(),
  batches: z.record(z.string(), z.int()),
  /** The last id given by each sequence, which no later row may take again. */
  sequences: z.record(z.string(), z.int()),
  files: z.array(z.uuid()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export async function firstColumn(
  client: pg.PoolClient,
  text: string,
  values?: unknown[],
): Promise<string[]> {
  const { rows } = await client.query<[string]>({ text, values, rowMode: 'array' });
  return rows.map(([value]) => value);
}

/** The outbox is left out: unsent codes rest in it, and restoring it would send old messages. */
export function tableNames(client: pg.PoolClient): Promise<string[]> {
  return firstColumn(
    client,
    `select tablename from pg_tables
     where schemaname = current_schema and tablename !~ '^(kysely_|outbox$)' order by 1`,
  );
}

/** Runs in a transaction that sees one moment of the database, however long its files take. */
export async function inSnapshot<Result>(
  pool: pg.Pool,
  run: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('begin isolation level repeatable read');
    await client.query('set local idle_in_transaction_session_timeout = 0');
    const result = await run(client);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}
