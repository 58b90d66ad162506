import { getReminderCheckInDate } from './reminder';

const TODAY = '2027-01-13';

test.each([
  ['morning', '2027-01-12', 7, TODAY],
  ['evening', TODAY, 21, TODAY],
  ['evening', '2027-01-12', 21, '2027-01-12'],
  ['evening', TODAY, 0, '2027-01-12'],
])('the %s reminder of %s at hour %i opens %s', (kind, date, hour, expectedDate) => {
  expect(getReminderCheckInDate(kind, { date, hour, minute: 0 }, TODAY)).toBe(expectedDate);
});
