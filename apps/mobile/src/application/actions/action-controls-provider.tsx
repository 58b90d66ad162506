import { spacing } from '@firsthand/design-tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionControlsContext, type ActionControls } from './action-controls';
import { AddActionSheet } from './add-action-sheet';
import { EditActionSheet } from './edit-action-sheet';
import { useActionRemoval } from './use-action-removal';
import type { Action } from '../../domain/goals/goal';
import { SaveErrorNotice } from '../../shared/components/save-error-notice';
import { Snackbar } from '../../shared/components/snackbar';
import { formatCount } from '../../shared/format/number-format';
import { useGoals } from '../queries/goal-queries';

type OpenSheet = { kind: 'add'; goalId?: string } | { kind: 'edit'; action: Action };

/**
 * Wraps a screen that lists actions, and owns their sheets and the Undo snackbar. These stay
 * mounted while `children` reloads at midnight, so typed text is kept.
 */
export function ActionControlsProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const goals = useGoals();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const { restorableCount, hasUndoError, removeAction, undoRemovals, dismissUndo } =
    useActionRemoval();
  const closeSheet = () => setSheet(null);
  const controls: ActionControls = {
    openAddSheet: (goalId) => setSheet({ kind: 'add', goalId }),
    openEditSheet: (action) => setSheet({ kind: 'edit', action }),
    removeAction,
  };

  return (
    <ActionControlsContext value={controls}>
      <View style={styles.screen}>
        {children}
        {restorableCount > 0 && (
          <View style={[styles.overlay, { bottom: insets.bottom }]}>
            {hasUndoError && <SaveErrorNotice />}
            <Snackbar
              message={`${restorableCount === 1 ? 'Action' : formatCount(restorableCount, 'action')} removed`}
              action={{ label: 'Undo', onPress: () => void undoRemovals() }}
              onDismiss={hasUndoError ? dismissUndo : undefined}
            />
          </View>
        )}
      </View>
      {sheet?.kind === 'add' && goals && (
        <AddActionSheet goals={goals} fixedGoalId={sheet.goalId} onClose={closeSheet} />
      )}
      {sheet?.kind === 'edit' && <EditActionSheet action={sheet.action} onClose={closeSheet} />}
    </ActionControlsContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
});
