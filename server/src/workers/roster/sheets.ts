import { Unzip, UnzipInflate } from 'fflate';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/node';
import { cellText, isIdNumber } from './cells';
import { Unreadable } from './unreadable';

export interface Row {
  /** As a spreadsheet shows it. */
  number: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  /** Those that are not blank. */
  rows: Row[];
}

const MAX_UNPACKED_BYTES = 40 * 2 ** 20;
const UNPACK_STEP_BYTES = 4096;
const ENCODINGS = ['utf-8', 'utf-16', 'windows-1256'];
const DELIMITERS = [',', '\t', ';', '|', '،', '؛'];
const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';

function toSheet(name: string, rows: unknown[][]): Sheet {
  const numbered = rows.map((cells, index) => ({
    number: index + 1,
    cells: cells.map((cell) => cellText(String(cell ?? ''))),
  }));
  return { name, rows: numbered.filter(({ cells }) => cells.some(Boolean)) };
}

/** Sizes that an archive declares can lie, so the bytes are counted as they come out. */
function refuseEndlessUnpacking(bytes: Buffer): void {
  let unpacked = 0;
  const unzip = new Unzip((entry) => {
    entry.ondata = (_, chunk) => (unpacked += chunk?.length ?? 0);
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += UNPACK_STEP_BYTES) {
    unzip.push(bytes.subarray(start, start + UNPACK_STEP_BYTES));
    if (unpacked > MAX_UNPACKED_BYTES) throw new Unreadable('rosterTooHeavy');
  }
}

async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    refuseEndlessUnpacking(bytes);
    return (await readXlsxFile(bytes)).map(({ sheet, data }) => toSheet(sheet, data));
  } catch (error) {
    throw error instanceof Unreadable ? error : new Unreadable('rosterDamaged');
  }
}

/** Titles and notes mislead a count of separators; the right one sets the ID numbers apart. */
function delimiterOf(text: string): string | undefined {
  return DELIMITERS.find((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: 50 }).data.some(
      (cells) => cells.length > 1 && cells.some(isIdNumber),
    ),
  );
}

export function readText(text: string): Sheet[] {
  if (/^\s*([<{]|%PDF)|\0\0/.test(text.slice(0, 500))) throw new Unreadable('rosterNotSpreadsheet');
  const lines = text.replace(/\r+\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(lines, {
    delimiter: delimiterOf(lines),
    // Excel keeps a cell as text when it is written ="0501234567".
    transform: (cell) => cell.trim().replace(/^=?"(.*)"$/, '$1'),
  });
  const openQuote = errors.find(({ type }) => type === 'Quotes');
  if (openQuote) throw new Unreadable('rosterOpenQuote', { row: (openQuote.row ?? 0) + 1 });
  return [toSheet('', data)];
}

/** Goes by the content, since a file's name often says otherwise. */
export async function readFile(bytes: Buffer): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) return readWorkbook(bytes);
  if (signature === OLD_OFFICE_SIGNATURE) throw new Unreadable('rosterOldExcel');
  if (bytes.length === 0) throw new Unreadable('rosterEmpty');
  const { encoding } = detect(bytes, { detectEncodings: ENCODINGS });
  if (!encoding) throw new Unreadable('rosterNotSpreadsheet');
  return readText(iconv.decode(bytes, encoding));
}
