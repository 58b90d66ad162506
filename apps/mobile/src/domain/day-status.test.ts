import { getEntryStatus, listDayStatuses } from './day-status';

const TODAY = '2027-01-12';
const TOMORROW = '2027-01-13';

test.each([
  ['yes', 'done'],
  ['partly', 'partly'],
  ['no', 'notDone'],
  [null, 'notRecorded'],
])('the done answer %s has the status %s', (evDone, expectedStatus) =>
  expect(getEntryStatus({ evDone })).toBe(expectedStatus),
);

test('a date without an entry is missing up to today and in the future after it', () => {
  expect(listDayStatuses({ start: TODAY, end: TOMORROW }, [], TODAY)).toEqual([
    { date: TODAY, status: 'noEntry' },
    { date: TOMORROW, status: 'future' },
  ]);
});

test('an entry that travel left in the future keeps its status', () => {
  const entries = [{ date: TOMORROW, evDone: 'yes' }];

  expect(listDayStatuses({ start: TOMORROW, end: TOMORROW }, entries, TODAY)).toEqual([
    { date: TOMORROW, status: 'done' },
  ]);
});

test('an entry outside the range is left out', () => {
  const entries = [{ date: '2027-01-11', evDone: 'yes' }];

  expect(listDayStatuses({ start: TODAY, end: TODAY }, entries, TODAY)).toEqual([
    { date: TODAY, status: 'noEntry' },
  ]);
});
