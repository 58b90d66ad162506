import isDeepEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand';

import type { FormDraftWriter } from './form-draft-writer';
import { hasFieldErrors, type FieldErrors } from '../../domain/field-errors';
import type { FormDraftKey } from '../../domain/form-draft';

interface FormState<Fields> {
  fields: Fields;
  /** Empty until Save is first pressed; from then on it follows every change. */
  errors: FieldErrors<Fields>;
  /** True when the form opened with text that had not been saved. */
  isRestored: boolean;
}

export interface FormRules<Fields> {
  validate: (fields: Fields) => FieldErrors<Fields>;
  /** Kept with a draft but not an edit in themselves, such as the current step. */
  viewFieldNames?: readonly (keyof Fields)[];
}

/** The state of one open form. A stored draft exists exactly while its fields differ from the saved ones. */
export interface FormDraft<Fields> {
  key: FormDraftKey;
  store: StoreApi<FormState<Fields>>;
  getFields(): Fields;
  setFields(changes: Partial<Fields>): void;
  /** Shows the errors and returns true when there are none. */
  validateFields(): boolean;
  scheduleDraftWrite(): void;
  markSaved(fields: Fields): void;
  discardChanges(): void;
}

interface FormDraftOptions<Fields> {
  key: FormDraftKey;
  savedFields: Fields;
  restoredFields: Partial<Fields> | null;
  rules: FormRules<Fields>;
  writer: FormDraftWriter;
}

export function createFormDraft<Fields extends object>(
  options: FormDraftOptions<Fields>,
): FormDraft<Fields> {
  const { key, restoredFields, rules, writer } = options;
  let { savedFields } = options;
  let isShowingErrors = false;
  const store = createStore<FormState<Fields>>(() => ({
    fields: { ...savedFields, ...restoredFields },
    errors: {},
    isRestored: restoredFields !== null,
  }));

  function getFields() {
    return store.getState().fields;
  }

  function hasUnsavedChanges() {
    const fields = getFields();
    return (Object.keys(fields) as (keyof Fields)[]).some(
      (name) =>
        !rules.viewFieldNames?.includes(name) && !isDeepEqual(fields[name], savedFields[name]),
    );
  }

  function scheduleDraftWrite() {
    writer.scheduleWrite(key, hasUnsavedChanges() ? getFields() : null);
  }

  return {
    key,
    store,
    getFields,
    scheduleDraftWrite,
    setFields(changes) {
      const fields = { ...getFields(), ...changes };
      store.setState({ fields, errors: isShowingErrors ? rules.validate(fields) : {} });
      scheduleDraftWrite();
    },
    validateFields() {
      isShowingErrors = true;
      const errors = rules.validate(getFields());
      store.setState({ errors });
      return !hasFieldErrors(errors);
    },
    markSaved(fields) {
      savedFields = fields;
      // Text typed while the save was running becomes a new draft.
      if (hasUnsavedChanges()) scheduleDraftWrite();
      else writer.cancelWrite(key);
    },
    discardChanges() {
      isShowingErrors = false;
      store.setState({ fields: savedFields, errors: {}, isRestored: false });
      writer.scheduleWrite(key, null);
    },
  };
}
