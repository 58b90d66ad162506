import { ExportFirstButton } from './export-first-button';
import { ValidationProgress, WriteProgress } from './import-progress';
import type { ImportState } from './use-journal-import';
import { FREE_HISTORY_DAY_COUNT } from '../../domain/access';
import { Footnote } from '../../shared/components/footnote';
import { Notice } from '../../shared/components/notice';
import { Text } from '../../shared/components/text';
import { formatJournalCounts } from '../../shared/format/journal-counts-format';
import { useAccess } from '../queries/entitlement-queries';
import { useJournalCounts } from '../queries/journal-count-queries';

interface ImportStepContentProps {
  state: ImportState;
  isReplacingRecords: boolean;
}

export function ImportStepContent({ state, isReplacingRecords }: ImportStepContentProps) {
  const { isEntitled } = useAccess();
  const currentCounts = useJournalCounts();
  const countsLabel = currentCounts && formatJournalCounts(currentCounts);

  switch (state.step) {
    case 'choosing':
      return (
        <Text color="textSecondary">
          Choose a file made with Export JSON, on this phone or another. You will see what it holds
          before anything changes.
        </Text>
      );
    case 'validating':
      return <ValidationProgress />;
    case 'rejected':
      return (
        <>
          <Notice variant="error" message={state.message} />
          <Text color="textSecondary">Nothing on this phone has changed.</Text>
        </>
      );
    case 'confirming':
      return (
        <>
          <Footnote
            icon="info"
            text="Your profile comes from the file too. Reminders and the mentor will be off."
          />
          {!isEntitled && (
            <Footnote
              icon="lock"
              text={`Every day is imported. Without Plus, the last ${FREE_HISTORY_DAY_COUNT} are shown.`}
            />
          )}
          {isReplacingRecords && (
            <>
              <Text variant="bodyMedium">
                This replaces everything you have written on this phone
                {countsLabel ? `, including ${countsLabel}` : ''}. It cannot be undone.
              </Text>
              <ExportFirstButton />
            </>
          )}
        </>
      );
    case 'writing':
      return <WriteProgress ratio={state.progressRatio} />;
    case 'finished':
      return <Text color="textSecondary">Everything in the file is now on this phone.</Text>;
  }
}
