import { insertRows, upsertRow } from './row-writer';
import type { SqlExecutor } from './sql-connection';
import type { CustomQuestion, CustomQuestionWithUsage } from '../../domain/custom-question';

type CustomQuestionRow = { id: string; text: string; active: number; sort_order: number };

function toCustomQuestion(row: CustomQuestionRow): CustomQuestion {
  return { id: row.id, text: row.text, active: row.active === 1, order: row.sort_order };
}

function toCustomQuestionRow(question: CustomQuestion): CustomQuestionRow {
  return {
    id: question.id,
    text: question.text,
    active: Number(question.active),
    sort_order: question.order,
  };
}

export async function listCustomQuestions(sql: SqlExecutor): Promise<CustomQuestion[]> {
  const rows = await sql.getAll<CustomQuestionRow>(
    'SELECT * FROM custom_questions ORDER BY sort_order, id',
  );
  return rows.map(toCustomQuestion);
}

export async function listCustomQuestionsWithUsage(
  sql: SqlExecutor,
): Promise<CustomQuestionWithUsage[]> {
  const rows = await sql.getAll<CustomQuestionRow & { answer_count: number }>(
    `SELECT *, (SELECT count(*) FROM custom_answers WHERE question_id = custom_questions.id) AS answer_count
     FROM custom_questions ORDER BY sort_order, id`,
  );
  return rows.map((row) => ({ ...toCustomQuestion(row), answerCount: row.answer_count }));
}

export function insertCustomQuestions(
  sql: SqlExecutor,
  questions: readonly CustomQuestion[],
): Promise<void> {
  return insertRows(sql, 'custom_questions', questions.map(toCustomQuestionRow));
}

export function saveCustomQuestion(sql: SqlExecutor, question: CustomQuestion): Promise<void> {
  return upsertRow(sql, 'custom_questions', ['id'], toCustomQuestionRow(question));
}

/** The foreign key of `custom_answers` rejects a `questionId` that has answers. */
export function deleteCustomQuestion(sql: SqlExecutor, questionId: string): Promise<void> {
  return sql.run('DELETE FROM custom_questions WHERE id = ?', [questionId]);
}
