import { checkExportSize, parseExport } from '../../domain/import/parse-export';
import type { JournalExport } from '../../domain/journal-export';
import type { ImportFile } from '../../infrastructure/journal-files/journal-files';

export async function readImportFile(file: ImportFile): Promise<JournalExport> {
  try {
    checkExportSize(file.byteCount);
    return parseExport(await file.readBytes());
  } finally {
    file.deleteCopy();
  }
}
