import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import type { Database } from '../../platform/database/connect';
import { storeFile } from '../../platform/files';
import { addOwner } from '../../sample/accounts';
import { addSampleData } from '../../sample/addSampleData';
import { useTestServer } from '../../testing/testServer';
import { openStore } from '../openStore';
import { readSettings } from '../settings';
import { backUp } from './backUp';
import { ROWS_FILE } from './format';
import { restore } from './restore';

const server = useTestServer();

async function contents({ pool }: Database) {
  const tables = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename !~ '^kysely'",
  );
  const result: Record<string, string[]> = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await pool.query(`select * from ${tablename}`);
    result[tablename] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return result;
}

it('restores exactly what was backed up, and nothing from a damaged backup', async () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'worker-housing-'));
  const [backup, damaged] = [path.join(folder, 'backup'), path.join(folder, 'damaged')];
  await addSampleData(server.work());
  const key = await storeFile(server.work(), Buffer.from('a photo'));
  await backUp({ ...server, work: server.work() }, backup);
  const target = await openStore(readSettings({ DATA_DIR: path.join(folder, 'data') }), false);
  onTestFinished(() => target.database.close().then(() => fs.rmSync(folder, { recursive: true })));

  fs.cpSync(backup, damaged, { recursive: true });
  fs.truncateSync(path.join(damaged, ROWS_FILE), 5000);
  await expect(restore(target, damaged)).rejects.toThrow('unexpected end');
  expect((await contents(target.database)).companies).toEqual([]);

  await restore(target, backup);
  expect(await contents(target.database)).toEqual(await contents(server.database));
  expect(fs.readFileSync(path.join(target.filesFolder, key), 'utf8')).toBe('a photo');
  expect((await addOwner(target.work, 'later', 'A later owner')).role).toBe('owner');
  await expect(restore(target, backup)).rejects.toThrow('in use');
});
