import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { StoredAction } from '../../domain/goals/goal';
import { deleteAction, restoreActions } from '../../infrastructure/database/action-repository';
import type { DatabaseTask } from '../../infrastructure/database/database';
import { useGoals } from '../queries/goal-queries';
import { invalidateTables } from '../queries/query-client';
import { useServices } from '../services';

const UNDO_TIMEOUT_MS = 5000;

/**
 * Deletes at once and keeps the records in memory for Undo. Each removal restarts the timeout, and
 * Undo restores them all. The timeout stops while Undo is running or has failed, so no record is lost.
 */
export function useActionRemoval() {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const goals = useGoals();
  const [removedActions, setRemovedActions] = useState<StoredAction[]>([]);
  const [undoStatus, setUndoStatus] = useState<'idle' | 'pending' | 'error'>('idle');

  useEffect(() => {
    if (removedActions.length === 0 || undoStatus !== 'idle') return;
    const timer = setTimeout(() => setRemovedActions([]), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [removedActions, undoStatus]);

  // useDatabaseMutation reports only its latest call, and Undo needs the result of every removal.
  async function writeActions<Result>(task: DatabaseTask<Result>): Promise<Result> {
    const result = await database.write(task);
    await invalidateTables(queryClient, ['actions']);
    return result;
  }

  async function removeAction(actionId: string) {
    const action = await writeActions((sql) => deleteAction(sql, actionId));
    if (action) setRemovedActions((actions) => [...actions, action]);
  }

  async function undoRemovals() {
    setUndoStatus('pending');
    try {
      await writeActions((sql) => restoreActions(sql, removedActions));
      setRemovedActions((actions) => actions.filter((action) => !removedActions.includes(action)));
      setUndoStatus('idle');
    } catch {
      setUndoStatus('error');
    }
  }

  function dismissUndo() {
    setRemovedActions([]);
    setUndoStatus('idle');
  }

  const restorableActions = removedActions.filter(({ goalId }) =>
    goals?.some((goal) => goal.id === goalId),
  );
  if (removedActions.length > 0 && restorableActions.length === 0) dismissUndo();

  return {
    restorableCount: restorableActions.length,
    hasUndoError: undoStatus === 'error',
    removeAction,
    undoRemovals,
    dismissUndo,
  };
}
