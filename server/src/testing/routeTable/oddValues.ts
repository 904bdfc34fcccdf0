import { MARKUP } from './landlord';

/** Most are long enough for any text field, so that they reach the SQL if the schema lets them. */
export const ODD_TEXTS = [
  'Null \0 in the middle',
  'Half a pair \ud83d of surrogates',
  '\u202eOverridden \u2066and unclosed',
  MARKUP,
  '@SUM(A1)\t+cmd|" /C calc"!A0',
  'Patterns 100% _ \\ ( [ * $1 $& \\u0000 \\',
  '{{code}} {{name}} ${id} "{a,b}" NULL',
  'Lines\r\nSet-Cookie: a=b\u2028and\u0085more',
  '\u{1f477}\u{1f3fd} \u{10ffff} \ufdfa İ ẞ e\u0301\u0301',
  '\u0640\u0640\u064b\u064b\u0301',
  // Its search form is eighteen times as long.
  '\ufdfa'.repeat(100),
  '\u200b \u200f',
  '9'.repeat(20),
  '',
  'x'.repeat(5000),
  '__proto__',
];

const ODD_TIMES = [
  '2027-02-30',
  '0000-01-01',
  '2000-01-01',
  '2199-12-31',
  '9999-12-31',
  '٢٠٢٧-٠٧-٠١',
  '2027-07-01T24:00:00Z',
  '2027-06-30T12:00:00.123456789+23:59',
  '0000-01-01T00:00:00.000Z',
  '2199-12-31T23:59:59Z',
];

const ODD_NUMBERS = [0, -1, 1.5, 12, 2000, 10_000, 1e7, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
const ODD_IDS = ['0', '-1', '1e3', '2147483648', '999999999999999999', '9223372036854775808'];
const ODD_SHAPES: unknown[] = [undefined, null, true, false, [], [null], [[]], {}, { toString: 1 }];

export const ODD_VALUES: unknown[] = [
  ...ODD_TEXTS,
  ...ODD_TIMES,
  ...ODD_NUMBERS,
  ...ODD_IDS,
  ...ODD_SHAPES,
];

/** Each copy of `value` that has one part, at any depth, replaced by an odd one. */
export function oddVariants(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return ODD_VALUES;
  const withPart = (key: string, part: unknown): object =>
    Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: part });
  const inner = Object.entries(value).flatMap(([key, part]) =>
    oddVariants(part).map((odd) => withPart(key, odd)),
  );
  const doubled = Array.isArray(value) ? [[...value, ...value]] : [];
  return [...ODD_VALUES, ...doubled, ...inner];
}

const FORM = 'multipart/form-data; boundary=b';
const FILE_PART = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nx\r\n';

/** Bodies that no route can read, with their content types. */
export const BROKEN_BODIES: [string, string][] = [
  ['application/json', '{"a":'],
  ['application/json', '"text"'],
  ['application/json', '{"__proto__":{"isLead":true}}'],
  ['application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['text/plain', '{}'],
  ['application/x-www-form-urlencoded', 'dryRun=true'],
  [';', '{}'],
  ['multipart/form-data', FILE_PART],
  [FORM, FILE_PART],
  [FORM, `${FILE_PART}${FILE_PART}--b--`],
  [FORM, '--b\r\nno headers\r\n--b--'],
];

export const ODD_HEADERS = ['*', ';q=,', 'ÿ\tþ', '../../x', '__proto__', 'k'.repeat(8000)];
