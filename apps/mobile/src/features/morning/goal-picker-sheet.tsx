import { useDatabaseMutation } from '../../application/queries/use-database-mutation';
import { validateGoalTitle, type Goal } from '../../domain/goals/goal';
import { TEXT_LIMITS } from '../../domain/text';
import { findOrCreateGoal } from '../../infrastructure/database/goal-repository';
import { ListCard } from '../../shared/components/list-card';
import { OptionRow } from '../../shared/components/option-row';
import { PickerSheet } from '../../shared/components/picker-sheet';
import { TextButton } from '../../shared/components/text-button';

interface GoalPickerSheetProps {
  goals: Goal[];
  selectedId: string | null;
  onSelect: (goalId: string | null) => void;
  onClose: () => void;
}

export function GoalPickerSheet({ goals, selectedId, onSelect, onClose }: GoalPickerSheetProps) {
  const addGoal = useDatabaseMutation({ tables: ['goals'], write: findOrCreateGoal });
  const options = goals.filter((goal) => goal.status === 'active' || goal.id === selectedId);

  return (
    <PickerSheet
      title="Choose a goal"
      addLabel="Name a new goal"
      limit={TEXT_LIMITS.title}
      validate={validateGoalTitle}
      onAdd={(title) => addGoal.mutate(title, onSelect)}
      hasSaveError={addGoal.hasError}
      onClose={onClose}
    >
      <ListCard variant="inset">
        {options.map(({ id, title }) => (
          <OptionRow
            key={id}
            title={title}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </ListCard>
      {selectedId !== null && (
        <TextButton label="No goal" align="start" onPress={() => onSelect(null)} />
      )}
    </PickerSheet>
  );
}
