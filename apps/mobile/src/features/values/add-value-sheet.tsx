import { useAddValue } from '../../application/queries/value-queries';
import { TEXT_LIMITS } from '../../domain/text';
import { validateValueName, type Value } from '../../domain/value';
import { TextPromptSheet } from '../../shared/components/text-prompt-sheet';
import { ValueIdeas } from '../../shared/components/value-ideas';

interface AddValueSheetProps {
  activeValues: Value[];
  onClose: () => void;
}

export function AddValueSheet({ activeValues, onClose }: AddValueSheetProps) {
  const addValue = useAddValue();
  const addAndClose = (name: string) => addValue.mutate(name, onClose);
  return (
    <TextPromptSheet
      title="New value"
      label="Name"
      placeholder="Something you act to gain or keep"
      limit={TEXT_LIMITS.name}
      validate={(name) => validateValueName(name, activeValues)}
      submitLabel="Add value"
      hasSaveError={addValue.hasError}
      onSubmit={addAndClose}
      onClose={onClose}
    >
      <ValueIdeas existingValues={activeValues} onSelect={addAndClose} />
    </TextPromptSheet>
  );
}
