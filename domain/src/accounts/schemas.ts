import { z } from 'zod';
import {
  citySchema,
  crNumberField,
  emailField,
  idSchema,
  languageSchema,
  lineField,
  phoneField,
  tidyCode,
} from '../common';
import { messageCode } from '../messages';

export const CODE_LENGTH = 6;
export const CODE_RESEND_SECONDS = 30;

export const userSchema = z.object({
  id: idSchema,
  role: z.enum(['newcomer', 'company', 'worker', 'owner', 'staff']),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  language: languageSchema,
  companyId: idSchema.nullable(),
  companyName: z.string().nullable(),
  isLead: z.boolean(),
  /** Notices also show as notifications on the phone. */
  pushEnabled: z.boolean(),
  /** Important notices also go by SMS or e-mail. */
  messagesEnabled: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const personNameField = lineField(2, 100);

/** Exactly one way to reach a person. */
export const addressSchema = z
  .object({ phone: phoneField.optional(), email: emailField.optional() })
  .refine(({ phone, email }) => (phone === undefined) !== (email === undefined), {
    error: messageCode('addressRequired'),
    path: ['phone'],
  });
export type Address = z.infer<typeof addressSchema>;

export const codeField = z
  .string()
  .overwrite(tidyCode)
  .regex(/^\d{6}$/, messageCode('codeInvalid'));

export const onboardingSchema = z.object({
  name: lineField(2, 120),
  crNumber: crNumberField,
  city: citySchema,
  contactName: personNameField,
});

export const sampleAccountSchema = z.enum([
  'company-small',
  'company-large',
  'company-new',
  'worker',
  'owner',
  'staff',
]);
export type SampleAccount = z.infer<typeof sampleAccountSchema>;

export const colleagueSchema = userSchema.pick({ id: true, name: true, phone: true, email: true });

export const staffMemberSchema = colleagueSchema.extend({
  isLead: z.boolean(),
  disabled: z.boolean(),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;
