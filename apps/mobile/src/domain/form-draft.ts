import type { LocalDate } from './local-date';
import type { DayPart } from './local-time';
import type { PeriodKind } from './period';

/** Identifies the unsaved text of one check-in, or of one review by its period's first date. */
export interface FormDraftKey {
  kind: DayPart | PeriodKind;
  date: LocalDate;
}
