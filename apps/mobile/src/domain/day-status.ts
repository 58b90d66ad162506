import { listDates, type DateRange, type LocalDate } from './dates/local-date';
import type { DayEntry, DoneAnswer } from './day-entry';

export type DayStatus = 'done' | 'partly' | 'notDone' | 'notRecorded' | 'noEntry' | 'future';

/** The part of an entry that holds no text, and so is never locked by the history window. */
export type DayMetrics = Pick<
  DayEntry,
  'date' | 'valueId' | 'evDone' | 'obstacleAppeared' | 'followedRule'
>;

export interface DatedStatus {
  date: LocalDate;
  status: DayStatus;
}

export const DAY_STATUS_LABELS: Record<DayStatus, string> = {
  done: 'Done',
  partly: 'Partly done',
  notDone: 'Not done',
  notRecorded: 'Not recorded',
  noEntry: 'No entry',
  future: 'Still to come',
};

const STATUS_BY_DONE_ANSWER: Record<DoneAnswer, DayStatus> = {
  yes: 'done',
  partly: 'partly',
  no: 'notDone',
};

export function getEntryStatus({ evDone }: Pick<DayEntry, 'evDone'>): DayStatus {
  return evDone === null ? 'notRecorded' : STATUS_BY_DONE_ANSWER[evDone];
}

/** Lists every date of `range`. An entry dated after `today`, which travel can cause, keeps its status. */
export function listDayStatuses(
  range: DateRange,
  entries: readonly Pick<DayEntry, 'date' | 'evDone'>[],
  today: LocalDate,
): DatedStatus[] {
  const statusByDate = new Map(entries.map((entry) => [entry.date, getEntryStatus(entry)]));
  return listDates(range).map((date) => ({
    date,
    status: statusByDate.get(date) ?? (date > today ? 'future' : 'noEntry'),
  }));
}
