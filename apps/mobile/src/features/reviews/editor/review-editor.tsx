import { useRef } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ReviewFooter } from './review-footer';
import { ReviewQuestions } from './review-questions';
import { RestoredDraftNotice } from '../../../application/forms/restored-draft-notice';
import { useFormDraft } from '../../../application/forms/use-form-draft';
import { useAndroidBack } from '../../../application/use-android-back';
import type { PeriodSummary } from '../../../domain/reviews/period-summary';
import type { Review } from '../../../domain/reviews/review';
import { toReviewFields, validateReview } from '../../../domain/reviews/review-fields';
import { Screen } from '../../../shared/components/screen';
import { PeriodTitle } from '../period-title';
import { getFormDraftKey } from '../review-detail-queries';
import { ReviewHeader } from '../review-header';
import { PeriodSummaryView } from '../summary/period-summary-view';

interface ReviewEditorProps {
  review: Review | null;
  summary: PeriodSummary;
  /** Called after the review is saved as complete, and on going back from a complete one. */
  onFinish: () => void;
}

export function ReviewEditor({ review, summary, onFinish }: ReviewEditorProps) {
  const { period } = summary;
  const isComplete = review?.status === 'complete';
  const form = useFormDraft(getFormDraftKey(period), toReviewFields(review), {
    validate: validateReview,
  });
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  // A complete review was just read with its summary, so its editor opens at the questions.
  const isScrollPending = useRef(isComplete);
  useAndroidBack(isComplete, onFinish);
  if (!form) return <Screen />;

  function handleQuestionsLayout({ nativeEvent }: LayoutChangeEvent) {
    if (!isScrollPending.current) return;
    isScrollPending.current = false;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ReviewHeader
          period={period}
          isDeletable={review !== null}
          onClose={isComplete ? onFinish : undefined}
        />
      }
      footer={
        <ReviewFooter form={form} period={period} isComplete={isComplete} onCompleted={onFinish} />
      }
    >
      <PeriodTitle summary={summary} />
      <RestoredDraftNotice form={form} />
      <PeriodSummaryView summary={summary} />
      <View onLayout={handleQuestionsLayout}>
        <ReviewQuestions form={form} summary={summary} />
      </View>
    </Screen>
  );
}
