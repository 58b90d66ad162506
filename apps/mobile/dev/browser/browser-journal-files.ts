import type { JournalFiles } from '../../src/infrastructure/journal-files/journal-files';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Export is a download and import is the file chooser. Neither leaves a copy to delete. */
export const browserJournalFiles: JournalFiles = {
  shareExportFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },

  async pickImportFile() {
    const file = await chooseFile();
    if (!file) return null;
    return {
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      deleteCopy: () => undefined,
    };
  },

  deleteCachedFiles: () => undefined,
};
