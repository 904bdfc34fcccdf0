import fs from 'node:fs/promises';
import path from 'node:path';
import type { Instant } from '@housing/domain';
import { systemClock } from '../platform/clock';
import { inTransaction, workAt, type Work } from '../platform/context';
import { connectToServer, type Database } from '../platform/database/connect';
import { migrate } from '../platform/database/migrate';
import { addSampleData } from '../sample/addSampleData';
import type { Settings } from './settings';

export interface Store {
  database: Database;
  filesFolder: string;
}

export function embeddedFolder({ DATA_DIR }: Settings): string {
  return path.resolve(DATA_DIR, 'database');
}

/** For messages: a command run with the wrong settings then shows it. It holds no password. */
export function describeStore({ DATABASE_URL, DATA_DIR }: Settings): string {
  const folder = path.resolve(DATA_DIR);
  if (!DATABASE_URL) return folder;
  const { host, pathname } = new URL(DATABASE_URL);
  return `${host}${pathname} (files in ${folder})`;
}

async function openOnServer(url: string): Promise<Database> {
  const database = connectToServer(url);
  try {
    const { rows } = await database.pool.query('show server_encoding');
    // Any other encoding refuses Arabic, or counts its letters twice.
    if (rows[0].server_encoding !== 'UTF8') throw new Error("create it with encoding 'UTF8'");
    return database;
  } catch (error) {
    await database.close();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`The database at DATABASE_URL cannot be used: ${message || code}`);
  }
}

/** The database as it is, and the files folder. */
export async function connectStore(settings: Settings): Promise<Store> {
  const filesFolder = path.resolve(settings.DATA_DIR, 'files');
  if (settings.DATABASE_URL) {
    return { filesFolder, database: await openOnServer(settings.DATABASE_URL) };
  }
  const { openEmbedded } = await import('../platform/database/embedded');
  return { filesFolder, database: await openEmbedded(embeddedFolder(settings)) };
}

/** For work outside a server: what it queues is sent when one next runs. */
export function workIn({ database: { db }, filesFolder }: Store, now: Instant): Work {
  return workAt({ db, filesFolder, wakeCourier: () => undefined }, now);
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

/** The store, migrated and ready for use, with sample data added on first use if asked. */
export async function openStore(settings: Settings, sampleData: boolean): Promise<Store> {
  const store = await connectStore(settings);
  try {
    await migrate(store.database.db);
    await fs.mkdir(store.filesFolder, { recursive: true, mode: 0o700 });
    await inTransaction(workIn(store, systemClock.now()), (work) => claim(work, sampleData));
    return store;
  } catch (error) {
    await store.database.close();
    throw error;
  }
}
