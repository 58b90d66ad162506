import { spacing } from '@firsthand/design-tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { filterQuotesByAuthor, listAuthors } from '../../../domain/learn/quote';
import { listQuotes } from '../../../infrastructure/content/content-library';
import { Chip, ChipRow } from '../../../shared/components/chip';
import { CitedQuote } from '../../../shared/components/cited-quote';
import { ListCard } from '../../../shared/components/list-card';
import { Text } from '../../../shared/components/text';
import { joinLabels } from '../../../shared/format/label-format';

const DEFAULT_AUTHOR = 'Ayn Rand';

export function QuoteList() {
  const quotes = listQuotes();
  const [selectedAuthor, setSelectedAuthor] = useState(DEFAULT_AUTHOR);
  return (
    <>
      <View role="radiogroup" aria-label="Author">
        <ChipRow>
          {listAuthors(quotes).map((author) => (
            <Chip
              key={author}
              label={author}
              isSelected={author === selectedAuthor}
              onPress={() => setSelectedAuthor(author)}
            />
          ))}
        </ChipRow>
      </View>
      <ListCard>
        {filterQuotesByAuthor(quotes, selectedAuthor).map((quote) => (
          <View key={quote.id} style={styles.row}>
            <CitedQuote quote={quote} />
            <Text variant="caption" color="textTertiary">
              {joinLabels(quote.location, quote.translator && `Translated by ${quote.translator}`)}
            </Text>
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: 2, paddingVertical: spacing.lg } });
