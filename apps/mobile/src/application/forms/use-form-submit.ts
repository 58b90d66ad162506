import { Keyboard } from 'react-native';

import type { FormDraft } from './form-draft';
import { useFormDraftWriter } from './form-draft-writer-provider';
import { deleteFormDraft } from '../../infrastructure/database/form-draft-repository';
import { playHaptic } from '../../shared/haptics';
import {
  useDatabaseMutation,
  type DatabaseMutationOptions,
} from '../queries/use-database-mutation';

interface FormSubmitOptions<Fields> extends Omit<DatabaseMutationOptions<Fields, void>, 'onError'> {
  onSaved: () => void;
}

/** Validates the form, then saves it and deletes its draft in one transaction. */
export function useFormSubmit<Fields>(
  form: FormDraft<Fields>,
  { tables, write, onSaved }: FormSubmitOptions<Fields>,
) {
  const writer = useFormDraftWriter();
  const { mutate, hasError } = useDatabaseMutation<Fields>({
    tables: [...tables, 'form_drafts'],
    async write(sql, fields, now) {
      await write(sql, fields, now);
      await deleteFormDraft(sql, form.key);
    },
    onError: form.scheduleDraftWrite,
  });

  function submitForm() {
    if (!form.validateFields()) return;
    const fields = form.getFields();
    // An unwritten draft must not land after the save has deleted the stored one.
    writer.cancelWrite(form.key);
    mutate(fields, () => {
      form.markSaved(fields);
      Keyboard.dismiss();
      playHaptic('success');
      onSaved();
    });
  }

  return { submitForm, hasSaveError: hasError };
}
