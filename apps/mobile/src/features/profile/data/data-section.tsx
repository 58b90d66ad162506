import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { DeleteAllSheet } from './delete-all-sheet';
import { ImportSheet } from '../../../application/journal-data/import-sheet';
import { useJournalExport } from '../../../application/journal-data/use-journal-export';
import { ListCard } from '../../../shared/components/list-card';
import { ListRow } from '../../../shared/components/list-row';
import { Notice } from '../../../shared/components/notice';
import { SettingsSection } from '../../../shared/components/settings-section';

export function DataSection() {
  const journalNavigation = useNavigation('/(journal)');
  const { startExport, isExporting, error: exportError } = useJournalExport();
  const [openSheet, setOpenSheet] = useState<'import' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  /** Opens Today in new tabs, so that no Undo, search or selection of the old journal remains. */
  function remountTabs() {
    journalNavigation.dispatch({ type: 'RESET', payload: { routes: [{ name: '(tabs)' }] } });
  }

  return (
    <SettingsSection title="Your data">
      {!!exportError && <Notice variant="error" message={exportError} />}
      <ListCard>
        <ListRow
          icon="export"
          title="Export JSON"
          detail={isExporting ? 'Exporting…' : undefined}
          onPress={startExport}
        />
        <ListRow
          icon="import"
          title="Import from an export"
          onPress={() => setOpenSheet('import')}
        />
        <ListRow
          icon="delete"
          title="Delete all data"
          isDestructive
          trailing={null}
          onPress={() => setOpenSheet('delete')}
        />
      </ListCard>
      {openSheet === 'import' && <ImportSheet onCancel={closeSheet} onFinish={remountTabs} />}
      {openSheet === 'delete' && <DeleteAllSheet onCancel={closeSheet} />}
    </SettingsSection>
  );
}
