import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { isCheckInLocked } from '../../domain/access';
import { isLocalDate, type LocalDate } from '../../domain/dates/local-date';
import type { DayPart } from '../../domain/dates/local-time';
import { useCurrentTime } from '../current-time';
import { getCheckInPath } from '../navigation';
import { AccessGate } from './access-gate';
import { NotFoundScreen } from './not-found-screen';
import { Screen } from '../../shared/components/screen';
import { useAccess } from '../queries/entitlement-queries';
import { useHasFormDraft } from '../queries/form-draft-queries';

interface CheckInRouteProps {
  dayPart: DayPart;
  /** The date to open without a `date` route parameter. Today when omitted. */
  defaultDate?: LocalDate;
  children: (date: LocalDate) => ReactNode;
}

/** Resolves and guards a check-in's date. The date stays as it opened when midnight passes. */
export function CheckInRoute({ dayPart, defaultDate, children }: CheckInRouteProps) {
  const { today } = useCurrentTime();
  const [openingDate] = useState(defaultDate ?? today);
  const { date = openingDate } = useLocalSearchParams();
  // Travel west can move today back while a form is open; that must not close the form.
  const [latestToday, setLatestToday] = useState(today);
  if (today > latestToday) setLatestToday(today);

  if (!isLocalDate(date) || date > latestToday) return <NotFoundScreen />;
  return (
    <CheckInGate key={date} dayPart={dayPart} date={date}>
      {children(date)}
    </CheckInGate>
  );
}

interface CheckInGateProps {
  dayPart: DayPart;
  date: LocalDate;
  children: ReactNode;
}

function CheckInGate({ dayPart, date, children }: CheckInGateProps) {
  const access = useAccess();
  const hasDraft = useHasFormDraft({ kind: dayPart, date });
  if (hasDraft === undefined) return <Screen />;
  return (
    <AccessGate
      isLocked={isCheckInLocked({ dayPart, date, hasDraft }, access)}
      path={getCheckInPath(dayPart, date)}
      hasOpenForm
    >
      {children}
    </AccessGate>
  );
}
