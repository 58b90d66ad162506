import { router } from 'expo-router';
import { useEffect } from 'react';

import { useCurrentTime } from './current-time';
import { getCheckInPath } from './navigation';
import { useServices } from './services';
import { getLocalTime } from '../domain/dates/local-time';
import { getReminderCheckInDate } from '../domain/reminder';

/** Opens the check-in of a tapped reminder. The caller must render the check-in routes' navigator. */
export function useReminderTaps(): void {
  const { reminders, clock } = useServices();
  const { refreshTime } = useCurrentTime();
  useEffect(
    () =>
      reminders.addTapListener(({ kind, deliveredAt }) => {
        // A tap can arrive before the foreground event that updates `useCurrentTime`.
        refreshTime();
        const timeZone = clock.getTimeZone();
        const today = getLocalTime(clock.getNow(), timeZone).date;
        const date = getReminderCheckInDate(kind, getLocalTime(deliveredAt, timeZone), today);
        router.navigate(getCheckInPath(kind, date));
      }),
    [reminders, clock, refreshTime],
  );
}
