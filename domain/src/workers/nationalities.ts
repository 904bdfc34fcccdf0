import arabic from 'i18n-iso-countries/langs/ar.json' with { type: 'json' };
import english from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import type { Language } from '../common';

/** Where the standard's first name is a formal or an outdated one. */
const everydayNames: Record<Language, Record<string, string>> = {
  en: {
    CG: 'Congo-Brazzaville',
    CN: 'China',
    GM: 'Gambia',
    IR: 'Iran',
    LA: 'Laos',
    MD: 'Moldova',
    MK: 'North Macedonia',
    PS: 'Palestine',
    RU: 'Russia',
    SY: 'Syria',
    TW: 'Taiwan',
    TZ: 'Tanzania',
    US: 'United States',
  },
  ar: { MM: 'ميانمار', TZ: 'تنزانيا' },
};

const standardNames: Record<Language, Record<string, string | string[]>> = {
  ar: arabic.countries,
  en: english.countries,
};

/** Where most of the Kingdom's workforce comes from; a picker offers these first. */
const MOST_COMMON = 'BD IN PK EG YE SD PH NP LK ID ET KE UG SA'.split(' ');

/** Every ISO two-letter code, the most common first. */
export const NATIONALITIES: readonly string[] = [
  ...new Set([...MOST_COMMON, ...Object.keys(english.countries)]),
];

/** Every name that a country has in one language, its everyday name first. */
export function countryNames(code: string, language: Language): string[] {
  return [everydayNames[language][code] ?? [], standardNames[language][code] ?? []].flat();
}

export function nationalityName(code: string, language: Language): string {
  return countryNames(code, language)[0] ?? code;
}
