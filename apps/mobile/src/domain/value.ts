import type { LocalDate } from './dates/local-date';
import { getNameKey, TEXT_LIMITS, validateText } from './text';

export interface Value {
  id: string;
  name: string;
  archived: boolean;
  createdAt: string;
}

export interface ValueWithUsage extends Value {
  dayCount: number;
  lastServedDate: LocalDate | null;
}

export function findValueByName(values: readonly Value[], name: string): Value | undefined {
  const nameKey = getNameKey(name);
  return values.find((value) => getNameKey(value.name) === nameKey);
}

export function getValueName(values: readonly Value[], valueId: string | null): string | null {
  return values.find((value) => value.id === valueId)?.name ?? null;
}

/** `values` must be sorted by descending day count. */
export function getLeadingValue(values: readonly ValueWithUsage[]): ValueWithUsage | undefined {
  return values.find((value) => !value.archived);
}

/** `otherValues` are the values whose names are taken. */
export function validateValueName(
  name: string,
  otherValues: readonly Value[] = [],
): string | undefined {
  const duplicate = findValueByName(otherValues, name);
  if (duplicate)
    return `You already have ${duplicate.archived ? 'an archived' : 'a'} value called “${duplicate.name}”.`;
  return validateText(name, { limit: TEXT_LIMITS.name, requiredMessage: 'Give the value a name.' });
}
