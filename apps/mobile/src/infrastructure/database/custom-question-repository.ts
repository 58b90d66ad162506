import { insertRows } from './row-writer';
import type { SqlExecutor } from './sql-connection';
import type { CustomQuestion } from '../../domain/custom-question';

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

export function insertCustomQuestions(
  sql: SqlExecutor,
  questions: readonly CustomQuestion[],
): Promise<void> {
  return insertRows(sql, 'custom_questions', questions.map(toCustomQuestionRow));
}
