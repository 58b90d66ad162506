import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useState, type ReactNode } from 'react';

import { useAppStateListener } from '../../shared/hooks/use-app-state-listener';
import { invalidateTables } from '../queries/query-client';
import { useServices } from '../services';
import { createFormDraftWriter, type FormDraftWriter } from './form-draft-writer';

const FormDraftWriterContext = createContext<FormDraftWriter | null>(null);

export function FormDraftWriterProvider({ children }: { children: ReactNode }) {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const [writer] = useState(() =>
    createFormDraftWriter(database, () => void invalidateTables(queryClient, ['form_drafts'])),
  );

  useAppStateListener((status) => {
    if (status === 'active') return;
    void writer.flushWrites();
    // Queued behind the drafts. A failed checkpoint loses nothing: the commits stay in the WAL.
    if (status === 'background') database.checkpoint().catch(() => undefined);
  });

  return <FormDraftWriterContext value={writer}>{children}</FormDraftWriterContext>;
}

export function useFormDraftWriter(): FormDraftWriter {
  const writer = use(FormDraftWriterContext);
  if (!writer) throw new Error('useFormDraftWriter requires a FormDraftWriterProvider');
  return writer;
}
