import type { FormDraft } from '../../application/forms/form-draft';
import { FormTextField } from '../../application/forms/form-text-field';
import { useFormField } from '../../application/forms/use-form-field';
import type { MiddayFields } from '../../domain/check-in/midday';
import type { MiddayStatus } from '../../domain/day-entry';
import { TEXT_LIMITS } from '../../domain/text';

type Placeholders = Record<MiddayStatus | 'unanswered', string>;

const TODAY_PLACEHOLDERS: Placeholders = {
  unanswered: 'Where does it stand?',
  yes: 'What is left to do?',
  no: 'What is in the way, and when will you start?',
  switched: 'What did you switch to, and why?',
};
const PAST_DAY_PLACEHOLDERS: Placeholders = {
  unanswered: 'Where did it stand?',
  yes: 'What was left to do?',
  no: 'What was in the way?',
  switched: TODAY_PLACEHOLDERS.switched,
};

interface MiddayNoteFieldProps {
  form: FormDraft<MiddayFields>;
  isToday: boolean;
}

export function MiddayNoteField({ form, isToday }: MiddayNoteFieldProps) {
  const middayStatus = useFormField(form, 'middayStatus').value;
  const placeholders = isToday ? TODAY_PLACEHOLDERS : PAST_DAY_PLACEHOLDERS;
  return (
    <FormTextField
      form={form}
      name="middayNote"
      label="Note"
      placeholder={placeholders[middayStatus ?? 'unanswered']}
      limit={TEXT_LIMITS.body}
      minLineCount={3}
    />
  );
}
