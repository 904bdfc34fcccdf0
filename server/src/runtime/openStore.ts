import fs from 'node:fs/promises';
import path from 'node:path';
import { systemClock } from '../platform/clock';
import { inTransaction, workAt, type Work } from '../platform/context';
import { connectToServer, type Database } from '../platform/database/connect';
import { migrate } from '../platform/database/migrate';
import { addSampleData } from '../sample/addSampleData';
import type { Settings } from './settings';

export interface Store {
  database: Database;
  filesFolder: string;
  work: Work;
}

async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  if (DATABASE_URL) return connectToServer(DATABASE_URL);
  const { openEmbedded } = await import('../platform/database/embedded');
  return openEmbedded(path.resolve(DATA_DIR, 'database'));
}

/** A database is sample or real for life: sample sign-in must never open real records. */
async function claim(work: Work, hasSampleData: boolean): Promise<void> {
  const isNew = await work.db
    .insertInto('installation')
    .values({ hasSampleData })
    .onConflict((conflict) => conflict.doNothing())
    .returning('hasSampleData')
    .executeTakeFirst();
  if (isNew) return hasSampleData ? addSampleData(work) : undefined;
  const stored = await work.db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  if (stored.hasSampleData === hasSampleData) return;
  const kind = stored.hasSampleData ? 'sample' : 'real';
  throw new Error(`This database holds ${kind} data. Choose another DATA_DIR or DATABASE_URL.`);
}

/** The migrated database and the files folder, with sample data added on first use if asked. */
export async function openStore(settings: Settings, sampleData: boolean): Promise<Store> {
  const filesFolder = path.resolve(settings.DATA_DIR, 'files');
  await fs.mkdir(filesFolder, { recursive: true, mode: 0o700 });
  const database = await openDatabase(settings);
  try {
    await migrate(database.db);
    const resources = { db: database.db, filesFolder, wakeCourier: () => undefined };
    const work = workAt(resources, systemClock.now());
    await inTransaction(work, (open) => claim(open, sampleData));
    return { database, filesFolder, work };
  } catch (error) {
    await database.close();
    throw error;
  }
}
