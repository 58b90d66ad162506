import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { readImportFile } from './read-import-file';
import { resetJournalCache } from './reset-journal-cache';
import { InvalidExportError } from '../../domain/import/parse-export';
import type { JournalExport } from '../../domain/journal-export';
import { replaceJournal } from '../../infrastructure/database/journal-repository';
import { playHaptic } from '../../shared/haptics';
import { useFormDraftWriter } from '../forms/form-draft-writer-provider';
import { useServices } from '../services';

const READ_ERROR_MESSAGE = "Couldn't open this file. Save it to this phone, then try again.";

export type ImportState =
  | { step: 'choosing' | 'validating' }
  | { step: 'rejected'; message: string }
  | { step: 'confirming'; content: JournalExport; hasSaveError: boolean }
  | { step: 'writing'; content: JournalExport; progressRatio: number }
  | { step: 'finished'; content: JournalExport };

export function useJournalImport() {
  const { database, journalFiles } = useServices();
  const queryClient = useQueryClient();
  const draftWriter = useFormDraftWriter();
  const [state, setState] = useState<ImportState>({ step: 'choosing' });
  const isTaskRunning = useRef(false);

  /** Ignores a call while a task is running, which makes a double tap harmless. */
  async function runTask(task: () => Promise<ImportState>) {
    if (isTaskRunning.current) return;
    isTaskRunning.current = true;
    setState(await task());
    isTaskRunning.current = false;
  }

  async function pickAndValidateFile(): Promise<ImportState> {
    try {
      const file = await journalFiles.pickImportFile();
      if (!file) return state;
      setState({ step: 'validating' });
      return { step: 'confirming', content: await readImportFile(file), hasSaveError: false };
    } catch (error) {
      const message = error instanceof InvalidExportError ? error.message : READ_ERROR_MESSAGE;
      return { step: 'rejected', message };
    }
  }

  async function writeJournal(content: JournalExport): Promise<ImportState> {
    const showProgress = (progressRatio: number) =>
      setState({ step: 'writing', content, progressRatio });
    showProgress(0);
    try {
      await draftWriter.discardWritesWith(() =>
        database.write((sql) => replaceJournal(sql, content.journal, showProgress)),
      );
    } catch {
      return { step: 'confirming', content, hasSaveError: true };
    }
    await resetJournalCache(queryClient);
    playHaptic('success');
    return { step: 'finished', content };
  }

  return {
    state,
    chooseFile: () => void runTask(pickAndValidateFile),
    confirmImport: (content: JournalExport) => void runTask(() => writeJournal(content)),
  };
}
