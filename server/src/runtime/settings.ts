import { z } from 'zod';
import { DEFAULT_MESSAGES_PER_DAY } from '../platform/senders/dailyCap';

const settingsSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    DATA_DIR: z.string().default('.data'),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().optional(),
    SMS_WEBHOOK_URL: z.url({ protocol: /^https?$/ }).optional(),
    SMS_WEBHOOK_TOKEN: z.string().optional(),
    MESSAGES_PER_DAY: z.coerce.number().int().min(1).default(DEFAULT_MESSAGES_PER_DAY),
    TRUST_PROXY: z.string().optional(),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    error: 'Required with SMTP_URL',
    path: ['MAIL_FROM'],
  });

export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as not set. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (!result.success) throw new Error(`Check the settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
