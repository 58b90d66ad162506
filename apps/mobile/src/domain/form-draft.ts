import type { LocalDate } from './dates/local-date';
import type { DayPart } from './dates/local-time';
import type { PeriodKind } from './dates/period';

/** Identifies the unsaved text of one check-in, or of one review by its period's first date. */
export interface FormDraftKey {
  kind: DayPart | PeriodKind;
  date: LocalDate;
}
