import { spacing } from '@firsthand/design-tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from './field-message';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

export interface InlineTextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** The accessible name. */
  label: string;
  /** A word or number before the input, such as "If" or "01". */
  prefix: string;
  prefixMinWidth?: number;
  limit: number;
  error?: string;
}

/** A text field that is one row of a `ListCard`. */
export function InlineTextField({
  label,
  prefix,
  prefixMinWidth,
  limit,
  error,
  ...inputProps
}: InlineTextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View style={styles.row}>
        <Text
          aria-hidden
          variant="overline"
          color={isFocused ? 'text' : 'accentText'}
          style={[styles.prefix, { minWidth: prefixMinWidth }]}
        >
          {prefix}
        </Text>
        <TextInput
          {...inputProps}
          aria-label={label}
          isSingleParagraph
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldMessage error={error} text={inputProps.value} limit={limit} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  prefix: { paddingTop: spacing.lg },
  input: { flex: 1 },
});
