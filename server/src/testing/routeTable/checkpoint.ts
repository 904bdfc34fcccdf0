import fs from 'node:fs';
import path from 'node:path';
import pg from 'pg';
import type { TestServer } from '../testServer';

/** Each table's rows, as JSON text. */
type Rows = Record<string, string | null>;

/** Puts everything back as it was, and gives the tables that had changed, as they then stood. */
export type Rewind = () => Promise<Rows>;

const TABLES = `
  select table_name::text as name,
    string_agg(quote_ident(column_name), ',') filter (where is_generated = 'NEVER') as columns
  from information_schema.columns
  where table_schema = 'public' and table_name !~ '^kysely' group by 1`;

const SEQUENCES = `
  select string_agg(
    format('select setval(%L, %s, false);', sequencename, coalesce(last_value, 0) + 1), ''
  ) as resets
  from pg_sequences`;

/** Lets a test make thousands of writes, each on the same records, without building them again. */
export async function checkpoint(server: TestServer): Promise<Rewind> {
  const { pool } = server.database;
  const { rows: tables } = await pool.query<{ name: string; columns: string }>(TABLES);
  const contents = tables.map(
    ({ name }) => `(select json_agg(t order by t::text)::text from ${name} t) as ${name}`,
  );
  const read = async (): Promise<Rows> => {
    await server.outbox();
    return (await pool.query({ name: 'everything', text: `select ${contents.join()}` })).rows[0];
  };
  const saved = await read();
  const { resets } = (await pool.query(SEQUENCES)).rows[0];
  const files = fs
    .readdirSync(server.filesFolder)
    .map((name) => path.join(server.filesFolder, name))
    .map((file) => ({ file, bytes: fs.readFileSync(file) }));

  return async () => {
    const found = await read();
    const changed = tables.filter(({ name }) => found[name] !== saved[name]);
    const refills = changed.map(
      ({ name, columns }) => `delete from ${name};
        insert into ${name} (${columns}) overriding system value select ${columns}
        from json_populate_recordset(null::${name}, ${pg.escapeLiteral(saved[name] ?? '[]')});`,
    );
    // As a replica, the session runs no trigger and checks no foreign key.
    await pool.query(`set local session_replication_role = replica; ${refills.join('')} ${resets}`);
    for (const { file, bytes } of files) if (!fs.existsSync(file)) fs.writeFileSync(file, bytes);
    return Object.fromEntries(changed.map(({ name }) => [name, found[name] ?? null]));
  };
}
