import { spacing, type TextVariant } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsLargeFont } from '../hooks/use-is-large-font';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  /** Use `proseSmall` or `heading` for the user's own words. */
  titleVariant?: TextVariant;
  overline?: string;
  subtitle?: string;
  /** Short text at the end of the row, such as a count. With a large font it moves below the title. */
  detail?: string;
  /** Replaces the chevron, and moves as `detail` does. */
  badge?: ReactNode;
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
  badge,
  icon,
  isDestructive,
  onPress,
  trailing = onPress && !badge && <Icon name="chevronRight" color="textTertiary" size={20} />,
  ...accessibilityProps
}: ListRowProps) {
  const isLargeFont = useIsLargeFont();
  const details = (
    <>
      {!!detail && (
        <Text variant="caption" color="textTertiary" style={!isLargeFont && styles.inlineDetail}>
          {detail}
        </Text>
      )}
      {!!badge && <View style={isLargeFont && styles.stackedBadge}>{badge}</View>}
    </>
  );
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
        {isLargeFont && details}
      </View>
      {!isLargeFont && details}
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
  inlineDetail: { maxWidth: '50%', textAlign: 'right' },
  stackedBadge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
