import { z } from 'zod';
import { flagField, genderSchema, idSchema } from '../common';
import { workerFormSchema } from '../workers';

export const MAX_ROSTER_ROWS = 10_000;
export const MAX_ROSTER_MEGABYTES = 10;

export const rosterFieldSchema = workerFormSchema.keyof();
export type RosterField = z.infer<typeof rosterFieldSchema>;

export const matchedColumnSchema = z.object({
  field: rosterFieldSchema,
  /** As the file writes it; the column's letter where it has none. */
  heading: z.string(),
});
export type MatchedColumn = z.infer<typeof matchedColumnSchema>;

export const refusedRowSchema = z.object({
  /** As the spreadsheet shows it. */
  row: z.int(),
  /** Given where workers were read from several sheets. */
  sheet: z.string().nullable(),
  name: z.string(),
  message: z.string(),
});
export type RefusedRow = z.infer<typeof refusedRowSchema>;

export const importOptionsSchema = z.object({
  /** For new workers whose row gives none. */
  gender: genderSchema.optional(),
  dryRun: flagField.default(false),
  /** Brings back those in the list who are marked as left. */
  restore: flagField.default(false),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

/** `archived` has left the company and stays so; `restored` had left and is back. */
export const importOutcomeSchema = z.enum(['new', 'changed', 'unchanged', 'archived', 'restored']);
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;

export const importedWorkerSchema = z.object({
  /** Null for a new worker in a dry run. */
  id: idSchema.nullable(),
  name: z.string(),
  idNumber: z.string(),
  nationality: z.string(),
  phone: z.string().nullable(),
  outcome: importOutcomeSchema,
  /** Listed in a dry run only. */
  changes: z.array(
    z.object({ field: rosterFieldSchema, from: z.string().nullable(), to: z.string().nullable() }),
  ),
});
export type ImportedWorker = z.infer<typeof importedWorkerSchema>;

export const importReportSchema = z.object({
  columns: z.array(matchedColumnSchema),
  /** In the list's order, without those who stay archived. */
  workers: z.array(importedWorkerSchema),
  archived: z.array(importedWorkerSchema),
  refused: z.array(refusedRowSchema),
  /** How many of the refused rows lack only a gender, which the `gender` option would give. */
  withoutGender: z.int(),
});
export type ImportReport = z.infer<typeof importReportSchema>;
