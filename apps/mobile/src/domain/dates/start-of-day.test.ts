import { getLocalTime } from './local-time';
import { getStartOfDay } from './start-of-day';
import {
  assertProperty,
  localDateArbitrary,
  timeZoneArbitrary,
} from '../../../test/property-testing';

test.each([
  ['east of UTC', '1962-07-27', 'Pacific/Auckland', '1962-07-26T12:00:00Z'],
  ['west of UTC', '1962-07-27', 'Pacific/Honolulu', '1962-07-27T10:00:00Z'],
  ['when midnight is skipped', '2018-11-04', 'America/Sao_Paulo', '2018-11-04T03:00:00Z'],
  ['when midnight occurs twice', '2019-11-03', 'America/Havana', '2019-11-03T04:00:00Z'],
  ['when the whole date is skipped', '2011-12-30', 'Pacific/Apia', '2011-12-30T10:00:00Z'],
  ['when the offset has seconds', '1960-01-01', 'Africa/Monrovia', '1960-01-01T00:44:30Z'],
])('finds the start of a day %s', (_description, date, timeZone, expectedInstant) => {
  expect(getStartOfDay(date, timeZone)).toEqual(new Date(expectedInstant));
});

test('the local date changes at the start of a day', () => {
  assertProperty(localDateArbitrary, timeZoneArbitrary, (date, timeZone) => {
    const start = getStartOfDay(date, timeZone);

    expect(getLocalTime(start, timeZone).date).toBe(date);
    expect(getLocalTime(new Date(start.getTime() - 1), timeZone).date).not.toBe(date);
  });
});
