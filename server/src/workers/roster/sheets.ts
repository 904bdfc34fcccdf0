import { MAX_ROSTER_MEGABYTES, MAX_ROSTER_ROWS } from '@housing/domain';
import { Unzip, UnzipInflate } from 'fflate';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/node';
import { cellText, isIdNumber } from './cells';
import { type MergedColumn, readMergedColumns } from './mergedCells';
import { tooManyRows, Unreadable } from './unreadable';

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

/** Titles, headings and totals, beyond the rows of workers that are allowed. */
const SPARE_ROWS = 2000;
const MAX_UNPACKED_BYTES = 40 * 2 ** 20;
const UNPACK_STEP_BYTES = 4096;
const ENCODINGS = ['utf-8', 'utf-16', 'windows-1256'];
const DELIMITERS = [',', '\t', ';', '|', '،', '؛'];
const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';

function toSheet(name: string, data: unknown[][]): Sheet {
  const rows: Row[] = [];
  data.forEach((values, index) => {
    const cells = values.map((value) => cellText(String(value ?? '')));
    if (cells.some(Boolean)) rows.push({ number: index + 1, cells });
    if (rows.length > MAX_ROSTER_ROWS + SPARE_ROWS) throw tooManyRows();
  });
  return { name, rows };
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

/** A crew or nationality that is merged down a column holds for every worker beside it. */
function spreadDown(data: unknown[][], merged: MergedColumn[]): unknown[][] {
  const isWorker = (row: unknown[]): boolean => row.some((it) => isIdNumber(cellText(String(it))));
  const spread = merged.map(({ column, top, bottom }) => ({
    column,
    value: data[top]?.[column],
    rows: data.slice(top + 1, bottom + 1).filter(isWorker),
  }));
  for (const { column, value, rows } of spread) for (const row of rows) row[column] = value;
  return data;
}

async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    refuseEndlessUnpacking(bytes);
    const merged = readMergedColumns(bytes);
    return (await readXlsxFile(bytes)).map(({ sheet, data }, index) =>
      toSheet(sheet, spreadDown(data, merged[index] ?? [])),
    );
  } catch (error) {
    throw error instanceof Unreadable ? error : new Unreadable('rosterDamaged');
  }
}

/** Titles and notes mislead a count of separators; the right one sets the ID numbers apart. */
function delimiterOf(text: string): string | undefined {
  return DELIMITERS.find((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: 200 }).data.some(
      (cells) => cells.length > 1 && cells.some(isIdNumber),
    ),
  );
}

export function readText(text: string): Sheet[] {
  if (/^\s*([<{]|%PDF|\ufffe)|\0\0/.test(text.slice(0, 500)))
    throw new Unreadable('rosterNotSpreadsheet');
  const lines = text.replace(/\r+\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(lines, { delimiter: delimiterOf(lines) });
  const openQuote = errors.find(({ type }) => type === 'Quotes');
  if (openQuote) throw new Unreadable('rosterOpenQuote', { row: (openQuote.row ?? 0) + 1 });
  return [toSheet('', data)];
}

function decode(bytes: Buffer): string {
  const options = { includeEncodings: ENCODINGS, maxBytes: MAX_ROSTER_MEGABYTES * 2 ** 20 };
  try {
    return iconv.decode(bytes, String(chardet.detect(bytes, options).encoding));
  } catch {
    throw new Unreadable('rosterNotSpreadsheet');
  }
}

/** Goes by the content, since a file's name often says otherwise. */
export async function readFile(bytes: Buffer): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) return readWorkbook(bytes);
  if (signature === OLD_OFFICE_SIGNATURE) throw new Unreadable('rosterOldExcel');
  return readText(decode(bytes));
}
