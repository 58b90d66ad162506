import { copyFileSync } from 'node:fs';

import { exportJournal } from './export-journal';
import { readImportFile } from './read-import-file';
import { buildSeedJournal } from '../../../dev/seed-data/seed-journal';
import {
  DATABASE_V1_PATH,
  EXPORT_V1_TEXT,
  IMPORTED_SETTINGS,
  parseExportText,
} from '../../../test/export-files';
import { createFakeJournalFiles } from '../../../test/fake-journal-files';
import { journalArbitrary } from '../../../test/journal-arbitrary';
import { assertAsyncProperty } from '../../../test/property-testing';
import { createTemporaryPath } from '../../../test/temporary-path';
import { createSeededDatabase, createTestDatabase } from '../../../test/test-database';
import { saveDayFields } from '../../infrastructure/database/day-repository';
import { replaceJournal } from '../../infrastructure/database/journal-repository';

const NOW = '2027-01-12T09:00:00.000Z';
const SAMPLE_JOURNAL = buildSeedJournal('2027-01-12', 425);

async function exportDatabase(database, timeZone = 'UTC') {
  const journalFiles = createFakeJournalFiles();
  const clock = { getNow: () => new Date(NOW), getTimeZone: () => timeZone };
  await exportJournal({ database, clock, journalFiles });
  const [{ fileName, text }] = journalFiles.sharedFiles;
  return { fileName, text, file: JSON.parse(text) };
}

/** Exports `journal`, imports that on a fresh install and exports again. Returns both parsed files. */
async function runRoundTrip(journal) {
  const firstExport = await exportDatabase(await createSeededDatabase(journal));
  const importedDatabase = await createSeededDatabase(parseExportText(firstExport.text).journal);
  return [firstExport.file, (await exportDatabase(importedDatabase)).file];
}

test('export, import and export keeps every record of any journal', async () => {
  await assertAsyncProperty(journalArbitrary, async (journal) => {
    const [, secondFile] = await runRoundTrip(journal);

    const { profile, ...lists } = journal;
    expect(secondFile.profile).toEqual({ ...profile, ...IMPORTED_SETTINGS });
    for (const [listName, records] of Object.entries(lists)) {
      expect(new Set(secondFile[listName])).toEqual(new Set(records));
    }
  });
});

test('425 days export in the same order after an import', async () => {
  const [firstFile, secondFile] = await runRoundTrip(SAMPLE_JOURNAL);

  expect(firstFile.days).toEqual(SAMPLE_JOURNAL.days);
  expect(secondFile).toEqual(firstFile);
});

test('a version 1 database opens and exports as the version 1 export', async () => {
  const filePath = createTemporaryPath('journal.db');
  copyFileSync(DATABASE_V1_PATH, filePath);

  const { file } = await exportDatabase(createTestDatabase(filePath));

  expect(file).toEqual(JSON.parse(EXPORT_V1_TEXT));
});

test('the file is named for the local date', async () => {
  const { fileName } = await exportDatabase(await createSeededDatabase(), 'Pacific/Honolulu');

  expect(fileName).toBe('firsthand-2027-01-11.json');
});

test('an export includes a write that is still queued', async () => {
  const database = await createSeededDatabase();
  void database.write((sql) => saveDayFields(sql, '2027-01-12', { outcome: 'Queued' }, NOW));

  const { file } = await exportDatabase(database);

  expect(file.days).toMatchObject([{ outcome: 'Queued' }]);
});

test('a disk that fills in the middle of an import leaves the old journal whole', async () => {
  const database = await createSeededDatabase(parseExportText(EXPORT_V1_TEXT).journal);
  const exportBefore = await exportDatabase(database);
  await database.read((sql) => sql.getFirst('PRAGMA max_page_count = 60'));
  const onProgress = jest.fn();

  await expect(
    database.write((sql) => replaceJournal(sql, SAMPLE_JOURNAL, onProgress)),
  ).rejects.toThrow('disk is full');

  expect(onProgress).toHaveBeenCalled();
  expect(await exportDatabase(database)).toEqual(exportBefore);
});

test('import progress rises in steps to 1', async () => {
  const ratios = [];
  await createTestDatabase().write((sql) =>
    replaceJournal(sql, SAMPLE_JOURNAL, (ratio) => ratios.push(ratio)),
  );

  expect(ratios.length).toBeGreaterThan(5);
  expect(ratios).toEqual([...new Set(ratios)].sort((left, right) => left - right));
  expect(ratios.at(-1)).toBe(1);
});

test('a file over 64 MB is refused before it is read, and its copy is deleted', async () => {
  const file = { byteCount: 64 * 1024 * 1024 + 1, readBytes: jest.fn(), deleteCopy: jest.fn() };

  await expect(readImportFile(file)).rejects.toThrow('This file is over the limit of 64 MB.');

  expect(file.readBytes).not.toHaveBeenCalled();
  expect(file.deleteCopy).toHaveBeenCalled();
});
