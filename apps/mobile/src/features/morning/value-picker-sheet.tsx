import { useAddValue } from '../../application/queries/value-queries';
import { TEXT_LIMITS } from '../../domain/text';
import { validateValueName, type ValueWithUsage } from '../../domain/value';
import { ListCard } from '../../shared/components/list-card';
import { OptionRow } from '../../shared/components/option-row';
import { PickerSheet } from '../../shared/components/picker-sheet';
import { ValueIdeas } from '../../shared/components/value-ideas';
import { formatCount } from '../../shared/format/number-format';

interface ValuePickerSheetProps {
  values: ValueWithUsage[];
  selectedId: string | null;
  onSelect: (valueId: string | null) => void;
  onClose: () => void;
}

export function ValuePickerSheet({ values, selectedId, onSelect, onClose }: ValuePickerSheetProps) {
  const addValue = useAddValue();
  const addAndSelect = (name: string) => addValue.mutate(name, onSelect);

  return (
    <PickerSheet
      title="Choose a value"
      addLabel="Name a new value"
      limit={TEXT_LIMITS.name}
      validate={validateValueName}
      onAdd={addAndSelect}
      hasSaveError={addValue.hasError}
      onClose={onClose}
    >
      <ListCard variant="inset">
        {values.map(({ id, name, dayCount }) => (
          <OptionRow
            key={id}
            title={name}
            detail={formatCount(dayCount, 'day')}
            isSelected={id === selectedId}
            onPress={() => onSelect(id === selectedId ? null : id)}
          />
        ))}
      </ListCard>
      <ValueIdeas existingValues={values} onSelect={addAndSelect} />
    </PickerSheet>
  );
}
