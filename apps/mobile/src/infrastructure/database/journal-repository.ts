import { insertActions } from './action-repository';
import { insertCustomAnswers } from './custom-answer-repository';
import { insertCustomQuestions } from './custom-question-repository';
import { insertDayEntries } from './day-repository';
import { insertGoals } from './goal-repository';
import { saveProfile } from './profile-repository';
import { insertReviews } from './review-repository';
import type { SqlExecutor } from './sql-connection';
import { USER_DATA_TABLES } from './table-name';
import { insertValues } from './value-repository';
import type { Journal } from '../../domain/journal';

/** Deletes the journal and its form drafts. The entitlement stays. */
export async function deleteJournal(sql: SqlExecutor): Promise<void> {
  for (const table of USER_DATA_TABLES) await sql.run(`DELETE FROM ${table}`);
}

export async function replaceJournal(sql: SqlExecutor, journal: Journal): Promise<void> {
  await deleteJournal(sql);
  await saveProfile(sql, journal.profile);
  await insertValues(sql, journal.values);
  await insertGoals(sql, journal.goals);
  await insertActions(sql, journal.actions);
  await insertDayEntries(sql, journal.days);
  await insertCustomQuestions(sql, journal.customQuestions);
  await insertCustomAnswers(sql, journal.customAnswers);
  await insertReviews(sql, journal.reviews);
}
