import { getDayPart, getLocalTime } from './local-time';
import {
  assertProperty,
  instantArbitrary,
  timeZoneArbitrary,
} from '../../../test/property-testing';

describe('getLocalTime', () => {
  test.each([
    ['America/Los_Angeles', { date: '2027-06-10', hour: 16, minute: 0 }],
    ['Asia/Tokyo', { date: '2027-06-11', hour: 8, minute: 0 }],
    ['Asia/Kathmandu', { date: '2027-06-11', hour: 4, minute: 45 }],
  ])('reads one instant in %s', (timeZone, expectedTime) => {
    expect(getLocalTime(new Date('2027-06-10T23:00:00Z'), timeZone)).toEqual(expectedTime);
  });

  test('starts a date at hour 0', () => {
    expect(getLocalTime(new Date('2027-01-13T00:00:00Z'), 'UTC')).toEqual({
      date: '2027-01-13',
      hour: 0,
      minute: 0,
    });
  });

  test('skips the hour that a clock change removes', () => {
    expect(getLocalTime(new Date('2027-03-14T06:59:00Z'), 'America/New_York').hour).toBe(1);
    expect(getLocalTime(new Date('2027-03-14T07:00:00Z'), 'America/New_York').hour).toBe(3);
  });

  test('agrees with the Date getters in the zone of the process', () => {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    assertProperty(instantArbitrary, (instant) => {
      const { date, hour, minute } = getLocalTime(instant, timeZone);

      expect([...date.split('-').map(Number), hour, minute]).toEqual([
        instant.getFullYear(),
        instant.getMonth() + 1,
        instant.getDate(),
        instant.getHours(),
        instant.getMinutes(),
      ]);
    });
  });

  test('stays within 14 hours of UTC in every zone', () => {
    assertProperty(instantArbitrary, timeZoneArbitrary, (instant, timeZone) => {
      const { date, hour, minute } = getLocalTime(instant, timeZone);
      const offsetMs = new Date(date).setUTCHours(hour, minute) - instant.getTime();

      expect(Math.abs(offsetMs)).toBeLessThanOrEqual(14 * 3_600_000);
    });
  });
});

test.each([
  [0, 'evening'],
  [3, 'evening'],
  [4, 'morning'],
  [10, 'morning'],
  [11, 'midday'],
  [16, 'midday'],
  [17, 'evening'],
])('hour %i belongs to the %s', (hour, expectedDayPart) => {
  expect(getDayPart(hour)).toBe(expectedDayPart);
});
