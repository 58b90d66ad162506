import { createWidget } from 'expo-widgets';

import { CheckInLayout } from './check-in-layout';
import { DaysLeftLayout } from './days-left-layout';
import { addDays, listDates } from '../../../domain/dates/local-date';
import { getLocalTime } from '../../../domain/dates/local-time';
import { getStartOfDay } from '../../../domain/dates/start-of-day';
import { getWidgetContent, type WidgetSnapshot } from '../../../domain/widget-content';
import type { Clock } from '../../clock/clock';
import { CHECK_IN_THEME, DAYS_LEFT_THEME } from '../widget-theme';
import { WIDGET_NAMES } from '../widgets';

/** WidgetKit renders every entry in advance, within the extension's memory limit. */
const FUTURE_DAY_COUNT = 35;

/** Replaces both widgets' timelines, which are all the data that they store. */
export function setSnapshot(snapshot: WidgetSnapshot | null, clock: Clock): void {
  const entries = listTimelineEntries(snapshot, clock.getNow(), clock.getTimeZone());
  createWidget(WIDGET_NAMES.checkIn, CheckInLayout).updateTimeline(
    entries.map(({ date, checkIn }) => ({
      date,
      props: { content: checkIn, theme: CHECK_IN_THEME },
    })),
  );
  createWidget(WIDGET_NAMES.daysLeft, DaysLeftLayout).updateTimeline(
    entries.map(({ date, daysLeft }) => ({
      date,
      props: { content: daysLeft, theme: DAYS_LEFT_THEME },
    })),
  );
}

function listTimelineEntries(snapshot: WidgetSnapshot | null, now: Date, timeZone: string) {
  function createEntry(entrySnapshot: WidgetSnapshot | null, date: Date) {
    return { date, ...getWidgetContent(entrySnapshot, date, timeZone) };
  }
  if (!snapshot?.isEntitled) return [createEntry(snapshot, now)];

  const today = getLocalTime(now, timeZone).date;
  const lastDate = addDays(today, FUTURE_DAY_COUNT);
  const futureDates = listDates({ start: addDays(today, 1), end: lastDate });
  return [
    createEntry(snapshot, now),
    ...futureDates.map((date) => createEntry(snapshot, getStartOfDay(date, timeZone))),
    // WidgetKit shows the final entry indefinitely, so it has no figure or weekday to go stale.
    createEntry(null, getStartOfDay(addDays(lastDate, 1), timeZone)),
  ];
}
