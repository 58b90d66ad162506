import { formatNumber } from './number-format';
import { DAY_STATUS_LABELS, type DatedStatus, type DayStatus } from '../../domain/day-status';

const COUNTED_STATUSES = ['done', 'partly', 'notDone', 'notRecorded', 'noEntry'] as const;

/** One label, such as "Partly done 2", for each status that occurs. Future dates are not counted. */
export function listStatusCountLabels(
  days: readonly DatedStatus[],
): { status: DayStatus; label: string }[] {
  return COUNTED_STATUSES.flatMap((status) => {
    const dayCount = days.filter((day) => day.status === status).length;
    return dayCount > 0
      ? { status, label: `${DAY_STATUS_LABELS[status]} ${formatNumber(dayCount)}` }
      : [];
  });
}

/** The spoken summary of a chart of statuses: "Done 4, Partly done 2, No entry 1". */
export function formatStatusCounts(days: readonly DatedStatus[]): string {
  return listStatusCountLabels(days)
    .map(({ label }) => label)
    .join(', ');
}
