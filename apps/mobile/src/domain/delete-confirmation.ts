import { getNameKey } from './text';

export const DELETE_CONFIRMATION_WORD = 'DELETE';

/** Ignores letter case, full-width forms and the space that a keyboard adds after a word. */
export function isDeleteConfirmation(text: string): boolean {
  return getNameKey(text) === getNameKey(DELETE_CONFIRMATION_WORD);
}
