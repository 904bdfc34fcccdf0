import fs from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createGunzip } from 'node:zlib';
import type pg from 'pg';
import type { Store } from '../openStore';
import {
  firstColumn,
  inRawTransaction,
  migrationNames,
  ROWS_FILE,
  tableNames,
  type Line,
} from './format';

const FOREIGN_KEYS = `from pg_constraint
  where contype = 'f' and connamespace = current_schema::regnamespace`;
const DROP_KEYS = `select format('alter table %s drop constraint %I', conrelid::regclass, conname)
  ${FOREIGN_KEYS}`;
const ADD_KEYS = `select format('alter table %s add constraint %I %s', conrelid::regclass, conname,
  pg_get_constraintdef(oid)) ${FOREIGN_KEYS}`;
const CONTINUE_IDS = `select format('select setval(%L, max(%I)) from %I',
  pg_get_serial_sequence(table_name, column_name), column_name, table_name)
  from information_schema.columns where table_schema = current_schema and is_identity = 'YES'`;

async function insertRows(client: pg.PoolClient, table: string, rows: object[]): Promise<void> {
  const [columns] = await firstColumn(
    client,
    `select string_agg(quote_ident(column_name), ',') from information_schema.columns
     where table_schema = current_schema and table_name = '${table}' and is_generated = 'NEVER'`,
  );
  await client.query(
    `insert into ${table} (${columns}) overriding system value
     select ${columns} from jsonb_populate_recordset(null::${table}, $1)`,
    [JSON.stringify(rows)],
  );
}

async function loadLines(client: pg.PoolClient, packed: Buffer): Promise<void> {
  const [tables, migrations] = [await tableNames(client), await migrationNames(client)];
  for await (const text of createInterface({ input: createGunzip().end(packed) })) {
    const line = JSON.parse(text) as Line;
    const fits =
      'table' in line ? tables.includes(line.table) : line.migrations.join() === migrations.join();
    if (!fits) throw new Error('Restore this backup with the release that made it.');
    if ('table' in line) await insertRows(client, line.table, line.rows);
  }
}

/** Loads a backup into a database that has no accounts yet, whole or not at all. */
export async function restore({ database, filesFolder }: Store, folder: string): Promise<void> {
  const packed = await fs.readFile(path.join(folder, ROWS_FILE)).catch(() => {
    throw new Error(`${folder} is not a finished backup: it has no ${ROWS_FILE}.`);
  });
  await inRawTransaction(database.pool, async (client) => {
    const run = (statements: string[]): Promise<unknown> => client.query(statements.join(';'));
    if ((await firstColumn(client, 'select id from users limit 1')).length > 0) {
      throw new Error('This database is in use. Restore into a new DATA_DIR or DATABASE_URL.');
    }
    // Tables refer to each other in circles, so their keys are checked once all rows are in.
    const tables = await tableNames(client);
    const addKeys = await firstColumn(client, ADD_KEYS);
    await run([...(await firstColumn(client, DROP_KEYS)), `truncate ${tables.join()}`]);
    await run(tables.map((table) => `alter table ${table} disable trigger user`));
    await loadLines(client, packed);
    await run(tables.map((table) => `alter table ${table} enable trigger user`));
    await run([...addKeys, ...(await firstColumn(client, CONTINUE_IDS))]);
    await fs.cp(path.join(folder, 'files'), filesFolder, { recursive: true });
  });
}
