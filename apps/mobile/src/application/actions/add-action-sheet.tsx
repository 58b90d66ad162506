import { useState } from 'react';

import { ActionGoalField } from './action-goal-field';
import type { LocalDate } from '../../domain/dates/local-date';
import { validateNewAction, type NewActionFields } from '../../domain/goals/action-form';
import { listActiveGoals, type Goal } from '../../domain/goals/goal';
import { sanitizeText, TEXT_LIMITS } from '../../domain/text';
import { insertActions } from '../../infrastructure/database/action-repository';
import { findOrCreateGoal } from '../../infrastructure/database/goal-repository';
import { createRecordId } from '../../infrastructure/record-id';
import { Footnote } from '../../shared/components/footnote';
import { FormSheet } from '../../shared/components/form-sheet';
import { TextField } from '../../shared/components/text-field';
import { useValidatedFields } from '../../shared/hooks/use-validated-fields';
import { useCurrentTime } from '../current-time';
import { useDatabaseMutation } from '../queries/use-database-mutation';

interface AddActionSheetProps {
  goals: Goal[];
  /** When set, the sheet does not ask for a goal. */
  fixedGoalId?: string;
  onClose: () => void;
}

export function AddActionSheet({ goals, fixedGoalId, onClose }: AddActionSheetProps) {
  const [openingDate] = useState(useCurrentTime().today);
  const addAction = useAddAction(openingDate);
  const activeGoals = listActiveGoals(goals);
  const fixedGoal = goals.find((goal) => goal.id === fixedGoalId);
  const initialGoal = fixedGoal ?? activeGoals[0];
  const { fields, errors, setFields, submitFields } = useValidatedFields<NewActionFields>({
    initialFields: { text: '', goalId: initialGoal?.id ?? null, newGoalTitle: '' },
    validate: validateNewAction,
    onSubmit: (validFields) => addAction.mutate(validFields, onClose),
  });

  return (
    <FormSheet
      title="New action"
      submitLabel="Add action"
      isEdited={fields.text !== '' || fields.newGoalTitle !== ''}
      hasSaveError={addAction.hasError}
      onSubmit={submitFields}
      onClose={onClose}
    >
      <TextField
        label="What will you do today?"
        placeholder="One small step"
        value={fields.text}
        error={errors.text}
        limit={TEXT_LIMITS.title}
        onChangeText={(text) => setFields({ text })}
        autoFocus
        isSingleParagraph
        isInset
      />
      {fixedGoal ? (
        <Footnote icon="goal" text={fixedGoal.title} />
      ) : (
        <ActionGoalField
          activeGoals={activeGoals}
          fields={fields}
          error={errors.newGoalTitle}
          onChange={setFields}
        />
      )}
    </FormSheet>
  );
}

function useAddAction(date: LocalDate) {
  return useDatabaseMutation<NewActionFields>({
    tables: ['goals', 'actions'],
    async write(sql, fields, now) {
      const goalId =
        fields.goalId ?? (await findOrCreateGoal(sql, sanitizeText(fields.newGoalTitle), now));
      const text = sanitizeText(fields.text);
      await insertActions(sql, [{ id: createRecordId(), goalId, text, date, done: false }]);
    },
  });
}
