import { spacing } from '@firsthand/design-tokens';
import isDeepEqual from 'fast-deep-equal';
import { StyleSheet, View } from 'react-native';

import { GOAL_STATUS_OPTIONS } from './goal-labels';
import { useDatabaseMutation } from '../../application/queries/use-database-mutation';
import { validateGoalTitle, type Goal, type GoalFields } from '../../domain/goals/goal';
import { sanitizeText, TEXT_LIMITS } from '../../domain/text';
import type { Value } from '../../domain/value';
import { saveGoal } from '../../infrastructure/database/goal-repository';
import { createRecordId } from '../../infrastructure/record-id';
import { Chip, ChipRow } from '../../shared/components/chip';
import { ChoiceGroup } from '../../shared/components/choice-group';
import { FieldLabel } from '../../shared/components/field-label';
import { FormSheet } from '../../shared/components/form-sheet';
import { TextField } from '../../shared/components/text-field';
import { useValidatedFields } from '../../shared/hooks/use-validated-fields';

const NEW_GOAL_FIELDS: GoalFields = { title: '', valueId: null, status: 'active' };
const VALUE_LABEL = 'Which value does it serve?';

interface GoalSheetProps {
  /** Null adds a goal. */
  goal: Goal | null;
  values: Value[];
  onClose: () => void;
}

export function GoalSheet({ goal, values, onClose }: GoalSheetProps) {
  const initialFields = goal ?? NEW_GOAL_FIELDS;
  const valueOptions = values.filter(({ id, archived }) => !archived || id === goal?.valueId);
  const { mutate, hasError } = useSaveGoal(goal);
  const { fields, errors, setFields, submitFields } = useValidatedFields<GoalFields>({
    initialFields,
    validate: ({ title }) => ({ title: validateGoalTitle(title) }),
    onSubmit: (validFields) => mutate(validFields, onClose),
  });

  return (
    <FormSheet
      title={goal ? 'Edit goal' : 'New goal'}
      submitLabel={goal ? 'Save' : 'Add goal'}
      isEdited={!isDeepEqual(fields, initialFields)}
      hasSaveError={hasError}
      onSubmit={submitFields}
      onClose={onClose}
    >
      <TextField
        label="What do you want to achieve?"
        placeholder="Something you can finish"
        value={fields.title}
        error={errors.title}
        limit={TEXT_LIMITS.title}
        onChangeText={(title) => setFields({ title })}
        autoFocus={!goal}
        isSingleParagraph
        isInset
      />
      {valueOptions.length > 0 && (
        <View role="group" aria-label={VALUE_LABEL} style={styles.field}>
          <FieldLabel label={VALUE_LABEL} hint="optional" />
          <ChipRow>
            {valueOptions.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={id === fields.valueId}
                onPress={() => setFields({ valueId: id === fields.valueId ? null : id })}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {goal && (
        <View style={styles.field}>
          <FieldLabel label="Status" />
          <ChoiceGroup
            label="Status"
            choices={GOAL_STATUS_OPTIONS}
            value={fields.status}
            onChange={(status) => setFields({ status: status ?? fields.status })}
          />
        </View>
      )}
    </FormSheet>
  );
}

function useSaveGoal(goal: Goal | null) {
  return useDatabaseMutation<GoalFields>({
    tables: ['goals'],
    write: (sql, fields, now) =>
      saveGoal(sql, {
        ...fields,
        id: goal?.id ?? createRecordId(),
        title: sanitizeText(fields.title),
        createdAt: goal?.createdAt ?? now,
      }),
  });
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
