import { spacing } from '@firsthand/design-tokens';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../shared/components/card';
import { PlusBadge } from '../../shared/components/plus-badge';
import { Text } from '../../shared/components/text';
import { useIsLargeFont } from '../../shared/hooks/use-is-large-font';
import { getPaywallPath } from '../navigation';

/** Stands in for journal text outside the history window. `title` says what is locked. */
export function LockedHistoryCard({ title }: { title: string }) {
  const isLargeFont = useIsLargeFont();
  return (
    <Card onPress={() => router.navigate(getPaywallPath())} style={styles.card}>
      <View style={isLargeFont ? styles.stackedHeading : styles.inlineHeading}>
        <Text variant="label" style={!isLargeFont && styles.inlineTitle}>
          {title}
        </Text>
        <PlusBadge />
      </View>
      <Text variant="caption" color="textTertiary">
        What you wrote is kept on this phone and is always in your export.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  stackedHeading: { alignItems: 'flex-start', gap: spacing.xs },
  inlineHeading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inlineTitle: { flex: 1 },
});
