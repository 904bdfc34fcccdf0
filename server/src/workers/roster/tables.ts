import { isIdNumber, wordsOf } from './cells';
import { meaningOf } from './headings';
import { readNationality } from './nationalities';
import type { Row, Sheet } from './sheets';

export interface Table {
  sheet: string;
  /** Empty where the rows came without any. */
  headings: string[];
  rows: Row[];
}

const TOTAL = /^(grand |sub ?)?(totals?|sum|count)\b|^(ال)?(مجموع|اجمالي|عدد)( |$)/;

export function holdsId({ cells }: Row): boolean {
  return cells.some(isIdNumber);
}

/** A worker's whole line in one cell, as when a CSV file was opened with the wrong separator. */
export function isUnsplit({ cells }: Row): boolean {
  const [only = '', ...others] = cells.filter(Boolean);
  return others.length === 0 && /\p{L}/u.test(only) && /(?<!\d)[12]\d{9}(?!\d)/.test(only);
}

function isHeader({ cells }: Row): boolean {
  const meanings = new Set(cells.map(meaningOf));
  meanings.delete(undefined);
  return meanings.size >= 2;
}

/** A total, a title or a footnote. A lone name is not one: it is a worker without an ID. */
function isRemark({ cells }: Row): boolean {
  const filled = cells.filter(Boolean);
  if (filled.some((cell) => TOTAL.test(wordsOf(cell).join(' ')))) return true;
  return filled.length === 1 && /\p{L}.*[\d:=]|^[#*`=]/u.test(filled.join());
}

/** Where no heading is known, a full line of words just above the first worker is still one. */
function withUnknownHeadings(table: Table): Table {
  const first = table.rows.findIndex(holdsId);
  const above = table.rows[first - 1]?.cells.filter(Boolean) ?? [];
  if (above.length < 2 || above.some((cell) => /\d{4}/.test(cell))) return table;
  const headings = table.rows[first - 1]?.cells ?? [];
  return { ...table, headings, rows: table.rows.slice(first) };
}

/** Headings merged over two lines leave the lower one blank where the upper one still holds. */
function headingsOf({ cells }: Row, above: Table | undefined): string[] {
  if (!above || above.rows.length > 0) return cells;
  return Array.from(
    { length: Math.max(cells.length, above.headings.length) },
    (_, index) => cells[index] || (above.headings[index] ?? ''),
  );
}

/** Each row of headings starts a table, so a sheet may repeat them or hold several lists. */
export function tablesOf({ name, rows }: Sheet): Table[] {
  const top: Table = { sheet: name, headings: [], rows: [] };
  const headed: Table[] = [];
  for (const row of rows) {
    const isWorker = holdsId(row);
    const last = headed.at(-1);
    if (!isWorker && isHeader(row))
      headed.push({ sheet: name, headings: headingsOf(row, last), rows: [] });
    else if (isWorker || !isRemark(row)) (last ?? top).rows.push(row);
  }
  if (headed.length === 0) return top.rows.length > 0 ? [withUnknownHeadings(top)] : [];
  // Sorting a list in Excel can push its headings down. A title's CR number is no worker, though.
  const nationalityAt = headed[0]?.headings.map(meaningOf).indexOf('nationality') ?? -1;
  const sortedAbove = top.rows.filter(
    (row) => holdsId(row) && readNationality(row.cells[nationalityAt] ?? ''),
  );
  headed[0]?.rows.unshift(...sortedAbove);
  return headed.filter((table) => table.rows.length > 0);
}
