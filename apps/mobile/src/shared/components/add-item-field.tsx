import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { TextField } from './text-field';
import { useValidatedText } from '../hooks/use-validated-text';

interface AddItemFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  limit: number;
  validate: (text: string) => string | undefined;
  /** Receives valid, sanitised text. */
  onAdd: (text: string) => void;
}

/** The field at the top of a picker sheet that creates a new option. */
export function AddItemField({ label, limit, validate, onAdd }: AddItemFieldProps) {
  const { fieldProps, submitText } = useValidatedText({ validate, onSubmit: onAdd });
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          {...fieldProps}
          label={label}
          placeholder={label}
          limit={limit}
          onSubmitEditing={submitText}
          isLabelHidden
          isSingleParagraph
          isInset
        />
      </View>
      <Button label="Add" onPress={submitText} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
});
