import { sizes, spacing } from '@firsthand/design-tokens';
import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeFont } from '../hooks/use-is-large-font';
import { createStylesHook } from '../theme/theme';

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** A full-width block, usually artwork, that scrolls with the content. */
  banner?: ReactNode;
  /** Fills the status bar's area, to continue `banner` to the top edge. */
  statusBarColor?: string;
  /** Stays below the scrolling content and, unless the font is large, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children?: ReactNode;
}

/** A scrolling page clear of the safe areas and the keyboard. Without children it is the loading state. */
export function Screen({
  header,
  banner,
  statusBarColor,
  footer,
  scrollRef,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // With a large font, a footer above the keyboard would leave no room for the focused field.
  const isFooterSticky = !useIsLargeFont();

  return (
    <View style={styles.screen}>
      <View style={{ height: insets.top, backgroundColor: statusBarColor }} />
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(isFooterSticky ? footerHeight : 0) + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        {banner}
        <View
          style={[
            styles.content,
            !!header && styles.belowHeader,
            !footer && { marginBottom: insets.bottom },
          ]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView
          enabled={isFooterSticky}
          offset={{ opened: insets.bottom }}
          style={{ paddingBottom: insets.bottom }}
        >
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.lg,
  },
  belowHeader: { paddingTop: spacing.xs },
  footer: {
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    backgroundColor: colors.background,
  },
}));
