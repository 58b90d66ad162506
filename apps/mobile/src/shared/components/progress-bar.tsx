import { radius } from '@firsthand/design-tokens';
import { View } from 'react-native';

import { createStylesHook } from '../theme/theme';

/** Decorative: the figure that it shows stands beside it as text. `ratio` is from 0 to 1. */
export function ProgressBar({ ratio }: { ratio: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${ratio * 100}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
