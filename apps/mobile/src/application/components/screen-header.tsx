import { sizes, spacing } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../shared/components/icon-button';
import { Text } from '../../shared/components/text';
import { closeScreen } from '../navigation';

const LEADING_BUTTONS = {
  back: { icon: 'chevronLeft', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

/** The header does not scroll, so a taller title would take its height from the page. */
const MAX_TITLE_FONT_SCALE = 1.3;

interface ScreenHeaderProps {
  title?: string;
  leading?: keyof typeof LEADING_BUTTONS;
  trailing?: ReactNode;
  isOverArtwork?: boolean;
  onClose?: () => void;
}

export function ScreenHeader({
  title,
  leading = 'back',
  trailing,
  isOverArtwork,
  onClose = closeScreen,
}: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <IconButton
        {...LEADING_BUTTONS[leading]}
        variant={isOverArtwork ? 'hero' : 'outlined'}
        onPress={onClose}
      />
      <Text
        variant="overline"
        color={isOverArtwork ? 'heroTextSecondary' : 'textTertiary'}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.md,
  },
  title: { flex: 1, textAlign: 'center' },
  trailing: { minWidth: sizes.touchTarget },
});
