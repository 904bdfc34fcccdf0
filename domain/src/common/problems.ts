import { z } from 'zod';
import { isMessageCode, translate } from '../messages';
import type { Language } from './language';

/** The body of every error reply. `fields` is keyed by dotted path, such as `rooms.3.label`. */
export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

function describeIssue(issue: z.core.$ZodIssue, language: Language): string {
  const isBlank = issue.input === undefined || issue.input === null || issue.input === '';
  if (isBlank && issue.code !== 'custom') return translate(language, 'required');
  if (isMessageCode(issue.message)) return translate(language, issue.message);
  if (issue.code === 'too_small') {
    const limit = Number(issue.minimum);
    if (issue.origin === 'string') return translate(language, 'textTooShort', { count: limit });
    return translate(language, issue.origin === 'array' ? 'tooFew' : 'numberTooSmall', { limit });
  }
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum);
    if (issue.origin === 'string') return translate(language, 'textTooLong', { count: limit });
    return translate(language, issue.origin === 'array' ? 'tooMany' : 'numberTooBig', { limit });
  }
  return translate(language, 'valueInvalid');
}

export type Checked<Value> =
  { value: Value; fields?: undefined } | { value?: undefined; fields: Record<string, string> };

const MAX_FIELD_MESSAGES = 200;

/** Checks input the same way for a form and for the server, with one message per wrong field. */
export function checkInput<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  language: Language,
): Checked<Value> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MAX_FIELD_MESSAGES)) {
    fields[issue.path.join('.')] ??= describeIssue(issue, language);
  }
  return { fields };
}
