import { createContext, use } from 'react';

import type { Action } from '../../domain/goals/goal';

export interface ActionControls {
  /** Without `goalId` the sheet asks for a goal. */
  openAddSheet: (goalId?: string) => void;
  openEditSheet: (action: Action) => void;
  /** Deletes the action and shows the Undo snackbar. Rejects when the write fails. */
  removeAction: (actionId: string) => Promise<void>;
}

export const ActionControlsContext = createContext<ActionControls | null>(null);

export function useActionControls(): ActionControls {
  const controls = use(ActionControlsContext);
  if (!controls) throw new Error('useActionControls requires an ActionControlsProvider');
  return controls;
}
