const INVISIBLE_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const DIACRITICS_AND_TATWEEL = /[\u0300-\u036f\u0640\u064b-\u065f\u0670]/g;

/** Both the Arabic-Indic and the Persian block keep a digit's value in its last four bits. */
export function latinDigits(text: string): string {
  return text.replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** One line of text, without direction marks or doubled spaces. */
export function tidyLine(text: string): string {
  return text.replace(INVISIBLE_MARKS, '').replace(/\s+/g, ' ').trim();
}

export function tidyParagraphs(text: string): string {
  return text.split(/\r?\n/).map(tidyLine).join('\n').trim();
}

/** A number or code as typed, in Latin digits and without spaces or dashes. */
export function tidyCode(text: string): string {
  return latinDigits(tidyLine(text)).replace(/[ \u2010-\u2015-]/g, '');
}

/** Rewrites the usual spellings of a Saudi mobile number as `+9665…`; leaves others unmatched. */
export function tidyPhone(text: string): string {
  return tidyCode(text)
    .replace(/[().]/g, '')
    .replace(/^(?:(?:\+|00)?966)?0?(5\d{8})$/, '+966$1');
}

/** The form in which text is searched: no case, diacritics or Arabic spelling variants. */
export function searchForm(text: string): string {
  return latinDigits(tidyLine(text))
    .normalize('NFKD')
    .replace(DIACRITICS_AND_TATWEEL, '')
    .replace(/ٱ/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك')
    .toLowerCase();
}

/** The form in which room and bed labels sort: `B-2` before `B-10`. */
export function labelOrder(label: string): string {
  return searchForm(label).replace(/\d+/g, (digits) => digits.padStart(6, '0'));
}

export function inLabelOrder<Item>(items: Iterable<Item>, labelOf: (item: Item) => string): Item[] {
  return Array.from(items, (item) => ({ item, order: labelOrder(labelOf(item)) }))
    .sort((one, other) => Number(one.order > other.order) - Number(one.order < other.order))
    .map(({ item }) => item);
}

/** The form in which a room's label is searched: `b12` finds `B-12`. */
export function searchLabelOf(label: string): string {
  return tidyCode(searchForm(label));
}
