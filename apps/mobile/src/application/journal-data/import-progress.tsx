import { spacing } from '@firsthand/design-tokens';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../shared/components/progress-bar';
import { Text } from '../../shared/components/text';
import { useColors } from '../../shared/theme/theme';

/** Validation blocks the JavaScript thread; the native indicator keeps turning meanwhile. */
export function ValidationProgress() {
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label="Checking the file"
      size="large"
      color={colors.primary}
      style={styles.indicator}
    />
  );
}

export function WriteProgress({ ratio }: { ratio: number }) {
  const percent = Math.floor(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Import progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <ProgressBar ratio={ratio} />
      <Text variant="caption" color="textTertiary">
        {percent}% · Keep the app open.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { marginVertical: spacing.xl },
  progress: { gap: spacing.sm, marginVertical: spacing.sm },
});
