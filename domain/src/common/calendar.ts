import { addDays as addLocalDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from './language';

/** A Riyadh calendar day, `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;
/** A moment as `Date.toISOString` writes it. Instants compare as strings. */
export type Instant = string;

const MINUTE_MS = 60_000;
const RIYADH_OFFSET_MINUTES = 180;
const dateLocales = { ar, en: enGB };

export function addMinutes(instant: Instant, minutes: number): Instant {
  return new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();
}

export function addHours(instant: Instant, hours: number): Instant {
  return addMinutes(instant, hours * 60);
}

export function minutesBetween(from: Instant, to: Instant): number {
  return (Date.parse(to) - Date.parse(from)) / MINUTE_MS;
}

export function dayOf(instant: Instant): Day {
  return addMinutes(instant, RIYADH_OFFSET_MINUTES).slice(0, 10);
}

/** The Riyadh wall clock, `HH:mm`. */
export function timeOf(instant: Instant): string {
  return addMinutes(instant, RIYADH_OFFSET_MINUTES).slice(11, 16);
}

export function startOfDay(day: Day): Instant {
  return addMinutes(`${day}T00:00:00Z`, -RIYADH_OFFSET_MINUTES);
}

/** The midnight after a day: when something whose last day it is comes to an end. */
export function midnightAfter(day: Day): Instant {
  return addHours(startOfDay(day), 24);
}

/** For date-fns and date pickers, which work in the device's zone. */
export function toLocalDate(day: Day): Date {
  return parseISO(day);
}

export function fromLocalDate(date: Date): Day {
  return format(date, 'yyyy-MM-dd');
}

export function addDays(day: Day, days: number): Day {
  return fromLocalDate(addLocalDays(toLocalDate(day), days));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from));
}

export function lastDayOfMonth(day: Day): Day {
  return fromLocalDate(endOfMonth(toLocalDate(day)));
}

/** Gregorian with Latin digits in both languages, whatever the device's zone and calendar. */
export function formatDay(day: Day, language: Language, pattern = 'd MMM yyyy'): string {
  const spelled = language === 'ar' ? pattern.replace(/M{3,}/, 'MMMM') : pattern;
  return format(toLocalDate(day), spelled, { locale: dateLocales[language] });
}

export function formatInstant(instant: Instant, language: Language): string {
  const comma = language === 'ar' ? '،' : ',';
  return `${formatDay(dayOf(instant), language, 'd MMM')}${comma} ${timeOf(instant)}`;
}
