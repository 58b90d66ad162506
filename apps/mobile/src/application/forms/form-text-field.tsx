import type { FormDraft } from './form-draft';
import { useFormField, type FieldName } from './use-form-field';
import {
  InlineTextField,
  type InlineTextFieldProps,
} from '../../shared/components/inline-text-field';
import { TextField, type TextFieldProps } from '../../shared/components/text-field';

type BoundProps<Fields, Props> = Omit<Props, 'value' | 'error' | 'onChangeText'> & {
  form: FormDraft<Fields>;
  name: FieldName<Fields, string>;
};

function useTextBinding<Fields>(form: FormDraft<Fields>, name: FieldName<Fields, string>) {
  const { value, error, setValue } = useFormField(form, name);
  // FieldName admits only string fields, which TypeScript cannot infer for a generic Fields.
  return { value: value as string, error, onChangeText: setValue as (text: string) => void };
}

export function FormTextField<Fields>({
  form,
  name,
  ...fieldProps
}: BoundProps<Fields, TextFieldProps>) {
  return <TextField {...fieldProps} {...useTextBinding(form, name)} />;
}

export function FormInlineTextField<Fields>({
  form,
  name,
  ...fieldProps
}: BoundProps<Fields, InlineTextFieldProps>) {
  return <InlineTextField {...fieldProps} {...useTextBinding(form, name)} />;
}
