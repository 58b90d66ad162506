import { useStore } from 'zustand';

import type { FormDraft } from './form-draft';

/** The names in `Fields` whose values are of type `Value`. */
export type FieldName<Fields, Value> = {
  [Name in keyof Fields]-?: Fields[Name] extends Value ? Name : never;
}[keyof Fields];

/** Subscribes to one field, so a change to another field does not re-render the caller. */
export function useFormField<Fields, Name extends keyof Fields>(
  form: FormDraft<Fields>,
  name: Name,
) {
  const value = useStore(form.store, (state) => state.fields[name]);
  const error: string | undefined = useStore(form.store, (state) => state.errors[name]);

  function setValue(nextValue: Fields[Name]) {
    const changes: Partial<Fields> = {};
    changes[name] = nextValue;
    form.setFields(changes);
  }

  return { value, error, setValue };
}
