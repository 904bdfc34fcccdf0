import { z } from 'zod';
import { personNameField } from '../accounts';
import { genderSchema, idNumberField, lineField, orBlank, phoneField } from '../common';
import { messageCode } from '../messages';
import { NATIONALITIES } from './nationalities';

/** What a wrong encoding leaves of a name. */
const GARBLED = [
  /[?\ufffd]/, // ??? ????
  /[ÃØÙ][\u0080-\u00bf\u2010-\u2030]|[طظ][§±¹¯³]/, // Ø§Ù„
  /[a-z][\u0621-\u06d3]|[\u0621-\u06d3][a-zà-ÿ]/i, // Two scripts in one word
  /[a-z][–—‡][a-z]/, // Ni–o
];

export const workerNameField = personNameField
  .refine((name) => !GARBLED.some((sign) => sign.test(name)), messageCode('nameGarbled'))
  .regex(/\p{L}/u, messageCode('nameWithoutLetters'));

const nationalityField = z
  .string()
  .toUpperCase()
  .refine((code) => NATIONALITIES.includes(code), messageCode('nationalityInvalid'));

export const crewField = lineField(1, 60);

export const workerFormSchema = z.object({
  name: workerNameField,
  idNumber: idNumberField,
  nationality: nationalityField,
  gender: genderSchema,
  phone: orBlank(phoneField),
  crew: orBlank(crewField),
});
export type WorkerFields = z.output<typeof workerFormSchema>;
