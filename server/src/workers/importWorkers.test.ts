import fs from 'node:fs';
import { type CallInput, rosterCalls, workerCalls } from '@housing/domain';
import { strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { beforeEach, describe, expect, it } from 'vitest';
import { generatePeople } from '../sample/people';
import { newCompany } from '../testing/accounts';
import { useTestServer } from '../testing/testServer';
import { addWorkers } from '../testing/workers';

const server = useTestServer();
const fixture = (name: string) =>
  fs.readFileSync(new URL(`../../../fixtures/rosters/${name}`, import.meta.url));
const expected: Record<string, any> = JSON.parse(fixture('expected.json').toString());

let company: Awaited<ReturnType<typeof newCompany>>;
beforeEach(async () => void (company = await newCompany(server)));

type Options = CallInput<typeof rosterCalls.importFile>;
const upload = (bytes: Uint8Array | string, options: Options = {}, idempotencyKey?: string) =>
  company.call(rosterCalls.importFile, options, { file: { name: 'list', bytes }, idempotencyKey });
const causeOf = async (bytes: Uint8Array | string) =>
  (await company.refusal(rosterCalls.importFile, {}, { file: { name: 'list.xlsx', bytes } })).code;
const headCount = async () => (await company.call(workerCalls.list)).total;

function listOf(count: number, seed = 1) {
  const rows = generatePeople(count, { seed }).map(
    (it) => `${it.name},${it.idNumber},${it.nationality},M`,
  );
  return ['Name,Iqama,Nationality,Gender', ...rows].join('\n');
}

function workbookWith(rows: string) {
  const parts = unzipSync(fixture('qiwa-numeric-phones.xlsx'));
  const sheet = strToU8(`<worksheet><sheetData>${rows}</sheetData></worksheet>`);
  return zipSync({ ...parts, 'xl/worksheets/sheet1.xml': sheet });
}

describe('importing', { timeout: 60_000 }, () => {
  it.each(Object.keys(expected))('reads %s', async (name) => {
    const { workers, refused } = await upload(fixture(name), { gender: 'male' });
    expect(workers.map((it) => [it.name, it.idNumber, it.nationality, it.phone])).toEqual(
      expected[name].workers,
    );
    expect(refused.map(({ row }) => row)).toEqual(expected[name].refusedRows);
    expect(await headCount()).toBe(workers.length);
  });

  it('previews without saving, naming the matched columns', async () => {
    const preview = await upload(fixture('qiwa-numeric-phones.xlsx'), {
      gender: 'male',
      dryRun: true,
    });
    expect(preview.columns).toContainEqual({ field: 'idNumber', heading: 'Employee ID' });
    expect(preview.workers).toMatchObject(Array(6).fill({ id: null, outcome: 'new' }));
    expect(await headCount()).toBe(0);
  });

  it('never guesses a gender, and never lets the default overwrite one', async () => {
    const list = fixture('gosi-title-rows.xlsx');
    expect(await upload(list)).toMatchObject({ workers: [], withoutGender: 6 });
    await upload(list, { gender: 'female' });
    const { workers } = await upload(list, { gender: 'male' });
    expect(await company.call(workerCalls.show, { id: workers[0]!.id! })).toMatchObject({
      gender: 'female',
    });
  });

  it('adds nobody twice, even at the same moment, and a replay gives the first reply', async () => {
    const list = fixture('five-bad-rows.csv');
    const [first, replay] = await Promise.all([upload(list, {}, 'key'), upload(list, {}, 'key')]);
    expect(replay).toEqual(first);
    expect(first.workers).toMatchObject([{ outcome: 'new' }, { outcome: 'new' }]);
    const twice = await Promise.all([upload(listOf(50)), upload(listOf(50))]);
    expect(twice.map(({ workers }) => workers[0]!.outcome).sort()).toEqual(['new', 'unchanged']);
    expect(await headCount()).toBe(52);
  });

  it('updates pasted rows by ID, and a blank cell changes nothing', async () => {
    const { workers } = await upload(fixture('crew-6.csv'));
    const text = 'Name\tIqama\tMobile\tCrew\n\t2255512575\t\tSteel\nAli Hassan\t2000000001\t\t';
    const preview = await company.call(rosterCalls.importText, { text, dryRun: true });
    expect(preview.workers).toMatchObject([
      { outcome: 'changed', changes: [{ field: 'crew', from: 'Electrical', to: 'Steel' }] },
    ]);
    expect(preview.refused).toMatchObject([{ row: 3, message: 'The nationality is missing.' }]);
    await company.call(rosterCalls.importText, { text });
    expect(await company.call(workerCalls.show, { id: workers[0]!.id! })).toMatchObject({
      name: 'Arif Kamal Butt',
      phone: '+966560220922',
      crew: 'Steel',
    });
  });

  it('takes as many statements for 650 rows as for 6', async () => {
    const statementsFor = async (list: string) => {
      const before = server.database.statementCount();
      await upload(list);
      return server.database.statementCount() - before;
    };
    await headCount();
    expect(await statementsFor(listOf(650, 2))).toBe(await statementsFor(listOf(6)));
  });

  it('takes 10,000 rows and refuses one more', async () => {
    expect((await upload(listOf(10_000), { dryRun: true })).workers).toHaveLength(10_000);
    expect(await causeOf(listOf(10_001))).toBe('rosterTooManyRows');
  });

  it.each([
    ['fileTooLarge', () => Buffer.alloc(10 * 2 ** 20 + 1, 'a')],
    ['rosterEmpty', () => ''],
    ['rosterOldExcel', () => Buffer.from('d0cf11e0a1b11ae10000', 'hex')],
    ['rosterNotSpreadsheet', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
    ['rosterDamaged', () => fixture('muqeem-650.xlsx').subarray(0, 9000)],
    ['rosterTooHeavy', () => workbookWith(' '.repeat(50 * 2 ** 20))],
    ['rosterTooHeavy', () => workbookWith('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>')],
  ])('refuses with %s, and goes on serving', async (code, bytes) => {
    expect(await causeOf(bytes())).toBe(code);
    expect((await upload(fixture('crew-6.csv'))).workers).toHaveLength(6);
  });
});

describe('exporting', { timeout: 60_000 }, () => {
  it.each(['ar', 'en'] as const)(
    'in %s imports again unchanged, and into another company alike',
    async (language) => {
      await addWorkers(server, company, 60);
      await addWorkers(server, company, 1, {
        name: '=SUM(A1:A2)',
        crew: '@night',
        gender: 'female',
        nationality: 'NA',
      });
      const workbook = await company.call(workerCalls.export, {}, { language });
      expect(JSON.stringify(await readXlsxFile(workbook))).toContain('"=SUM(A1:A2)"');
      const again = await upload(workbook);
      expect(again).toMatchObject({
        workers: Array(61).fill({ outcome: 'unchanged' }),
        refused: [],
      });

      company = await newCompany(server);
      await upload(workbook);
      const copy = await company.call(workerCalls.export, {}, { language });
      expect(await readXlsxFile(copy)).toEqual(await readXlsxFile(workbook));
    },
  );
});
