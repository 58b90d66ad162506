import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useFormDraftWriter } from '../../../application/forms/form-draft-writer-provider';
import { resetJournalCache } from '../../../application/journal-data/reset-journal-cache';
import { useServices } from '../../../application/services';
import { deleteJournal } from '../../../infrastructure/database/journal-repository';

/**
 * Resetting the cache shows onboarding, which unmounts every journal screen with its state. It waits
 * for the last step, so that a failure of any step stays on screen and can be retried.
 */
export function useDeleteAll(onCancel: () => void) {
  const { database, journalFiles } = useServices();
  const queryClient = useQueryClient();
  const draftWriter = useFormDraftWriter();

  const { mutate, isPending, isError } = useMutation({
    async mutationFn() {
      await draftWriter.discardWritesWith(() => database.write(deleteJournal));
      journalFiles.deleteCachedFiles();
      await database.vacuum();
      await resetJournalCache(queryClient);
    },
  });

  function cancelDeletion() {
    if (isPending) return;
    // The step that failed may have come after the commit.
    if (isError) void resetJournalCache(queryClient);
    onCancel();
  }

  return {
    deleteAllData: () => mutate(),
    cancelDeletion,
    isDeleting: isPending,
    hasError: isError,
  };
}
