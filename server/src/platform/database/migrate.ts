import { Migrator, sql, type Migration } from 'kysely';
import { initialSchema } from './migrations/initial';
import type { Db } from './tables';

const migrations: Record<string, Migration> = {
  '0001-initial': { up: async (db) => void (await sql.raw(initialSchema).execute(db)) },
};

/** Safe to run from several processes at once: the migrator takes a lock. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
