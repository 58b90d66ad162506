import { DAY_COLUMNS, toDayEntry, type DayRow } from './day-row';
import { REVIEW_COLUMNS, toReview, type ReviewRow } from './review-row';
import type { SqlExecutor } from './sql-connection';
import { MAX_DATE, type LocalDate } from '../../domain/dates/local-date';
import {
  getSearchResultKey,
  type CustomAnswerText,
  type SearchResult,
} from '../../domain/history/search';

interface SearchCriteria {
  /** From `parseSearchTerms`. */
  terms: readonly string[];
  /** Text that this window locks has no effect on the results. */
  historyStart: LocalDate;
  /** The first instant of `historyStart` in the user's time zone. */
  historyStartTime: Date;
}

interface SearchPage {
  cursor: Pick<SearchResult, 'date' | 'kind'>;
  limit: number;
}

/** Sorts after every result. */
const INITIAL_CURSOR = { date: MAX_DATE, kind: 'year' } as const;

/** `search_text` is already case-folded, and GLOB scans faster than LIKE or instr. */
const MATCH_CONDITION = 'search_text GLOB ?';

/** Returns up to `limit` days and reviews that follow `lastResult`, newest first. */
export async function searchJournal(
  sql: SqlExecutor,
  criteria: SearchCriteria,
  lastResult: SearchResult | null,
  limit: number,
): Promise<SearchResult[]> {
  if (criteria.terms.length === 0) return [];
  const page = { cursor: lastResult ?? INITIAL_CURSOR, limit };
  const days = await searchDays(sql, criteria, page);
  const reviews = await searchReviews(sql, criteria, page);
  return [...days, ...reviews]
    .sort((left, right) => (getSearchResultKey(left) < getSearchResultKey(right) ? 1 : -1))
    .slice(0, limit);
}

/** The parameter of `MATCH_CONDITION`, with GLOB's wildcards escaped. */
function buildMatchPattern(term: string): string {
  return `*${term.replace(/[*?[]/g, '[$&]')}*`;
}

async function searchDays(
  sql: SqlExecutor,
  { terms, historyStart }: SearchCriteria,
  { cursor, limit }: SearchPage,
): Promise<SearchResult[]> {
  const termCondition = `(${MATCH_CONDITION}
    OR date IN (SELECT date FROM custom_answers WHERE ${MATCH_CONDITION}))`;
  // CROSS JOIN fixes the order of the tables, so only a matching day's row is read.
  const rows = await sql.getAll<DayRow>(
    `SELECT ${DAY_COLUMNS} FROM day_search CROSS JOIN days USING (date)
     WHERE date >= ? AND (date, 'day') < (?, ?) AND ${terms.map(() => termCondition).join(' AND ')}
     ORDER BY date DESC LIMIT ?`,
    [
      historyStart,
      cursor.date,
      cursor.kind,
      ...terms.map(buildMatchPattern).flatMap((pattern) => [pattern, pattern]),
      limit,
    ],
  );
  const customAnswers = await listCustomAnswerTexts(
    sql,
    rows.map(({ date }) => date),
  );
  return rows.map((row) => ({
    kind: 'day',
    date: row.date,
    entry: toDayEntry(row),
    customAnswers: customAnswers.filter(({ date }) => date === row.date),
  }));
}

function listCustomAnswerTexts(sql: SqlExecutor, dates: LocalDate[]): Promise<CustomAnswerText[]> {
  return sql.getAll<CustomAnswerText>(
    `SELECT date, question_text AS questionText, text FROM custom_answers
     WHERE date IN (SELECT value FROM json_each(?)) ORDER BY rowid`,
    [JSON.stringify(dates)],
  );
}

/** The first condition is the negation of `isReviewLocked`; a property test keeps the two equal. */
async function searchReviews(
  sql: SqlExecutor,
  { terms, historyStart, historyStartTime }: SearchCriteria,
  { cursor, limit }: SearchPage,
): Promise<SearchResult[]> {
  const rows = await sql.getAll<ReviewRow>(
    `SELECT ${REVIEW_COLUMNS} FROM reviews
     WHERE (period_end >= ? OR unixepoch(created_at) * 1000 >= ?)
       AND (period_end, kind) < (?, ?) AND ${terms.map(() => MATCH_CONDITION).join(' AND ')}
     ORDER BY period_end DESC, kind DESC LIMIT ?`,
    [
      historyStart,
      historyStartTime.getTime(),
      cursor.date,
      cursor.kind,
      ...terms.map(buildMatchPattern),
      limit,
    ],
  );
  return rows.map((row) => ({ kind: row.kind, date: row.period_end, review: toReview(row) }));
}
