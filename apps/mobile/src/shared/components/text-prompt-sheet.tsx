import { useState, type ReactNode } from 'react';

import { BottomSheet } from './bottom-sheet';
import { ButtonRow } from './button-row';
import { Notice } from './notice';
import { SaveErrorNotice } from './save-error-notice';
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

/** A sheet that asks for one short text. Only Cancel discards what was typed; a stray tap outside does not. */
export function TextPromptSheet(props: TextPromptSheetProps) {
  const {
    title,
    label,
    placeholder,
    initialText = '',
    limit,
    submitLabel,
    hasSaveError,
    onClose,
  } = props;
  const { fieldProps, submitText } = useValidatedText(props);
  const [isCloseBlocked, setIsCloseBlocked] = useState(false);
  const isEdited = fieldProps.value !== initialText;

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
            primary={{ label: submitLabel, onPress: submitText }}
          />
        </>
      }
    >
      <TextField
        {...fieldProps}
        label={label}
        placeholder={placeholder}
        limit={limit}
        autoFocus
        isSingleParagraph
        isInset
      />
      {props.children}
    </BottomSheet>
  );
}
