import { getEveningDate, isEveningDue, isEveningSaved } from './evening';
import { buildDay } from '../../../test/builders';

const TODAY = '2027-01-12';
const YESTERDAY = '2027-01-11';

test.each([
  [3, false, YESTERDAY],
  [3, true, TODAY],
  [4, false, TODAY],
])('at hour %i with entry=%s, Evening opens for %s', (hour, hasEntry, expectedDate) => {
  expect(getEveningDate(TODAY, hour, hasEntry ? buildDay(TODAY) : null)).toBe(expectedDate);
});

test.each([
  [TODAY, 3, false],
  [TODAY, 16, false],
  [TODAY, 17, true],
  [YESTERDAY, 0, true],
])('the evening of %s at hour %i has due=%s', (date, hour, expected) => {
  expect(isEveningDue(date, TODAY, hour)).toBe(expected);
});

describe('isEveningSaved', () => {
  test('is false for a morning and a midday alone', () => {
    expect(isEveningSaved(buildDay(TODAY, { middayStatus: 'yes' }), [])).toBe(false);
  });

  test('counts an obstacle that did not appear', () => {
    expect(isEveningSaved(buildDay(TODAY, { obstacleAppeared: false }), [])).toBe(true);
  });

  test('counts a custom answer alone', () => {
    expect(isEveningSaved(buildDay(TODAY), [{ text: 'The walk' }])).toBe(true);
  });
});
