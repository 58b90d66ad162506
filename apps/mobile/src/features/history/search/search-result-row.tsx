import { fontFamilies, spacing } from '@firsthand/design-tokens';
import { router } from 'expo-router';
import { memo } from 'react';
import { Keyboard, Text as NativeText, View } from 'react-native';

import { listSearchResultFields } from './search-result-fields';
import { useCurrentTime } from '../../../application/current-time';
import { getDayPath, getReviewPath } from '../../../application/navigation';
import type { LocalDate } from '../../../domain/dates/local-date';
import { getPeriod } from '../../../domain/dates/period';
import { selectMatchingFields, type SearchResult } from '../../../domain/history/search';
import { buildSnippet } from '../../../domain/history/snippet';
import { Icon } from '../../../shared/components/icon';
import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import { formatDate } from '../../../shared/format/date-format';
import { joinLabels } from '../../../shared/format/label-format';
import { formatPeriod, getReviewTitle } from '../../../shared/format/period-format';
import { createStylesHook } from '../../../shared/theme/theme';

interface SearchResultRowProps {
  result: SearchResult;
  terms: readonly string[];
}

/** Memoised, so that a keystroke does not rebuild the snippets of the results it will replace. */
export const SearchResultRow = memo(function SearchResultRow({
  result,
  terms,
}: SearchResultRowProps) {
  const styles = useStyles();
  const { title, path } = getResultLink(result, useCurrentTime().today);

  function openResult() {
    Keyboard.dismiss();
    router.navigate(path);
  }

  return (
    <Touchable onPress={openResult} style={styles.row}>
      <View style={styles.content}>
        <Text variant="overline" color="textTertiary">
          {title}
        </Text>
        {selectMatchingFields(listSearchResultFields(result), terms).map(
          ({ label, text }, index) => (
            <View key={index}>
              <Snippet text={text ?? ''} terms={terms} />
              <Text variant="caption" color="textTertiary">
                {label}
              </Text>
            </View>
          ),
        )}
      </View>
      <Icon name="chevronRight" color="textTertiary" size={20} />
    </Touchable>
  );
});

function Snippet({ text, terms }: { text: string; terms: readonly string[] }) {
  const styles = useStyles();
  return (
    <Text variant="proseSmall">
      {buildSnippet(text, terms).map((segment, index) => (
        <NativeText key={index} style={segment.isMatch && styles.match}>
          {segment.text}
        </NativeText>
      ))}
    </Text>
  );
}

function getResultLink({ kind, date }: SearchResult, today: LocalDate) {
  if (kind === 'day') {
    const title = `${formatDate(date, 'weekdayShort')} ${formatDate(date, 'dayMonthYearShort')}`;
    return { title, path: getDayPath(date) };
  }
  const period = getPeriod(kind, date);
  const title = joinLabels(getReviewTitle(kind), formatPeriod(period, today));
  return { title, path: getReviewPath(period) };
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1, gap: spacing.xs },
  match: {
    fontFamily: fontFamilies.serifMedium,
    color: colors.accentText,
    backgroundColor: colors.accentMuted,
  },
}));
