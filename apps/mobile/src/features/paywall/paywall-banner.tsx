import { sizes, spacing } from '@firsthand/design-tokens';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScreenHeader } from '../../application/components/screen-header';
import { Text } from '../../shared/components/text';
import { TextButton } from '../../shared/components/text-button';

/** Breaks the title into two lines at the default font size. */
const TITLE_WIDTH = 205;

export function PaywallBanner({ onRestore }: { onRestore: () => void }) {
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <ScreenHeader
        leading="close"
        isOverArtwork
        trailing={<TextButton label="Restore" color="heroAccent" onPress={onRestore} />}
      />
      <View style={[styles.text, fontScale > 1 && styles.aboveArtwork]}>
        <Text variant="overline" color="heroLabel">
          Firsthand Plus
        </Text>
        <Text
          role="heading"
          variant="display"
          color="heroText"
          style={{ maxWidth: TITLE_WIDTH * fontScale }}
        >
          Close the day you opened.
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: {
    gap: spacing.xs,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  // Enlarged text would otherwise cross the moon.
  aboveArtwork: { paddingBottom: 110 },
});
