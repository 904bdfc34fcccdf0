import type { Language } from './language';

export const HALALAS_PER_RIYAL = 100;

const amountFormat = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

export function formatAmount(halalas: number): string {
  return amountFormat.format(halalas / HALALAS_PER_RIYAL);
}

export function formatMoney(halalas: number, language: Language): string {
  return `${formatAmount(halalas)}\u00a0${language === 'ar' ? 'ر.س' : 'SAR'}`;
}

/** A share as a whole percentage, half up, and 0 of nothing. */
export function percentOf(part: number, whole: number): number {
  return whole === 0 ? 0 : Math.round((part * 100) / whole);
}
