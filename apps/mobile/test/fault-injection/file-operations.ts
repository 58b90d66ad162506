import { FORM_KEYS, listCurrentActions } from './journal-model';
import { exportJournal } from '../../src/application/journal-data/export-journal';
import { replaceJournal } from '../../src/infrastructure/database/journal-repository';
import { parseExportText } from '../export-files';
import { createFakeJournalFiles } from '../fake-journal-files';

export const FILE_OPERATIONS = {
  exportJournal({ app, model, exportedFiles, now }) {
    const journalFiles = createFakeJournalFiles();
    const clock = { getNow: () => new Date(now), getTimeZone: () => 'UTC' };
    return {
      run: () => exportJournal({ database: app.database, clock, journalFiles }),
      onSuccess() {
        const actions = listCurrentActions(model);
        exportedFiles.push({
          text: journalFiles.sharedFiles[0].text,
          modelJson: JSON.stringify({ ...model, actions, drafts: {}, storedDrafts: {} }),
        });
      },
    };
  },

  /** Takes the steps of `useJournalImport`. */
  importJournal({ app, model, exportedFiles }) {
    const file = exportedFiles.at(-1);
    if (!file) return null;
    return {
      formKeys: FORM_KEYS,
      async run() {
        const { journal } = parseExportText(file.text);
        await app.draftWriter.discardWritesWith(() =>
          app.database.write((sql) => replaceJournal(sql, journal)),
        );
        app.removedActions = [];
      },
      onSuccess: () => Object.assign(model, JSON.parse(file.modelJson)),
    };
  },
};
