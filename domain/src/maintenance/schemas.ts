import { z } from 'zod';
import { idSchema, instantSchema, paragraphsField } from '../common';

export const HOURS_TO_FIX = 24;
export const HOURS_TO_SAY_NOT_FIXED = 72;
export const MAX_REQUEST_PHOTOS = 3;
export const FAULT_FIGURES_DAYS = 30;

export const faultCategorySchema = z.enum([
  'plumbing',
  'electrical',
  'ac',
  'pest',
  'furniture',
  'other',
]);
export type FaultCategory = z.infer<typeof faultCategorySchema>;

export const jobStatusSchema = z.enum(['open', 'assigned', 'in_progress']);
export type JobStatus = z.infer<typeof jobStatusSchema>;

export const requestStatusSchema = z.enum([...jobStatusSchema.options, 'resolved', 'closed']);
export type RequestStatus = z.infer<typeof requestStatusSchema>;

export const requestEventKindSchema = z.enum([
  'created',
  'assigned',
  'started',
  'resolved',
  'reopened',
  'closed',
]);
export type RequestEventKind = z.infer<typeof requestEventKindSchema>;

/** A worker's place is implied. For anyone else, a property without a room is a shared area. */
export const newRequestSchema = z.object({
  propertyId: idSchema.optional(),
  roomId: idSchema.nullish(),
  category: faultCategorySchema,
  description: paragraphsField(10, 500),
});
export type NewRequest = z.infer<typeof newRequestSchema>;

/** The parts of a list that still wait for staff, which it counts. */
export const waitingGroupSchema = z.enum(['unresolved', 'overdue', ...jobStatusSchema.options]);
export type WaitingGroup = z.infer<typeof waitingGroupSchema>;

export const jobGroupSchema = z.enum(['overdue', 'mine', 'unassigned', 'started']);
export type JobGroup = z.infer<typeof jobGroupSchema>;

export const requestFilterSchema = z.object({
  propertyId: idSchema.optional(),
  roomId: idSchema.optional(),
  jobId: idSchema.optional(),
  category: faultCategorySchema.optional(),
  status: z.enum([...waitingGroupSchema.options, 'resolved', 'closed']).optional(),
});
export type RequestFilter = z.infer<typeof requestFilterSchema>;

export const jobFilterSchema = requestFilterSchema
  .pick({ propertyId: true, category: true })
  .extend({ only: jobGroupSchema.optional() });
export type JobFilter = z.infer<typeof jobFilterSchema>;

/** Owners get null in the place of every person and text. */
export const requestRowSchema = z.object({
  id: idSchema,
  propertyId: idSchema,
  propertyName: z.string(),
  roomId: idSchema.nullable(),
  roomLabel: z.string().nullable(),
  category: faultCategorySchema,
  description: z.string().nullable(),
  status: requestStatusSchema,
  createdAt: instantSchema,
  dueAt: instantSchema,
  resolvedAt: instantSchema.nullable(),
  overdue: z.boolean(),
});
export type RequestRow = z.infer<typeof requestRowSchema>;

export const requestDetailSchema = requestRowSchema.extend({
  reporterName: z.string().nullable(),
  staffName: z.string().nullable(),
  resolutionNote: z.string().nullable(),
  canReopen: z.boolean(),
  /** For staff, while the request is unresolved. */
  job: z.object({ id: idSchema, requestCount: z.number() }).nullable(),
  photos: z.array(z.object({ id: idSchema })),
  timeline: z.array(
    z.object({
      kind: requestEventKindSchema,
      at: instantSchema,
      staffName: z.string().nullable(),
      note: z.string().nullable(),
    }),
  ),
});
export type RequestDetail = z.infer<typeof requestDetailSchema>;

/** The unresolved requests about one fault. `requestId` and `description` are the earliest's. */
export const jobSchema = requestRowSchema
  .pick({ id: true, propertyName: true, roomLabel: true, category: true, dueAt: true })
  .extend({
    status: jobStatusSchema,
    overdue: z.boolean(),
    requestId: idSchema,
    requestCount: z.number(),
    description: z.string(),
    staffName: z.string().nullable(),
  });
export type Job = z.infer<typeof jobSchema>;

export const jobsOutcomeSchema = z.object({
  done: z.array(idSchema),
  skipped: z.array(z.object({ jobId: idSchema, reason: z.literal('jobAlreadyResolved') })),
});
export type JobsOutcome = z.infer<typeof jobsOutcomeSchema>;

export const faultPlaceSchema = z.object({ id: idSchema, name: z.string() });
export type FaultPlace = z.infer<typeof faultPlaceSchema>;

export const faultRoomSchema = z.object({ id: idSchema, label: z.string() });
export type FaultRoom = z.infer<typeof faultRoomSchema>;

/** All that anyone is told of other people's requests. */
export const reportedFaultSchema = z.object({
  category: faultCategorySchema,
  status: jobStatusSchema,
});
export type ReportedFault = z.infer<typeof reportedFaultSchema>;

const repeatFaultSchema = z.object({
  roomId: idSchema,
  roomLabel: z.string(),
  category: faultCategorySchema,
  times: z.number(),
});
export type RepeatFault = z.infer<typeof repeatFaultSchema>;

export const faultFiguresSchema = faultPlaceSchema.extend({
  open: z.number(),
  overdue: z.number(),
  /** Of the recent requests that are resolved or past due; null when there are none. */
  fixedInTimePercent: z.number().nullable(),
  /** The most repeated few, of `repeatCount`. */
  repeatFaults: z.array(repeatFaultSchema),
  repeatCount: z.number(),
});
export type FaultFigures = z.infer<typeof faultFiguresSchema>;
