import { spacing, type TextVariant } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import type { TextButtonProps } from './text-button';
import { TrailingButtonRow } from './trailing-button-row';

interface FieldLabelProps {
  label: string;
  variant?: TextVariant;
  hint?: string;
  action?: TextButtonProps;
}

export function FieldLabel({ label, variant = 'label', hint, action }: FieldLabelProps) {
  return (
    <TrailingButtonRow action={action}>
      <View style={styles.label}>
        <Text variant={variant}>{label}</Text>
        {!!hint && (
          <Text variant="caption" color="textTertiary">
            {hint}
          </Text>
        )}
      </View>
    </TrailingButtonRow>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
