import isDeepEqual from 'fast-deep-equal';

import type { FormDraft } from './form-draft';
import type { FormDraftKey } from '../../domain/form-draft';

/**
 * One item for each mounted form. A reminder or a widget can open a check-in that is already lower
 * in the stack; both screens must share one form, or the older would overwrite the newer.
 */
const openForms: { key: FormDraftKey }[] = [];

/** A key's `kind` determines `Fields`. */
export function findOpenForm<Fields>(key: FormDraftKey): FormDraft<Fields> | undefined {
  return openForms.find((form) => isDeepEqual(form.key, key)) as FormDraft<Fields> | undefined;
}

/** Returns the function that unregisters `form`. */
export function registerOpenForm<Fields>(form: FormDraft<Fields>): () => void {
  openForms.push(form);
  return () => void openForms.splice(openForms.indexOf(form), 1);
}
