import fs from 'node:fs';
import path from 'node:path';
import { contractCalls } from '@housing/domain';
import { expect, it } from 'vitest';
import { storeFile } from '../platform/files';
import { backupPaths } from '../runtime/backup/format';
import { newCompany } from '../testing/accounts';
import { brokenInvariants } from '../testing/invariants';
import { liveProperty } from '../testing/properties';
import { runCommand } from '../testing/serverProcess';
import {
  bookingOf,
  embeddedSite,
  postgresSite,
  refusal,
  temporaryFolder,
  via,
  type Site,
} from '../testing/site';

const done = { code: 0, output: expect.stringMatching(/^(Backed up|Restored) /) };

/** Every row, sequence, key, trigger and file. */
function contentsOf({ inspect, environment }: Site) {
  return inspect(async ({ pool }) => {
    const read = async (text: string) =>
      (await pool.query(text)).rows.map((row) => JSON.stringify(row)).sort();
    const contents: Record<string, string[]> = {
      sequences: await read('select sequencename, last_value from pg_sequences'),
      keys: await read("select conname, convalidated from pg_constraint where contype = 'f'"),
      triggers: await read('select tgname, tgenabled from pg_trigger where not tgisinternal'),
    };
    const tables = "select tablename from pg_tables where schemaname = 'public'";
    for (const { tablename } of (await pool.query(`${tables} and tablename !~ 'kysely'`)).rows) {
      contents[tablename] = await read(`select * from ${tablename}`);
    }
    const files = path.join(environment.DATA_DIR, 'files');
    for (const name of fs.readdirSync(files)) {
      contents[name] = [fs.readFileSync(path.join(files, name), 'base64')];
    }
    return contents;
  });
}

async function backUp(site: Site) {
  const folder = path.join(temporaryFolder(), 'backup');
  expect(await site.run('backup', folder)).toEqual(done);
  return folder;
}

/** A site with one property, which has one uploaded document. */
async function smallSite() {
  const site = await postgresSite();
  const scene = await site.seed(async (place) => {
    const work = place.work();
    const propertyId = await liveProperty(place, { rooms: Array(250).fill(12) });
    const fileKey = await storeFile(work, Buffer.from('a licence'));
    const document = { propertyId, fileKey, kind: 'licence', uploadedOn: work.today } as const;
    await work.db.insertInto('complianceDocuments').values(document).execute();
    return { company: await newCompany(place), propertyId, fileKey };
  });
  return { site, ...scene };
}

it('moves everything from a server to the embedded database and back, unchanged', async () => {
  const [first, second, third] = [await postgresSite(), embeddedSite(), await postgresSite()];
  await (await first.start('demo')).stop();
  // As after a rolled-back or deleted row, the last id given is in no table.
  await first.inspect(({ pool }) => pool.query("select nextval('contracts_id_seq')"));
  const original = await contentsOf(first);

  expect(await second.run('restore', await backUp(first))).toEqual(done);
  expect(await contentsOf(second)).toEqual(original);
  const backup = await backUp(second);
  expect(await third.run('restore', backup)).toEqual(done);
  expect(await contentsOf(third)).toEqual(original);

  expect(await third.run('restore', backup)).toEqual(refusal('not new'));
  await expect(third.start('serve')).rejects.toThrow('holds sample data');
});

it('backs up one consistent moment while a server is taking bookings', async () => {
  const { site, company, propertyId } = await smallSite();
  const manager = via(await site.start(), company);
  const book = () => manager.call(contractCalls.book, bookingOf(propertyId, 1));
  await book();
  let isBackingUp = true;
  const backup = backUp(site).finally(() => (isBackingUp = false));
  while (isBackingUp) await book();

  const copy = await postgresSite();
  expect(await copy.run('restore', await backup)).toEqual(done);
  expect(await copy.inspect(brokenInvariants)).toEqual([]);
  expect((await contentsOf(copy)).contracts.length).toBeGreaterThan(1);
});

it('restores nothing from a backup that is damaged or from a newer release', async () => {
  const { site, fileKey } = await smallSite();
  const backup = await backUp(site);
  const { manifest, files, batch } = backupPaths(backup);
  const target = await postgresSite();
  const restoreWith = async (file: string, change: (bytes: Buffer) => Buffer | string | null) => {
    const bytes = fs.readFileSync(file);
    const changed = change(bytes);
    if (changed === null) fs.rmSync(file);
    else fs.writeFileSync(file, changed);
    return target.run('restore', backup).finally(() => fs.writeFileSync(file, bytes));
  };

  const later = (bytes: Buffer) => String(bytes).replace('0001-initial', '9999-later');
  expect(await restoreWith(manifest, later)).toEqual(refusal('from a newer release'));
  expect(await restoreWith(path.join(files, fileKey), () => null)).toEqual(refusal(fileKey));
  const cut = (bytes: Buffer) => bytes.subarray(0, -9);
  expect(await restoreWith(batch('users', 0), cut)).toEqual(refusal('missing or damaged'));
  const { rowCount } = await target.inspect(({ pool }) => pool.query('select from properties'));
  expect(rowCount).toBe(0);
  expect(await target.run('restore', backup)).toEqual(done);
});

it('fails a backup that was pointed at the wrong folder', async () => {
  const { site, fileKey } = await smallSite();
  const DATA_DIR = temporaryFolder();
  const run = (environment: object) =>
    runCommand(['backup', temporaryFolder()], { ...environment, DATA_DIR });
  expect(await run({})).toEqual(refusal('Check DATA_DIR'));
  expect(await run(site.environment)).toEqual(refusal(fileKey));
  expect(fs.readdirSync(DATA_DIR)).toEqual([]);
  expect(await site.run('backup', site.environment.DATA_DIR)).toEqual(refusal('not empty'));
});
