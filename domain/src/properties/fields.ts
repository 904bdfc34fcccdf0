import { z } from 'zod';
import {
  citySchema,
  dayField,
  genderSchema,
  HALALAS_PER_RIYAL,
  latinDigits,
  lineField,
  orBlank,
  paragraphsField,
  tidyLine,
  wholeNumberField,
} from '../common';
import { messageCode } from '../messages';

export const MAX_PROPERTY_ROOMS = 2000;
export const MAX_PROPERTY_PHOTOS = 10;
export const MAX_PHOTO_MEGAPIXELS = 50;
export const MAX_FEES = 10;
const MAX_RIYALS = 100_000;

export const amenitySchema = z.enum([
  'ac',
  'wifi',
  'kitchen',
  'meals',
  'laundry',
  'cleaning',
  'security',
  'parking',
  'prayerRoom',
  'clinic',
  'recreation',
]);
export type Amenity = z.infer<typeof amenitySchema>;

function readDecimal(typed: number | string): string {
  return latinDigits(tidyLine(String(typed))).replace('٫', '.');
}

function degreesField(min: number, max: number): z.ZodType<number, number | string> {
  const outside = messageCode('pinOutsideKingdom');
  return z
    .union([z.number(), z.string().min(1)])
    .transform((typed) => Number(readDecimal(typed)))
    .pipe(z.number(outside).min(min, outside).max(max, outside));
}

export const pinSchema = z.object({ lat: degreesField(16, 33), lon: degreesField(34, 56) });
export type Pin = z.output<typeof pinSchema>;

export const licenceFormSchema = z.object({
  licenceNo: lineField(3, 40).overwrite(latinDigits),
  licenceExpiry: dayField,
});

export const roomGroupSchema = z.object({
  firstLabel: lineField(1, 20).overwrite(latinDigits),
  roomCount: wholeNumberField(1, MAX_PROPERTY_ROOMS),
  bedsPerRoom: wholeNumberField(1, 12),
});

export const propertyFormSchema = z.object({
  name: lineField(2, 80),
  city: citySchema,
  district: lineField(2, 60),
  address: lineField(5, 200),
  ...pinSchema.shape,
  genderDesignation: genderSchema,
  amenities: z
    .array(amenitySchema)
    .max(amenitySchema.options.length)
    .overwrite((amenities) => [...new Set(amenities)]),
  ...licenceFormSchema.shape,
  roomGroups: z.array(roomGroupSchema).min(1).max(100),
});
export type PropertyFields = z.output<typeof propertyFormSchema>;

export const halalasField = wholeNumberField(1, MAX_RIYALS * HALALAS_PER_RIYAL);

/** Riyals as typed, read as halalas. A comma only groups thousands, so `12,5` is refused. */
export const riyalsField = z
  .string()
  .overwrite(readDecimal)
  .regex(/^(\d+|\d{1,3}([,٬]\d{3})+)(\.\d{1,2})?$/, messageCode('amountInvalid'))
  .transform((text) => Number(text.replace(/[,٬]/g, '')))
  .pipe(z.number().min(0.01).max(MAX_RIYALS))
  .transform((riyals) => Math.round(riyals * HALALAS_PER_RIYAL));

export const feeNameField = lineField(2, 60);

export const newPriceSchema = z.object({
  effectiveFrom: dayField,
  bedRateHalalas: halalasField,
  fees: z.array(z.object({ name: feeNameField, amountHalalas: halalasField })).max(MAX_FEES),
});

export const unitFilterSchema = z.object({
  city: citySchema.optional(),
  beds: wholeNumberField(1, 100_000).optional(),
  gender: genderSchema.optional(),
  maxPriceHalalas: halalasField.optional(),
});
export type UnitFilter = z.output<typeof unitFilterSchema>;

export const propertyRejectionSchema = z.object({ reason: paragraphsField(5, 500) });

export const ratingFormSchema = z.object({
  stars: wholeNumberField(1, 5),
  comment: orBlank(paragraphsField(1, 300)),
});
