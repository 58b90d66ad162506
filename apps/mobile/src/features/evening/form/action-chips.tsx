import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { FormDraft } from '../../../application/forms/form-draft';
import type { EveningFields } from '../../../domain/check-in/evening-form';
import type { Action } from '../../../domain/goals/goal';
import { appendUniqueLine, hasLine } from '../../../domain/text-lines';
import { Chip, ChipRow } from '../../../shared/components/chip';

interface ActionChipsProps {
  form: FormDraft<EveningFields>;
  actions: Action[];
}

/** One chip for each action text that is not yet a line of `workDone`. */
export function ActionChips({ form, actions }: ActionChipsProps) {
  const actionTexts = [...new Set(actions.map((action) => action.text))];
  const unusedTexts = useStore(
    form.store,
    useShallow(({ fields }) => actionTexts.filter((text) => !hasLine(fields.workDone, text))),
  );
  if (unusedTexts.length === 0) return null;

  function appendToWorkDone(text: string) {
    form.setFields({ workDone: appendUniqueLine(form.getFields().workDone, text) });
  }

  return (
    <ChipRow>
      {unusedTexts.map((text) => (
        <Chip
          key={text}
          icon="add"
          label={text}
          accessibilityLabel={`Add to work completed: ${text}`}
          onPress={() => appendToWorkDone(text)}
        />
      ))}
    </ChipRow>
  );
}
