import { useJournalExport } from './use-journal-export';
import { Button } from '../../shared/components/button';
import { Notice } from '../../shared/components/notice';

/** Offered before the journal is deleted or replaced. */
export function ExportFirstButton() {
  const { startExport, isExporting, error } = useJournalExport();
  return (
    <>
      <Button
        label="Export first"
        variant="secondary"
        icon="export"
        disabled={isExporting}
        onPress={startExport}
      />
      {!!error && <Notice variant="error" message={error} />}
    </>
  );
}
