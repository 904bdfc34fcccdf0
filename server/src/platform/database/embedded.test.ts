import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expect, it, vi } from 'vitest';
import { openEmbedded } from './embedded';

it('flushes every commit to disk', async () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'worker-housing-'));
  const { pool, close } = await openEmbedded(path.join(folder, 'database'));
  await pool.query('create table numbers (n integer)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 20; n++) await pool.query('insert into numbers values ($1)', [n]);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);
  await close();
  fs.rmSync(folder, { recursive: true });
});

it("refuses another PostgreSQL major's folder and leaves it untouched", async () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'worker-housing-'));
  fs.writeFileSync(path.join(folder, 'PG_VERSION'), '18\n');
  await expect(openEmbedded(folder)).rejects.toThrow('PostgreSQL 18');
  expect(fs.readdirSync(folder)).toEqual(['PG_VERSION']);
  fs.rmSync(folder, { recursive: true });
});
