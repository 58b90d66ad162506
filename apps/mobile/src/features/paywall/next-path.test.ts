import { parseNextPath } from './next-path';

test.each(['/', '/evening?date=2027-01-12', '/review/week/2027-01-04', '/custom-questions'])(
  'the in-app path %s is accepted',
  (path) => {
    expect(parseNextPath(path)).toBe(path);
  },
);

test.each([
  [undefined],
  [''],
  ['evening'],
  ['https://example.com'],
  ['//example.com'],
  ['/\\example.com'],
  ['/\t/example.com'],
  ['/paywall?next=%2Fevening'],
  [['/evening', '/midday']],
])('%j is rejected', (next) => {
  expect(parseNextPath(next)).toBeNull();
});
