import { useState } from 'react';

import { hasFieldErrors, type FieldErrors } from '../../domain/field-errors';

interface ValidatedFieldsOptions<Fields> {
  initialFields: Fields;
  validate: (fields: Fields) => FieldErrors<NoInfer<Fields>>;
  onSubmit: (fields: Fields) => void;
}

/** The state of a short form that keeps no draft. Errors appear on submit and then follow each change. */
export function useValidatedFields<Fields>({
  initialFields,
  validate,
  onSubmit,
}: ValidatedFieldsOptions<Fields>) {
  const [fields, replaceFields] = useState(initialFields);
  const [isShowingErrors, setIsShowingErrors] = useState(false);
  const errors: FieldErrors<Fields> = isShowingErrors ? validate(fields) : {};

  function setFields(changes: Partial<Fields>) {
    replaceFields((currentFields) => ({ ...currentFields, ...changes }));
  }

  function submitFields() {
    const isInvalid = hasFieldErrors(validate(fields));
    setIsShowingErrors(isInvalid);
    if (!isInvalid) onSubmit(fields);
  }

  return { fields, errors, setFields, submitFields };
}
