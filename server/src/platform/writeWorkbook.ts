import { type Language, type MessageCode, translate } from '@housing/domain';
import writeXlsxFile, { type Cell } from 'write-excel-file/node';

export interface SheetColumn<Row> {
  heading: MessageCode;
  width: number;
  cell: (row: Row, language: Language) => string | null | undefined;
}

/** Styling is slow, so only what Excel would reread when edited is also formatted as text. */
function textCell(text: string | null | undefined): Cell {
  return text && /^\P{L}/u.test(text) ? { value: text, type: String, format: '@' } : text;
}

/** Every cell is text, so no number loses digits and nothing typed becomes a formula. */
export function writeWorkbook<Row>(
  title: MessageCode,
  columns: SheetColumn<Row>[],
  rows: Row[],
  language: Language,
): Promise<Uint8Array> {
  const headings = columns.map(({ heading }) => ({
    value: translate(language, heading),
    fontWeight: 'bold' as const,
  }));
  const cells = rows.map((row) => columns.map(({ cell }) => textCell(cell(row, language))));
  return writeXlsxFile([headings, ...cells], {
    sheet: translate(language, title),
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
    rightToLeft: language === 'ar',
  }).toBuffer();
}
