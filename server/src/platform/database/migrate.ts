import { Migrator, sql, type Migration } from 'kysely';
import { initialSchema } from './migrations/initial';
import type { Db } from './tables';

const migrations: Record<string, Migration> = {
  '0001-initial': { up: async (db) => void (await sql.raw(initialSchema).execute(db)) },
};

/** Refuses a database or backup at a migration that this release does not have. */
export function requireKnownMigration(name: string, what: 'database' | 'backup'): void {
  if (Object.hasOwn(migrations, name)) return;
  throw new Error(
    `This ${what} is from a newer release of worker-housing (its schema is ${name}). ` +
      'Use that release. Nothing was changed.',
  );
}

/** The last migration applied, which a new database lacks. */
export async function currentMigration(db: Db): Promise<string | undefined> {
  const tables =
    await sql`select from pg_class where oid = to_regclass('kysely_migration')`.execute(db);
  if (tables.rows.length === 0) return undefined;
  const { rows } = await sql<{
    name: string;
  }>`select name from kysely_migration order by 1 desc`.execute(db);
  return rows[0]?.name;
}

/** Safe to run from several processes at once: the migrator takes a lock. */
export async function migrate(db: Db, upTo?: string): Promise<void> {
  const current = await currentMigration(db);
  if (current) requireKnownMigration(current, 'database');
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
}
