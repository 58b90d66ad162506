import { useFormDraftWriter } from './form-draft-writer-provider';
import type { FormDraftKey } from '../../domain/form-draft';
import {
  useDatabaseMutation,
  type DatabaseMutationOptions,
} from '../queries/use-database-mutation';

interface DeletionOptions extends Omit<DatabaseMutationOptions<void, void>, 'onError'> {
  draftKeys: readonly FormDraftKey[];
  onDeleted: () => void;
}

/** `write` must delete the record and its stored drafts. This discards the unwritten ones. */
export function useDeleteWithDrafts({ draftKeys, tables, write, onDeleted }: DeletionOptions) {
  const writer = useFormDraftWriter();
  const { mutate, hasError } = useDatabaseMutation({ tables, write });

  function submitDeletion() {
    // Queues unwritten drafts ahead of the deletion. They are cancelled only once it has succeeded.
    void writer.flushWrites();
    mutate(undefined, () => {
      for (const key of draftKeys) writer.cancelWrite(key);
      onDeleted();
    });
  }

  return { submitDeletion, hasError };
}
