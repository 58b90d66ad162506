import { useState } from 'react';

import { useDeleteReview } from './review-detail-queries';
import { ScreenHeader } from '../../application/components/screen-header';
import { useCurrentTime } from '../../application/current-time';
import { closeScreen } from '../../application/navigation';
import type { Period } from '../../domain/dates/period';
import { ConfirmSheet } from '../../shared/components/confirm-sheet';
import { IconButton } from '../../shared/components/icon-button';
import { formatPeriod, getReviewTitle } from '../../shared/format/period-format';

interface ReviewHeaderProps {
  period: Period;
  isDeletable?: boolean;
  onClose?: () => void;
}

/** Names the period too, because the screen's title scrolls away above the questions. */
export function ReviewHeader({ period, isDeletable, onClose }: ReviewHeaderProps) {
  const { today } = useCurrentTime();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ScreenHeader
        title={`${getReviewTitle(period.kind)}\n${formatPeriod(period, today)}`}
        onClose={onClose}
        trailing={
          isDeletable && (
            <IconButton icon="delete" label="Delete" onPress={() => setIsConfirming(true)} />
          )
        }
      />
      {isConfirming && <DeleteReviewSheet period={period} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function DeleteReviewSheet({ period, onClose }: { period: Period; onClose: () => void }) {
  const { submitDeletion, hasError } = useDeleteReview(period, closeScreen);

  return (
    <ConfirmSheet
      title="Delete this review?"
      message="Its answers are erased. Your daily entries stay. This cannot be undone."
      confirmLabel="Delete review"
      hasSaveError={hasError}
      onConfirm={submitDeletion}
      onClose={onClose}
    />
  );
}
