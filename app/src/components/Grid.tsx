import { Children, type ReactElement, type ReactNode } from 'react';
import { useIsCramped } from '@/hooks';
import type { Space } from '@/theme';
import { Column, Row } from './Layout';

export function inRowsOf<Item>(length: number, items: readonly Item[]): Item[][] {
  const rowCount = Math.ceil(items.length / length);
  return Array.from({ length: rowCount }, (_, row) =>
    items.slice(row * length, (row + 1) * length),
  );
}

/** Half as many where the text is large. */
export function useFittingColumns(columns: number): number {
  return useIsCramped() ? Math.ceil(columns / 2) : columns;
}

interface GridRowProps {
  columns: number;
  gap?: Space;
  cells: ReactNode[];
}

export function GridRow({ columns, gap, cells }: GridRowProps): ReactElement {
  return (
    <Row gap={gap} align="stretch">
      {Array.from({ length: columns }, (_, column) => (
        <Column key={column} grow>
          {cells[column]}
        </Column>
      ))}
    </Row>
  );
}

interface GridProps extends Omit<GridRowProps, 'cells'> {
  children: ReactNode;
}

/** Cells of equal width, and of equal height within a row. */
export function Grid({ gap = 'sm', children, ...wanted }: GridProps): ReactElement {
  const columns = useFittingColumns(wanted.columns);
  return (
    <Column gap={gap}>
      {inRowsOf(columns, Children.toArray(children)).map((cells, row) => (
        <GridRow key={row} columns={columns} gap={gap} cells={cells} />
      ))}
    </Column>
  );
}
