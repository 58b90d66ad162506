import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { TextField } from './text-field';
import { useIsLargeFont } from '../hooks/use-is-large-font';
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
  const isLargeFont = useIsLargeFont();
  const { fieldProps, submitText } = useValidatedText({ validate, onSubmit: onAdd });
  return (
    <View style={isLargeFont ? styles.column : styles.row}>
      <View style={!isLargeFont && styles.inlineField}>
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
  column: { gap: spacing.sm },
  inlineField: { flex: 1 },
});
