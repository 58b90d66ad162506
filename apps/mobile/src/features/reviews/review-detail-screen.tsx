import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CompletedReview } from './completed-review';
import { ReviewEditor } from './editor/review-editor';
import { PeriodInProgress } from './period-in-progress';
import { usePeriodSummary } from './review-detail-queries';
import { AccessGate } from '../../application/components/access-gate';
import { NotFoundScreen } from '../../application/components/not-found-screen';
import { useCurrentTime } from '../../application/current-time';
import { getReviewPath } from '../../application/navigation';
import { useAccess } from '../../application/queries/entitlement-queries';
import { useReview } from '../../application/queries/review-queries';
import type { Period } from '../../domain/dates/period';
import type { PeriodSummary } from '../../domain/reviews/period-summary';
import { isReviewLocked, type Review } from '../../domain/reviews/review';
import { isReviewWritable, parsePeriod } from '../../domain/reviews/review-schedule';
import { DoubleTapGuard } from '../../shared/components/double-tap-guard';
import { Screen } from '../../shared/components/screen';
import { useRetainedRecord } from '../../shared/hooks/use-retained-record';

export function ReviewDetailScreen() {
  const { kind, periodStart } = useLocalSearchParams();
  const period = parsePeriod(kind, periodStart);
  if (!period) return <NotFoundScreen />;
  return <ReviewDetail key={getReviewPath(period)} period={period} />;
}

function ReviewDetail({ period }: { period: Period }) {
  const { today } = useCurrentTime();
  const review = useRetainedRecord(useReview(period));
  const summary = usePeriodSummary(period);
  // Travel west can move today back before the period's last day; that must not close the form.
  const [openingDate] = useState(today);
  const latestDate = today > openingDate ? today : openingDate;

  if (period.start > latestDate) return <NotFoundScreen />;
  if (review === undefined || !summary) return <Screen />;
  if (!isReviewWritable({ period, review }, latestDate))
    return <PeriodInProgress summary={summary} />;

  return <WritableReview review={review} summary={summary} />;
}

type ReviewView = 'editor' | 'completed' | 'completedAfterEditor';

function WritableReview({ review, summary }: { review: Review | null; summary: PeriodSummary }) {
  // State rather than derived from `review`, so that the editor stays mounted until its save ends.
  const [view, setView] = useState<ReviewView>(
    review?.status === 'complete' ? 'completed' : 'editor',
  );
  const isLocked = isReviewLocked(review, useAccess(), useCurrentTime().timeZone);

  return (
    <AccessGate
      isLocked={isLocked}
      path={getReviewPath(summary.period)}
      hasOpenForm={view === 'editor'}
    >
      {view === 'editor' || !review ? (
        <ReviewEditor
          review={review}
          summary={summary}
          onFinish={() => setView('completedAfterEditor')}
        />
      ) : (
        <DoubleTapGuard isEnabled={view === 'completedAfterEditor'}>
          <CompletedReview review={review} summary={summary} onEdit={() => setView('editor')} />
        </DoubleTapGuard>
      )}
    </AccessGate>
  );
}
