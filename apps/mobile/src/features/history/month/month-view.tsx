import { router } from 'expo-router';

import { HistoryDayRow } from './history-day-row';
import type { MonthRecords } from './month-queries';
import { LockedHistoryCard } from '../../../application/components/locked-history-card';
import { useCurrentTime } from '../../../application/current-time';
import { getCheckInPath } from '../../../application/navigation';
import { useAccess } from '../../../application/queries/entitlement-queries';
import { useOpenDay } from '../../../application/use-open-day';
import { isDateLocked } from '../../../domain/access';
import { listDayStatuses } from '../../../domain/day-status';
import { listHistoryDays } from '../../../domain/history/history';
import { getValueName, type Value } from '../../../domain/value';
import { Button } from '../../../shared/components/button';
import { Card } from '../../../shared/components/card';
import { ListCard } from '../../../shared/components/list-card';
import { MonthCalendar } from '../../../shared/components/month-calendar';
import { Text } from '../../../shared/components/text';
import { formatDate } from '../../../shared/format/date-format';
import { formatCount } from '../../../shared/format/number-format';

interface MonthViewProps {
  records: MonthRecords;
  values: readonly Value[];
}

export function MonthView({ records, values }: MonthViewProps) {
  const { month, entries, draftKeys, lockedEntryCount } = records;
  const { today } = useCurrentTime();
  const access = useAccess();
  const openDay = useOpenDay();
  const days = listHistoryDays(entries, draftKeys, access);
  const monthLockedCount = entries.filter(({ date }) => isDateLocked(date, access)).length;
  const monthName = formatDate(month.start, 'month');
  const isEmpty = days.length === 0 && monthLockedCount === 0;
  const isCurrentMonth = month.start <= today && today <= month.end;

  return (
    <>
      <MonthCalendar
        month={month}
        statuses={listDayStatuses(month, entries, today)}
        onSelectDate={openDay}
      />
      <ListCard>
        {days.map((day) => (
          <HistoryDayRow
            key={day.date}
            day={day}
            valueName={getValueName(values, day.entry?.valueId ?? null)}
            onPress={() => openDay(day.date)}
          />
        ))}
      </ListCard>
      {isEmpty && (
        <Card variant="dashed">
          <Text color="textSecondary">
            No days written in {monthName}.
            {!isDateLocked(month.end, access) &&
              ' Each day you write appears here. Tap a date to fill it in.'}
          </Text>
        </Card>
      )}
      {isEmpty && isCurrentMonth && (
        <Button
          label="Set today’s outcome"
          onPress={() => router.navigate(getCheckInPath('morning', today))}
        />
      )}
      {monthLockedCount > 0 && (
        <LockedHistoryCard
          title={`${formatCount(monthLockedCount, 'locked day')} in ${monthName}`}
        />
      )}
      {lockedEntryCount > 0 && !isDateLocked(month.start, access) && (
        <LockedHistoryCard title={formatCount(lockedEntryCount, 'earlier day')} />
      )}
    </>
  );
}
