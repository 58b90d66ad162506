import fc from 'fast-check';

import { addDays } from './local-date';
import {
  getNextPeriod,
  getPeriod,
  getPreviousPeriod,
  listRecentPeriods,
  PERIOD_KINDS,
} from './period';
import { assertProperty, localDateArbitrary } from '../../../test/property-testing';

const kindArbitrary = fc.constantFrom(...PERIOD_KINDS);
const periodArbitrary = fc
  .tuple(kindArbitrary, localDateArbitrary)
  .map(([kind, date]) => getPeriod(kind, date));

test.each([
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['week', '2027-01-04', '2027-01-04', '2027-01-10'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['year', '2027-12-31', '2027-01-01', '2027-12-31'],
])('the %s of %s runs from %s to %s', (kind, date, start, end) => {
  expect(getPeriod(kind, date)).toEqual({ kind, start, end });
});

test('a period contains its date', () => {
  assertProperty(kindArbitrary, localDateArbitrary, (kind, date) => {
    const { start, end } = getPeriod(kind, date);

    expect(start <= date && date <= end).toBe(true);
  });
});

test('a week starts on Monday', () => {
  assertProperty(localDateArbitrary, (date) => {
    expect(new Date(getPeriod('week', date).start).toUTCString()).toMatch(/^Mon/);
  });
});

test('consecutive periods have no gap or overlap', () => {
  assertProperty(periodArbitrary, (period) => {
    expect(getNextPeriod(period).start).toBe(addDays(period.end, 1));
  });
});

test('getPreviousPeriod inverts getNextPeriod', () => {
  assertProperty(periodArbitrary, (period) => {
    expect(getPreviousPeriod(getNextPeriod(period))).toEqual(period);
  });
});

describe('listRecentPeriods', () => {
  test('does not skip February from the 31st', () => {
    const months = listRecentPeriods('month', '2027-03-31', 3);

    expect(months.map(({ start }) => start)).toEqual(['2027-01-01', '2027-02-01', '2027-03-01']);
  });

  test('lists consecutive periods up to the one that contains the date', () => {
    assertProperty(kindArbitrary, localDateArbitrary, (kind, date) => {
      const periods = listRecentPeriods(kind, date, 12);

      expect(periods.slice(0, -1).map(getNextPeriod)).toEqual(periods.slice(1));
      expect(periods.at(-1)).toEqual(getPeriod(kind, date));
    });
  });
});
