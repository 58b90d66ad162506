import { useState } from 'react';
import { Keyboard } from 'react-native';

import { GoalPickerSheet } from './goal-picker-sheet';
import type { FormDraft } from '../../application/forms/form-draft';
import { useFormField } from '../../application/forms/use-form-field';
import type { MorningFields } from '../../domain/check-in/morning';
import { getGoalTitle, type Goal } from '../../domain/goals/goal';
import { ListCard } from '../../shared/components/list-card';
import { ListRow } from '../../shared/components/list-row';

export function GoalField({ form, goals }: { form: FormDraft<MorningFields>; goals: Goal[] }) {
  const { value: goalId, setValue } = useFormField(form, 'goalId');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const goalTitle = getGoalTitle(goals, goalId);
  const rowText = goalTitle
    ? ({ overline: 'Goal', title: goalTitle, titleVariant: 'proseSmall' } as const)
    : ({ title: 'Goal', detail: 'Optional', titleVariant: 'label' } as const);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectGoal(selectedId: string | null) {
    setValue(selectedId);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListCard>
        <ListRow
          {...rowText}
          icon="goal"
          aria-label={`Goal: ${goalTitle ?? 'Optional'}`}
          onPress={openSheet}
        />
      </ListCard>
      {isSheetOpen && (
        <GoalPickerSheet
          goals={goals}
          selectedId={goalId}
          onSelect={selectGoal}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
