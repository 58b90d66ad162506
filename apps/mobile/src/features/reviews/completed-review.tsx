import { OutcomeList } from './outcome-list';
import { PeriodTitle } from './period-title';
import { getFormDraftKey } from './review-detail-queries';
import { ReviewHeader } from './review-header';
import { COMMITMENT_LABELS, listAnswerItems } from './review-labels';
import { PeriodSummaryView } from './summary/period-summary-view';
import { closeScreen } from '../../application/navigation';
import { useHasFormDraft } from '../../application/queries/form-draft-queries';
import type { PeriodSummary } from '../../domain/reviews/period-summary';
import { listNextOutcomes, type Review } from '../../domain/reviews/review';
import { ButtonRow } from '../../shared/components/button-row';
import { Card } from '../../shared/components/card';
import { HeroCard } from '../../shared/components/hero-card';
import { Screen } from '../../shared/components/screen';
import { Section } from '../../shared/components/section';
import { Text } from '../../shared/components/text';
import { Timeline } from '../../shared/components/timeline';
import { UnsavedChangesNotice } from '../../shared/components/unsaved-changes-notice';

interface CompletedReviewProps {
  review: Review;
  summary: PeriodSummary;
  onEdit: () => void;
}

export function CompletedReview({ review, summary, onEdit }: CompletedReviewProps) {
  const hasFormDraft = useHasFormDraft(getFormDraftKey(summary.period));
  const answerItems = listAnswerItems(review);

  return (
    <Screen
      header={<ReviewHeader period={summary.period} isDeletable />}
      footer={
        <ButtonRow
          secondary={{ label: 'Edit', onPress: onEdit }}
          primary={{ label: 'Done', onPress: closeScreen }}
        />
      }
    >
      <PeriodTitle summary={summary} />
      {hasFormDraft && <UnsavedChangesNotice onContinue={onEdit} />}
      <HeroCard>
        <Text role="heading" variant="overline" color="heroLabel">
          {COMMITMENT_LABELS[review.kind]}
        </Text>
        {review.kind === 'week' ? (
          <OutcomeList outcomes={listNextOutcomes(review)} isOnHero />
        ) : (
          <Text selectable variant="proseLarge" color="heroText">
            {review.strategy}
          </Text>
        )}
      </HeroCard>
      {answerItems.length > 0 && (
        <Card>
          <Timeline items={answerItems} />
        </Card>
      )}
      <Section title={`The ${review.kind} as you wrote it`}>
        <PeriodSummaryView summary={summary} />
      </Section>
    </Screen>
  );
}
