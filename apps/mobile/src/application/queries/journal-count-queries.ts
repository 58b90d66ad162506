import { useDatabaseQuery } from './use-database-query';
import { countJournalRecords } from '../../infrastructure/database/journal-repository';

export function useJournalCounts() {
  return useDatabaseQuery({
    key: ['journalCounts'],
    tables: ['days', 'journal_values', 'goals', 'reviews'],
    read: countJournalRecords,
  });
}
