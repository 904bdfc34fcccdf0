import { z } from 'zod';
import { wholeNumberField } from './fields';

export const pageFields = {
  cursor: z.string().max(1000).optional(),
  limit: wholeNumberField(1, 200).default(40),
};

export interface PageInput {
  cursor?: string;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  /** The `cursor` of the following page, or null on the last. */
  next: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

/** The reply of a call that has nothing to tell but success. */
export const emptySchema = z.object({});
