import { useMutation, useQueryClient } from '@tanstack/react-query';

import { exportJournal } from './export-journal';
import { useServices } from '../services';

const MUTATION_KEY = ['exportJournal'];
const ERROR_MESSAGE = "Couldn't export. Check that this phone has free space, then try again.";

export function useJournalExport() {
  const services = useServices();
  const queryClient = useQueryClient();
  const { mutate, isPending, isError } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: () => exportJournal(services),
  });

  /** Does nothing while an export is running, so a double tap opens one share sheet. */
  function startExport() {
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutate();
  }

  return { startExport, isExporting: isPending, error: isError ? ERROR_MESSAGE : undefined };
}
