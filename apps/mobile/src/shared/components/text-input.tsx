import { maxFontScales, spacing, typography, type TextVariant } from '@firsthand/design-tokens';
import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useColors } from '../theme/theme';

/** `maxLength` is left out because it cuts emoji and IME input; limits are validated on save. */
export interface TextInputProps extends Omit<NativeTextInputProps, 'maxLength'> {
  value: string;
  ref?: Ref<NativeTextInput>;
  variant?: TextVariant;
  /** Makes the return key close the keyboard instead of adding a line. The text still wraps. */
  isSingleParagraph?: boolean;
}

/** An undecorated input. Unless `multiline` is false it grows with its text, and the page scrolls. */
export function TextInput({
  variant = 'prose',
  multiline = true,
  isSingleParagraph,
  style,
  ...inputProps
}: TextInputProps) {
  const colors = useColors();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...(isSingleParagraph && { submitBehavior: 'blurAndSubmit', returnKeyType: 'done' })}
      {...inputProps}
      multiline={multiline}
      style={[typography[variant], styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // iOS gives a multiline input its own paddingTop, which paddingVertical does not override.
  input: {
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: 0,
    textAlignVertical: 'top',
  },
});
