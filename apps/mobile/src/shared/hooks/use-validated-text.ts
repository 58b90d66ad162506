import { useValidatedFields } from './use-validated-fields';
import { sanitizeText } from '../../domain/text';

export interface ValidatedTextOptions {
  initialText?: string;
  /** Returns the error to show, or undefined when `text` can be submitted. */
  validate: (text: string) => string | undefined;
  /** Receives valid, sanitised text. */
  onSubmit: (text: string) => void;
}

/** `useValidatedFields` for a form of one text field. */
export function useValidatedText({ initialText = '', validate, onSubmit }: ValidatedTextOptions) {
  const { fields, errors, setFields, submitFields } = useValidatedFields({
    initialFields: { text: initialText },
    validate: ({ text }) => ({ text: validate(text) }),
    onSubmit: ({ text }) => onSubmit(sanitizeText(text)),
  });
  return {
    fieldProps: {
      value: fields.text,
      error: errors.text,
      onChangeText: (text: string) => setFields({ text }),
    },
    submitText: submitFields,
  };
}
