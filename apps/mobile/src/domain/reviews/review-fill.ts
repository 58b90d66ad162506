import type { LocalDate } from '../dates/local-date';
import type { DayEntry } from '../day-entry';
import type { ReviewFields } from './review-fields';
import { appendUniqueLine } from '../text-lines';

export type FillTarget = 'done' | 'notDone';

/** One day's outcome, with the review field that it will be appended to. Null leaves it out. */
export interface FillItem {
  date: LocalDate;
  outcome: string;
  isPartlyDone: boolean;
  target: FillTarget | null;
}

/** An outcome that was carried over and then finished is presorted only as done. */
export function listFillItems(entries: readonly DayEntry[]): FillItem[] {
  function getTarget({ date, outcome, evDone }: DayEntry): FillTarget | null {
    if (evDone === 'yes') return 'done';
    const isFinishedLater = entries.some(
      (entry) => entry.date > date && entry.outcome === outcome && entry.evDone === 'yes',
    );
    return evDone === null || isFinishedLater ? null : 'notDone';
  }

  return entries
    .filter((entry) => entry.outcome !== '')
    .map((entry) => ({
      date: entry.date,
      outcome: entry.outcome,
      isPartlyDone: entry.evDone === 'partly',
      target: getTarget(entry),
    }));
}

/** Appends one line for each item. A line that its field already has is not repeated. */
export function applyFillItems(
  { done, notDone }: Pick<ReviewFields, FillTarget>,
  items: readonly FillItem[],
): Pick<ReviewFields, FillTarget> {
  const texts = { done, notDone };
  for (const { outcome, isPartlyDone, target } of items) {
    if (target === null) continue;
    const line = isPartlyDone ? `${outcome} (partly done)` : outcome;
    texts[target] = appendUniqueLine(texts[target], line);
  }
  return texts;
}
