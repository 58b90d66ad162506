import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import type { FormDraft } from './form-draft';
import { useFormField } from './use-form-field';
import { ChoiceGroup, type Choice } from '../../shared/components/choice-group';
import { FieldMessage } from '../../shared/components/field-message';

interface FormChoiceGroupProps<Fields, Name extends keyof Fields> {
  form: FormDraft<Fields>;
  /** A field that can be null, since a choice can be cleared. */
  name: Name;
  label: string;
  choices: readonly Choice<Fields[Name]>[];
}

export function FormChoiceGroup<Fields, Name extends keyof Fields>({
  form,
  name,
  label,
  choices,
}: FormChoiceGroupProps<Fields, Name>) {
  const { value, error, setValue } = useFormField(form, name);
  return (
    <View style={styles.field}>
      <ChoiceGroup
        label={label}
        choices={choices}
        value={value}
        onChange={(choice) => setValue(choice as Fields[Name])}
      />
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
