import type { SqlExecutor } from './sql-connection';
import type { JournalCounts } from '../../domain/journal-counts';

export async function countJournalRecords(sql: SqlExecutor): Promise<JournalCounts> {
  const counts = await sql.getFirst<JournalCounts>(
    `SELECT (SELECT count(*) FROM days) AS entryCount,
            (SELECT count(*) FROM journal_values) AS valueCount,
            (SELECT count(*) FROM goals) AS goalCount,
            (SELECT count(*) FROM reviews) AS reviewCount`,
  );
  if (!counts) throw new Error('countJournalRecords expected one row and received none');
  return counts;
}
