// Hermes lacks Intl.PluralRules, without which i18next picks the wrong Arabic forms.
import './pluralRules';
import { formatDay, formatInstant, formatMoney, type Day, type Instant } from '@housing/domain';
import { language } from './language';
import { createTranslator, formatNumber } from './translator';

export { direction, isRightToLeft, language } from './language';
export type { TextKey } from './translator';

export const t = createTranslator(language);

export const format = {
  number: formatNumber,
  money: (halalas: number): string => formatMoney(halalas, language),
  day: (day: Day, pattern?: string): string => formatDay(day, language, pattern),
  instant: (instant: Instant): string => formatInstant(instant, language),
};
