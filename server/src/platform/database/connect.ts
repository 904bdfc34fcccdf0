import { setImmediate } from 'node:timers/promises';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Db, Tables } from './tables';

export interface Database {
  db: Db;
  pool: pg.Pool;
  /** Statements run so far, for the tests and the benchmark that hold their number fixed. */
  statementCount: () => number;
  /** Does for the embedded database what a server does by itself. */
  upkeep?: () => Promise<void>;
  close: () => Promise<void>;
}

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;

// Ids are bigint, which pg reads as strings. Days and instants are strings too, as in the API.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

/** Both databases are reached through pg, so that they give the same values and errors. */
export function connect(config: pg.PoolConfig): Database {
  const pool = new pg.Pool({ connectionTimeoutMillis: 15_000, types, ...config });
  // A dropped connection fails its query and is replaced; unheard, its event would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  let statements = 0;
  const db = new Kysely<Tables>({
    // Embedded queries block the event loop, so each one first lets other requests move.
    dialect: new PostgresDialect({ pool, onReserveConnection: () => setImmediate() }),
    plugins: [new CamelCasePlugin()],
    log: () => void statements++,
  });
  return { db, pool, statementCount: () => statements, close: () => pool.end() };
}

export function connectToServer(connectionString: string): Database {
  // Compiling a plan costs more than any query here takes.
  return connect({ connectionString, onConnect: (client) => client.query('set jit = off') });
}
