import { MiddayForm } from './midday-form';
import { CheckInRoute } from '../../application/components/check-in-route';
import { useFormDraft } from '../../application/forms/use-form-draft';
import { useDayEntry } from '../../application/queries/day-queries';
import { toMiddayFields, validateMidday } from '../../domain/check-in/midday';
import type { LocalDate } from '../../domain/dates/local-date';
import { Screen } from '../../shared/components/screen';

export function MiddayScreen() {
  return <CheckInRoute dayPart="midday">{(date) => <MiddayCheckIn date={date} />}</CheckInRoute>;
}

function MiddayCheckIn({ date }: { date: LocalDate }) {
  const entry = useDayEntry(date);
  const form = useFormDraft(
    { kind: 'midday', date },
    entry === undefined ? undefined : toMiddayFields(entry),
    { validate: (fields) => validateMidday(fields, entry ?? null) },
  );

  if (entry === undefined || !form) return <Screen />;
  return <MiddayForm date={date} entry={entry} form={form} />;
}
