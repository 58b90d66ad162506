import type { DayEntry, MorningAnswers } from '../day-entry';
import type { FieldErrors } from '../field-errors';
import { getIfThenClauses, joinIfThen, type IfThenClauses } from './if-then';
import { sanitizeText, TEXT_LIMITS, validateText } from '../text';

export interface MorningFields extends IfThenClauses {
  outcome: string;
  valueId: string | null;
  goalId: string | null;
  obstacle: string;
}

export const EMPTY_MORNING_FIELDS: MorningFields = {
  outcome: '',
  valueId: null,
  goalId: null,
  obstacle: '',
  ifClause: '',
  thenClause: '',
};

export function toMorningFields(entry: DayEntry | null): MorningFields {
  if (!entry) return EMPTY_MORNING_FIELDS;
  const { outcome, valueId, goalId, obstacle } = entry;
  return { outcome, valueId, goalId, obstacle, ...getIfThenClauses(entry) };
}

export function validateMorning(
  fields: MorningFields,
  entry: DayEntry | null,
): FieldErrors<MorningFields> {
  return {
    outcome: validateText(fields.outcome, {
      limit: TEXT_LIMITS.title,
      requiredMessage: 'Name one thing to finish.',
    }),
    obstacle: validateText(fields.obstacle, { limit: TEXT_LIMITS.body }),
    ...(isIfThenEdited(fields, entry) && validateClauses(fields)),
  };
}

/** Leaves out an unedited plan, so that an imported `ifThen` stays verbatim. */
export function toMorningChanges(
  fields: MorningFields,
  entry: DayEntry | null,
): Partial<MorningAnswers> {
  return {
    outcome: sanitizeText(fields.outcome),
    valueId: fields.valueId,
    goalId: fields.goalId,
    obstacle: sanitizeText(fields.obstacle),
    ...(isIfThenEdited(fields, entry) && toIfThenAnswers(fields)),
  };
}

function isIfThenEdited(fields: MorningFields, entry: DayEntry | null): boolean {
  const savedFields = toMorningFields(entry);
  return fields.ifClause !== savedFields.ifClause || fields.thenClause !== savedFields.thenClause;
}

function validateClauses({ ifClause, thenClause }: IfThenClauses): FieldErrors<IfThenClauses> {
  if (!sanitizeText(ifClause + thenClause)) return {};
  const limit = TEXT_LIMITS.clause;
  return {
    ifClause: validateText(ifClause, { limit, requiredMessage: 'Say when this rule applies.' }),
    thenClause: validateText(thenClause, { limit, requiredMessage: 'Say what you will do then.' }),
  };
}

function toIfThenAnswers(clauses: IfThenClauses): Partial<MorningAnswers> {
  const ifClause = sanitizeText(clauses.ifClause);
  const thenClause = sanitizeText(clauses.thenClause);
  if (!ifClause) return { ifThen: '', ifClause: null, thenClause: null };
  return { ifThen: joinIfThen({ ifClause, thenClause }), ifClause, thenClause };
}
