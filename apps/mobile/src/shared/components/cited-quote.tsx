import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import type { Quote } from '../../domain/learn/quote';
import { joinLabels } from '../format/label-format';
import { formatWorkYear } from '../format/quote-format';

interface CitedQuoteProps {
  quote: Quote;
  /** For a quote that accompanies a screen's main content. */
  isMuted?: boolean;
}

export function CitedQuote({ quote, isMuted }: CitedQuoteProps) {
  const { text, speaker, book, year } = quote;
  return (
    <View style={styles.quote}>
      <Text
        selectable
        variant={isMuted ? 'proseItalicSmall' : 'proseItalic'}
        color={isMuted ? 'textSecondary' : 'text'}
      >
        “{text}”
      </Text>
      <Text
        variant="overline"
        color={isMuted ? 'textTertiary' : 'accentText'}
        style={styles.citation}
      >
        {joinLabels(speaker.toUpperCase(), book.toUpperCase(), formatWorkYear(year))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { gap: 6 },
  // The "c." of a classical year stays in lower case.
  citation: { textTransform: 'none' },
});
