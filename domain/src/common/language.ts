import { z } from 'zod';

export const languageSchema = z.enum(['ar', 'en']);
export type Language = z.infer<typeof languageSchema>;

type ArabicPluralForm = 'zero' | 'two' | 'few' | 'many';
type ExtraArabicKey<Key> = Key extends `${infer Stem}_other`
  ? `${Stem}_${ArabicPluralForm}`
  : never;

/** Every English key, plus the four further plural forms that Arabic has. */
export type ArabicFor<English> = Record<keyof English | ExtraArabicKey<keyof English>, string>;

export interface Catalogue<English> {
  en: English;
  ar: ArabicFor<English>;
}

/** Pairs the two languages, so that a missing Arabic key or plural form fails to compile. */
export function catalogue<const English extends Record<string, string>>(
  en: English,
  ar: NoInfer<ArabicFor<English>>,
): Catalogue<English> {
  return { en, ar };
}

/** Keeps a phone number, code or label in its own order inside text of either direction. */
export function isolateCode(code: string): string {
  return `\u2066${code}\u2069`;
}

/** Keeps a name of unknown direction from reordering the text around it. */
export function isolateName(name: string): string {
  return `\u2068${name}\u2069`;
}
