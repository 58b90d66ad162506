import { useDeleteDay, useDeleteMentorReply } from './day-detail-queries';
import { closeScreen } from '../../../application/navigation';
import type { LocalDate } from '../../../domain/dates/local-date';
import { ConfirmSheet } from '../../../shared/components/confirm-sheet';
import { formatDate } from '../../../shared/format/date-format';

interface DeleteSheetProps {
  date: LocalDate;
  onClose: () => void;
}

export function DeleteDaySheet({ date, onClose }: DeleteSheetProps) {
  const { submitDeletion, hasError } = useDeleteDay(date, closeScreen);
  return (
    <ConfirmSheet
      title={`Delete ${formatDate(date, 'dayMonth')}?`}
      message="Its check-ins, unsaved drafts and any mentor reply are deleted. Actions stay with their goals. This cannot be undone."
      confirmLabel="Delete day"
      hasSaveError={hasError}
      onConfirm={submitDeletion}
      onClose={onClose}
    />
  );
}

export function DeleteMentorReplySheet({ date, onClose }: DeleteSheetProps) {
  const deleteReply = useDeleteMentorReply();
  return (
    <ConfirmSheet
      title="Delete the mentor’s reply?"
      message="What you wrote stays. This cannot be undone."
      confirmLabel="Delete reply"
      hasSaveError={deleteReply.hasError}
      onConfirm={() => deleteReply.mutate(date, onClose)}
      onClose={onClose}
    />
  );
}
