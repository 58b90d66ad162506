import { insertActions, listActions } from './action-repository';
import { insertCustomAnswers, listAllCustomAnswers } from './custom-answer-repository';
import { insertCustomQuestions, listCustomQuestions } from './custom-question-repository';
import { insertDayEntries, listDayEntries } from './day-repository';
import { insertGoals, listGoals } from './goal-repository';
import { findProfile, saveProfile } from './profile-repository';
import { insertReviews } from './review-repository';
import { REVIEW_COLUMNS, toReview, type ReviewRow } from './review-row';
import type { SqlExecutor } from './sql-connection';
import { USER_DATA_TABLES } from './table-name';
import { insertValues, listValuesWithUsage } from './value-repository';
import { MAX_DATE, MIN_DATE } from '../../domain/dates/local-date';
import type { Journal, JournalCounts } from '../../domain/journal';

const ALL_DATES = { start: MIN_DATE, end: MAX_DATE };
const RECORDS_PER_PROGRESS_STEP = 500;

/** Called in one database task, this is a consistent snapshot. It ignores the history window. */
export async function readJournal(sql: SqlExecutor): Promise<Journal> {
  const profile = await findProfile(sql);
  if (!profile) throw new Error('readJournal requires an existing profile row');
  const values = await listValuesWithUsage(sql);
  const actions = await listActions(sql, ALL_DATES);
  const reviewRows = await sql.getAll<ReviewRow>(
    `SELECT ${REVIEW_COLUMNS} FROM reviews ORDER BY kind, period_start`,
  );
  return {
    profile,
    values: values.map(({ id, name, archived, createdAt }) => ({ id, name, archived, createdAt })),
    goals: await listGoals(sql),
    actions: actions.map(({ id, goalId, text, date, done }) => ({ id, goalId, text, date, done })),
    days: await listDayEntries(sql, ALL_DATES),
    customQuestions: await listCustomQuestions(sql),
    customAnswers: await listAllCustomAnswers(sql),
    reviews: reviewRows.map(toReview),
  };
}

/** True when anything besides the profile is stored, a form draft included. */
export async function hasJournalRecords(sql: SqlExecutor): Promise<boolean> {
  for (const table of USER_DATA_TABLES) {
    if (table !== 'profile' && (await sql.getFirst(`SELECT 1 FROM ${table} LIMIT 1`))) return true;
  }
  return false;
}

/** Deletes the journal and its form drafts. The entitlement stays. */
export async function deleteJournal(sql: SqlExecutor): Promise<void> {
  for (const table of USER_DATA_TABLES) await sql.run(`DELETE FROM ${table}`);
}

/** `onProgress` receives the ratio of records inserted so far, from 0 to 1. */
export async function replaceJournal(
  sql: SqlExecutor,
  { profile, ...lists }: Journal,
  onProgress?: (ratio: number) => void,
): Promise<void> {
  const totalCount = Object.values(lists).reduce((count, list) => count + list.length, 0);
  let insertedCount = 0;

  async function insertList<Item>(
    insertItems: (sql: SqlExecutor, items: readonly Item[]) => Promise<void>,
    items: readonly Item[],
  ) {
    for (let offset = 0; offset < items.length; offset += RECORDS_PER_PROGRESS_STEP) {
      const batch = items.slice(offset, offset + RECORDS_PER_PROGRESS_STEP);
      await insertItems(sql, batch);
      insertedCount += batch.length;
      onProgress?.(insertedCount / totalCount);
    }
  }

  await deleteJournal(sql);
  await saveProfile(sql, profile);
  await insertList(insertValues, lists.values);
  await insertList(insertGoals, lists.goals);
  await insertList(insertActions, lists.actions);
  await insertList(insertDayEntries, lists.days);
  await insertList(insertCustomQuestions, lists.customQuestions);
  await insertList(insertCustomAnswers, lists.customAnswers);
  await insertList(insertReviews, lists.reviews);
}

export async function countJournalRecords(sql: SqlExecutor): Promise<JournalCounts> {
  const counts = await sql.getFirst<JournalCounts>(
    `SELECT (SELECT count(*) FROM days) AS entryCount,
            (SELECT count(*) FROM journal_values) AS valueCount,
            (SELECT count(*) FROM goals) AS goalCount,
            (SELECT count(*) FROM reviews) AS reviewCount`,
  );
  if (!counts) throw new Error('countJournalRecords expected one row and received none');
  return counts;
}
