import { FeaturedWeekCard } from './list/featured-week-card';
import { PendingSection } from './list/pending-section';
import { PeriodRow } from './list/period-row';
import { useCompletedOverviews, useReviewSchedule } from './list/review-list-queries';
import { HistoryListCell } from '../../application/components/history-list-cell';
import { useCurrentTime } from '../../application/current-time';
import { getReviewPath } from '../../application/navigation';
import { useAccess } from '../../application/queries/entitlement-queries';
import { isReviewLocked } from '../../domain/reviews/review';
import { ListCard } from '../../shared/components/list-card';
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
        <HistoryListCell
          index={index}
          itemCount={pastOverviews.length}
          firstLockedIndex={firstLockedIndex}
          lockedTitle="Older reviews"
        >
          <PeriodRow overview={item} />
        </HistoryListCell>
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
