import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import type pg from 'pg';
import { currentMigration, migrate, requireKnownMigration } from '../../platform/database/migrate';
import { copyStoredFile } from '../../platform/files';
import type { Store } from '../openStore';
import {
  backupPaths,
  firstColumn,
  inSnapshot,
  manifestSchema,
  tableNames,
  type Manifest,
} from './format';

type Backup = Manifest & { folder: string };

const FOREIGN_KEYS = `from pg_constraint
  where contype = 'f' and connamespace = current_schema::regnamespace`;
const DROP_KEYS = `select format('alter table %s drop constraint %I', conrelid::regclass, conname)
  ${FOREIGN_KEYS}`;
const ADD_KEYS = `select format('alter table %s add constraint %I %s', conrelid::regclass, conname,
  pg_get_constraintdef(oid)) ${FOREIGN_KEYS}`;
const STORED_COLUMNS = `select quote_ident(column_name) from information_schema.columns
  where table_schema = current_schema and table_name = $1 and is_generated = 'NEVER'`;
const SET_SEQUENCES = 'select setval(key::regclass, value::bigint) from jsonb_each_text($1)';

function damaged(file: string): Error {
  return new Error(`Nothing was restored, because ${file} is missing or damaged.`);
}

async function readPart<Part>(file: string, parse: (bytes: Buffer) => Part): Promise<Part> {
  return fs
    .readFile(file)
    .then(parse)
    .catch(() => Promise.reject(damaged(file)));
}

/** Checks what can be checked before any database is opened. */
export async function readBackup(folder: string): Promise<Backup> {
  const paths = backupPaths(folder);
  const manifest = await readPart(paths.manifest, (bytes) => JSON.parse(String(bytes)));
  // Asked first, since a newer release's manifest may have another shape.
  requireKnownMigration(manifest.migration, 'backup');
  const backup = { ...manifestSchema.parse(manifest), folder };
  const lost = backup.files.map((key) => path.join(paths.files, key)).find((it) => !existsSync(it));
  if (lost) throw damaged(lost);
  return backup;
}

async function loadTable(client: pg.PoolClient, table: string, backup: Backup): Promise<void> {
  const columns = (await firstColumn(client, STORED_COLUMNS, [table])).join();
  const insert = `insert into ${table} (${columns}) overriding system value
    select ${columns} from json_populate_recordset(null::${table}, $1)`;
  // Stored counts come back as they were, and are not counted again from half the rows.
  await client.query(`alter table ${table} disable trigger user`);
  for (let index = 0; index < (backup.batches[table] ?? 0); index++) {
    const file = backupPaths(backup.folder).batch(table, index);
    await client.query(insert, [await readPart(file, (bytes) => String(gunzipSync(bytes)))]);
  }
  await client.query(`alter table ${table} enable trigger user`);
}

async function loadRows(client: pg.PoolClient, backup: Backup): Promise<void> {
  const run = (statements: string[]): Promise<unknown> => client.query(statements.join(';'));
  const tables = await tableNames(client);
  // Tables refer to each other in circles, so their keys are checked once all rows are in.
  const addKeys = await firstColumn(client, ADD_KEYS);
  await run([...(await firstColumn(client, DROP_KEYS)), `truncate ${tables.join()}`]);
  for (const table of tables) await loadTable(client, table, backup);
  await run([`analyze ${tables.join()}`, ...addKeys]);
  await client.query(SET_SEQUENCES, [backup.sequences]);
}

/** Loads a backup, whole or not at all, at its own schema. The next start migrates it. */
export async function restore({ database, filesFolder }: Store, backup: Backup): Promise<void> {
  const { db, pool } = database;
  const current = await currentMigration(db);
  if (!current) await migrate(db, backup.migration);
  const isLater = current !== undefined && current !== backup.migration;
  if (isLater || (await db.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
    throw new Error('This database is not new. Restore into another DATA_DIR or DATABASE_URL.');
  }
  await inSnapshot(pool, async (client) => {
    await loadRows(client, backup);
    await fs.mkdir(filesFolder, { recursive: true, mode: 0o700 });
    const { files } = backupPaths(backup.folder);
    for (const key of backup.files) await copyStoredFile(key, files, filesFolder);
  });
  await database.upkeep?.();
}
