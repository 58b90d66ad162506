import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { FeaturedWeekCard } from './list/featured-week-card';
import { PendingSection } from './list/pending-section';
import { PeriodRow } from './list/period-row';
import { useCompletedOverviews, useReviewSchedule } from './list/review-list-queries';
import { LockedHistoryCard } from '../../application/components/locked-history-card';
import { useCurrentTime } from '../../application/current-time';
import { getReviewPath } from '../../application/navigation';
import { useAccess } from '../../application/queries/entitlement-queries';
import { isReviewLocked } from '../../domain/review';
import { ListCard } from '../../shared/components/list-card';
import { ListCardCell } from '../../shared/components/list-card-cell';
import { ListScreen } from '../../shared/components/list-screen';
import { Screen } from '../../shared/components/screen';
import { ScreenTitle } from '../../shared/components/screen-title';
import { Section } from '../../shared/components/section';

export function ReviewsScreen() {
  const { timeZone } = useCurrentTime();
  const access = useAccess();
  const schedule = useReviewSchedule();
  const { items: pastOverviews, loadNextPage } = useCompletedOverviews();
  if (!schedule || !pastOverviews) return <Screen />;

  const firstLockedIndex = pastOverviews.findIndex(({ review }) =>
    isReviewLocked(review, access, timeZone),
  );

  return (
    <ListScreen
      data={pastOverviews}
      keyExtractor={({ period }) => getReviewPath(period)}
      onEndReached={loadNextPage}
      renderItem={({ item, index }) => (
        <>
          {index === firstLockedIndex && (
            <View style={styles.lockedCard}>
              <LockedHistoryCard title="Older reviews" />
            </View>
          )}
          <ListCardCell
            isFirst={index === 0 || index === firstLockedIndex}
            isLast={index === pastOverviews.length - 1 || index === firstLockedIndex - 1}
          >
            <PeriodRow overview={item} />
          </ListCardCell>
        </>
      )}
    >
      <ScreenTitle overline="Look back, then decide" title="Reviews" />
      <FeaturedWeekCard overview={schedule.featuredWeek} />
      <PendingSection schedule={schedule} />
      {schedule.inProgress.length > 0 && (
        <Section title="In progress">
          <ListCard>
            {schedule.inProgress.map((overview) => (
              <PeriodRow key={getReviewPath(overview.period)} overview={overview} />
            ))}
          </ListCard>
        </Section>
      )}
      {pastOverviews.length > 0 && <Section title="Past" />}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ lockedCard: { marginVertical: spacing.md } });
