import { useCurrentTime } from '../../application/current-time';
import { useCustomAnswers } from '../../application/queries/custom-question-queries';
import { useDayEntry } from '../../application/queries/day-queries';
import { useFormDraftKeys } from '../../application/queries/form-draft-queries';
import { getEveningDate, isEveningSaved } from '../../domain/check-in/evening';
import { addDays, type LocalDate } from '../../domain/dates/local-date';
import type { DayEntry } from '../../domain/day-entry';
import type { FormDraftKey } from '../../domain/form-draft';

export interface CheckInDay {
  date: LocalDate;
  entry: DayEntry | null;
  isEveningSaved: boolean;
  draftKinds: FormDraftKey['kind'][];
}

function useCheckInDay(date: LocalDate): CheckInDay | undefined {
  const entry = useDayEntry(date);
  const customAnswers = useCustomAnswers(date);
  const draftKeys = useFormDraftKeys({ start: date, end: date });
  if (entry === undefined || !customAnswers || !draftKeys) return undefined;
  return {
    date,
    entry,
    isEveningSaved: isEveningSaved(entry, customAnswers),
    draftKinds: draftKeys.map(({ kind }) => kind),
  };
}

/** `eveningDay` is whichever of the two days Evening would open now. Returns undefined while loading. */
export function useCheckInDays() {
  const { today, hour } = useCurrentTime();
  const currentDay = useCheckInDay(today);
  const previousDay = useCheckInDay(addDays(today, -1));
  if (!currentDay || !previousDay) return undefined;
  const eveningDay =
    getEveningDate(today, hour, currentDay.entry) === today ? currentDay : previousDay;
  return { currentDay, previousDay, eveningDay };
}
