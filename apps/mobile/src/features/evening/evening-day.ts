import {
  useCustomAnswers,
  useCustomQuestions,
} from '../../application/queries/custom-question-queries';
import { useDayEntry } from '../../application/queries/day-queries';
import { useValues } from '../../application/queries/value-queries';
import type { EveningRecords } from '../../domain/evening-form';
import type { LocalDate } from '../../domain/local-date';
import { getValueName } from '../../domain/value';

export interface EveningDay extends EveningRecords {
  date: LocalDate;
  valueName: string | null;
}

/** Returns undefined while loading. */
export function useEveningDay(date: LocalDate): EveningDay | undefined {
  const entry = useDayEntry(date);
  const values = useValues();
  const customQuestions = useCustomQuestions();
  const customAnswers = useCustomAnswers(date);
  if (entry === undefined || !values || !customQuestions || !customAnswers) return undefined;
  return {
    date,
    entry,
    customQuestions,
    customAnswers,
    valueName: getValueName(values, entry?.valueId ?? null),
  };
}
