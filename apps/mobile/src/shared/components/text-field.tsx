import { radius, sizes, spacing, typography, type TextVariant } from '@firsthand/design-tokens';
import { useState } from 'react';
import { View } from 'react-native';

import { FieldLabel } from './field-label';
import { FieldMessage } from './field-message';
import type { TextButtonProps } from './text-button';
import { TextInput, type TextInputProps } from './text-input';
import { useSheetAutoFocus } from '../hooks/use-sheet-auto-focus';
import { createStylesHook } from '../theme/theme';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'ref' | 'style' | 'onFocus' | 'onBlur'
> {
  /** The question above the field, and its accessible name. */
  label: string;
  /** For a field whose question is already shown as a title. */
  isLabelHidden?: boolean;
  labelVariant?: TextVariant;
  hint?: string;
  action?: TextButtonProps;
  limit?: number;
  error?: string;
  minLineCount?: number;
  /** For a field on a sheet. */
  isInset?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  labelVariant,
  hint,
  action,
  limit,
  error,
  minLineCount = 1,
  isInset,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const autoFocusProps = useSheetAutoFocus(inputProps.autoFocus);
  const minHeight = sizes.control + (minLineCount - 1) * typography.prose.lineHeight;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <FieldLabel label={label} variant={labelVariant} hint={hint} action={action} />
      )}
      <TextInput
        {...inputProps}
        {...autoFocusProps}
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { minHeight },
          isInset && styles.inset,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      />
      <FieldMessage error={error} text={inputProps.value} limit={limit} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.sm },
  input: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inset: { backgroundColor: colors.background },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
