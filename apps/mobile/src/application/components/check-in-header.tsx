import type { ComponentProps } from 'react';

import { ScreenHeader } from './screen-header';
import type { LocalDate } from '../../domain/dates/local-date';
import { DAY_PART_LABELS, type DayPart } from '../../domain/dates/local-time';
import { formatDate } from '../../shared/format/date-format';
import { joinLabels } from '../../shared/format/label-format';

interface CheckInHeaderProps extends Omit<
  ComponentProps<typeof ScreenHeader>,
  'title' | 'leading'
> {
  dayPart: DayPart;
  date: LocalDate;
}

export function CheckInHeader({ dayPart, date, ...headerProps }: CheckInHeaderProps) {
  const title = joinLabels(DAY_PART_LABELS[dayPart], formatDate(date, 'weekdayDayMonthShort'));
  return <ScreenHeader {...headerProps} leading="close" title={title} />;
}
