import { useActions } from '../../application/queries/action-queries';
import {
  useCustomAnswers,
  useCustomQuestions,
} from '../../application/queries/custom-question-queries';
import { useDayEntry } from '../../application/queries/day-queries';
import { useGoals } from '../../application/queries/goal-queries';
import { useValues } from '../../application/queries/value-queries';
import type { EveningRecords } from '../../domain/check-in/evening-form';
import type { LocalDate } from '../../domain/dates/local-date';
import { getGoalTitle, type Action } from '../../domain/goals/goal';
import { getValueName } from '../../domain/value';

export interface EveningDay extends EveningRecords {
  date: LocalDate;
  valueName: string | null;
  goalTitle: string | null;
  completedActions: Action[];
}

/** Returns undefined while loading. */
export function useEveningDay(date: LocalDate): EveningDay | undefined {
  const entry = useDayEntry(date);
  const values = useValues();
  const goals = useGoals();
  const actions = useActions({ start: date, end: date });
  const customQuestions = useCustomQuestions();
  const customAnswers = useCustomAnswers(date);
  if (entry === undefined || !values || !goals || !actions || !customQuestions || !customAnswers)
    return undefined;
  return {
    date,
    entry,
    customQuestions,
    customAnswers,
    valueName: getValueName(values, entry?.valueId ?? null),
    goalTitle: getGoalTitle(goals, entry?.goalId ?? null),
    completedActions: actions.filter((action) => action.done),
  };
}
