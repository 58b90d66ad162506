import fc from 'fast-check';

import { addDays } from './dates/local-date';
import { getLocalTime } from './dates/local-time';
import { getStartOfDay } from './dates/start-of-day';
import {
  countFilledCells,
  countSecondsToNextPercent,
  createHorizon,
  getLivedPercent,
  getStageIndex,
  getTimeLeft,
  isBeyondHorizon,
} from './horizon';
import { assertProperty, instantArbitrary, timeZoneArbitrary } from '../../test/property-testing';

const DAY_SECONDS = 86_400;
const YEAR_MS = 365.2425 * DAY_SECONDS * 1000;
const HORIZON = createHorizon('1997-01-12', 60, 'UTC');

const birthDateArbitrary = fc.nat(40_000).map((dayCount) => addDays('1910-01-01', dayCount));
const lifespanArbitrary = fc.integer({ min: 50, max: 120 });
const settingsArbitrary = fc.tuple(birthDateArbitrary, lifespanArbitrary, timeZoneArbitrary);
const horizonArbitrary = settingsArbitrary.map((settings) => createHorizon(...settings));
const percentArbitrary = fc.integer({ min: 1, max: 100 });

function getInstantAtPercent({ birthMs, percentMs }, percent, offsetMs = 0) {
  return new Date(birthMs + percent * percentMs + offsetMs);
}

describe('getLivedPercent', () => {
  test('acceptance 5: noon on any 30th birthday is 50% of 60 years', () => {
    assertProperty(
      fc.integer({ min: 1996, max: 2010 }),
      timeZoneArbitrary,
      (birthYear, timeZone) => {
        const horizon = createHorizon(`${birthYear}-06-15`, 60, timeZone);
        const noon = new Date(
          getStartOfDay(`${birthYear + 30}-06-15`, timeZone).getTime() + 12 * 3_600_000,
        );

        expect(getLivedPercent(horizon, noon)).toBe(50);
      },
    );
  });

  test('is less than 0.01 below the exact share of the lifespan', () => {
    assertProperty(
      settingsArbitrary,
      instantArbitrary,
      ([birthDate, lifespanYears, timeZone], now) => {
        const livedMs = now - getStartOfDay(birthDate, timeZone);
        const exactPercent = Math.min(100, (livedMs / (lifespanYears * YEAR_MS)) * 100);
        const livedPercent = getLivedPercent(
          createHorizon(birthDate, lifespanYears, timeZone),
          now,
        );

        expect(livedPercent).toBeLessThanOrEqual(exactPercent);
        expect(livedPercent).toBeGreaterThan(exactPercent - 0.01);
      },
    );
  });

  test('is 0 before birth', () => {
    expect(getLivedPercent(HORIZON, new Date('1990-01-01'))).toBe(0);
  });

  test('stays at 100 after the end', () => {
    expect(getLivedPercent(HORIZON, new Date('2090-01-01'))).toBe(100);
  });

  test('counts from a leap-day birth', () => {
    const horizon = createHorizon('2000-02-29', 85, 'UTC');

    expect(getLivedPercent(horizon, new Date('2027-02-28'))).toBe(31.76);
  });
});

test('a cell fills on the exact millisecond of its percentage point', () => {
  assertProperty(horizonArbitrary, percentArbitrary, (horizon, percent) => {
    const cellCounts = [-1, 0].map((offsetMs) =>
      countFilledCells(getLivedPercent(horizon, getInstantAtPercent(horizon, percent, offsetMs))),
    );

    expect(cellCounts).toEqual([percent - 1, percent]);
  });
});

test.each([
  [99.99, false],
  [100, true],
])('isBeyondHorizon(%d) is %s', (livedPercent, expected) => {
  expect(isBeyondHorizon(livedPercent)).toBe(expected);
});

test.each([
  [0, 0],
  [24.99, 0],
  [25, 1],
  [50, 2],
  [75, 3],
  [100, 3],
])('%d percent has the stage index %i', (livedPercent, expectedIndex) => {
  expect(getStageIndex(livedPercent)).toBe(expectedIndex);
});

describe('countSecondsToNextPercent', () => {
  test('acceptance 5: is about 219 days at age 30 of 60', () => {
    const secondCount = countSecondsToNextPercent(HORIZON, new Date('2027-01-12T12:00:00Z'));

    expect(Math.round(secondCount / DAY_SECONDS)).toBe(219);
  });

  test('is a whole point on an exact percentage', () => {
    expect(countSecondsToNextPercent(HORIZON, getInstantAtPercent(HORIZON, 50))).toBe(18_934_172);
  });

  test('ends on the first clock second at which the next cell is filled', () => {
    assertProperty(horizonArbitrary, percentArbitrary, (horizon, percent) => {
      const now = getInstantAtPercent(horizon, percent - 0.5);
      const endSeconds = Math.floor(now / 1000) + countSecondsToNextPercent(horizon, now);

      expect(getLivedPercent(horizon, new Date((endSeconds - 1) * 1000))).toBeLessThan(percent);
      expect(getLivedPercent(horizon, new Date(endSeconds * 1000))).toBe(percent);
    });
  });
});

describe('getTimeLeft', () => {
  test.each([
    ['day', 18_202],
    ['week', 2600],
    ['year', 49.8],
  ])('counts in the unit %s', (unit, expectedCount) => {
    expect(getTimeLeft(createHorizon('1991-11-14', 85, 'UTC'), '2027-01-12', unit)).toBe(
      expectedCount,
    );
  });

  test('falls by one day on each date until it reaches 0', () => {
    assertProperty(horizonArbitrary, instantArbitrary, (horizon, now) => {
      const today = getLocalTime(now, 'UTC').date;
      const expectedCount = Math.max(0, getTimeLeft(horizon, today, 'day') - 1);

      expect(getTimeLeft(horizon, addDays(today, 1), 'day')).toBe(expectedCount);
    });
  });

  test('has one day left on the local date before 100% arrives', () => {
    assertProperty(settingsArbitrary, ([birthDate, lifespanYears, timeZone]) => {
      const horizon = createHorizon(birthDate, lifespanYears, timeZone);
      const lastDate = getLocalTime(getInstantAtPercent(horizon, 100), timeZone).date;

      expect(getTimeLeft(horizon, addDays(lastDate, -1), 'day')).toBe(1);
    });
  });
});
