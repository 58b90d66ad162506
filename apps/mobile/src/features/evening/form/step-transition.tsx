import { spacing, TRANSITION_DURATION_MS } from '@firsthand/design-tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { SlideInLeft, SlideInRight } from 'react-native-reanimated';

interface StepTransitionProps {
  stepIndex: number;
  children: ReactNode;
}

/** Slides a later step in from the right and an earlier one from the left. The first does not move. */
export function StepTransition({ stepIndex, children }: StepTransitionProps) {
  const [indexes, setIndexes] = useState({ previous: stepIndex, current: stepIndex });
  if (stepIndex !== indexes.current) setIndexes({ previous: indexes.current, current: stepIndex });

  const animation = stepIndex > indexes.previous ? SlideInRight : SlideInLeft;
  return (
    <Animated.View
      key={stepIndex}
      entering={
        stepIndex === indexes.previous ? undefined : animation.duration(TRANSITION_DURATION_MS)
      }
      style={styles.step}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ step: { gap: spacing.lg } });
