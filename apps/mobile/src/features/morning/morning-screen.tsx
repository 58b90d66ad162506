import { MorningForm } from './morning-form';
import { useMorningSuggestions } from './use-morning-suggestions';
import { CheckInRoute } from '../../application/components/check-in-route';
import { useFormDraft } from '../../application/forms/use-form-draft';
import { useDayEntry } from '../../application/queries/day-queries';
import { useGoals } from '../../application/queries/goal-queries';
import { useValues } from '../../application/queries/value-queries';
import { toMorningFields, validateMorning } from '../../domain/check-in/morning';
import type { LocalDate } from '../../domain/dates/local-date';
import { Screen } from '../../shared/components/screen';

export function MorningScreen() {
  return <CheckInRoute dayPart="morning">{(date) => <MorningCheckIn date={date} />}</CheckInRoute>;
}

function MorningCheckIn({ date }: { date: LocalDate }) {
  const entry = useDayEntry(date);
  const values = useValues();
  const goals = useGoals();
  const suggestions = useMorningSuggestions(date);
  const form = useFormDraft(
    { kind: 'morning', date },
    entry === undefined ? undefined : toMorningFields(entry),
    {
      validate: (fields) => validateMorning(fields, entry ?? null),
    },
  );

  if (entry === undefined || !form || !values || !goals || !suggestions) return <Screen />;
  return (
    <MorningForm
      date={date}
      entry={entry}
      form={form}
      values={values}
      goals={goals}
      suggestions={suggestions}
    />
  );
}
