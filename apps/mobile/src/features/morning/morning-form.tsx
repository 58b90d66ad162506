import { ConceptQuestion } from './concept-question';
import { GoalField } from './goal-field';
import { IfThenFields } from './if-then-fields';
import { SuggestionList } from './suggestion-list';
import { ValuePicker } from './value-picker';
import { CheckInHeader } from '../../application/components/check-in-header';
import { useCurrentTime } from '../../application/current-time';
import type { FormDraft } from '../../application/forms/form-draft';
import { FormErrorNotice } from '../../application/forms/form-error-notice';
import { FormTextField } from '../../application/forms/form-text-field';
import { RestoredDraftNotice } from '../../application/forms/restored-draft-notice';
import { useFormField } from '../../application/forms/use-form-field';
import { useFormSubmit } from '../../application/forms/use-form-submit';
import { closeScreen } from '../../application/navigation';
import { toMorningChanges, type MorningFields } from '../../domain/check-in/morning';
import type { MorningSuggestion } from '../../domain/check-in/morning-suggestions';
import type { LocalDate } from '../../domain/dates/local-date';
import type { DayEntry } from '../../domain/day-entry';
import type { Goal } from '../../domain/goals/goal';
import { TEXT_LIMITS } from '../../domain/text';
import type { ValueWithUsage } from '../../domain/value';
import { saveMorningAnswers } from '../../infrastructure/database/day-repository';
import { Button } from '../../shared/components/button';
import { Screen } from '../../shared/components/screen';

interface MorningFormProps {
  date: LocalDate;
  entry: DayEntry | null;
  form: FormDraft<MorningFields>;
  values: ValueWithUsage[];
  goals: Goal[];
  suggestions: MorningSuggestion[];
}

export function MorningForm({ date, entry, form, values, goals, suggestions }: MorningFormProps) {
  const isToday = useCurrentTime().today === date;
  const question = isToday ? 'What will you finish today?' : 'What did you set out to finish?';
  const { submitForm, hasSaveError } = useFormSubmit(form, {
    tables: ['days'],
    write: (sql, fields, now) =>
      saveMorningAnswers(sql, date, toMorningChanges(fields, entry), now),
    onSaved: closeScreen,
  });

  return (
    <Screen
      header={<CheckInHeader dayPart="morning" date={date} />}
      footer={
        <>
          <FormErrorNotice form={form} hasSaveError={hasSaveError} />
          <Button label="Save" onPress={submitForm} />
        </>
      }
    >
      <RestoredDraftNotice form={form} />
      <ConceptQuestion />
      <FormTextField
        form={form}
        name="outcome"
        label={question}
        labelVariant="title"
        placeholder="One thing, done by tonight"
        variant="proseLarge"
        limit={TEXT_LIMITS.title}
        minLineCount={2}
        isSingleParagraph
      />
      <SuggestionList form={form} suggestions={suggestions} isToday={isToday} />
      <ValueField form={form} values={values} />
      <GoalField form={form} goals={goals} />
      <FormTextField
        form={form}
        name="obstacle"
        label="What is likely to get in the way?"
        placeholder="Look in yourself first"
        limit={TEXT_LIMITS.body}
      />
      <IfThenFields form={form} />
    </Screen>
  );
}

function ValueField({ form, values }: Pick<MorningFormProps, 'form' | 'values'>) {
  const { value, setValue } = useFormField(form, 'valueId');
  return (
    <ValuePicker
      label="Which value does it serve?"
      values={values}
      selectedId={value}
      onChange={setValue}
    />
  );
}
