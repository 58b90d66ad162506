import type { PageRequest } from './page-request';
import type { SqlExecutor, SqlValue } from './sql-connection';
import { MAX_DATE, type LocalDate } from '../../domain/dates/local-date';
import { getPeriod, PERIOD_KINDS, type Period, type PeriodKind } from '../../domain/dates/period';
import type { ReviewStatus } from '../../domain/reviews/review';
import {
  getLastEndedWeek,
  type PeriodOverview,
  type RecentOverviews,
} from '../../domain/reviews/review-schedule';

/** Bounds `listRecentOverviews`. `listPendingOverviews` returns the drafts beyond it. */
const RECENT_DRAFT_LIMIT = 20;

const PERIOD_COLUMNS = 'kind, period_start, period_end';
const NEWEST_FIRST = 'ORDER BY period_end DESC, period_start DESC';

/** Binds the three values of `toPageParameters`. */
const PAGE_CLAUSE = `(period_end, period_start) < (?, ?) ${NEWEST_FIRST} LIMIT ?`;

/** Binds one JSON array of `Period`. */
const SELECT_BOUND_PERIODS = `SELECT value ->> 'kind' AS kind, value ->> 'start' AS period_start,
  value ->> 'end' AS period_end FROM json_each(?)`;

const SELECT_FORM_DRAFT_PERIODS = `SELECT kind, date, date(date,
    CASE kind WHEN 'week' THEN '+7 days' ELSE '+1 ' || kind END, '-1 day')
  FROM form_drafts WHERE kind IN ('week', 'month', 'year')`;

type OverviewRow = {
  kind: PeriodKind;
  period_start: string;
  period_end: string;
  status: ReviewStatus | null;
  created_at: string | null;
  entry_count: number;
  has_form_draft: number;
  week_entries: string;
};

type EntryBoundsRow = { kind: PeriodKind; first_date: string | null; previous_date: string | null };

export function listOverviews(
  sql: SqlExecutor,
  periods: readonly Period[],
): Promise<PeriodOverview[]> {
  return queryOverviews(sql, SELECT_BOUND_PERIODS, [JSON.stringify(periods)]);
}

/**
 * The current periods, the last ended week, the latest ended period of each kind that has an entry,
 * and the latest drafts. It runs two statements whose cost is independent of journal size.
 */
export async function listRecentOverviews(
  sql: SqlExecutor,
  today: LocalDate,
): Promise<RecentOverviews> {
  const currentPeriods = PERIOD_KINDS.map((kind) => getPeriod(kind, today));
  const bounds = await sql.getAll<EntryBoundsRow>(
    `SELECT kind, (SELECT min(date) FROM days) AS first_date,
       (SELECT max(date) FROM days WHERE date < period_start) AS previous_date
     FROM (${SELECT_BOUND_PERIODS})`,
    [JSON.stringify(currentPeriods)],
  );
  const endedPeriods = bounds.flatMap((row) =>
    row.previous_date ? getPeriod(row.kind, row.previous_date) : [],
  );
  const overviews = await queryOverviews(
    sql,
    `${SELECT_BOUND_PERIODS} UNION ${SELECT_FORM_DRAFT_PERIODS} UNION SELECT * FROM (
       SELECT ${PERIOD_COLUMNS} FROM reviews WHERE status = 'draft' ${NEWEST_FIRST} LIMIT ?)`,
    [
      JSON.stringify([...currentPeriods, getLastEndedWeek(today), ...endedPeriods]),
      RECENT_DRAFT_LIMIT,
    ],
  );
  return { overviews, firstEntryDate: bounds[0]?.first_date ?? null };
}

/** One page of the periods that have a complete review. */
export function listCompletedOverviews(
  sql: SqlExecutor,
  page: PageRequest<PeriodOverview>,
): Promise<PeriodOverview[]> {
  return queryOverviews(
    sql,
    `SELECT ${PERIOD_COLUMNS} FROM reviews WHERE status = 'complete' AND ${PAGE_CLAUSE}`,
    toPageParameters(page),
  );
}

/**
 * One page of the ended periods that have an entry or a draft and no complete review. It scans
 * every entry's date, so call it only on the user's request.
 */
export function listPendingOverviews(
  sql: SqlExecutor,
  today: LocalDate,
  page: PageRequest<PeriodOverview>,
): Promise<PeriodOverview[]> {
  return queryOverviews(
    sql,
    `SELECT * FROM (
       SELECT ${PERIOD_COLUMNS} FROM reviews WHERE status = 'draft'
       UNION SELECT 'week', date(date, 'weekday 0', '-6 days'), date(date, 'weekday 0') FROM days
       UNION SELECT 'month', date(date, 'start of month'),
         date(date, 'start of month', '+1 month', '-1 day') FROM days
       UNION SELECT 'year', date(date, 'start of year'),
         date(date, 'start of year', '+1 year', '-1 day') FROM days
       EXCEPT SELECT ${PERIOD_COLUMNS} FROM reviews WHERE status = 'complete'
     ) WHERE period_end < ? AND ${PAGE_CLAUSE}`,
    [today, ...toPageParameters(page)],
  );
}

function toPageParameters({ lastItem, limit }: PageRequest<PeriodOverview>): SqlValue[] {
  return [lastItem?.period.end ?? MAX_DATE, lastItem?.period.start ?? MAX_DATE, limit];
}

/** `periodsStatement` must select `PERIOD_COLUMNS`. The result is newest first. */
async function queryOverviews(
  sql: SqlExecutor,
  periodsStatement: string,
  parameters: SqlValue[],
): Promise<PeriodOverview[]> {
  const periodDays = 'days WHERE date BETWEEN periods.period_start AND periods.period_end';
  const rows = await sql.getAll<OverviewRow>(
    `SELECT periods.*, reviews.status, reviews.created_at,
       (SELECT count(*) FROM ${periodDays}) AS entry_count,
       EXISTS (SELECT 1 FROM form_drafts
         WHERE date = periods.period_start AND form_drafts.kind = periods.kind) AS has_form_draft,
       (SELECT json_group_array(json_object('date', date, 'evDone', evening_done))
        FROM ${periodDays} AND periods.kind = 'week') AS week_entries
     FROM (${periodsStatement}) AS periods LEFT JOIN reviews USING (kind, period_start)
     ORDER BY periods.period_end DESC, periods.period_start DESC`,
    parameters,
  );
  return rows.map(toPeriodOverview);
}

function toPeriodOverview(row: OverviewRow): PeriodOverview {
  return {
    period: { kind: row.kind, start: row.period_start, end: row.period_end },
    review: row.status && {
      status: row.status,
      periodEnd: row.period_end,
      createdAt: row.created_at,
    },
    entryCount: row.entry_count,
    hasFormDraft: row.has_form_draft === 1,
    weekEntries: JSON.parse(row.week_entries) as PeriodOverview['weekEntries'],
  };
}
