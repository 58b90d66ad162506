import { useState } from 'react';

import { useDeleteAll } from './use-delete-all';
import { ExportFirstButton } from '../../../application/journal-data/export-first-button';
import { useJournalCounts } from '../../../application/queries/journal-count-queries';
import {
  DELETE_CONFIRMATION_WORD,
  isDeleteConfirmation,
} from '../../../domain/delete-confirmation';
import { BottomSheet } from '../../../shared/components/bottom-sheet';
import { ButtonRow } from '../../../shared/components/button-row';
import { SaveErrorNotice } from '../../../shared/components/save-error-notice';
import { Text } from '../../../shared/components/text';
import { TextField } from '../../../shared/components/text-field';
import { formatJournalCounts } from '../../../shared/format/journal-counts-format';

export function DeleteAllSheet({ onCancel }: { onCancel: () => void }) {
  const counts = useJournalCounts();
  const [confirmationText, setConfirmationText] = useState('');
  const { deleteAllData, cancelDeletion, isDeleting, hasError } = useDeleteAll(onCancel);
  if (!counts) return null;

  return (
    <BottomSheet
      title="Delete all data?"
      onClose={cancelDeletion}
      footer={
        <>
          {hasError && <SaveErrorNotice />}
          <ButtonRow
            secondary={{ label: 'Cancel', disabled: isDeleting, onPress: cancelDeletion }}
            primary={{
              label: isDeleting ? 'Deleting…' : 'Delete everything',
              variant: 'danger',
              disabled: isDeleting || !isDeleteConfirmation(confirmationText),
              onPress: deleteAllData,
            }}
          />
        </>
      }
    >
      <Text color="textSecondary">
        This erases {formatJournalCounts(counts) ?? 'your profile and anything you have written'}{' '}
        from this phone. It cannot be undone. It does not cancel a subscription.
      </Text>
      <ExportFirstButton />
      <TextField
        label={`Type ${DELETE_CONFIRMATION_WORD} to confirm`}
        value={confirmationText}
        onChangeText={setConfirmationText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        multiline={false}
        isSingleParagraph
        isInset
      />
    </BottomSheet>
  );
}
