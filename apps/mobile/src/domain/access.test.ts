import fc from 'fast-check';

import { getAccess, isDateLocked } from './access';
import { addDays } from './dates/local-date';
import { getLocalTime } from './dates/local-time';
import {
  assertProperty,
  instantArbitrary,
  localDateArbitrary,
  timeZoneArbitrary,
} from '../../test/property-testing';

const TODAY = '2027-04-01';
const ENTITLEMENT = {
  active: true,
  product: 'year',
  expiresAt: null,
  checkedAt: '2027-03-31T09:00:00Z',
};

test.each([
  ['no entitlement', null],
  ['an inactive entitlement', { ...ENTITLEMENT, active: false }],
])('%s gives the free tier', (_case, entitlement) => {
  expect(getAccess(entitlement, TODAY).isEntitled).toBe(false);
});

test('an active entitlement stands when its cache is old and its expiry has passed', () => {
  const entitlement = {
    ...ENTITLEMENT,
    checkedAt: '2027-01-01T09:00:00Z',
    expiresAt: '2027-02-01T09:00:00Z',
  };

  expect(getAccess(entitlement, TODAY).isEntitled).toBe(true);
});

describe('the history window', () => {
  test('counts calendar days across a clock change', () => {
    const today = getLocalTime(new Date('2027-04-01T04:30:00Z'), 'America/New_York').date;
    const access = getAccess(null, today);

    expect(isDateLocked('2027-03-02', access)).toBe(false);
    expect(isDateLocked('2027-03-01', access)).toBe(true);
  });

  test('locks exactly the dates more than 30 days old, in every zone', () => {
    const ageArbitrary = fc.oneof(fc.constantFrom(30, 31), fc.integer({ min: -2, max: 400 }));
    assertProperty(
      instantArbitrary,
      timeZoneArbitrary,
      ageArbitrary,
      (instant, timeZone, ageInDays) => {
        const today = getLocalTime(instant, timeZone).date;

        expect(isDateLocked(addDays(today, -ageInDays), getAccess(null, today))).toBe(
          ageInDays > 30,
        );
      },
    );
  });

  test('locks no date with an entitlement', () => {
    assertProperty(localDateArbitrary, (date) => {
      expect(isDateLocked(date, getAccess(ENTITLEMENT, TODAY))).toBe(false);
    });
  });
});
