import isDeepEqual from 'fast-deep-equal';

import { listCustomAnswers } from './custom-answer-repository';
import {
  DAY_COLUMNS,
  DAY_METRICS_COLUMNS,
  toDayEntry,
  toDayMetrics,
  toDayRow,
  toDaySearchRow,
  type DayMetricsRow,
  type DayRow,
} from './day-row';
import { deleteFormDraft } from './form-draft-repository';
import type { PageRequest } from './page-request';
import { queryCount } from './query-count';
import { insertRows, upsertRow } from './row-writer';
import type { SqlExecutor } from './sql-connection';
import { MAX_DATE, type DateRange, type LocalDate } from '../../domain/dates/local-date';
import { DAY_PARTS } from '../../domain/dates/local-time';
import {
  createEmptyDayEntry,
  type DayEntry,
  type MiddayAnswers,
  type MorningAnswers,
} from '../../domain/day-entry';
import type { DayMetrics } from '../../domain/day-status';

interface MonthEntryCount {
  monthStart: LocalDate;
  entryCount: number;
}

export async function findDayEntry(sql: SqlExecutor, date: LocalDate): Promise<DayEntry | null> {
  const row = await sql.getFirst<DayRow>(`SELECT ${DAY_COLUMNS} FROM days WHERE date = ?`, [date]);
  return row && toDayEntry(row);
}

export async function listDayEntries(sql: SqlExecutor, range: DateRange): Promise<DayEntry[]> {
  const rows = await sql.getAll<DayRow>(
    `SELECT ${DAY_COLUMNS} FROM days WHERE date BETWEEN ? AND ? ORDER BY date`,
    [range.start, range.end],
  );
  return rows.map(toDayEntry);
}

export async function listDayMetrics(sql: SqlExecutor, range: DateRange): Promise<DayMetrics[]> {
  const rows = await sql.getAll<DayMetricsRow>(
    `SELECT ${DAY_METRICS_COLUMNS} FROM days WHERE date BETWEEN ? AND ? ORDER BY date`,
    [range.start, range.end],
  );
  return rows.map(toDayMetrics);
}

/** One page of the days that served a value or a goal, newest first. */
export async function listServingDayEntries(
  sql: SqlExecutor,
  served: { valueId: string } | { goalId: string },
  { lastItem, limit }: PageRequest<Pick<DayEntry, 'date'>>,
): Promise<DayEntry[]> {
  const [column, id] =
    'valueId' in served ? ['value_id', served.valueId] : ['goal_id', served.goalId];
  const rows = await sql.getAll<DayRow>(
    `SELECT ${DAY_COLUMNS} FROM days WHERE ${column} = ? AND date < ? ORDER BY date DESC LIMIT ?`,
    [id, lastItem?.date ?? MAX_DATE, limit],
  );
  return rows.map(toDayEntry);
}

export function countDaysByValue(
  sql: SqlExecutor,
  valueId: string,
  range: DateRange,
): Promise<number> {
  return queryCount(
    sql,
    'SELECT count(*) AS count FROM days WHERE value_id = ? AND date BETWEEN ? AND ?',
    [valueId, range.start, range.end],
  );
}

export function countDaysByGoal(sql: SqlExecutor, goalId: string): Promise<number> {
  return queryCount(sql, 'SELECT count(*) AS count FROM days WHERE goal_id = ?', [goalId]);
}

export function countEntriesBefore(sql: SqlExecutor, date: LocalDate): Promise<number> {
  return queryCount(sql, 'SELECT count(*) AS count FROM days WHERE date < ?', [date]);
}

/** One item for each month that has an entry. */
export function listMonthEntryCounts(sql: SqlExecutor): Promise<MonthEntryCount[]> {
  return sql.getAll<MonthEntryCount>(
    `SELECT substr(date, 1, 8) || '01' AS monthStart, count(*) AS entryCount
     FROM days GROUP BY monthStart`,
  );
}

/** Writes `changes` and keeps every other field. Creates the entry when `date` has none. */
export async function saveDayFields(
  sql: SqlExecutor,
  date: LocalDate,
  changes: Partial<Omit<DayEntry, 'date' | 'updatedAt'>>,
  updatedAt: string,
): Promise<void> {
  const entry = (await findDayEntry(sql, date)) ?? createEmptyDayEntry(date, updatedAt);
  const changedEntry = { ...entry, ...changes, updatedAt };
  await upsertRow(sql, 'days', ['date'], toDayRow(changedEntry));
  await upsertRow(sql, 'day_search', ['date'], toDaySearchRow(changedEntry));
}

/** A value or goal that was deleted while the form was open is saved as null. */
export async function saveMorningAnswers(
  sql: SqlExecutor,
  date: LocalDate,
  answers: Partial<MorningAnswers>,
  updatedAt: string,
): Promise<void> {
  const changes = { ...answers };
  changes.valueId &&= await findRecordId(sql, 'journal_values', changes.valueId);
  changes.goalId &&= await findRecordId(sql, 'goals', changes.goalId);
  await saveDayFields(sql, date, changes, updatedAt);
}

async function findRecordId(
  sql: SqlExecutor,
  table: 'journal_values' | 'goals',
  id: string,
): Promise<string | null> {
  const row = await sql.getFirst<{ id: string }>(`SELECT id FROM ${table} WHERE id = ?`, [id]);
  return row && row.id;
}

/** Deletes the entry when `answers` leaves it empty, so that `date` no longer counts as written. */
export async function saveMiddayAnswers(
  sql: SqlExecutor,
  date: LocalDate,
  answers: MiddayAnswers,
  updatedAt: string,
): Promise<void> {
  await saveDayFields(sql, date, answers, updatedAt);
  const isEntryEmpty =
    isDeepEqual(await findDayEntry(sql, date), createEmptyDayEntry(date, updatedAt)) &&
    (await listCustomAnswers(sql, date)).length === 0;
  if (isEntryEmpty) await sql.run('DELETE FROM days WHERE date = ?', [date]);
}

export async function insertDayEntries(
  sql: SqlExecutor,
  entries: readonly DayEntry[],
): Promise<void> {
  await insertRows(sql, 'days', entries.map(toDayRow));
  await insertRows(sql, 'day_search', entries.map(toDaySearchRow));
}

/** Null deletes the reply. Unlike `saveDayFields`, it never creates an entry. */
export function saveMentorReply(
  sql: SqlExecutor,
  date: LocalDate,
  reply: string | null,
  updatedAt: string,
): Promise<void> {
  return sql.run('UPDATE days SET mentor_reply = ?, updated_at = ? WHERE date = ?', [
    reply,
    updatedAt,
    date,
  ]);
}

/** Deletes the entry, its custom answers and its check-in drafts. Actions belong to their goals and stay. */
export async function deleteDay(sql: SqlExecutor, date: LocalDate): Promise<void> {
  await sql.run('DELETE FROM days WHERE date = ?', [date]);
  for (const kind of DAY_PARTS) await deleteFormDraft(sql, { kind, date });
}
