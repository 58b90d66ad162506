import { useState, type ReactNode } from 'react';

import { BottomSheet } from './bottom-sheet';
import { ButtonRow } from './button-row';
import { Notice } from './notice';
import { SaveErrorNotice } from './save-error-notice';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  /** While true, only Cancel closes the sheet; a tap outside, a drag or Android's back does not. */
  isEdited: boolean;
  hasSaveError: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet for a short form that keeps no draft. */
export function FormSheet({
  title,
  submitLabel,
  isEdited,
  hasSaveError,
  onSubmit,
  onClose,
  children,
}: FormSheetProps) {
  const [isCloseBlocked, setIsCloseBlocked] = useState(false);
  return (
    <BottomSheet
      title={title}
      onClose={isEdited ? () => setIsCloseBlocked(true) : onClose}
      footer={
        <>
          {isCloseBlocked && isEdited && (
            <Notice icon="draft" message="This is not saved yet. Cancel discards it." />
          )}
          {hasSaveError && <SaveErrorNotice />}
          <ButtonRow
            secondary={{ label: 'Cancel', onPress: onClose }}
            primary={{ label: submitLabel, onPress: onSubmit }}
          />
        </>
      }
    >
      {children}
    </BottomSheet>
  );
}
