import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { useCurrentTime } from '../../../application/current-time';
import { getPeriod } from '../../../domain/dates/period';
import type { Review } from '../../../domain/reviews/review';
import { Text } from '../../../shared/components/text';
import { Timeline } from '../../../shared/components/timeline';
import { joinLabels } from '../../../shared/format/label-format';
import { formatPeriod } from '../../../shared/format/period-format';
import { listAnswerItems, listCommitmentItems } from '../review-labels';

/** A weekly review inside its month's summary, or a monthly review inside its year's. */
export function NestedReview({ review }: { review: Review }) {
  const { today } = useCurrentTime();
  const title = formatPeriod(getPeriod(review.kind, review.periodStart), today);
  return (
    <View style={styles.review}>
      <Text role="heading" variant="heading">
        {joinLabels(title, review.status === 'draft' && 'Draft')}
      </Text>
      <Timeline items={[...listAnswerItems(review), ...listCommitmentItems(review)]} />
    </View>
  );
}

const styles = StyleSheet.create({ review: { gap: spacing.sm } });
