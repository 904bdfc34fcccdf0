import { z } from 'zod';
import { genderSchema, idSchema, instantSchema, lineField } from '../common';

/** `onLeave` has a bed and has checked out of it; `left` is no longer with the company. */
export const workerStatusSchema = z.enum(['noBed', 'notArrived', 'in', 'onLeave', 'left']);
export type WorkerStatus = z.infer<typeof workerStatusSchema>;

const workerBedSchema = z.object({
  contractId: idSchema,
  propertyId: idSchema,
  propertyName: z.string(),
  roomId: idSchema,
  roomLabel: z.string(),
  bedId: idSchema,
  bedLabel: z.string(),
});

export const workerRowSchema = z.object({
  id: idSchema,
  name: z.string(),
  idLastFour: z.string(),
  nationality: z.string(),
  gender: genderSchema,
  crew: z.string().nullable(),
  status: workerStatusSchema,
  bed: workerBedSchema.nullable(),
});
export type WorkerRow = z.infer<typeof workerRowSchema>;

export const workerDetailSchema = workerRowSchema.extend({
  companyId: idSchema,
  idNumber: z.string(),
  phone: z.string().nullable(),
  /** Every bed they have had, the latest first. */
  history: z.array(
    workerBedSchema.extend({ id: idSchema, from: instantSchema, to: instantSchema.nullable() }),
  ),
});
export type WorkerDetail = z.infer<typeof workerDetailSchema>;

export const workerScopeSchema = z.object({
  /** Staff name the company; a manager always gets their own. */
  companyId: idSchema.optional(),
});

export const workerFilterSchema = workerScopeSchema.extend({
  /** Words of a name, part of an ID or phone number, or a room or bed label. */
  search: lineField(0, 100).optional(),
  propertyId: idSchema.optional(),
  gender: genderSchema.optional(),
  crew: lineField(1, 60).optional(),
  /** Any of these, as when a bus brings several. */
  crews: z.union([lineField(1, 60), z.array(lineField(1, 60)).max(100)]).optional(),
  /** Without one, everyone but those who have left. */
  status: workerStatusSchema.optional(),
});
export type WorkerFilter = z.infer<typeof workerFilterSchema>;

/** Head counts for the filters. Only `statuses` counts those who have left. */
export const workerCountsSchema = z.object({
  statuses: z.record(workerStatusSchema, z.int()),
  crews: z.array(z.object({ name: z.string(), count: z.int() })),
  properties: z.array(z.object({ id: idSchema, name: z.string(), count: z.int() })),
});
export type WorkerCounts = z.infer<typeof workerCountsSchema>;
