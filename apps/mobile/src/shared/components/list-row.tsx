import { spacing, type TextVariant } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  /** Use `proseSmall` or `heading` for the user's own words. */
  titleVariant?: TextVariant;
  overline?: string;
  subtitle?: string;
  /** Short text at the end of the row, such as a count. */
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Replaces the chevron of a row with `onPress`. Pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleVariant = 'bodyMedium',
  overline,
  subtitle,
  detail,
  icon,
  isDestructive,
  onPress,
  trailing = onPress && <Icon name="chevronRight" color="textTertiary" size={20} />,
  ...accessibilityProps
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accentText'} />}
      <View style={styles.text}>
        {!!overline && (
          <Text variant="overline" color="textTertiary">
            {overline}
          </Text>
        )}
        <Text variant={titleVariant} color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textTertiary">
            {subtitle}
          </Text>
        )}
      </View>
      {!!detail && (
        <Text variant="caption" color="textTertiary" style={styles.detail}>
          {detail}
        </Text>
      )}
      {trailing}
    </>
  );

  if (!onPress)
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable {...accessibilityProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  detail: { maxWidth: '50%', textAlign: 'right' },
});
