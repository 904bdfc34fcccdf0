import { describe, expect, it } from 'vitest';
import { chooseBeds, endDateOf, noticeEndsOn } from '.';

describe('end dates', () => {
  it.each([
    ['2027-07-01', 1, '2027-07-31'],
    ['2027-03-03', 2, '2027-05-02'],
    ['2027-01-28', 1, '2027-02-27'],
    ['2027-01-29', 1, '2027-02-28'],
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-01-31', 1, '2028-02-29'],
    ['2027-07-15', 12, '2028-07-14'],
  ])('%s plus %i terms ends on %s', (start, terms, end) => {
    expect(endDateOf(start, terms)).toBe(end);
  });

  it('ends a notice with the month, or with the contract if that is sooner', () => {
    expect(noticeEndsOn('2027-04-15', '2027-06-02')).toBe('2027-04-30');
    expect(noticeEndsOn('2027-05-01', '2027-05-02')).toBe('2027-05-02');
  });
});

describe('choosing beds', () => {
  const rooms = ['aa', 'bbbb', 'cccccc', 'dddddddd', 'eeee', 'ffffffff'].map((room) => [...room]);

  it.each([
    ['the tightest room that fits', 6, 'cccccc'],
    ['the first label among equals', 3, 'bbb'],
    ['the largest room, then the tightest for the rest', 10, 'ddddddddaa'],
    ['the largest rooms in turn', 19, 'ddddddddffffffffbbb'],
    ['every bed when there are too few', 40, 'ddddddddffffffffccccccbbbbeeeeaa'],
  ])('takes %s', (_, count, beds) => {
    expect(chooseBeds(rooms, count).join('')).toBe(beds);
  });
});
