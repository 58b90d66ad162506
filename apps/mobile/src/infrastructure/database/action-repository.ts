import { insertRows } from './row-writer';
import type { SqlExecutor } from './sql-connection';
import type { Action } from '../../domain/goal';

type ActionRow = { id: string; goal_id: string; date: string; done: number; text: string };

function toActionRow(action: Action): ActionRow {
  return {
    id: action.id,
    goal_id: action.goalId,
    date: action.date,
    done: Number(action.done),
    text: action.text,
  };
}

/** Appends `actions` in array order. */
export function insertActions(sql: SqlExecutor, actions: readonly Action[]): Promise<void> {
  return insertRows(sql, 'actions', actions.map(toActionRow));
}
