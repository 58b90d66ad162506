import type { DayEntry } from './day-entry';
import type { LocalDate } from './local-date';
import type { ReviewFields } from './review-fields';
import { appendUniqueLine } from './text-lines';

export type FillTarget = 'done' | 'notDone';

/** One day's outcome, with the review field that it will be appended to. Null leaves it out. */
export interface FillItem {
  date: LocalDate;
  outcome: string;
  isPartlyDone: boolean;
  target: FillTarget | null;
}

const TARGET_BY_DONE_ANSWER = { yes: 'done', partly: 'notDone', no: 'notDone' } as const;

export function listFillItems(entries: readonly DayEntry[]): FillItem[] {
  return entries
    .filter((entry) => entry.outcome !== '')
    .map(({ date, outcome, evDone }) => ({
      date,
      outcome,
      isPartlyDone: evDone === 'partly',
      target: evDone && TARGET_BY_DONE_ANSWER[evDone],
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
