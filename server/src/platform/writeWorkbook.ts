import { type Language, type MessageCode, translate } from '@housing/domain';
import writeXlsxFile from 'write-excel-file/node';

export interface SheetColumn<Row> {
  heading: MessageCode;
  width: number;
  cell: (row: Row, language: Language) => string | null | undefined;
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
  const cells = rows.map((row) =>
    columns.map(({ cell }) => ({
      value: cell(row, language) ?? undefined,
      type: String,
      format: '@',
    })),
  );
  return writeXlsxFile([headings, ...cells], {
    sheet: translate(language, title),
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
    rightToLeft: language === 'ar',
  }).toBuffer();
}
