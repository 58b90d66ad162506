import { router } from 'expo-router';

import { useCurrentTime } from '../../../application/current-time';
import { useAccess } from '../../../application/queries/entitlement-queries';
import { useOpenDay } from '../../../application/use-open-day';
import { isDateLocked } from '../../../domain/access';
import type { LocalDate } from '../../../domain/dates/local-date';
import { getAdjacentDates } from '../../../domain/history/history';
import { PagerButtons } from '../pager-buttons';
import { useFutureEntryDates } from '../use-future-entry-dates';

/** Changes the open screen's date, so that Back leaves the detail in one step. */
export function DayPager({ date }: { date: LocalDate }) {
  const { today } = useCurrentTime();
  const access = useAccess();
  const openDay = useOpenDay();
  const { previousDate, nextDate } = getAdjacentDates(date, today, useFutureEntryDates());

  function showDate(targetDate: LocalDate) {
    if (isDateLocked(targetDate, access)) openDay(targetDate);
    else router.setParams({ date: targetDate });
  }

  return (
    <PagerButtons
      unit="day"
      hasNext={nextDate !== undefined}
      onPrevious={() => showDate(previousDate)}
      onNext={() => nextDate && showDate(nextDate)}
    />
  );
}
