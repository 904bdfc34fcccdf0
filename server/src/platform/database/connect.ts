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

/**
 * Compiling a plan costs more than any query here takes. The time limit frees the locks of a
 * process whose machine has died, which would otherwise stop everyone's bookings for hours.
 */
const SESSION_SETTINGS = "set jit = off; set idle_in_transaction_session_timeout = '1min'";

export function connectToServer(connectionString: string): Database {
  return connect({
    connectionString,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    onConnect: (client) => client.query(SESSION_SETTINGS),
  });
}

const NETWORK_CODE = /^(ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** The server is starting, stopping or out of connections. */
const AWAY_STATE = /^(08...|57P0.|53300)$/;
/** pg gives these no code. */
const LOST_CONNECTION =
  /^Connection terminated|not queryable$|^timeout exceeded when trying to connect/;

/** Whether a query failed because the database could not be reached, so that it is worth retrying. */
export function isDatabaseAway(error: unknown): boolean {
  const { code = '', message = '' } = error as { code?: string; message?: string };
  return NETWORK_CODE.test(code) || AWAY_STATE.test(code) || LOST_CONNECTION.test(message);
}
