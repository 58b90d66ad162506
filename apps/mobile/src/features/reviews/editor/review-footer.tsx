import { useStore } from 'zustand';

import type { FormDraft } from '../../../application/forms/form-draft';
import { FormErrorNotice } from '../../../application/forms/form-error-notice';
import { useFormSubmit } from '../../../application/forms/use-form-submit';
import { closeScreen } from '../../../application/navigation';
import type { Period } from '../../../domain/dates/period';
import type { ReviewStatus } from '../../../domain/reviews/review';
import {
  countMissingAnswers,
  toReviewAnswers,
  type ReviewFields,
} from '../../../domain/reviews/review-fields';
import { saveReview } from '../../../infrastructure/database/review-repository';
import { ButtonRow } from '../../../shared/components/button-row';

interface ReviewFooterProps {
  form: FormDraft<ReviewFields>;
  period: Period;
  /** True when the saved review is already complete. */
  isComplete: boolean;
  onCompleted: () => void;
}

export function ReviewFooter({ form, period, isComplete, onCompleted }: ReviewFooterProps) {
  const canComplete = useStore(
    form.store,
    ({ fields }) => countMissingAnswers(period.kind, fields) === 0,
  );
  const draftSubmit = useReviewSubmit(form, period, 'draft', closeScreen);
  const completeSubmit = useReviewSubmit(form, period, 'complete', onCompleted);
  const draftButton = { label: 'Save draft', onPress: draftSubmit.submitForm };
  const completeButton = {
    label: isComplete ? 'Save changes' : 'Complete review',
    onPress: completeSubmit.submitForm,
  };

  return (
    <>
      <FormErrorNotice
        form={form}
        hasSaveError={draftSubmit.hasSaveError || completeSubmit.hasSaveError}
      />
      <ButtonRow
        primary={canComplete ? completeButton : draftButton}
        secondary={canComplete && !isComplete ? draftButton : undefined}
      />
    </>
  );
}

function useReviewSubmit(
  form: FormDraft<ReviewFields>,
  period: Period,
  status: ReviewStatus,
  onSaved: () => void,
) {
  return useFormSubmit(form, {
    tables: ['reviews'],
    write: (sql, fields, now) =>
      saveReview(sql, period, { ...toReviewAnswers(period.kind, fields), status }, now),
    onSaved,
  });
}
