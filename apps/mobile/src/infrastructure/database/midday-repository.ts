import isDeepEqual from 'fast-deep-equal';

import { listCustomAnswers } from './custom-answer-repository';
import { findDayEntry, saveDayFields } from './day-repository';
import type { SqlExecutor } from './sql-connection';
import { createEmptyDayEntry, type MiddayAnswers } from '../../domain/day-entry';
import type { LocalDate } from '../../domain/local-date';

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
