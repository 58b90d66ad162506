import { useState } from 'react';

import { useDeleteGoal, type GoalRecordCounts } from './goal-detail-queries';
import { GoalSheet } from './goal-sheet';
import { useActionControls } from '../../application/actions/action-controls';
import { closeScreen } from '../../application/navigation';
import type { Goal } from '../../domain/goals/goal';
import type { Value } from '../../domain/value';
import { Chip, ChipRow } from '../../shared/components/chip';
import { ConfirmSheet } from '../../shared/components/confirm-sheet';
import { formatCount } from '../../shared/format/number-format';

interface GoalToolbarProps {
  goal: Goal;
  values: Value[];
  counts: GoalRecordCounts;
}

export function GoalToolbar({ goal, values, counts }: GoalToolbarProps) {
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete' | null>(null);
  const { openAddSheet } = useActionControls();
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ChipRow>
        {goal.status === 'active' && (
          <Chip icon="add" label="Add an action" onPress={() => openAddSheet(goal.id)} />
        )}
        <Chip icon="edit" label="Edit" onPress={() => setOpenSheet('edit')} />
        <Chip icon="delete" label="Delete" onPress={() => setOpenSheet('delete')} />
      </ChipRow>
      {openSheet === 'edit' && <GoalSheet goal={goal} values={values} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <DeleteGoalSheet goal={goal} counts={counts} onClose={closeSheet} />
      )}
    </>
  );
}

interface DeleteGoalSheetProps extends Pick<GoalToolbarProps, 'goal' | 'counts'> {
  onClose: () => void;
}

function DeleteGoalSheet({ goal, counts, onClose }: DeleteGoalSheetProps) {
  const deleteGoal = useDeleteGoal();
  const actionCount = counts.completed + counts.unfinished;
  const sentences = [
    actionCount > 0 && `This also deletes its ${formatCount(actionCount, 'action')}.`,
    counts.days > 0 &&
      `What you wrote on the ${formatCount(counts.days, 'day')} that served it stays.`,
    'This cannot be undone.',
  ];
  return (
    <ConfirmSheet
      title={`Delete “${goal.title}”?`}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel="Delete goal"
      hasSaveError={deleteGoal.hasError}
      onConfirm={() => deleteGoal.mutate(goal.id, closeScreen)}
      onClose={onClose}
    />
  );
}
