import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import type { NewActionFields } from '../../domain/goals/action-form';
import type { Goal } from '../../domain/goals/goal';
import { TEXT_LIMITS } from '../../domain/text';
import { Chip, ChipRow } from '../../shared/components/chip';
import { FieldLabel } from '../../shared/components/field-label';
import { TextField } from '../../shared/components/text-field';

const LABEL = 'Which goal does it serve?';

interface ActionGoalFieldProps {
  activeGoals: Goal[];
  fields: NewActionFields;
  error?: string;
  onChange: (changes: Partial<NewActionFields>) => void;
}

/** Selects one of `activeGoals`, or takes the title of a new goal. */
export function ActionGoalField({ activeGoals, fields, error, onChange }: ActionGoalFieldProps) {
  const hasGoals = activeGoals.length > 0;
  return (
    <View role="group" aria-label={LABEL} style={styles.field}>
      <FieldLabel label={LABEL} />
      {hasGoals && (
        <ChipRow>
          {activeGoals.map(({ id, title }) => (
            <Chip
              key={id}
              label={title}
              isSelected={id === fields.goalId}
              onPress={() => onChange({ goalId: id })}
            />
          ))}
          <Chip
            icon="add"
            label="New goal"
            isSelected={fields.goalId === null}
            onPress={() => onChange({ goalId: null })}
          />
        </ChipRow>
      )}
      {fields.goalId === null && (
        <TextField
          label="Name a new goal"
          placeholder="Name a new goal"
          value={fields.newGoalTitle}
          error={error}
          limit={TEXT_LIMITS.title}
          onChangeText={(newGoalTitle) => onChange({ newGoalTitle })}
          autoFocus={hasGoals}
          isLabelHidden
          isSingleParagraph
          isInset
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
