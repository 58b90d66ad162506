import { spacing } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../shared/components/card';
import { Icon, type IconName } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';

/** Two cards share a row on the narrowest phone, and stack when the font is enlarged. */
const MIN_CARD_WIDTH = 134;

interface LinkCardProps {
  icon: IconName;
  title: string;
  status: string;
  accessibilityLabel?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function LinkCard({
  icon,
  title,
  status,
  accessibilityLabel,
  trailing,
  onPress,
}: LinkCardProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
    >
      <View style={styles.heading}>
        <Icon name={icon} color="accentText" size={20} />
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
        {trailing ?? <Icon name="chevronRight" color="textTertiary" size={20} />}
      </View>
      <Text variant="caption" color="textTertiary">
        {status}
      </Text>
    </Card>
  );
}

export function LinkCardRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  card: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.md,
  },
  heading: { minHeight: 24, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: 6 },
});
