import {
  type Language,
  type MatchedColumn,
  MAX_ROSTER_ROWS,
  type RefusedRow,
  rosterFieldSchema,
  translate,
} from '@housing/domain';
import { type Layout, layoutOf } from './columns';
import { type ListedWorker, rowReader } from './rows';
import type { Sheet } from './sheets';
import { holdsId, isUnsplit, type Table, tablesOf } from './tables';
import { tooManyRows, Unreadable } from './unreadable';

export type RowPlace = Omit<RefusedRow, 'message'>;

export interface Roster {
  columns: MatchedColumn[];
  /** No two have the same ID number. */
  accepted: { place: RowPlace; worker: ListedWorker }[];
  refused: RefusedRow[];
}

const MAX_HEADING_LENGTH = 60;

interface List {
  table: Table;
  layout: Layout;
}

/** Beside a real list a cover sheet is left out, but a table of IDs that cannot be read is told. */
function listsIn(sheets: Sheet[], language: Language): { lists: List[]; refused: RefusedRow[] } {
  const lists: List[] = [];
  const refused: RefusedRow[] = [];
  let firstFault: Unreadable | undefined;
  for (const table of sheets.flatMap(tablesOf)) {
    try {
      lists.push({ table, layout: layoutOf(table) });
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      firstFault ??= error;
      const [first, second] = table.rows.filter(holdsId);
      const message = translate(language, error.code, error.values);
      if (first && second)
        refused.push({ row: first.number, sheet: table.sheet || null, name: '', message });
    }
  }
  if (lists.length === 0) {
    if (sheets.some(({ rows }) => rows.some(isUnsplit))) throw new Unreadable('rosterOneColumn');
    throw firstFault ?? new Unreadable('rosterEmpty');
  }
  const sure = lists.filter(
    ({ table, layout }) => table.headings.length + layout.nationality.length > 0,
  );
  return { lists: sure.length > 0 ? sure : lists, refused };
}

function matchedColumns(layouts: Layout[]): MatchedColumn[] {
  return rosterFieldSchema.options.flatMap((field) => {
    const columns = layouts.flatMap((layout) =>
      field === 'name' && layout.name.length === 0 ? layout.nameParts : layout[field],
    );
    const headings = new Set(columns.map(({ heading }) => heading.slice(0, MAX_HEADING_LENGTH)));
    return [...headings].map((heading) => ({ field, heading }));
  });
}

function repeatMessage(place: RowPlace, { row, sheet }: RowPlace, language: Language): string {
  return sheet === null || sheet === place.sheet
    ? translate(language, 'rowIdRepeated', { row })
    : translate(language, 'rowIdRepeatedInSheet', { row, sheet });
}

export function readRoster(sheets: Sheet[], language: Language): Roster {
  const { lists, refused } = listsIn(sheets, language);
  const namesSheets = new Set(lists.map(({ table }) => table.sheet)).size > 1;
  const accepted = new Map<string, Roster['accepted'][number]>();
  for (const { table, layout } of lists) {
    const readRow = rowReader(layout, language);
    for (const { number, cells } of table.rows) {
      const reading = readRow(cells);
      if (!reading) continue;
      const place = { row: number, sheet: namesSheets ? table.sheet : null, name: reading.name };
      const earlier = 'worker' in reading && accepted.get(reading.worker.idNumber);
      if ('message' in reading) refused.push({ ...place, message: reading.message });
      else if (earlier)
        refused.push({ ...place, message: repeatMessage(place, earlier.place, language) });
      else accepted.set(reading.worker.idNumber, { place, worker: reading.worker });
      if (accepted.size + refused.length > MAX_ROSTER_ROWS) throw tooManyRows();
    }
  }
  const columns = matchedColumns(lists.map(({ layout }) => layout));
  return { columns, accepted: [...accepted.values()], refused };
}
