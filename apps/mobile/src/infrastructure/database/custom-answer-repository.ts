import { insertRows } from './row-writer';
import type { SqlExecutor } from './sql-connection';
import type { CustomAnswer } from '../../domain/custom-question';
import type { LocalDate } from '../../domain/dates/local-date';
import { normalizeSearchText } from '../../domain/text';

type CustomAnswerRow = {
  id: string;
  question_id: string;
  date: string;
  question_text: string;
  text: string;
};

const CUSTOM_ANSWER_COLUMNS = 'id, question_id, date, question_text, text';

function toCustomAnswer(row: CustomAnswerRow): CustomAnswer {
  return {
    id: row.id,
    questionId: row.question_id,
    date: row.date,
    text: row.text,
    questionText: row.question_text,
  };
}

function toCustomAnswerRow(answer: CustomAnswer): CustomAnswerRow & { search_text: string } {
  return {
    id: answer.id,
    question_id: answer.questionId,
    date: answer.date,
    question_text: answer.questionText,
    text: answer.text,
    search_text: normalizeSearchText(answer.text),
  };
}

/** Returns the answers in the order in which their questions were asked. */
export async function listCustomAnswers(
  sql: SqlExecutor,
  date: LocalDate,
): Promise<CustomAnswer[]> {
  const rows = await sql.getAll<CustomAnswerRow>(
    `SELECT ${CUSTOM_ANSWER_COLUMNS} FROM custom_answers WHERE date = ? ORDER BY rowid`,
    [date],
  );
  return rows.map(toCustomAnswer);
}

export async function listAllCustomAnswers(sql: SqlExecutor): Promise<CustomAnswer[]> {
  const rows = await sql.getAll<CustomAnswerRow>(
    `SELECT ${CUSTOM_ANSWER_COLUMNS} FROM custom_answers ORDER BY rowid`,
  );
  return rows.map(toCustomAnswer);
}

export function insertCustomAnswers(
  sql: SqlExecutor,
  answers: readonly CustomAnswer[],
): Promise<void> {
  return insertRows(sql, 'custom_answers', answers.map(toCustomAnswerRow));
}

export async function replaceCustomAnswers(
  sql: SqlExecutor,
  date: LocalDate,
  answers: readonly CustomAnswer[],
): Promise<void> {
  await sql.run('DELETE FROM custom_answers WHERE date = ?', [date]);
  await insertCustomAnswers(sql, answers);
}
