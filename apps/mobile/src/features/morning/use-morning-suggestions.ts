import { useCurrentTime } from '../../application/current-time';
import { useDayEntry } from '../../application/queries/day-queries';
import { useAccess } from '../../application/queries/entitlement-queries';
import { useGoals } from '../../application/queries/goal-queries';
import { useReview } from '../../application/queries/review-queries';
import { useValues } from '../../application/queries/value-queries';
import { isDateLocked } from '../../domain/access';
import {
  listMorningSuggestions,
  type MorningSuggestion,
  clearInactiveReferences,
} from '../../domain/check-in/morning-suggestions';
import { addDays, type LocalDate } from '../../domain/dates/local-date';
import { getPeriod, getPreviousPeriod } from '../../domain/dates/period';
import { isReviewLocked } from '../../domain/reviews/review';

/** Returns undefined while loading. Text outside the history window is not offered. */
export function useMorningSuggestions(date: LocalDate): MorningSuggestion[] | undefined {
  const access = useAccess();
  const { timeZone } = useCurrentTime();
  const entry = useDayEntry(addDays(date, -1));
  const review = useReview(getPreviousPeriod(getPeriod('week', date)));
  const values = useValues();
  const goals = useGoals();
  if (entry === undefined || review === undefined || !values || !goals) return undefined;

  return listMorningSuggestions(
    entry && !isDateLocked(entry.date, access)
      ? clearInactiveReferences(entry, values, goals)
      : null,
    review && !isReviewLocked(review, access, timeZone) ? review : null,
  );
}
