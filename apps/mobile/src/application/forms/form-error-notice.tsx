import { useStore } from 'zustand';

import type { FormDraft } from './form-draft';
import { useFormDraftWriter } from './form-draft-writer-provider';
import { hasFieldErrors } from '../../domain/field-errors';
import { Notice } from '../../shared/components/notice';
import { SaveErrorNotice } from '../../shared/components/save-error-notice';

interface FormErrorNoticeProps<Fields> {
  form: FormDraft<Fields>;
  hasSaveError: boolean;
}

/** Stands above the Save button, because the field at fault may be scrolled out of view. */
export function FormErrorNotice<Fields>({ form, hasSaveError }: FormErrorNoticeProps<Fields>) {
  const isInvalid = useStore(form.store, (state) => hasFieldErrors(state.errors));
  const hasDraftWriteError = useStore(
    useFormDraftWriter().status,
    (status) => status.hasWriteError,
  );

  if (isInvalid) return <Notice variant="error" message="Not saved yet. Check the marked field." />;
  if (hasSaveError) return <SaveErrorNotice />;
  if (hasDraftWriteError)
    return <Notice variant="error" message="Your draft could not be stored on this phone." />;
  return null;
}
