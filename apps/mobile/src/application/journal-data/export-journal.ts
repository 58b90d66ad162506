import { getLocalTime } from '../../domain/dates/local-time';
import { getExportFileName, serializeExport } from '../../domain/journal-export';
import { readJournal } from '../../infrastructure/database/journal-repository';
import type { Services } from '../services';

/** The read is queued behind every earlier write, so the file includes them. */
export async function exportJournal({ database, clock, journalFiles }: Services): Promise<void> {
  const journal = await database.read(readJournal);
  const now = clock.getNow();
  await journalFiles.shareExportFile(
    getExportFileName(getLocalTime(now, clock.getTimeZone()).date),
    serializeExport({ exportedAt: now.toISOString(), journal }),
  );
}
