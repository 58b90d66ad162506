import { BottomSheet } from './bottom-sheet';
import { ButtonRow } from './button-row';
import { SaveErrorNotice } from './save-error-notice';
import { Text } from './text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  hasSaveError?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something is deleted or replaced. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  hasSaveError,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {hasSaveError && <SaveErrorNotice />}
          <ButtonRow
            secondary={{ label: 'Cancel', onPress: onClose }}
            primary={{ label: confirmLabel, variant: 'danger', onPress: onConfirm }}
          />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </BottomSheet>
  );
}
