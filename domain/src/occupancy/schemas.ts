import { z } from 'zod';
import {
  addMinutes,
  dayField,
  daySchema,
  flagField,
  idSchema,
  type Instant,
  instantSchema,
  startOfDay,
  tidyCode,
} from '../common';
import { messageCode } from '../messages';

export const MAX_BACKDATING_HOURS = 48;
export const MAX_CHART_DAYS = 366;

export const checkTypeSchema = z.enum(['in', 'out']);
export type CheckType = z.infer<typeof checkTypeSchema>;

export const checkEventSchema = z.object({
  id: idSchema,
  type: checkTypeSchema,
  at: instantSchema,
  workerId: idSchema,
  workerName: z.string(),
  idLastFour: z.string(),
  crew: z.string().nullable(),
  companyName: z.string(),
  propertyId: idSchema,
  propertyName: z.string(),
  /** `desk` when staff recorded it; otherwise what ended the worker's assignment. */
  source: z.enum(['desk', 'contractEnd', 'bedChange']),
});
export type CheckEvent = z.infer<typeof checkEventSchema>;

/** A manager sees only their own company, with or without a property. */
export const occupancyScopeSchema = z.object({ propertyId: idSchema.optional() });
export type OccupancyScope = z.infer<typeof occupancyScopeSchema>;

export const checkEventFilterSchema = occupancyScopeSchema.extend({
  from: dayField.optional(),
  to: dayField.optional(),
  type: checkTypeSchema.optional(),
  /** Only those who were checked out because their beds' contract ended. */
  byContractEnd: flagField.optional(),
});
export type CheckEventFilter = z.infer<typeof checkEventFilterSchema>;

/** The workers who have a bed, by where they are. */
export const presenceSchema = z.object({ in: z.int(), onLeave: z.int(), notArrived: z.int() });
export type Presence = z.infer<typeof presenceSchema>;

/** As things stood at the end of the day. */
export const occupancyDaySchema = z.object({
  day: daySchema,
  occupiedBeds: z.int(),
  bookedBeds: z.int(),
});
export type OccupancyDay = z.infer<typeof occupancyDaySchema>;

/** One company's people in one property. */
export const siteSchema = presenceSchema.extend({
  propertyId: idSchema,
  propertyName: z.string(),
  companyId: idSchema,
  companyName: z.string(),
  /** Of its earliest active contract there. */
  startDate: daySchema,
});
export type Site = z.infer<typeof siteSchema>;

/** When a check happened, as the desk types it: now, or a day and a Riyadh time such as `2330`. */
export const checkTimeSchema = z
  .object({ day: z.union([z.literal('now'), daySchema]), time: z.string() })
  .transform(({ day, time }, context): { at?: Instant } => {
    if (day === 'now') return {};
    const [, hours, minutes] = /^([01]?\d|2[0-3])[:.]?([0-5]\d)$/.exec(tidyCode(time)) ?? [];
    if (minutes) return { at: addMinutes(startOfDay(day), Number(hours) * 60 + Number(minutes)) };
    context.addIssue({ code: 'custom', path: ['time'], message: messageCode('checkTimeInvalid') });
    return z.NEVER;
  });
