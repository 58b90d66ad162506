import { useDatabaseQuery } from './use-database-query';
import type { DateRange } from '../../domain/local-date';
import { listFormDraftKeys } from '../../infrastructure/database/form-draft-repository';

export function useFormDraftKeys(range: DateRange) {
  return useDatabaseQuery({
    key: ['formDraftKeys', range.start, range.end],
    tables: ['form_drafts'],
    read: (sql) => listFormDraftKeys(sql, range),
  });
}
