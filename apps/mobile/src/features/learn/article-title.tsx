import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../shared/components/text';

/** Keeps the longest word of a title on one line on the narrowest phone. */
const MAX_TITLE_FONT_SCALE = 1.25;

export function ArticleTitle({ title, summary }: { title: string; summary?: string }) {
  return (
    <View style={styles.block}>
      <Text role="heading" variant="display" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
        {title}
      </Text>
      {!!summary && (
        <Text variant="proseItalic" color="textSecondary">
          {summary}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: spacing.xs, marginTop: spacing.xs } });
