import { radius, spacing, TRANSITION_DURATION_MS } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from './text';
import { createStylesHook } from '../theme/theme';

const ACTIVATION_DISTANCE = 12;
const REMOVAL_DISTANCE = 96;
/** A release counts as the distance that the finger would reach in this time, so a flick removes too. */
const VELOCITY_PROJECTION_SECONDS = 0.05;
const TIMING = { duration: TRANSITION_DURATION_MS };

interface SwipeToRemoveProps {
  /** Identifies the pan gesture in tests. */
  testID: string;
  /** Called once the row has collapsed. `resetRow` expands it again, for a removal that fails. */
  onRemove: (resetRow: () => void) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A row that a left swipe slides out and collapses. The gesture and animation run on the UI thread. */
export function SwipeToRemove({ testID, onRemove, style, children }: SwipeToRemoveProps) {
  const styles = useStyles();
  const rowSize = useSharedValue({ width: 0, height: 0 });
  const dragDistance = useSharedValue(0);
  const removalProgress = useSharedValue(0);

  const rowStyle = useAnimatedStyle(() => {
    const { width, height } = rowSize.get();
    const slideDistance = (width - dragDistance.get()) * removalProgress.get();
    return {
      marginBottom: -height * removalProgress.get(),
      transform: [{ translateX: -(dragDistance.get() + slideDistance) }],
    };
  });

  function resetRow() {
    dragDistance.set(0);
    removalProgress.set(withTiming(0, TIMING));
  }

  function removeRow() {
    onRemove(resetRow);
  }

  const swipeGesture = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => dragDistance.set(Math.max(0, -event.translationX)))
    .onEnd((event, isReleased) => {
      const projectedX = event.translationX + event.velocityX * VELOCITY_PROJECTION_SECONDS;
      if (isReleased && projectedX <= -REMOVAL_DISTANCE) {
        removalProgress.set(withTiming(1, TIMING, () => scheduleOnRN(removeRow)));
      } else {
        dragDistance.set(withTiming(0, TIMING));
      }
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.container, style]}>
        <Animated.View
          onLayout={({ nativeEvent: { layout } }) =>
            rowSize.set({ width: layout.width, height: layout.height })
          }
          style={rowStyle}
        >
          {children}
          <View aria-hidden style={styles.removePanel}>
            <Text variant="label" color="onPrimary">
              Remove
            </Text>
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { overflow: 'hidden', borderRadius: radius.card },
  removePanel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    justifyContent: 'center',
    paddingLeft: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.danger,
  },
}));
