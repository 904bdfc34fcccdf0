import { randomBytes } from 'node:crypto';
import { connectToServer, type Database } from '../platform/database/connect';
import { openInMemory } from '../platform/database/embedded';
import { migrate } from '../platform/database/migrate';
import { blankDataFolder } from './blankDataFolder';

export const postgresUrl = process.env.TEST_DATABASE_URL;

/** A new, empty database on a PostgreSQL server. */
export async function createServerDatabase(
  adminUrl: string,
): Promise<{ url: string; drop: () => Promise<void> }> {
  const name = `housing_test_${randomBytes(6).toString('hex')}`;
  const administer = async (statement: string): Promise<void> => {
    const admin = connectToServer(adminUrl);
    await admin.pool.query(statement).finally(admin.close);
  };
  await administer(`create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

async function openOnServer(adminUrl: string): Promise<Database> {
  const { url, drop } = await createServerDatabase(adminUrl);
  const database = connectToServer(url);
  return { ...database, close: () => database.close().then(drop) };
}

/** In memory, or on the PostgreSQL server that TEST_DATABASE_URL names. Closing discards it. */
export async function openThrowawayDatabase(): Promise<Database> {
  const database = await (postgresUrl
    ? openOnServer(postgresUrl)
    : openInMemory(await blankDataFolder()));
  await migrate(database.db);
  return database;
}

export async function emptyDatabase({ pool }: Database): Promise<void> {
  const { rows } = await pool.query<{ tablename: string }>(
    "select tablename from pg_tables where schemaname = 'public' and tablename !~ '^kysely'",
  );
  await pool.query(`truncate ${rows.map(({ tablename }) => tablename).join(', ')}`);
}
