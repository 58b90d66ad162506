import type { ReactNode } from 'react';

import { FormSheet } from './form-sheet';
import { TextField } from './text-field';
import { useValidatedText, type ValidatedTextOptions } from '../hooks/use-validated-text';

interface TextPromptSheetProps extends ValidatedTextOptions {
  title: string;
  label: string;
  placeholder?: string;
  limit: number;
  submitLabel: string;
  hasSaveError: boolean;
  onClose: () => void;
  /** Further controls, below the field. */
  children?: ReactNode;
}

/** A `FormSheet` that asks for one short text. */
export function TextPromptSheet({
  label,
  placeholder,
  limit,
  initialText = '',
  validate,
  onSubmit,
  children,
  ...sheetProps
}: TextPromptSheetProps) {
  const { fieldProps, submitText } = useValidatedText({ initialText, validate, onSubmit });
  return (
    <FormSheet {...sheetProps} isEdited={fieldProps.value !== initialText} onSubmit={submitText}>
      <TextField
        {...fieldProps}
        label={label}
        placeholder={placeholder}
        limit={limit}
        autoFocus
        isSingleParagraph
        isInset
      />
      {children}
    </FormSheet>
  );
}
