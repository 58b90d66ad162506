import { spacing } from '@firsthand/design-tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ValueCount } from '../../../domain/reviews/period-summary';
import { ProgressBar } from '../../../shared/components/progress-bar';
import { Text } from '../../../shared/components/text';
import { TextButton } from '../../../shared/components/text-button';
import { joinLabels } from '../../../shared/format/label-format';
import { formatCount } from '../../../shared/format/number-format';
import { useIsLargeFont } from '../../../shared/hooks/use-is-large-font';

const COLLAPSED_ROW_COUNT = 6;

/** `counts` must be sorted by descending day count. */
export function ValueCounts({ counts }: { counts: readonly ValueCount[] }) {
  const isLargeFont = useIsLargeFont();
  const [isExpanded, setIsExpanded] = useState(false);
  const [leadingCount] = counts;
  if (!leadingCount) return null;

  const visibleCounts = isExpanded ? counts : counts.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <View style={styles.list}>
      {visibleCounts.map(({ value, dayCount }) => {
        const countLabel = formatCount(dayCount, 'day');
        return (
          <View
            key={value.id}
            accessible
            role="group"
            aria-label={joinLabels(value.name, countLabel)}
            style={styles.row}
          >
            <Text variant="bodyMedium" style={isLargeFont ? styles.stackedName : styles.inlineName}>
              {value.name}
            </Text>
            <View style={styles.bar}>
              <ProgressBar ratio={dayCount / leadingCount.dayCount} />
            </View>
            <Text variant="caption" color="textTertiary" style={styles.count}>
              {countLabel}
            </Text>
          </View>
        );
      })}
      {visibleCounts.length < counts.length && (
        <TextButton
          label={`Show all ${formatCount(counts.length, 'value')}`}
          align="start"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  stackedName: { width: '100%' },
  inlineName: { minWidth: '38%', maxWidth: '100%' },
  bar: { flexGrow: 1, flexBasis: '25%' },
  count: { minWidth: 58, textAlign: 'right' },
});
