import { spacing, type ColorName } from '@firsthand/design-tokens';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../shared/components/text';

interface ParagraphsProps {
  /** A blank line separates paragraphs. */
  text: string;
  color?: ColorName;
}

export function Paragraphs({ text, color }: ParagraphsProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ gap: spacing.lg * fontScale }}>
      {text.split('\n\n').map((paragraph) => (
        <Text key={paragraph} selectable variant="prose" color={color} style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ paragraph: { lineHeight: 28 } });
