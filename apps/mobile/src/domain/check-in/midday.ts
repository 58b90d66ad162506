import type { MiddayAnswers, MiddayStatus } from '../day-entry';
import type { FieldErrors } from '../field-errors';
import { sanitizeOptionalText, sanitizeText, TEXT_LIMITS, validateText } from '../text';

export interface MiddayFields {
  middayStatus: MiddayStatus | null;
  middayNote: string;
}

export function toMiddayFields(savedAnswers: MiddayAnswers | null): MiddayFields {
  return {
    middayStatus: savedAnswers?.middayStatus ?? null,
    middayNote: savedAnswers?.middayNote ?? '',
  };
}

/** `middayStatus` is required, except that an empty form clears `savedAnswers`. */
export function validateMidday(
  fields: MiddayFields,
  savedAnswers: MiddayAnswers | null,
): FieldErrors<MiddayFields> {
  const isClearing = areFieldsEmpty(fields) && !areFieldsEmpty(toMiddayFields(savedAnswers));
  const isStatusMissing = fields.middayStatus === null && !isClearing;
  return {
    middayStatus: isStatusMissing ? 'Choose Yes, No or Switched.' : undefined,
    middayNote: validateText(fields.middayNote, { limit: TEXT_LIMITS.body }),
  };
}

export function toMiddayAnswers({ middayStatus, middayNote }: MiddayFields): MiddayAnswers {
  return { middayStatus, middayNote: sanitizeOptionalText(middayNote) };
}

function areFieldsEmpty({ middayStatus, middayNote }: MiddayFields): boolean {
  return middayStatus === null && sanitizeText(middayNote) === '';
}
