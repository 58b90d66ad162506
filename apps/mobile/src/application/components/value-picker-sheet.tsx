import { TEXT_LIMITS } from '../../domain/text';
import { validateValueName, type ValueWithUsage } from '../../domain/value';
import { AddItemField } from '../../shared/components/add-item-field';
import { BottomSheet } from '../../shared/components/bottom-sheet';
import { ListCard } from '../../shared/components/list-card';
import { OptionRow } from '../../shared/components/option-row';
import { SaveErrorNotice } from '../../shared/components/save-error-notice';
import { ValueIdeas } from '../../shared/components/value-ideas';
import { formatCount } from '../../shared/format/number-format';
import { useAddValue } from '../queries/value-queries';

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
    <BottomSheet title="Choose a value" onClose={onClose}>
      <AddItemField
        label="Name a new value"
        limit={TEXT_LIMITS.name}
        validate={validateValueName}
        onAdd={addAndSelect}
      />
      {addValue.hasError && <SaveErrorNotice />}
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
    </BottomSheet>
  );
}
