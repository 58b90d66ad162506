import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { JournalFiles } from './journal-files';

/** Both are in the cache directory, which device backups leave out. */
const EXPORT_DIRECTORY_NAME = 'exports';
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}

export const nativeJournalFiles: JournalFiles = {
  // The file stays until the next export: on Android the receiving app may read it after `shareAsync` resolves.
  async shareExportFile(fileName, text) {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickImportFile() {
    // There is no `type` filter, because mail and storage apps give JSON files various MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      byteCount: file.size,
      readBytes: () => file.bytes(),
      deleteCopy: () => deleteCacheDirectory(PICKER_DIRECTORY_NAME),
    };
  },

  deleteCachedFiles() {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  },
};
