import type { FieldErrors } from '../field-errors';
import { validateActionText, validateGoalTitle } from './goal';

export interface NewActionFields {
  text: string;
  /** Null creates a goal from `newGoalTitle`. */
  goalId: string | null;
  newGoalTitle: string;
}

export function validateNewAction(fields: NewActionFields): FieldErrors<NewActionFields> {
  return {
    text: validateActionText(fields.text),
    newGoalTitle: fields.goalId === null ? validateGoalTitle(fields.newGoalTitle) : undefined,
  };
}
