import { router } from 'expo-router';
import { useState } from 'react';

import { EveningCheckIn } from './evening-check-in';
import { CheckInRoute } from '../../application/components/check-in-route';
import { useCurrentTime } from '../../application/current-time';
import { useDayEntry } from '../../application/queries/day-queries';
import { getEveningDate } from '../../domain/check-in/evening';
import type { LocalDate } from '../../domain/dates/local-date';
import { MORNING_START_HOUR } from '../../domain/dates/local-time';
import { Notice } from '../../shared/components/notice';
import { Screen } from '../../shared/components/screen';
import { formatDate } from '../../shared/format/date-format';

export function EveningScreen() {
  const currentTime = useCurrentTime();
  // Both are fixed on opening, so neither midnight nor a new entry moves the open check-in.
  const [{ today, hour }] = useState(currentTime);
  const [defaultDate, setDefaultDate] = useState<LocalDate>();
  const todayEntry = useDayEntry(today);
  if (!defaultDate && todayEntry !== undefined)
    setDefaultDate(getEveningDate(today, hour, todayEntry));
  if (!defaultDate) return <Screen />;

  const isAfterMidnight =
    defaultDate !== today && currentTime.today === today && currentTime.hour < MORNING_START_HOUR;
  return (
    <CheckInRoute dayPart="evening" defaultDate={defaultDate}>
      {(date) => (
        <EveningCheckIn
          date={date}
          isLatestEvening={date >= defaultDate}
          dateNotice={
            isAfterMidnight &&
            date >= defaultDate && (
              <AfterMidnightNotice date={date} otherDate={date === today ? defaultDate : today} />
            )
          }
        />
      )}
    </CheckInRoute>
  );
}

function AfterMidnightNotice({ date, otherDate }: { date: LocalDate; otherDate: LocalDate }) {
  return (
    <Notice
      icon="evening"
      message={`It’s past midnight. This is for ${formatDate(date, 'weekday')}.`}
      action={{
        label: 'Change',
        accessibilityLabel: `Change to ${formatDate(otherDate, 'weekday')}`,
        onPress: () => router.setParams({ date: otherDate }),
      }}
    />
  );
}
