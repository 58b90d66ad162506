import { ExportSummaryCard } from './export-summary-card';
import { ImportStepContent } from './import-step-content';
import { useJournalImport, type ImportState } from './use-journal-import';
import { hasJournalRecords } from '../../infrastructure/database/journal-repository';
import { USER_DATA_TABLES } from '../../infrastructure/database/table-name';
import { BottomSheet } from '../../shared/components/bottom-sheet';
import { Button } from '../../shared/components/button';
import { ButtonRow } from '../../shared/components/button-row';
import { SaveErrorNotice } from '../../shared/components/save-error-notice';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { useDatabaseQuery } from '../queries/use-database-query';

const STEP_TITLES: Record<ImportState['step'], string> = {
  choosing: 'Import from an export',
  validating: 'Checking the file',
  rejected: 'This file cannot be imported',
  confirming: 'Import this journal?',
  writing: 'Importing',
  finished: 'Journal imported',
};

interface ImportSheetProps {
  /** Called when the sheet is closed with the journal unchanged. */
  onCancel: () => void;
  /** Called when the sheet is closed after an import. */
  onFinish: () => void;
}

/** Opens before the document picker, because iOS cannot present a modal while the picker is closing. */
export function ImportSheet({ onCancel, onFinish }: ImportSheetProps) {
  const { state, chooseFile, confirmImport } = useJournalImport();
  const isReplacingRecords = useDatabaseQuery({
    key: ['hasJournalRecords'],
    tables: USER_DATA_TABLES,
    read: hasJournalRecords,
  });
  const title = STEP_TITLES[state.step];
  // A rejection is announced by its notice.
  useAnnouncement(state.step === 'rejected' ? undefined : title);
  if (isReplacingRecords === undefined) return null;

  function closeSheet() {
    if (state.step === 'finished') onFinish();
    else if (state.step !== 'writing') onCancel();
  }

  function renderFooter() {
    const cancelButton = { label: 'Cancel', onPress: onCancel };
    if (state.step === 'choosing' || state.step === 'rejected') {
      const label = state.step === 'choosing' ? 'Choose a file' : 'Choose another';
      return <ButtonRow secondary={cancelButton} primary={{ label, onPress: chooseFile }} />;
    }
    if (state.step === 'finished') return <Button label="Open Today" onPress={onFinish} />;
    if (state.step !== 'confirming') return null;
    return (
      <>
        {state.hasSaveError && <SaveErrorNotice />}
        <ButtonRow
          secondary={cancelButton}
          primary={{
            label: isReplacingRecords ? 'Replace journal' : 'Import journal',
            variant: isReplacingRecords ? 'danger' : 'primary',
            onPress: () => confirmImport(state.content),
          }}
        />
      </>
    );
  }

  return (
    <BottomSheet title={title} onClose={closeSheet} footer={renderFooter()}>
      {'content' in state && <ExportSummaryCard {...state.content} />}
      <ImportStepContent state={state} isReplacingRecords={isReplacingRecords} />
    </BottomSheet>
  );
}
