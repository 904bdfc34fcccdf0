import { z } from 'zod';
import { personNameField } from '../accounts';
import { genderSchema, idNumberField, lineField, orBlank, phoneField } from '../common';
import { messageCode } from '../messages';
import { NATIONALITIES } from './nationalities';

/** What a wrong encoding leaves of a name: `???`, `�`, `Ø§Ù„`, or Arabic inside a Latin word. */
const GARBLED = /\?|\ufffd|[ÃØÙ][\u0080-\u00bf\u2010-\u2030]|[a-z][\u0621-\u0652]|[طظ][§±¹¯³]/i;

export const workerNameField = personNameField
  .refine((name) => !GARBLED.test(name), messageCode('nameGarbled'))
  .regex(/\p{L}/u, messageCode('nameWithoutLetters'));

export const nationalityField = z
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
