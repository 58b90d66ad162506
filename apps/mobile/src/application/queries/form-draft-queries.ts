import { useDatabaseQuery } from './use-database-query';
import type { DateRange } from '../../domain/dates/local-date';
import type { FormDraftKey } from '../../domain/form-draft';
import { listFormDraftKeys } from '../../infrastructure/database/form-draft-repository';

export function useFormDraftKeys(range: DateRange) {
  return useDatabaseQuery({
    key: ['formDraftKeys', range.start, range.end],
    tables: ['form_drafts'],
    read: (sql) => listFormDraftKeys(sql, range),
  });
}

export function useHasFormDraft({ kind, date }: FormDraftKey): boolean | undefined {
  return useFormDraftKeys({ start: date, end: date })?.some((key) => key.kind === kind);
}
