import { clearFormDraftReference } from './form-draft-repository';
import { insertRows, upsertRow } from './row-writer';
import type { SqlExecutor } from './sql-connection';
import { findActiveGoalByTitle, type Goal, type GoalStatus } from '../../domain/goals/goal';
import { createRecordId } from '../record-id';

type GoalRow = {
  id: string;
  title: string;
  value_id: string | null;
  status: GoalStatus;
  created_at: string;
};

function toGoal(row: GoalRow): Goal {
  return {
    id: row.id,
    title: row.title,
    valueId: row.value_id,
    status: row.status,
    createdAt: row.created_at,
  };
}

function toGoalRow(goal: Goal): GoalRow {
  return {
    id: goal.id,
    title: goal.title,
    value_id: goal.valueId,
    status: goal.status,
    created_at: goal.createdAt,
  };
}

/** Returns goals of every status, oldest first. */
export async function listGoals(sql: SqlExecutor): Promise<Goal[]> {
  const rows = await sql.getAll<GoalRow>('SELECT * FROM goals ORDER BY created_at, rowid');
  return rows.map(toGoal);
}

export function insertGoals(sql: SqlExecutor, goals: readonly Goal[]): Promise<void> {
  return insertRows(sql, 'goals', goals.map(toGoalRow));
}

export function saveGoal(sql: SqlExecutor, goal: Goal): Promise<void> {
  return upsertRow(sql, 'goals', ['id'], toGoalRow(goal));
}

/** Returns the id of the active goal with `title`, which is created if there is none. */
export async function findOrCreateGoal(
  sql: SqlExecutor,
  title: string,
  createdAt: string,
): Promise<string> {
  const existingGoal = findActiveGoalByTitle(await listGoals(sql), title);
  if (existingGoal) return existingGoal.id;
  const id = createRecordId();
  await saveGoal(sql, { id, title, valueId: null, status: 'active', createdAt });
  return id;
}

/** Foreign keys delete the goal's actions and clear the reference on days. */
export async function deleteGoal(sql: SqlExecutor, goalId: string): Promise<void> {
  await sql.run('DELETE FROM goals WHERE id = ?', [goalId]);
  await clearFormDraftReference(sql, 'goalId', goalId);
}
