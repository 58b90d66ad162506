import { Buffer } from 'node:buffer';

const PICKER_COPY_NAME = 'picker-copy.json';

/** Records what is shared, and which files a phone would hold in its cache directory. */
export function createFakeJournalFiles() {
  const journalFiles = {
    /** Each `{ fileName, text }` that reached the share sheet. */
    sharedFiles: [],
    cachedFileNames: new Set(),
    /** The text or bytes that the picker returns. Null cancels it. */
    pickedContent: null,
    isWriteFailing: false,

    async shareExportFile(fileName, text) {
      if (journalFiles.isWriteFailing) throw new Error('No space left on device');
      journalFiles.cachedFileNames.add(fileName);
      journalFiles.sharedFiles.push({ fileName, text });
    },

    async pickImportFile() {
      if (journalFiles.pickedContent === null) return null;
      const bytes = new Uint8Array(Buffer.from(journalFiles.pickedContent));
      journalFiles.cachedFileNames.add(PICKER_COPY_NAME);
      return {
        byteCount: bytes.length,
        readBytes: async () => bytes,
        deleteCopy: () => void journalFiles.cachedFileNames.delete(PICKER_COPY_NAME),
      };
    },

    deleteCachedFiles: () => journalFiles.cachedFileNames.clear(),
  };
  return journalFiles;
}
