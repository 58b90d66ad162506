import type { LocalDate } from './dates/local-date';
import type { FieldErrors } from './field-errors';

export const MIN_LIFESPAN_YEARS = 50;
export const MAX_LIFESPAN_YEARS = 120;
export const MIN_BIRTH_DATE: LocalDate = '1900-01-01';

export interface LifespanFields {
  birthDate: LocalDate | null;
  /** As typed. */
  lifespanText: string;
}

/** Whole years completed. In a common year, someone born on 29 February gains a year on 1 March. */
export function getAge(birthDate: LocalDate, today: LocalDate): number {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

/** Returns NaN unless `text` is a whole number. NFKC turns full-width digits into ASCII. */
export function parseLifespanYears(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function validateLifespan(
  { birthDate, lifespanText }: LifespanFields,
  today: LocalDate,
): FieldErrors<LifespanFields> {
  if (birthDate && birthDate > today) return { birthDate: 'A birth date cannot be in the future.' };

  const age = birthDate ? getAge(birthDate, today) : 0;
  if (age >= MAX_LIFESPAN_YEARS)
    return { birthDate: `That would make you ${age}. Check the year.` };

  const minYears = Math.max(MIN_LIFESPAN_YEARS, age + 1);
  const years = parseLifespanYears(lifespanText);
  if (years >= minYears && years <= MAX_LIFESPAN_YEARS) return {};

  const range = `from ${minYears} to ${MAX_LIFESPAN_YEARS}`;
  if (Number.isNaN(years)) return { lifespanText: `Enter a whole number of years, ${range}.` };
  const reason = age >= MIN_LIFESPAN_YEARS ? `You are ${age}. ` : '';
  return { lifespanText: `${reason}Choose a lifespan ${range}.` };
}
