import { z } from 'zod';
import { messageCode } from '../messages';
import { latinDigits, tidyCode, tidyLine, tidyParagraphs, tidyPhone } from './typedInput';

export const idSchema = z.string().regex(/^[1-9]\d{0,17}$/);
export type Id = z.infer<typeof idSchema>;

export const MAX_SELECTION = 10_000;
/** The records that a bulk call acts on. Repeats count once. */
export const selectionSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_SELECTION)
  .overwrite((ids) => [...new Set(ids)]);

export const genderSchema = z.enum(['male', 'female']);
export type Gender = z.infer<typeof genderSchema>;

export const citySchema = z.enum([
  'riyadh',
  'jeddah',
  'dammam',
  'makkah',
  'madinah',
  'khobar',
  'jubail',
  'yanbu',
  'taif',
  'tabuk',
  'abha',
  'buraydah',
]);
export type City = z.infer<typeof citySchema>;

export const daySchema = z.iso.date();
export const instantSchema = z.iso.datetime();

const PLAUSIBLE_YEAR = /^2[01]\d\d-/;
const dateInvalid = { error: messageCode('dateInvalid'), abort: true };

export const dayField = z
  .string()
  .overwrite((text) => latinDigits(tidyLine(text)))
  .regex(PLAUSIBLE_YEAR, dateInvalid)
  .check(z.iso.date(dateInvalid));

export const instantField = z.iso
  .datetime({ offset: true, ...dateInvalid })
  .regex(PLAUSIBLE_YEAR, dateInvalid)
  .overwrite((text) => new Date(text).toISOString());

/** Control characters and halves of surrogate pairs, which neither PostgreSQL nor PDFs hold. */
const UNPRINTABLE = /[\0-\x08\x0e-\x1f\x7f\ud800-\udfff\ufffe\uffff]/u;

function textField(tidy: (text: string) => string, min: number, max: number): z.ZodString {
  return z
    .string()
    .overwrite(tidy)
    .refine((text) => !UNPRINTABLE.test(text), messageCode('textUnprintable'))
    .min(min)
    .max(max);
}

export function lineField(min: number, max: number): z.ZodString {
  return textField(tidyLine, min, max);
}

export function paragraphsField(min: number, max: number): z.ZodString {
  return textField(tidyParagraphs, min, max);
}

/** Makes a text field optional: left out, null and blank all read as null. */
export function orBlank<Output>(
  field: z.ZodType<Output, string>,
): z.ZodType<Output | null, string | null | undefined> {
  return z
    .string()
    .nullish()
    .transform((text) => (text && tidyLine(text) ? text : null))
    .pipe(field.nullable());
}

function readWholeNumber(typed: number | string): number {
  if (typeof typed === 'number') return typed;
  const digits = latinDigits(tidyLine(typed));
  return /^-?(\d+|\d{1,3}([,٬]\d{3})+)$/.test(digits) ? Number(digits.replace(/[,٬]/g, '')) : NaN;
}

/** A whole number, sent as a number or as typed in any digit script. */
export function wholeNumberField(min: number, max: number): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string()])
    .transform(readWholeNumber)
    .pipe(z.int(messageCode('wholeNumberInvalid')).pipe(z.number().min(min).max(max)))
    .meta({ minimum: min, maximum: max });
}

/** A yes or no in JSON, a query string or a multipart form. */
export const flagField = z.union([z.boolean(), z.stringbool()]);

export const phoneField = z
  .string()
  .overwrite(tidyPhone)
  .regex(/^\+9665\d{8}$/, messageCode('phoneInvalid'));

export const emailField = z
  .string()
  .overwrite((text) => tidyLine(text).toLowerCase())
  .max(254)
  .check(z.email(messageCode('emailInvalid')));

export const crNumberField = z
  .string()
  .overwrite(tidyCode)
  .regex(/^\d{10}$/, messageCode('crNumberInvalid'));

export const idNumberField = z
  .string()
  .overwrite(tidyCode)
  .regex(/^[12]\d{9}$/, messageCode('idNumberInvalid'));
