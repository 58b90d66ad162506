import { useCurrentTime } from '../../application/current-time';
import { useDeleteWithDrafts } from '../../application/forms/use-delete-with-drafts';
import { useAccess } from '../../application/queries/entitlement-queries';
import { useDatabaseQuery } from '../../application/queries/use-database-query';
import { useValues } from '../../application/queries/value-queries';
import { getPreviousPeriod, type Period } from '../../domain/dates/period';
import type { FormDraftKey } from '../../domain/form-draft';
import {
  buildPeriodSummary,
  type PeriodRecords,
  type PeriodSummary,
} from '../../domain/reviews/period-summary';
import { listDayEntries } from '../../infrastructure/database/day-repository';
import { deleteFormDraft } from '../../infrastructure/database/form-draft-repository';
import {
  deleteReview,
  findReview,
  listNestedReviews,
} from '../../infrastructure/database/review-repository';

export function getFormDraftKey({ kind, start }: Period): FormDraftKey {
  return { kind, date: start };
}

/**
 * Returns undefined while loading. The history window is applied after the read, so that midnight
 * or a purchase does not reload the screen under an open form.
 */
export function usePeriodSummary(period: Period): PeriodSummary | undefined {
  const { today, timeZone } = useCurrentTime();
  const access = useAccess();
  const values = useValues();
  const records = useDatabaseQuery<PeriodRecords>({
    key: ['periodRecords', period.kind, period.start],
    tables: ['days', 'reviews'],
    read: async (sql) => ({
      entries: await listDayEntries(sql, period),
      previousReview: await findReview(sql, getPreviousPeriod(period)),
      nestedReviews: await listNestedReviews(sql, period),
    }),
  });
  if (!records || !values) return undefined;
  return buildPeriodSummary(period, records, { values, access, today, timeZone });
}

export function useDeleteReview(period: Period, onDeleted: () => void) {
  const draftKey = getFormDraftKey(period);
  return useDeleteWithDrafts({
    draftKeys: [draftKey],
    tables: ['reviews', 'form_drafts'],
    async write(sql) {
      await deleteReview(sql, period);
      await deleteFormDraft(sql, draftKey);
    },
    onDeleted,
  });
}
