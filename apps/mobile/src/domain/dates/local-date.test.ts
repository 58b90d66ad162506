import fc from 'fast-check';

import { addDays, countDaysBetween, getWeekdayIndex, isLocalDate, listDates } from './local-date';
import { assertProperty, localDateArbitrary } from '../../../test/property-testing';

const DAY_MS = 86_400_000;
const dayCountArbitrary = fc.integer({ min: -4000, max: 4000 });

describe('isLocalDate', () => {
  test('accepts every calendar date', () => {
    assertProperty(localDateArbitrary, (date) => expect(isLocalDate(date)).toBe(true));
  });

  test.each(['2027-02-29', '2100-02-29', '2027-04-31', '2027-13-01', '2027-00-10', '2027-01-00'])(
    'rejects the impossible date %s',
    (input) => expect(isLocalDate(input)).toBe(false),
  );

  test.each([
    [''],
    ['2027-1-2'],
    ['2027-01-12T00:00:00Z'],
    ['2027-01-12\n'],
    [null],
    [['2027-01-12']],
  ])('rejects the malformed input %j', (input) => expect(isLocalDate(input)).toBe(false));
});

describe('addDays', () => {
  test.each([
    ['a leap day', '2028-02-28', '2028-02-29'],
    ['a new year', '2026-12-31', '2027-01-01'],
    ['the 23-hour day in New York', '2027-03-14', '2027-03-15'],
    ['the 25-hour day in Auckland', '2027-04-04', '2027-04-05'],
  ])('steps one date at %s', (_case, date, expectedDate) => {
    expect(addDays(date, 1)).toBe(expectedDate);
  });

  test('agrees with epoch arithmetic in UTC', () => {
    assertProperty(localDateArbitrary, dayCountArbitrary, (date, dayCount) => {
      expect(Date.parse(addDays(date, dayCount))).toBe(Date.parse(date) + dayCount * DAY_MS);
    });
  });

  test('gives strings that sort chronologically', () => {
    assertProperty(localDateArbitrary, dayCountArbitrary, (date, dayCount) => {
      expect(addDays(date, dayCount) > date).toBe(dayCount > 0);
    });
  });
});

test('countDaysBetween inverts addDays', () => {
  assertProperty(localDateArbitrary, dayCountArbitrary, (date, dayCount) => {
    expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
  });
});

test('getWeekdayIndex counts from Monday', () => {
  const mondayToSunday = listDates({ start: '2027-01-11', end: '2027-01-17' });

  expect(mondayToSunday.map(getWeekdayIndex)).toEqual([0, 1, 2, 3, 4, 5, 6]);
});

describe('listDates', () => {
  test('includes both ends', () => {
    expect(listDates({ start: '2027-02-27', end: '2027-03-01' })).toEqual([
      '2027-02-27',
      '2027-02-28',
      '2027-03-01',
    ]);
  });

  test('is empty when the end precedes the start', () => {
    expect(listDates({ start: '2027-03-01', end: '2027-02-01' })).toEqual([]);
  });
});
