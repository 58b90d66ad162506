import { isDateLocked, type Access } from '../access';
import { isReviewLocked, type Review, type ReviewCommitments } from './review';
import type { LocalDate } from '../dates/local-date';
import type { Period } from '../dates/period';
import type { DayEntry } from '../day-entry';
import { listDayStatuses, type DatedStatus } from '../day-status';
import type { Value } from '../value';

/** Records split by the history window. A locked record is counted and its text is left out. */
export interface WindowedList<Item> {
  readable: Item[];
  lockedCount: number;
  totalCount: number;
}

export interface SummaryDay extends DatedStatus {
  /** Null when the date has no entry. */
  outcome: string | null;
}

export interface ValueCount {
  value: Value;
  dayCount: number;
}

export interface PeriodRecords {
  entries: DayEntry[];
  previousReview: Review | null;
  /** A month's weekly reviews or a year's monthly ones. */
  nestedReviews: Review[];
}

export interface PeriodSummary {
  period: Period;
  /** Every date of the period, locked or not. */
  statuses: DatedStatus[];
  /** Every date, except that those outside the history window are left out if one has an entry. */
  days: SummaryDay[];
  entries: WindowedList<DayEntry>;
  /** The value with the most days comes first. */
  valueCounts: ValueCount[];
  obstacle: { appeared: WindowedList<DayEntry>; answeredCount: number };
  /** `answered` leaves out the days on which the plan was not applicable. */
  ifThen: { answered: WindowedList<DayEntry>; followedCount: number };
  avoided: WindowedList<DayEntry>;
  /** Never locked. */
  previousCommitments: ReviewCommitments | null;
  nestedReviews: WindowedList<Review>;
}

interface SummaryContext {
  values: readonly Value[];
  access: Access;
  today: LocalDate;
  timeZone: string;
}

export function buildPeriodSummary(
  period: Period,
  { entries, previousReview, nestedReviews }: PeriodRecords,
  { values, access, today, timeZone }: SummaryContext,
): PeriodSummary {
  const isEntryLocked = (entry: DayEntry) => isDateLocked(entry.date, access);
  const selectEntries = (predicate: (entry: DayEntry) => boolean) =>
    splitByWindow(entries.filter(predicate), isEntryLocked);

  const statuses = listDayStatuses(period, entries, today);
  const hasLockedEntry = entries.some(isEntryLocked);
  const outcomeByDate = new Map(entries.map(({ date, outcome }) => [date, outcome]));

  return {
    period,
    statuses,
    days: statuses
      .filter(({ date }) => !hasLockedEntry || !isDateLocked(date, access))
      .map((day) => ({ ...day, outcome: outcomeByDate.get(day.date) ?? null })),
    entries: splitByWindow(entries, isEntryLocked),
    valueCounts: listValueCounts(entries, values),
    obstacle: {
      appeared: selectEntries((entry) => entry.obstacleAppeared === true),
      answeredCount: entries.filter((entry) => entry.obstacleAppeared !== null).length,
    },
    ifThen: {
      answered: selectEntries(
        ({ followedRule }) => followedRule === 'yes' || followedRule === 'no',
      ),
      followedCount: entries.filter((entry) => entry.followedRule === 'yes').length,
    },
    avoided: selectEntries((entry) => !!entry.avoided),
    previousCommitments: previousReview,
    nestedReviews: splitByWindow(nestedReviews, (review) =>
      isReviewLocked(review, access, timeZone),
    ),
  };
}

interface MonthGroup<Item> {
  monthStart: LocalDate;
  items: Item[];
}

/** Keeps the order of `items`. A month without an item has no group. */
export function groupByMonth<Item extends { date: LocalDate }>(
  items: readonly Item[],
): MonthGroup<Item>[] {
  const months = new Set(items.map(({ date }) => date.slice(0, 'YYYY-MM'.length)));
  return [...months].map((month) => ({
    monthStart: `${month}-01`,
    items: items.filter(({ date }) => date.startsWith(month)),
  }));
}

function splitByWindow<Item>(
  items: readonly Item[],
  isLocked: (item: Item) => boolean,
): WindowedList<Item> {
  const readable = items.filter((item) => !isLocked(item));
  return { readable, lockedCount: items.length - readable.length, totalCount: items.length };
}

function listValueCounts(entries: readonly DayEntry[], values: readonly Value[]): ValueCount[] {
  return values
    .map((value) => ({
      value,
      dayCount: entries.filter((entry) => entry.valueId === value.id).length,
    }))
    .filter(({ dayCount }) => dayCount > 0)
    .sort((first, second) => second.dayCount - first.dayCount);
}
