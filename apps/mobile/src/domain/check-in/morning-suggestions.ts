import type { DayEntry } from '../day-entry';
import { EMPTY_MORNING_FIELDS, toMorningFields, type MorningFields } from './morning';
import { isGoalActive, type Goal } from '../goals/goal';
import type { Review } from '../reviews/review';
import { sanitizeText } from '../text';
import type { Value } from '../value';

export interface MorningSuggestion {
  source: 'unfinishedDay' | 'unrecordedDay' | 'weeklyReview';
  fields: MorningFields;
}

/** True when the next morning offers this entry's outcome again. */
export function isOutcomeOfferedAgain(entry: DayEntry): boolean {
  return entry.outcome !== '' && entry.evDone !== 'yes';
}

export function listMorningSuggestions(
  previousEntry: DayEntry | null,
  weeklyReview: Review | null,
): MorningSuggestion[] {
  const suggestions: MorningSuggestion[] = [];
  if (previousEntry && isOutcomeOfferedAgain(previousEntry)) {
    const source = previousEntry.evDone === null ? 'unrecordedDay' : 'unfinishedDay';
    suggestions.push({ source, fields: toMorningFields(previousEntry) });
  }
  for (const outcome of weeklyReview?.nextOutcomes ?? []) {
    const isListed = suggestions.some(({ fields }) => fields.outcome === outcome);
    if (outcome && !isListed)
      suggestions.push({ source: 'weeklyReview', fields: { ...EMPTY_MORNING_FIELDS, outcome } });
  }
  return suggestions;
}

/** Fills only empty fields. The two clauses count as one, so half of one plan never joins another. */
export function applySuggestion(
  fields: MorningFields,
  { fields: suggested }: MorningSuggestion,
): MorningFields {
  const { ifClause, thenClause } = sanitizeText(fields.ifClause + fields.thenClause)
    ? fields
    : suggested;
  return {
    outcome: sanitizeText(fields.outcome) ? fields.outcome : suggested.outcome,
    valueId: fields.valueId ?? suggested.valueId,
    goalId: fields.goalId ?? suggested.goalId,
    obstacle: sanitizeText(fields.obstacle) ? fields.obstacle : suggested.obstacle,
    ifClause,
    thenClause,
  };
}

/** Keeps a suggestion from selecting an archived value or a goal that has ended. */
export function clearInactiveReferences(
  entry: DayEntry,
  values: readonly Value[],
  goals: readonly Goal[],
): DayEntry {
  const isValueActive = values.some((value) => value.id === entry.valueId && !value.archived);
  return {
    ...entry,
    valueId: isValueActive ? entry.valueId : null,
    goalId: isGoalActive(goals, entry.goalId) ? entry.goalId : null,
  };
}
