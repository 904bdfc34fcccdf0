import { z } from 'zod';
import { citySchema, daySchema, genderSchema, idSchema } from '../common';
import { amenitySchema } from './fields';

/** One bed for one month. */
export const priceSchema = z.object({
  bedRateHalalas: z.int(),
  fees: z.array(z.object({ name: z.string(), amountHalalas: z.int() })),
  perBedHalalas: z.int(),
});
export type Price = z.infer<typeof priceSchema>;

const datedPriceSchema = priceSchema.extend({ effectiveFrom: daySchema });

export const propertyStatusSchema = z.enum(['draft', 'review', 'live', 'rejected', 'suspended']);
export type PropertyStatus = z.infer<typeof propertyStatusSchema>;

const summary = {
  id: idSchema,
  name: z.string(),
  city: citySchema,
  district: z.string(),
  genderDesignation: genderSchema,
  bedCount: z.int(),
  freeBeds: z.int(),
  licenceExpiry: daySchema,
};

const ratingSummarySchema = z.object({ average: z.number().nullable(), count: z.int() });

export const unitRowSchema = z.object({
  ...summary,
  perBedHalalas: z.int(),
  coverPhotoId: idSchema.nullable(),
  rating: ratingSummarySchema,
});
export type UnitRow = z.infer<typeof unitRowSchema>;

const descriptionSchema = z.object({
  ...summary,
  status: propertyStatusSchema,
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  licenceNo: z.string(),
  amenities: z.array(amenitySchema),
  photoIds: z.array(idSchema),
  roomSizes: z.array(z.object({ bedsPerRoom: z.int(), roomCount: z.int(), freeBeds: z.int() })),
  /** Prices that take effect after today, soonest first. */
  comingPrices: z.array(datedPriceSchema),
  rating: ratingSummarySchema,
});
export type PropertyDescription = z.infer<typeof descriptionSchema>;

export const unitSchema = descriptionSchema.extend({ price: priceSchema });
export type Unit = z.infer<typeof unitSchema>;

export const propertyRowSchema = z.object({
  ...summary,
  status: propertyStatusSchema,
  bookedBeds: z.int(),
  occupiedBeds: z.int(),
  openRequests: z.int(),
  /** A renewed licence that waits for staff. */
  renewalNo: z.string().nullable(),
  renewalExpiry: daySchema.nullable(),
});
export type PropertyRow = z.infer<typeof propertyRowSchema>;

export const propertySchema = descriptionSchema.extend({
  ...propertyRowSchema.shape,
  price: priceSchema.nullable(),
  rejectReason: z.string().nullable(),
  roomGroups: z.array(
    z.object({ firstLabel: z.string(), roomCount: z.int(), bedsPerRoom: z.int() }),
  ),
});
export type Property = z.infer<typeof propertySchema>;

export const ratingSchema = z.object({
  id: idSchema,
  month: z.string(),
  stars: z.int(),
  comment: z.string().nullable(),
});
export type Rating = z.infer<typeof ratingSchema>;

export const ownRatingSchema = z.object({
  propertyName: z.string(),
  /** What the worker gave this month, if they have. */
  given: ratingSchema.nullable(),
  nextMonthStarts: daySchema,
});
export type OwnRating = z.infer<typeof ownRatingSchema>;
