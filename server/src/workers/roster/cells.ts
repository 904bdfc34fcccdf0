import {
  type Gender,
  genderSchema,
  idNumberField,
  latinDigits,
  phoneField,
  searchForm,
  tidyLine,
} from '@housing/domain';

const NOTHING =
  /^([-–—_.\s]*|0|#?n\/?a|n\.a\.?|null|nil|none|nan|unknown|not available|#[a-z/0]+[!?]|لا يوجد|لايوجد|بدون|غير (متوفر|محدد|معروف))$/i;
const SCIENTIFIC = /^(\d)(?:[.,٫](\d+))?e\+?(\d+)$/i;

const GENDER_WORDS: Record<Gender, string[]> = {
  male: ['m', 'male', 'man', 'men', 'ذ', 'ذكر', 'ذكور', 'رجل'],
  female: ['f', 'female', 'woman', 'women', 'ا', 'انثي', 'اناث', 'امراه'],
};

/** A cell's text, or '' where it holds only a mark for "nothing here". */
export function cellText(cell: string): string {
  // Excel keeps a cell as text when it is written ="0501234567".
  const text = tidyLine(cell).replace(/^=?" ?(.*?) ?"$/, '$1');
  return NOTHING.test(text) ? '' : text;
}

/** The words of a heading or a label, in the form in which they are compared. */
export function wordsOf(text: string): string[] {
  return searchForm(text).match(/\p{L}+/gu) ?? [];
}

/** Undoes what spreadsheets do to long numbers, as far as no digit was lost. */
export function numberText(cell: string): string {
  if (/^\+?\d+$/.test(cell)) return cell;
  const text = latinDigits(cell)
    .normalize('NFKC')
    .replace(/^['‘’`]/, '');
  const [, first, rest = '', exponent] = SCIENTIFIC.exec(text) ?? [];
  if (exponent) {
    const isExact = rest.length >= Number(exponent) && !Number(rest.slice(Number(exponent)));
    return isExact ? `${first}${rest.slice(0, Number(exponent))}` : text;
  }
  const whole = text.replace(/(?<=\d{3})[.,٫]0{1,2}$/, '');
  return /^\d{1,3}([,.٬'’]\d{3})+$/.test(whole) ? whole.replace(/\D/g, '') : whole;
}

export function isShortenedNumber(cell: string): boolean {
  return SCIENTIFIC.test(numberText(cell));
}

export function hasDigits(cell: string): boolean {
  return /\p{Nd}/u.test(cell);
}

export function isIdNumber(cell: string): boolean {
  return cell.length >= 10 && hasDigits(cell) && idNumberField.safeParse(numberText(cell)).success;
}

/** The first number, where a cell lists several. */
export function phoneText(cell: string): string {
  const text = numberText(cell);
  return /^[^/|;,،]{9,}(?=[/|;,،])/.exec(text)?.[0] ?? text;
}

export function isPhone(cell: string): boolean {
  return phoneField.safeParse(phoneText(cell)).success;
}

export function readGender(cell: string): Gender | undefined {
  const words = wordsOf(cell);
  return genderSchema.options.find(
    (gender) => words.length > 0 && words.every((word) => GENDER_WORDS[gender].includes(word)),
  );
}
