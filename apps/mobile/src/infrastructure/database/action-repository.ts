import type { PageRequest } from './page-request';
import { queryCount } from './query-count';
import { insertRows } from './row-writer';
import type { SqlExecutor, SqlValue } from './sql-connection';
import { MAX_DATE, type DateRange, type LocalDate } from '../../domain/dates/local-date';
import type { Action, StoredAction } from '../../domain/goals/goal';

type ActionRow = { id: string; goal_id: string; date: string; done: number; text: string };
type StoredActionRow = ActionRow & { position: number };

function toActionRow(action: Action): ActionRow {
  return {
    id: action.id,
    goal_id: action.goalId,
    date: action.date,
    done: Number(action.done),
    text: action.text,
  };
}

async function queryActions(
  sql: SqlExecutor,
  statement: string,
  parameters: SqlValue[],
): Promise<StoredAction[]> {
  const rows = await sql.getAll<StoredActionRow>(statement, parameters);
  return rows.map((row) => ({
    id: row.id,
    goalId: row.goal_id,
    text: row.text,
    date: row.date,
    done: row.done === 1,
    position: row.position,
  }));
}

export function listActions(sql: SqlExecutor, range: DateRange): Promise<StoredAction[]> {
  return queryActions(
    sql,
    'SELECT * FROM actions WHERE date BETWEEN ? AND ? ORDER BY date, position',
    [range.start, range.end],
  );
}

/** Returns one page, newest first. */
export function listActionsByGoal(
  sql: SqlExecutor,
  { goalId, done }: Pick<Action, 'goalId' | 'done'>,
  { lastItem, limit }: PageRequest<StoredAction>,
): Promise<StoredAction[]> {
  return queryActions(
    sql,
    `SELECT * FROM actions WHERE goal_id = ? AND done = ? AND (date, position) < (?, ?)
     ORDER BY date DESC, position DESC LIMIT ?`,
    [goalId, Number(done), lastItem?.date ?? MAX_DATE, lastItem?.position ?? 0, limit],
  );
}

export function countActionsByGoal(
  sql: SqlExecutor,
  { goalId, done }: Pick<Action, 'goalId' | 'done'>,
): Promise<number> {
  return queryCount(sql, 'SELECT count(*) AS count FROM actions WHERE goal_id = ? AND done = ?', [
    goalId,
    Number(done),
  ]);
}

/** Maps a goal's id to its count. A goal without overdue actions has no key. */
export async function countOverdueActions(
  sql: SqlExecutor,
  today: LocalDate,
): Promise<Map<string, number>> {
  const rows = await sql.getAll<{ goal_id: string; count: number }>(
    'SELECT goal_id, count(*) AS count FROM actions WHERE done = 0 AND date < ? GROUP BY goal_id',
    [today],
  );
  return new Map(rows.map((row) => [row.goal_id, row.count]));
}

/** Returns one page, oldest first. */
export function listCompletedActions(
  sql: SqlExecutor,
  range: DateRange,
  { lastItem, limit }: PageRequest<StoredAction>,
): Promise<StoredAction[]> {
  return queryActions(
    sql,
    `SELECT * FROM actions WHERE done = 1 AND (date, position) > (?, ?) AND date <= ?
     ORDER BY date, position LIMIT ?`,
    [lastItem?.date ?? range.start, lastItem?.position ?? 0, range.end, limit],
  );
}

export function countCompletedActions(sql: SqlExecutor, range: DateRange): Promise<number> {
  return queryCount(
    sql,
    'SELECT count(*) AS count FROM actions WHERE done = 1 AND date BETWEEN ? AND ?',
    [range.start, range.end],
  );
}

/** Appends `actions` in array order. */
export function insertActions(sql: SqlExecutor, actions: readonly Action[]): Promise<void> {
  return insertRows(sql, 'actions', actions.map(toActionRow));
}

export type ActionChanges = Partial<Pick<Action, 'text' | 'date' | 'done'>>;

/** Keeps every field that is absent from the changes. */
export function updateAction(
  sql: SqlExecutor,
  actionId: string,
  { text, date, done }: ActionChanges,
): Promise<void> {
  return sql.run(
    `UPDATE actions SET text = coalesce(?, text), date = coalesce(?, date), done = coalesce(?, done)
     WHERE id = ?`,
    [text ?? null, date ?? null, done === undefined ? null : Number(done), actionId],
  );
}

/** Returns the deleted record for `restoreActions`, or null when `actionId` does not exist. */
export async function deleteAction(
  sql: SqlExecutor,
  actionId: string,
): Promise<StoredAction | null> {
  const [action] = await queryActions(sql, 'SELECT * FROM actions WHERE id = ?', [actionId]);
  await sql.run('DELETE FROM actions WHERE id = ?', [actionId]);
  return action ?? null;
}

/** Reinserts each action at its position. Skips one whose goal is deleted or whose id exists. */
export async function restoreActions(
  sql: SqlExecutor,
  actions: readonly StoredAction[],
): Promise<void> {
  for (const { position, id, date, done, text, goalId } of actions) {
    await sql.run(
      `INSERT INTO actions (position, id, date, done, text, goal_id)
       SELECT ?, ?, ?, ?, ?, goals.id FROM goals WHERE goals.id = ? ON CONFLICT DO NOTHING`,
      [position, id, date, Number(done), text, goalId],
    );
  }
}
