import { useEffect, useState } from 'react';

import { createFormDraft, type FormDraft, type FormRules } from './form-draft';
import { useFormDraftWriter } from './form-draft-writer-provider';
import { findOpenForm, registerOpenForm } from './open-forms';
import type { FormDraftKey } from '../../domain/form-draft';
import { findFormDraft } from '../../infrastructure/database/form-draft-repository';
import { createRecordId } from '../../infrastructure/record-id';
import { useDatabaseQuery } from '../queries/use-database-query';

/**
 * Returns undefined until both `savedFields` and the stored draft have loaded, so nothing can be
 * written before them. Later changes to `savedFields` do not touch the open form. `key` is fixed
 * for a mount: give the component a React `key` where it can change.
 */
export function useFormDraft<Fields extends object>(
  key: FormDraftKey,
  savedFields: Fields | undefined,
  rules: FormRules<Fields>,
): FormDraft<Fields> | undefined {
  const writer = useFormDraftWriter();
  const [mountId] = useState(createRecordId);
  const [form, setForm] = useState<FormDraft<Fields>>();

  // Read once a mount and never invalidated: from then on the form is the source of its draft.
  const restoredFields = useDatabaseQuery<Partial<Fields> | null>({
    key: ['formDraft', mountId],
    tables: [],
    read: async (sql) => {
      const pendingFields = writer.getPendingFields(key);
      return pendingFields === undefined ? findFormDraft(sql, key) : pendingFields;
    },
  });

  useEffect(() => () => void writer.flushWrites(), [writer]);
  useEffect(() => form && registerOpenForm(form), [form]);

  if (!form && savedFields !== undefined && restoredFields !== undefined) {
    setForm(
      findOpenForm<Fields>(key) ??
        createFormDraft({ key, savedFields, restoredFields, rules, writer }),
    );
  }
  return form;
}
