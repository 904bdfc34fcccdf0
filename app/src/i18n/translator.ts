import { valueFormats, type Language } from '@housing/domain';
import { createInstance } from 'i18next';
import { catalogues } from './catalogues';

type Catalogues = typeof catalogues;
type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

export type TextKey = {
  [
    Subject in keyof Catalogues
  ]: `${Subject}.${WithoutPlural<keyof Catalogues[Subject]['en']> & string}`;
}[keyof Catalogues];

export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Free of React Native, so that browser tests read the same texts as the app. */
export function createTranslator(language: Language): Translate {
  const translation = Object.fromEntries(
    Object.entries(catalogues).map(([subject, texts]) => [subject, texts[language]]),
  );
  const i18n = createInstance();
  void i18n.init({
    resources: { [language]: { translation } },
    lng: language,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  for (const [name, write] of Object.entries(valueFormats)) {
    i18n.services.formatter?.add(name, (value) => write(value as never, language));
  }
  // Every row of a list asks for the same few labels.
  const labels: Partial<Record<TextKey, string>> = {};
  return (key, values) => {
    if (!values) return (labels[key] ??= i18n.t(key));
    const { count } = values;
    if (typeof count !== 'number') return i18n.t(key, { replace: values });
    return i18n.t(key, { count, replace: { ...values, count: formatNumber(count) } });
  };
}
