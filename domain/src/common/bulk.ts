import { z } from 'zod';
import type { MessageCode } from '../messages';
import { idSchema } from './fields';

const skippedSchema = z.object({
  workerId: idSchema,
  /** A message code, which the app words with `translate`. */
  reason: z.string() as unknown as z.ZodType<MessageCode>,
  /** Missing for a worker whom the caller may not see. */
  name: z.string().optional(),
});
export type Skipped = z.infer<typeof skippedSchema>;

/** The reply of a call that acts on many workers and passes over those it cannot serve. */
export function bulkOf<Done extends z.ZodType>(
  done: Done,
): z.ZodObject<{ done: z.ZodArray<Done>; skipped: z.ZodArray<typeof skippedSchema> }> {
  return z.object({ done: z.array(done), skipped: z.array(skippedSchema) });
}

export const bulkSchema = bulkOf(z.object({ workerId: idSchema }));
export type Bulk = z.infer<typeof bulkSchema>;
