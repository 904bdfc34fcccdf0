import type { Page, PageInput } from '@housing/domain';
import { z } from 'zod';
import { refuse } from '../refusal';

/** The sort key of the last row already shown, or undefined on the first page. */
export function readCursor<Key>({ cursor }: PageInput, schema: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw refuse('valueInvalid', { field: 'cursor' });
  }
}

/** Makes a page of rows that were selected with a limit of `limit + 1`. */
export function toPage<Row>(
  rows: Row[],
  { limit }: PageInput,
  keyOf: (row: Row) => unknown,
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const next = last && Buffer.from(JSON.stringify(keyOf(last))).toString('base64url');
  return { items: rows.slice(0, limit), next: next ?? null };
}

/** Pages rows that must all be read to be ranked. */
export function pageAmong<Row>(rows: Row[], input: PageInput): Page<Row> {
  const start = readCursor(input, z.int().min(0)) ?? 0;
  return toPage(rows.slice(start), input, () => start + input.limit);
}
