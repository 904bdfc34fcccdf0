import { z } from 'zod';
import {
  citySchema,
  dayField,
  daySchema,
  genderSchema,
  idSchema,
  instantSchema,
  lineField,
  MAX_SELECTION,
  wholeNumberField,
} from '../common';
import { priceSchema } from '../properties';
import { MAX_TERMS } from './terms';

export const contractStatusSchema = z.enum([
  'requested',
  'active',
  'ending',
  'ended',
  'rejected',
  'cancelled',
]);
export type ContractStatus = z.infer<typeof contractStatusSchema>;

/** The `rejectReason` of a request that no person rejected. Any other reason is staff's words. */
export const AUTOMATIC_REJECTIONS = ['expired', 'licenceExpired'] as const;
export type AutomaticRejection = (typeof AUTOMATIC_REJECTIONS)[number];

export const bedCountField = wholeNumberField(1, MAX_SELECTION);

export const renewalFormSchema = z.object({
  terms: wholeNumberField(1, MAX_TERMS),
  /** The monthly total that was on screen. If the true one differs, nothing is agreed. */
  shownTotalHalalas: z.int().optional(),
});

export const bookingFormSchema = renewalFormSchema.extend({
  propertyId: idSchema,
  bedCount: bedCountField,
  startDate: dayField,
});

export const rejectionFormSchema = z.object({ reason: lineField(3, 300) });

export const contractRowSchema = z.object({
  id: idSchema,
  status: contractStatusSchema,
  companyId: idSchema,
  companyName: z.string(),
  propertyId: idSchema,
  propertyName: z.string(),
  city: citySchema,
  genderDesignation: genderSchema,
  bedCount: z.int(),
  startDate: daySchema,
  endDate: daySchema,
  cancelEffective: daySchema.nullable(),
  /** The cancellation's day if there is one, otherwise the end date. */
  lastDay: daySchema,
  hasStarted: z.boolean(),
  /** Of today's period; before the start, of the first; after the end, of the last. */
  monthlyTotalHalalas: z.int(),
  requestedAt: instantSchema,
  /** When a request lapses unless staff answer it. Null in every other status. */
  holdEndsAt: instantSchema.nullable(),
  rejectReason: z.string().nullable(),
});
export type ContractRow = z.infer<typeof contractRowSchema>;

export const contractPeriodSchema = priceSchema.extend({
  startDate: daySchema,
  endDate: daySchema,
  terms: z.int(),
  /** The beds that the contract has in this period: today for the running one. */
  bedCount: z.int(),
  monthlyTotalHalalas: z.int(),
});
export type ContractPeriod = z.infer<typeof contractPeriodSchema>;

const contractEventSchema = z.object({
  id: idSchema,
  kind: z.string(),
  /** What happened, worded in the caller's language. */
  text: z.string(),
  at: instantSchema,
  /** Null when time did it, or when the person's account is gone. */
  actorName: z.string().nullable(),
});

export const contractActionSchema = z.enum([
  'approve',
  'reject',
  'withdraw',
  'cancel',
  'undoCancel',
  'renew',
  'giveBack',
  'undoGiveBack',
]);
export type ContractAction = z.infer<typeof contractActionSchema>;

export const contractDetailSchema = contractRowSchema.extend({
  /** Workers who have a bed in it now. */
  assignedWorkers: z.int(),
  /** Beds that are being given back, and how much less is paid each month without them. */
  leavingBeds: z.int(),
  savingHalalas: z.int(),
  /** The same beds by their last day, which differs if a renewal came between two give-backs. */
  departures: z.array(z.object({ beds: z.int(), leavesOn: daySchema })),
  /** Up to the last day: a cancellation cuts them short. */
  periods: z.array(contractPeriodSchema),
  /** Newest first. */
  history: z.array(contractEventSchema),
  /** What the caller may do with it now. */
  actions: z.array(contractActionSchema),
  /** The last day if it were cancelled today. Null unless it can be. */
  cancelWouldEndOn: daySchema.nullable(),
  /** Null unless it can be renewed. The new end is `endDateOf(startDate, termsSoFar + terms)`. */
  renewal: priceSchema
    .extend({
      startDate: daySchema,
      termsSoFar: z.int(),
      bedCount: z.int(),
      monthlyTotalHalalas: z.int(),
    })
    .nullable(),
});
export type ContractDetail = z.infer<typeof contractDetailSchema>;

export const giveBackEffectSchema = z.object({
  bedCount: z.int(),
  /** Workers in those beds, who lose them after the last day. */
  workerCount: z.int(),
  /** How much less is paid each month afterwards. */
  savingHalalas: z.int(),
  /** The beds' last day; the latest, where their contracts differ. */
  lastDay: daySchema,
  /** Contracts left with no bed, which are cancelled instead. */
  cancelledContracts: z.int(),
});
export type GiveBackEffect = z.infer<typeof giveBackEffectSchema>;
