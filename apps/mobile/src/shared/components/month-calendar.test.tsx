import { fireEvent, render, screen } from '@testing-library/react-native';

import { MonthCalendar } from './month-calendar';
import { getPeriod } from '../../domain/dates/period';
import { listDayStatuses } from '../../domain/day-status';

const MONTH = getPeriod('month', '2027-01-01');
const STATUSES = listDayStatuses(MONTH, [{ date: '2027-01-05', evDone: 'yes' }], '2027-01-12');

test('is one chart with a spoken summary without onSelectDate', () => {
  render(<MonthCalendar month={MONTH} statuses={STATUSES} />);

  expect(screen.getByRole('img', { name: 'January 2027 · Done 1, No entry 11' })).toBeVisible();
});

test('reports the pressed date', () => {
  const onSelectDate = jest.fn();
  render(<MonthCalendar month={MONTH} statuses={STATUSES} onSelectDate={onSelectDate} />);
  fireEvent.press(screen.getByRole('button', { name: 'Tuesday 5 January · Done' }));

  expect(onSelectDate).toHaveBeenCalledWith('2027-01-05');
});

test('has no button for a future date', () => {
  render(<MonthCalendar month={MONTH} statuses={STATUSES} onSelectDate={jest.fn()} />);

  expect(screen.getAllByRole('button')).toHaveLength(12);
});
