import { formatPeriod } from './period-format';
import { getPeriod } from '../../domain/dates/period';

test.each([
  ['week', '2027-01-04', '4–10 January'],
  ['week', '2026-12-28', '28 Dec – 3 Jan'],
  ['week', '2026-01-05', '5–11 January 2026'],
  ['month', '2026-12-01', 'December 2026'],
  ['year', '2026-01-01', '2026'],
])('formats the %s of %s as "%s"', (kind, date, expected) => {
  expect(formatPeriod(getPeriod(kind, date), '2027-01-12')).toBe(expected);
});
