import { spacing } from '@firsthand/design-tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from './field-message';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';
import { useIsLargeFont } from '../hooks/use-is-large-font';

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
  const isLargeFont = useIsLargeFont();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View style={!isLargeFont && styles.row}>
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
          style={!isLargeFont && styles.inlineInput}
        />
      </View>
      <FieldMessage error={error} text={inputProps.value} limit={limit} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  prefix: { paddingTop: spacing.lg },
  inlineInput: { flex: 1 },
});
