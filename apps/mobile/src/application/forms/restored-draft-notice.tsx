import { useState } from 'react';
import { useStore } from 'zustand';

import type { FormDraft } from './form-draft';
import { ConfirmSheet } from '../../shared/components/confirm-sheet';
import { Notice } from '../../shared/components/notice';

export function RestoredDraftNotice<Fields>({ form }: { form: FormDraft<Fields> }) {
  const isRestored = useStore(form.store, (state) => state.isRestored);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isRestored) return null;

  return (
    <>
      <Notice
        icon="draft"
        message="Draft restored."
        action={{ label: 'Discard', onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Discard this draft?"
          message="What you typed since the last save is erased. Anything already saved stays."
          confirmLabel="Discard draft"
          onConfirm={() => form.discardChanges()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
