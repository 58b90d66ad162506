import { insertRows } from './row-writer';
import type { SqlExecutor } from './sql-connection';
import type { Goal, GoalStatus } from '../../domain/goal';

type GoalRow = {
  id: string;
  title: string;
  value_id: string | null;
  status: GoalStatus;
  created_at: string;
};

function toGoalRow(goal: Goal): GoalRow {
  return {
    id: goal.id,
    title: goal.title,
    value_id: goal.valueId,
    status: goal.status,
    created_at: goal.createdAt,
  };
}

export function insertGoals(sql: SqlExecutor, goals: readonly Goal[]): Promise<void> {
  return insertRows(sql, 'goals', goals.map(toGoalRow));
}
