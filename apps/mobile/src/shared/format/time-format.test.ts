import { formatTimeOfDay } from './time-format';

const localization = jest.requireMock('expo-localization');

test.each([
  ['00:05', true, '00:05'],
  ['21:00', true, '21:00'],
  ['00:05', false, '12:05 am'],
  ['21:00', false, '9:00 pm'],
])('%s with uses24hourClock %s is "%s"', (time, uses24hourClock, expectedText) => {
  jest.spyOn(localization, 'getCalendars').mockReturnValue([{ uses24hourClock }]);

  expect(formatTimeOfDay(time).replace(/\s/, ' ')).toBe(expectedText);
});
