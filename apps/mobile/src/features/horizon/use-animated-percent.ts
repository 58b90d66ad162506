import { TRANSITION_DURATION_MS } from '@firsthand/design-tokens';
import { useEffect } from 'react';
import {
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Runs from 0 to `percent` and then follows it. Under reduced motion it always equals `percent`. */
export function useAnimatedPercent(percent: number): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const animatedPercent = useSharedValue(isMotionReduced ? percent : 0);
  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: TRANSITION_DURATION_MS }));
  }, [animatedPercent, percent]);
  return animatedPercent;
}
