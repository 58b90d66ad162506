import { radius, sizes, spacing, TRANSITION_DURATION_MS } from '@firsthand/design-tokens';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from './text';
import { useIsLargeFont } from '../hooks/use-is-large-font';
import { createStylesHook } from '../theme/theme';

const ENTER_OFFSET = 320;
const CLOSE_DRAG_DISTANCE = 96;
const SLIDE_TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface BottomSheetProps {
  /** The heading and the accessible name. */
  title: string;
  /** For content that brings its own heading. */
  isTitleHidden?: boolean;
  /** Called for a tap outside, a drag down and Android's back button. */
  onClose: () => void;
  /** Stays below the content, but scrolls with it while a large font shares the screen with the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * Open while it is mounted. iOS cannot present a modal while another is closing, so a sheet that
 * leads to a second step changes its own content instead of opening another sheet.
 */
export function BottomSheet({ title, isTitleHidden, onClose, footer, children }: BottomSheetProps) {
  const styles = useStyles();
  // A reminder or a widget can open another screen, which the modal must not cover.
  const isScreenFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const isLargeFont = useIsLargeFont();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isFooterScrolling = isLargeFont && isKeyboardVisible;
  const offsetY = useSharedValue(ENTER_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
      offsetY.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Pressable
          role="button"
          aria-label="Close sheet"
          onPress={onClose}
          style={styles.backdrop}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + sizes.touchTarget }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { paddingBottom: insets.bottom }, offsetStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.dragArea}>
                <View style={styles.handle} />
              </View>
            </GestureDetector>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {!isTitleHidden && (
                <Text role="heading" variant="title">
                  {title}
                </Text>
              )}
              {children}
              {isFooterScrolling && footer}
            </ScrollView>
            {!!footer && !isFooterScrolling && <View style={styles.content}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  dragArea: { alignItems: 'center', paddingTop: 10, paddingBottom: spacing.lg },
  handle: { width: 38, height: 5, borderRadius: radius.pill, backgroundColor: colors.border },
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.lg },
}));
