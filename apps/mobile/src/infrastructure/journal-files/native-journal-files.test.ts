import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeJournalFiles } from './native-journal-files';

// expo-file-system runs on the in-memory file system that the package ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => {
  jest.restoreAllMocks();
  shareAsync.mockClear();
  nativeJournalFiles.deleteCachedFiles();
});

async function shareFile(fileName) {
  await nativeJournalFiles.shareExportFile(fileName, '{"name":"Zoë"}');
  return new File(shareAsync.mock.lastCall[0]);
}

function createPickerCopy() {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  copy.create({ intermediates: true });
  copy.write('{}');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  return copy;
}

test('an export is shared from the cache directory', async () => {
  const file = await shareFile('firsthand-2027-01-12.json');

  expect(file.uri).toBe(`${Paths.cache.uri}exports/firsthand-2027-01-12.json`);
  expect(await file.text()).toBe('{"name":"Zoë"}');
});

test('a new export deletes the previous file', async () => {
  const previousFile = await shareFile('firsthand-2027-01-11.json');
  await shareFile('firsthand-2027-01-12.json');

  expect(previousFile.exists).toBe(false);
});

test('a failed write opens no share sheet', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await expect(shareFile('firsthand-2027-01-12.json')).rejects.toThrow('No space left');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeJournalFiles.pickImportFile()).toBeNull();
});

test('a picked file gives its size and bytes', async () => {
  createPickerCopy();
  const file = await nativeJournalFiles.pickImportFile();

  expect(file.byteCount).toBe(2);
  expect([...(await file.readBytes())]).toEqual([0x7b, 0x7d]);
});

test("deleteCopy deletes the picker's copy", async () => {
  const copy = createPickerCopy();
  (await nativeJournalFiles.pickImportFile()).deleteCopy();

  expect(copy.exists).toBe(false);
});

test('deleteCachedFiles deletes an export and a copy left by an interrupted import', async () => {
  const files = [await shareFile('firsthand-2027-01-12.json'), createPickerCopy()];
  nativeJournalFiles.deleteCachedFiles();

  expect(files.map((file) => file.exists)).toEqual([false, false]);
});
