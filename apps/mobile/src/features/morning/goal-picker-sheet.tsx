import { useDatabaseMutation } from '../../application/queries/use-database-mutation';
import { validateGoalTitle, type Goal } from '../../domain/goal';
import { TEXT_LIMITS } from '../../domain/text';
import { findOrCreateGoal } from '../../infrastructure/database/goal-repository';
import { AddItemField } from '../../shared/components/add-item-field';
import { BottomSheet } from '../../shared/components/bottom-sheet';
import { ListCard } from '../../shared/components/list-card';
import { OptionRow } from '../../shared/components/option-row';
import { SaveErrorNotice } from '../../shared/components/save-error-notice';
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
    <BottomSheet title="Choose a goal" onClose={onClose}>
      <AddItemField
        label="Name a new goal"
        limit={TEXT_LIMITS.title}
        validate={validateGoalTitle}
        onAdd={(title) => addGoal.mutate(title, onSelect)}
      />
      {addGoal.hasError && <SaveErrorNotice />}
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
    </BottomSheet>
  );
}
