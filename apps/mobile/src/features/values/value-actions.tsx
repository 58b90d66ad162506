import { useState } from 'react';

import { useDeleteValue, useSaveValue } from './value-detail-queries';
import { closeScreen } from '../../application/navigation';
import { TEXT_LIMITS } from '../../domain/text';
import { validateValueName, type Value, type ValueWithUsage } from '../../domain/value';
import { Chip, ChipRow } from '../../shared/components/chip';
import { ConfirmSheet } from '../../shared/components/confirm-sheet';
import { SaveErrorNotice } from '../../shared/components/save-error-notice';
import { TextPromptSheet } from '../../shared/components/text-prompt-sheet';
import { formatCount } from '../../shared/format/number-format';

interface ValueActionsProps {
  value: ValueWithUsage;
  otherValues: Value[];
}

export function ValueActions({ value, otherValues }: ValueActionsProps) {
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const saveValue = useSaveValue();
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ChipRow>
        <Chip icon="edit" label="Rename" onPress={() => setOpenSheet('rename')} />
        <Chip
          icon={value.archived ? 'restore' : 'archive'}
          label={value.archived ? 'Restore' : 'Archive'}
          onPress={() => saveValue.mutate({ ...value, archived: !value.archived })}
        />
        <Chip icon="delete" label="Delete" onPress={() => setOpenSheet('delete')} />
      </ChipRow>
      {saveValue.hasError && <SaveErrorNotice />}
      {openSheet === 'rename' && (
        <RenameValueSheet value={value} otherValues={otherValues} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && <DeleteValueSheet value={value} onClose={closeSheet} />}
    </>
  );
}

function RenameValueSheet({
  value,
  otherValues,
  onClose,
}: ValueActionsProps & { onClose: () => void }) {
  const saveValue = useSaveValue();
  return (
    <TextPromptSheet
      title="Rename value"
      label="Name"
      initialText={value.name}
      limit={TEXT_LIMITS.name}
      validate={(name) => validateValueName(name, otherValues)}
      submitLabel="Save"
      hasSaveError={saveValue.hasError}
      onSubmit={(name) => saveValue.mutate({ ...value, name }, onClose)}
      onClose={onClose}
    />
  );
}

function DeleteValueSheet({ value, onClose }: { value: ValueWithUsage; onClose: () => void }) {
  const deleteValue = useDeleteValue();
  const effect =
    value.dayCount > 0
      ? `It is removed from ${formatCount(value.dayCount, 'day')} and from any goal. What you wrote stays.`
      : 'No day has served it. It is removed from any goal.';
  return (
    <ConfirmSheet
      title={`Delete “${value.name}”?`}
      message={`${effect} This cannot be undone.`}
      confirmLabel="Delete value"
      hasSaveError={deleteValue.hasError}
      onConfirm={() => deleteValue.mutate(value.id, closeScreen)}
      onClose={onClose}
    />
  );
}
