import { countryNames, NATIONALITIES } from '@housing/domain';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readNationality } from './nationalities';
import { readRoster } from './readRoster';
import { readFile, readText } from './sheets';

const arif = {
  name: 'Arif Kamal Butt',
  idNumber: '2255512575',
  nationality: 'IN',
  phone: '+966560220922',
};
const HEADINGS = 'Name,Iqama,Nationality,Mobile';
const ARIF = 'Arif Kamal Butt,2255512575,India,0560220922';
const JOMAR = 'Jomar Thapa,2636343332,Nepal,0577889712';

const read = (...lines: string[]) => readRoster(readText(lines.join('\r\n')), 'en');
const workersIn = (...lines: string[]) => read(...lines).accepted.map(({ worker }) => worker);

function causeOf(...lines: string[]) {
  try {
    return read(...lines);
  } catch (error) {
    return (error as Error).message;
  }
}

describe('a list gives the same worker', () => {
  test.each([
    [
      'in another order and case',
      'MOBILE NO.;nationality;IQAMA_NO;EmployeeName',
      '0560220922;Indian;2255512575;Arif Kamal Butt',
    ],
    [
      'with headings in both languages',
      'Name / الاسم,رقم الإقامة (Iqama No),الجنسية Nationality,Mobile الجوال',
      ARIF,
    ],
    [
      'with a split name',
      'Last name,First name,Father name,ID,Country,Tel',
      'Butt,Arif,Kamal,2255512575,IND,560220922',
    ],
    [
      'with an Arabic split name',
      'الاسم الأول,اسم الأب,اسم العائلة,الهوية,الجنسية,الجوال',
      'Arif,Kamal,Butt,2255512575,هندية,0560220922',
    ],
    [
      'with Name beside Surname',
      'Name,Surname,Iqama,Nationality,Mobile',
      'Arif,Kamal Butt,2255512575,IN,0560220922',
    ],
    [
      'with Name merged over its parts',
      'Name,,,Iqama,Nationality,Mobile',
      'Arif,Kamal,Butt,2255512575,IN,0560220922',
    ],
    [
      'with Iqama merged over two lines',
      'Name,Iqama,,Nationality,Mobile\n,Number,Expiry,,',
      'Arif Kamal Butt,2255512575,2028-01-01,IN,0560220922',
    ],
    ['as Excel guards numbers', HEADINGS, `Arif Kamal Butt,="2255512575",India,'0560220922`],
    [
      'as Excel formats numbers',
      HEADINGS,
      'Arif Kamal Butt,"2,255,512,575.00",India,9.66560220922E+11',
    ],
    [
      'in Persian digits and with marks',
      HEADINGS,
      'Arif  Kamal Butt ,\u200f۲۲۵۵۵۱۲۵۷۵,India - الهند,+966 56 022 0922',
    ],
    [
      'with two phones in a cell',
      HEADINGS,
      'Arif Kamal Butt,2255512575,India,0560220922 / 0501111111',
    ],
    ['beside a staff number', 'Employee ID,Name,Iqama,Nationality,Mobile', `1000000001,${ARIF}`],
    ['beside an ID column of row numbers', 'ID,Name,Document,Nationality,Mobile', `1,${ARIF}`],
    [
      'with Saudis in a column of their own',
      'National ID,Name,Iqama,Nationality,Mobile',
      `,${ARIF}`,
    ],
    [
      'beside other people',
      `Sponsor ID,Bank name,Emergency phone,${HEADINGS},Iqama expiry`,
      `1010101010,Rajhi,0501111111,${ARIF},2028-01-01`,
    ],
    ['under unknown headings', 'Who,Papers,From,Reach', ARIF],
    ['pasted without headings', '', '1\tArif Kamal Butt\t2255512575\tIndian\t0560220922\tMason'],
    [
      'between titles and totals',
      `sep=,\nCR,1010101010\nStaff; March\n\n${HEADINGS}`,
      `${ARIF}\n,,,\nTotal,1,,\nPrinted on 2027-03-01`,
    ],
  ])('%s', (_, headings, row) => {
    const { accepted, refused } = read(headings, row);
    expect(refused).toEqual([]);
    expect(accepted.map(({ worker }) => worker)).toEqual([{ ...arif, gender: null, crew: null }]);
  });
});

test('keeps no column that it does not use', () => {
  expect(
    workersIn(`${HEADINGS},Salary,Blood group,النوع,Team`, `${ARIF},1500,A+,أنثى,Steel`),
  ).toEqual([{ ...arif, gender: 'female', crew: 'Steel' }]);
});

test('keeps the upper line of merged headings where the lower one is blank', () => {
  expect(workersIn('Name,,Iqama,Crew', 'First,Last,,', 'Arif,Butt,2255512575,Steel')).toMatchObject(
    [{ name: 'Arif Butt', crew: 'Steel' }],
  );
});

test('gives a value that is merged down a column to each worker beside it', async () => {
  const list = [
    [null, 'Name', 'Iqama', 'Crew'],
    [null, 'Arif Butt', '2255512575', { value: 'Steel', rowSpan: 3 }],
    [null, { value: 'Jomar Thapa', rowSpan: 2 }, { value: '2636343332', rowSpan: 2 }, null],
    [null, null, null, null],
    [null, 'Omar Ali', '2636343333', null],
  ];
  const sheets = [
    { sheet: 'Cover', data: [['Roster']] },
    { sheet: 'List', data: [[], ...list] },
  ];
  const roster = readRoster(await readFile(await writeXlsxFile(sheets).toBuffer()), 'en');
  expect(roster.refused).toEqual([]);
  expect(roster.accepted.map(({ worker }) => worker.crew)).toEqual(['Steel', 'Steel', null]);
});

test('reads an Arabic name that comes late in a long Windows-1256 file', async () => {
  const lines = [HEADINGS, ...Array<string>(6000).fill(ARIF), 'محمد علي,2636343332,Egypt,'];
  const [sheet] = await readFile(Buffer.from(iconv.encode(lines.join('\r\n'), 'windows-1256')));
  expect(sheet?.rows.at(-1)?.cells[0]).toBe('محمد علي');
});

test('refuses a name or nationality that another encoding garbled', () => {
  expect(read(HEADINGS, 'قükrü Ali,2255512575,سعêدê,').refused[0]?.message).toMatch(
    /unreadable.*not a nationality/,
  );
});

test('reads marks for nothing as blank', () => {
  expect(workersIn(HEADINGS, 'Arif Butt,2255512575,N/A,-')).toMatchObject([
    { nationality: null, phone: null },
  ]);
});

test('numbers rows as a spreadsheet does, through titles, blanks and repeated headings', () => {
  const lines = [
    'Staff',
    '',
    HEADINGS,
    '"Arif\nButt",2255512575,India,',
    '',
    HEADINGS,
    'Ali Hassan,,Egypt,',
    'Omar Ali,2636343332,Atlantis,12',
  ];
  expect(read(...lines).refused).toMatchObject([
    { row: 7, name: 'Ali Hassan', message: 'The ID or iqama number is missing.' },
    { row: 8, message: expect.stringMatching(/Atlantis.*not a nationality.*Saudi mobile/) },
  ]);
});

test('keeps a worker whom sorting moved above the headings', () => {
  expect(workersIn(ARIF, HEADINGS, JOMAR)).toHaveLength(2);
});

test('refuses an ID that Excel shortened, rather than filling it with zeros', () => {
  expect(read('Name,ID,Nationality', 'Arif Butt,2.26E+09,India').refused[0]?.message).toMatch(
    /shortened/,
  );
});

test.each([
  ['rosterEmpty', [HEADINGS]],
  ['rosterNoIdColumn', ['Name,Employee ID,Nationality', 'Arif Butt,1042,India']],
  ['rosterNoNameColumn', ['Arif Butt,Steel Fixer,2255512575,India']],
  ['rosterTwoIdColumns', ['Arif Butt,1000000001,2255512575,India']],
  ['rosterSideBySide', [`${HEADINGS},,${HEADINGS}`, `${ARIF},,${JOMAR}`]],
  ['rosterOneColumn', [`"${HEADINGS}"`, `"${ARIF}"`]],
  ['rosterOpenQuote', [HEADINGS, `"${ARIF}`, JOMAR]],
  ['rosterNotSpreadsheet', ['<html><table><tr><td>Name']],
])('names the cause %s instead of guessing', (code, lines) => {
  expect(causeOf(...lines)).toBe(code);
});

test('reads every sheet that holds a list, and tells of one it cannot read', async () => {
  const sheet = (name: string, ...lines: string[]) => ({
    sheet: name,
    data: lines.map((line) => line.split(',')),
  });
  const bytes = await writeXlsxFile([
    sheet('Cover', 'Company,Gulf Builders', 'CR,1010101010'),
    sheet('Riyadh', HEADINGS, ARIF),
    sheet('Jeddah', HEADINGS, JOMAR, ARIF),
    sheet('Wages', 'Iqama,Wage', '2255512575,1500', '2636343332,1500'),
  ]).toBuffer();
  const { accepted, refused } = readRoster(await readFile(bytes), 'en');
  expect(accepted.map(({ place }) => [place.sheet, place.row])).toEqual([
    ['Riyadh', 2],
    ['Jeddah', 2],
  ]);
  expect(refused).toMatchObject([
    { sheet: 'Wages', row: 2, message: expect.stringContaining('names') },
    { sheet: 'Jeddah', row: 3, message: expect.stringMatching(/row 2 of .*Riyadh/) },
  ]);
});

describe('nationalities', () => {
  test.each(['ar', 'en'] as const)('read back from the name shown in %s', (language) => {
    const misread = NATIONALITIES.filter(
      (code) => readNationality(countryNames(code, language)[0]!) !== code,
    );
    expect(misread).toEqual([]);
  });

  test.each(
    Object.entries({
      BD: 'بنجلاديشي|بنغالية|BANGLADESHI|BGD',
      EG: 'مصرى|مصرية|جمهورية مصر العربية',
      ET: 'اثيوبي|إثيوبية',
      IN: 'هندي الجنسية|in',
      LK: 'Sri Lankan|سيرلانكي|سريلانكية',
      NE: 'النيجر',
      NG: 'نيجيري|Nigerian',
      PH: 'Filipina|فلبينيه|The Philippines',
      SA: 'سعودي|المملكة العربية السعودية|KSA',
      SY: 'سوري|سورية|Syria',
    }),
  )('%s reads from %s', (code, spellings) => {
    expect(new Set(spellings.split('|').map(readNationality))).toEqual(new Set([code]));
  });

  test.each(['Congo', 'India - مصر', 'غير سعودي', 'Non-Saudi'])('%s names none', (text) => {
    expect(readNationality(text)).toBeUndefined();
  });
});
