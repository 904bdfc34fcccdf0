import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type pg from 'pg';
import type { Store } from '../openStore';
import { firstColumn, inRawTransaction, migrationNames, ROWS_FILE, tableNames } from './format';

const BATCH_ROWS = 5000;

async function* readLines(client: pg.PoolClient): AsyncGenerator<string> {
  yield `${JSON.stringify({ migrations: await migrationNames(client) })}\n`;
  for (const table of await tableNames(client)) {
    await client.query(`declare batch cursor for select to_jsonb(t)::text from ${table} t`);
    const nextRows = (): Promise<string[]> => firstColumn(client, `fetch ${BATCH_ROWS} from batch`);
    for (let rows = await nextRows(); rows.length > 0; rows = await nextRows()) {
      yield `{"table":"${table}","rows":[${rows.join()}]}\n`;
    }
    await client.query('close batch');
  }
}

/** Writes one consistent moment of the database, and the files, into a new folder. */
export async function backUp({ database, filesFolder }: Store, folder: string): Promise<void> {
  await fs.mkdir(folder, { mode: 0o700 });
  const unfinished = path.join(folder, 'unfinished');
  await inRawTransaction(database.pool, (client) =>
    pipeline(readLines(client), createGzip(), createWriteStream(unfinished, { flush: true })),
  );
  // A file is stored before its row, so copying afterwards finds each one that the rows name.
  await fs.cp(filesFolder, path.join(folder, 'files'), { recursive: true });
  await fs.rename(unfinished, path.join(folder, ROWS_FILE));
}
