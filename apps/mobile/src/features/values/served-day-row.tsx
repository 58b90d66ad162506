import { useOpenDay } from '../../application/use-open-day';
import type { DayEntry } from '../../domain/day-entry';
import { DAY_STATUS_LABELS, getEntryStatus } from '../../domain/day-status';
import { DayStatusIcon } from '../../shared/components/day-status-icon';
import { ListRow } from '../../shared/components/list-row';
import { formatDate } from '../../shared/format/date-format';
import { joinLabels } from '../../shared/format/label-format';

interface ServedDayRowProps {
  entry: DayEntry;
  isLocked: boolean;
}

/** A locked day shows its date and status without its text. */
export function ServedDayRow({ entry, isLocked }: ServedDayRowProps) {
  const openDay = useOpenDay();
  const status = getEntryStatus(entry);
  const date = formatDate(entry.date, 'dayMonthYear');
  const text = isLocked ? { title: date } : { overline: date, title: entry.outcome };
  return (
    <ListRow
      {...text}
      onPress={() => openDay(entry.date)}
      aria-label={joinLabels(text.overline, text.title, DAY_STATUS_LABELS[status])}
      titleVariant="proseSmall"
      trailing={<DayStatusIcon status={status} />}
    />
  );
}
