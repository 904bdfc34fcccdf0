import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import type pg from 'pg';
import { currentMigration, requireKnownMigration } from '../../platform/database/migrate';
import { copyStoredFile, writeDurably } from '../../platform/files';
import type { Store } from '../openStore';
import { backupPaths, firstColumn, inSnapshot, tableNames, type Manifest } from './format';

const BATCH_ROWS = 2000;
const SNAPSHOT_TRIES = 3;

const SELECT_FILE_KEYS = `
  select format('select %I from %I where %1$I is not null', column_name, table_name)
  from information_schema.columns
  where table_schema = current_schema and column_name ~ '(file|thumbnail)_key$'`;
const SEQUENCES = `select coalesce(jsonb_object_agg(sequencename, last_value), '{}')::text
  from pg_sequences where schemaname = current_schema and last_value is not null`;

/** Gives the number of batches written. */
async function writeTable(client: pg.PoolClient, table: string, folder: string): Promise<number> {
  await client.query(`declare batch cursor for select to_jsonb(t.*)::text from ${table} t`);
  for (let index = 0; ; index++) {
    const rows = await firstColumn(client, `fetch ${BATCH_ROWS} from batch`);
    if (rows.length === 0) return client.query('close batch').then(() => index);
    await writeDurably(backupPaths(folder).batch(table, index), gzipSync(`[${rows.join()}]`));
  }
}

async function writeRows(
  client: pg.PoolClient,
  folder: string,
): Promise<Pick<Manifest, 'batches' | 'sequences'>> {
  const batches: Manifest['batches'] = {};
  for (const table of await tableNames(client)) {
    batches[table] = await writeTable(client, table, folder);
  }
  const [sequences = ''] = await firstColumn(client, SEQUENCES);
  return { batches, sequences: JSON.parse(sequences) };
}

/** Copies the files that the rows name, except those that an earlier try has copied. */
async function copyFiles(
  client: pg.PoolClient,
  from: string,
  to: string,
): Promise<{ files: string[]; missing: string[] }> {
  const keys = await firstColumn(
    client,
    (await firstColumn(client, SELECT_FILE_KEYS)).join(' union '),
  );
  const isCopied = (key: string): boolean => existsSync(path.join(to, key));
  for (const key of keys.filter((it) => !isCopied(it))) {
    await copyStoredFile(key, from, to).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
    });
  }
  return { files: keys.filter(isCopied), missing: keys.filter((key) => !isCopied(key)) };
}

/** Writes one consistent moment of the database, with its files, into a new folder. */
export async function backUp({ database, filesFolder }: Store, folder: string): Promise<void> {
  const migration = await currentMigration(database.db);
  if (!migration) throw new Error('This database is empty. Check DATA_DIR and DATABASE_URL.');
  requireKnownMigration(migration, 'database');
  if (existsSync(folder) && (await fs.readdir(folder)).length > 0) {
    throw new Error(`${folder} is not empty. Name a new folder for each backup.`);
  }
  const paths = backupPaths(folder);
  for (const part of [paths.rows, paths.files])
    await fs.mkdir(part, { recursive: true, mode: 0o700 });

  const copyMoment = (isLastTry: boolean): Promise<string[]> =>
    inSnapshot(database.pool, async (client) => {
      const { files, missing } = await copyFiles(client, filesFolder, paths.files);
      // A running server has deleted them since the snapshot, so a later one will not name them.
      if (missing.length > 0 && !isLastTry) return missing;
      const manifest: Manifest = { migration, ...(await writeRows(client, folder)), files };
      await writeDurably(paths.manifest, JSON.stringify(manifest));
      return missing;
    });
  let missing = await copyMoment(false);
  for (let tries = 2; missing.length > 0 && tries <= SNAPSHOT_TRIES; tries++) {
    missing = await copyMoment(tries === SNAPSHOT_TRIES);
  }
  if (missing.length === 0) return;
  throw new Error(
    `The backup lacks uploaded files (${missing.length}) that are not in ${filesFolder}, ` +
      `such as ${missing[0]}. Check DATA_DIR. The rest is in ${folder} and can be restored.`,
  );
}
