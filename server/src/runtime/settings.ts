import { z } from 'zod';
import { DEFAULT_MESSAGES_PER_DAY } from '../platform/senders/dailyCap';

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function urlLike(protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> {
  return z.url({ protocol, error: `Must be like ${example}` }).optional();
}

const settingsSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('Must be a number').int().min(0).max(65_535).default(4000),
    DATA_DIR: z.string().default('.data'),
    DATABASE_URL: urlLike(/^postgres(ql)?$/, 'postgres://user:password@host/database'),
    SMTP_URL: urlLike(/^smtps?$/, 'smtps://user:password@host'),
    MAIL_FROM: z.string().optional(),
    SMS_WEBHOOK_URL: urlLike(/^https?$/, 'https://host/path'),
    SMS_WEBHOOK_TOKEN: z.string().optional(),
    MESSAGES_PER_DAY: z.coerce
      .number('Must be a number')
      .int()
      .min(1)
      .default(DEFAULT_MESSAGES_PER_DAY),
    TRUST_PROXY: z
      .string()
      .refine(
        (list) => list.split(',').every((proxy) => proxySchema.safeParse(proxy.trim()).success),
        'Must be addresses or ranges, like 127.0.0.1,10.0.0.0/8',
      )
      .optional(),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    error: 'Required with SMTP_URL',
    path: ['MAIL_FROM'],
  });

export const SETTING_NAMES = Object.keys(settingsSchema.shape);

export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as not set. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join()}: ${message}`);
  throw new Error(['Check the settings.', ...problems].join('\n'));
}
