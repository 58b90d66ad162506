import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { BirthDateField } from './birth-date-field';
import type { FieldErrors } from '../../domain/field-errors';
import type { LifespanFields } from '../../domain/lifespan';
import { LifespanStepper } from '../../shared/components/lifespan-stepper';

interface LifespanFormFieldsProps {
  fields: LifespanFields;
  errors: FieldErrors<LifespanFields>;
  onChange: (changes: Partial<LifespanFields>) => void;
}

export function LifespanFormFields({ fields, errors, onChange }: LifespanFormFieldsProps) {
  return (
    <View style={styles.fields}>
      <BirthDateField
        value={fields.birthDate}
        error={errors.birthDate}
        onChange={(birthDate) => onChange({ birthDate })}
      />
      <LifespanStepper
        value={fields.lifespanText}
        error={errors.lifespanText}
        onChange={(lifespanText) => onChange({ lifespanText })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
