import { MiddayNoteField } from './midday-note-field';
import { MiddayOutcomeCard } from './midday-outcome-card';
import { CheckInHeader } from '../../application/components/check-in-header';
import { useCurrentTime } from '../../application/current-time';
import { FormChoiceGroup } from '../../application/forms/form-choice-group';
import type { FormDraft } from '../../application/forms/form-draft';
import { FormErrorNotice } from '../../application/forms/form-error-notice';
import { RestoredDraftNotice } from '../../application/forms/restored-draft-notice';
import { useFormSubmit } from '../../application/forms/use-form-submit';
import { closeScreen } from '../../application/navigation';
import { toMiddayAnswers, type MiddayFields } from '../../domain/check-in/midday';
import type { LocalDate } from '../../domain/dates/local-date';
import type { DayEntry } from '../../domain/day-entry';
import { saveMiddayAnswers } from '../../infrastructure/database/day-repository';
import { Button } from '../../shared/components/button';
import { Screen } from '../../shared/components/screen';
import { ScreenTitle } from '../../shared/components/screen-title';

const QUESTION = 'On it?';
const CHOICES = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No' },
  { value: 'switched', label: 'Switched' },
] as const;

interface MiddayFormProps {
  date: LocalDate;
  entry: DayEntry | null;
  form: FormDraft<MiddayFields>;
}

export function MiddayForm({ date, entry, form }: MiddayFormProps) {
  const isToday = useCurrentTime().today === date;
  const { submitForm, hasSaveError } = useFormSubmit(form, {
    tables: ['days'],
    write: (sql, fields, now) => saveMiddayAnswers(sql, date, toMiddayAnswers(fields), now),
    onSaved: closeScreen,
  });

  return (
    <Screen
      header={<CheckInHeader dayPart="midday" date={date} />}
      footer={
        <>
          <FormErrorNotice form={form} hasSaveError={hasSaveError} />
          <Button label="Save" onPress={submitForm} />
        </>
      }
    >
      <RestoredDraftNotice form={form} />
      <MiddayOutcomeCard date={date} entry={entry} isToday={isToday} />
      <ScreenTitle title={QUESTION} />
      <FormChoiceGroup form={form} name="middayStatus" label={QUESTION} choices={CHOICES} />
      <MiddayNoteField form={form} isToday={isToday} />
    </Screen>
  );
}
