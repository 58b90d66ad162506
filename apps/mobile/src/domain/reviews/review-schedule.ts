import type { ReviewMetadata, ReviewStatus } from './review';
import { isLocalDate, type LocalDate } from '../dates/local-date';
import { getPeriod, getPreviousPeriod, PERIOD_KINDS, type Period } from '../dates/period';
import type { DayEntry } from '../day-entry';

/** What a list shows about one period. It holds no text, so the history window never hides it. */
export interface PeriodOverview {
  period: Period;
  review: ReviewMetadata | null;
  entryCount: number;
  hasFormDraft: boolean;
  /** Empty for a month or a year. */
  weekEntries: Pick<DayEntry, 'date' | 'evDone'>[];
}

export interface RecentOverviews {
  /** Includes the current week. */
  overviews: PeriodOverview[];
  firstEntryDate: LocalDate | null;
}

export interface ScheduleDates {
  today: LocalDate;
  /** The date on which the profile was created. */
  journalStart: LocalDate;
}

export interface ReviewSchedule {
  /** The week to offer first. It is in neither list. */
  featuredWeek: PeriodOverview;
  pending: PeriodOverview[];
  inProgress: PeriodOverview[];
  /** True when an entry precedes the last ended week, so older reviews may be pending too. */
  hasEarlierEntries: boolean;
}

/** Returns null unless `kind` is a period kind and `start` is the first date of such a period. */
export function parsePeriod(kind: unknown, start: unknown): Period | null {
  const periodKind = PERIOD_KINDS.find((knownKind) => knownKind === kind);
  if (!periodKind || !isLocalDate(start)) return null;
  const period = getPeriod(periodKind, start);
  return period.start === start ? period : null;
}

export function getLastEndedWeek(today: LocalDate): Period {
  return getPreviousPeriod(getPeriod('week', today));
}

/** Writing opens on the period's last day. A saved review stays open if travel moves today back. */
export function isReviewWritable(
  { period, review }: Pick<PeriodOverview, 'period' | 'review'>,
  today: LocalDate,
): boolean {
  return period.end <= today || review !== null;
}

/** The last ended week needs no entry, provided that the journal existed when it began. */
export function isReviewPending(
  { period, review, entryCount, hasFormDraft }: PeriodOverview,
  { today, journalStart }: ScheduleDates,
): boolean {
  if (period.end >= today) return false;
  if (review) return review.status === 'draft';
  if (entryCount > 0 || hasFormDraft) return true;
  return isSamePeriod(period, getLastEndedWeek(today)) && journalStart <= period.start;
}

/** Unsaved text counts as a draft until a review is saved. Null when there is neither. */
export function getOverviewStatus({ review, hasFormDraft }: PeriodOverview): ReviewStatus | null {
  return review?.status ?? (hasFormDraft ? 'draft' : null);
}

export function isSamePeriod(first: Period, second: Period): boolean {
  return first.kind === second.kind && first.start === second.start;
}

/** Each list is ordered by kind, then as given. */
export function buildReviewSchedule(
  { overviews, firstEntryDate }: RecentOverviews,
  dates: ScheduleDates,
): ReviewSchedule {
  const featuredWeek = selectFeaturedWeek(overviews, dates);
  const otherOverviews = PERIOD_KINDS.flatMap((kind) =>
    overviews.filter((overview) => overview.period.kind === kind && overview !== featuredWeek),
  );
  return {
    featuredWeek,
    pending: otherOverviews.filter((overview) => isReviewPending(overview, dates)),
    inProgress: otherOverviews.filter(
      ({ period, review }) => period.end >= dates.today && review?.status !== 'complete',
    ),
    hasEarlierEntries:
      firstEntryDate !== null && firstEntryDate < getLastEndedWeek(dates.today).start,
  };
}

/** The last ended week while it is pending, until the current week can be written. */
function selectFeaturedWeek(
  overviews: readonly PeriodOverview[],
  dates: ScheduleDates,
): PeriodOverview {
  const findOverview = (week: Period) => overviews.find(({ period }) => isSamePeriod(period, week));
  const currentWeek = findOverview(getPeriod('week', dates.today));
  if (!currentWeek) throw new Error(`overviews must include the week of ${dates.today}`);
  if (isReviewWritable(currentWeek, dates.today)) return currentWeek;

  const lastWeek = findOverview(getLastEndedWeek(dates.today));
  return lastWeek && isReviewPending(lastWeek, dates) ? lastWeek : currentWeek;
}
