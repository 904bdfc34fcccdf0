import { addMonths } from 'date-fns/addMonths';
import {
  addDays,
  daysBetween,
  fromLocalDate,
  lastDayOfMonth,
  toLocalDate,
  type Day,
} from '../common';

export const MAX_TERMS = 12;
export const MAX_DAYS_AHEAD = 90;
export const HOLD_HOURS = 48;
/** Nothing renews by itself, so a warning goes out this many days before a contract's last. */
export const END_WARNING_DAYS = [14, 7, 1] as const;

export function endsSoon(today: Day, lastDay: Day): boolean {
  return daysBetween(today, lastDay) <= END_WARNING_DAYS[0];
}

/**
 * The day before the same day number so many months on, or that month's last day where it lacks
 * the number. A renewal passes the first start and all terms so far, so end dates never drift.
 */
export function endDateOf(startDate: Day, terms: number): Day {
  const later = fromLocalDate(addMonths(toLocalDate(startDate), terms));
  const hasDayNumber = later.slice(-2) === startDate.slice(-2);
  return hasDayNumber ? addDays(later, -1) : later;
}

/** The last day of a contract that is cancelled today, or of a bed that is given back today. */
export function noticeEndsOn(today: Day, endDate: Day): Day {
  const monthEnd = lastDayOfMonth(today);
  return endDate < monthEnd ? endDate : monthEnd;
}

export function monthlyTotalOf(price: { perBedHalalas: number }, bedCount: number): number {
  return price.perBedHalalas * bedCount;
}
