import type { ColorName } from '@firsthand/design-tokens';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** For a label that is ambiguous alone, such as "Edit". It must contain `label`. */
  accessibilityLabel?: string;
  color?: ColorName;
  /** The edge of the touch target that the label sits against. */
  align?: 'start' | 'end';
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  color = 'primary',
  align = 'end',
  style,
}: TextButtonProps) {
  return (
    <Touchable
      onPress={onPress}
      aria-label={accessibilityLabel}
      style={[styles.button, styles[align], style]}
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
  start: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
});
