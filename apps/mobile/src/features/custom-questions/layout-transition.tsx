import { TRANSITION_DURATION_MS } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';

const TRANSITION = LinearTransition.duration(TRANSITION_DURATION_MS);

/** Animates `children` to a new position. Reanimated skips the animation under reduced motion. */
export function LayoutTransition({ children }: { children: ReactNode }) {
  return <Animated.View layout={TRANSITION}>{children}</Animated.View>;
}
