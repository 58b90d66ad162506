import { useLocalSearchParams } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';

import { isDateLocked } from '../../domain/access';
import { isLocalDate, type LocalDate } from '../../domain/local-date';
import type { DayPart } from '../../domain/local-time';
import { useCurrentTime } from '../current-time';
import { getCheckInPath } from '../navigation';
import { AccessGate } from './access-gate';
import { NotFoundScreen } from './not-found-screen';
import { useAccess } from '../queries/entitlement-queries';

interface CheckInRouteProps {
  dayPart: DayPart;
  /** The date to open without a `date` route parameter. Today when omitted. */
  defaultDate?: LocalDate;
  children: (date: LocalDate) => ReactNode;
}

/** Resolves and guards a check-in's date. The date stays as it opened when midnight passes. */
export function CheckInRoute({ dayPart, defaultDate, children }: CheckInRouteProps) {
  const { today } = useCurrentTime();
  const access = useAccess();
  const [openingDate] = useState(defaultDate ?? today);
  const { date = openingDate } = useLocalSearchParams();
  // Travel west can move today back while a form is open; that must not close the form.
  const [latestToday, setLatestToday] = useState(today);
  if (today > latestToday) setLatestToday(today);

  if (!isLocalDate(date) || date > latestToday) return <NotFoundScreen />;
  const isLocked = dayPart === 'morning' ? isDateLocked(date, access) : !access.isEntitled;
  return (
    <AccessGate isLocked={isLocked} path={getCheckInPath(dayPart, date)}>
      <Fragment key={date}>{children(date)}</Fragment>
    </AccessGate>
  );
}
