import { afterEach, expect, it, vi } from 'vitest';
import {
  addDays,
  checkInput,
  dayField,
  dayOf,
  formatDay,
  formatMoney,
  inLabelOrder,
  lineField,
  percentOf,
  phoneField,
  searchForm,
  wholeNumberField,
} from '.';

afterEach(() => vi.unstubAllEnvs());

it.each([
  '0521234567',
  '521234567',
  '966521234567',
  '00966 52 123 4567',
  '+966 (0)52-123-4567',
  '٠٥٢١٢٣٤٥٦٧',
  '\u202a۰۵۲۱۲۳۴۵۶۷\u202c',
])('reads the phone number %s', (typed) => expect(phoneField.parse(typed)).toBe('+966521234567'));

it.each([
  ['١٢٣', 123],
  ['۱۲۳', 123],
  ['6,500', 6500],
  ['6,5', undefined],
  ['1.5', undefined],
  ['', undefined],
])('reads the count "%s" as %s', (typed, count) =>
  expect(wholeNumberField(1, 10_000).safeParse(typed).data).toBe(count),
);

it('searches without case, diacritics or spelling variants', () => {
  expect(searchForm('أَحْمَد إبراهيم مصطفى فاطمة JOSÉ')).toBe('احمد ابراهيم مصطفي فاطمه jose');
});

it('sorts labels by their numbers, whatever the case or digits', () => {
  const labels = ['Crew 10', 'crew 9', 'Crew ٢', 'Base'];
  expect(inLabelOrder(labels, (label) => label)).toEqual(['Base', 'Crew ٢', 'crew 9', 'Crew 10']);
});

it.each(['America/Los_Angeles', 'Asia/Dhaka'])('keeps Riyadh days on a device in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  expect(dayOf('2027-04-30T20:59:59.000Z')).toBe('2027-04-30');
  expect(dayOf('2027-04-30T21:00:00.000Z')).toBe('2027-05-01');
  expect(addDays('2027-03-13', 2)).toBe('2027-03-15');
  expect(formatDay('2027-04-30', 'en')).toBe('30 Apr 2027');
  expect(formatDay('2027-04-30', 'ar')).toBe('30 أبريل 2027');
});

it('writes money with two decimals and rounds percentages half up', () => {
  expect(formatMoney(32_499_350, 'en')).toBe('324,993.50\u00a0SAR');
  expect([percentOf(1, 8), percentOf(583, 650), percentOf(0, 0)]).toEqual([13, 90, 0]);
});

it('names the cause of refused input', () => {
  expect(checkInput(dayField, '2027-02-30', 'en').fields).toEqual({ '': 'Enter a real date.' });
  expect(checkInput(lineField(2, 9), 'a\0b', 'en').fields!['']).toContain('control characters');
  expect(checkInput(lineField(2, 9), 'a', 'ar').fields!['']).toBe('أدخل حرفين على الأقل.');
});
