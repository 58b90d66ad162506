import { formatWorkYear } from './quote-format';

test.each([
  [-340, 'c.\u00a0340\u00a0BCE'],
  [175, 'c.\u00a0175\u00a0CE'],
  [1957, '1957'],
])('formatWorkYear formats %d as %s', (year, expectedText) => {
  expect(formatWorkYear(year)).toBe(expectedText);
});
