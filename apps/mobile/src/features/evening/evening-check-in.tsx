import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { EveningEditor } from './form/evening-editor';
import { EveningSummary } from './summary/evening-summary';
import { useEveningDay } from './use-evening-day';
import { isEveningSaved } from '../../domain/check-in/evening';
import type { LocalDate } from '../../domain/dates/local-date';
import { DoubleTapGuard } from '../../shared/components/double-tap-guard';
import { Screen } from '../../shared/components/screen';

type EveningView = 'form' | 'summary' | 'summaryAfterSave';

interface EveningCheckInProps {
  date: LocalDate;
  /** False for a past day, whose next morning has already come. */
  isLatestEvening: boolean;
  dateNotice: ReactNode;
}

/** Opens on the summary when the evening is saved, unless the route asks for the form. */
export function EveningCheckIn({ date, isLatestEvening, dateNotice }: EveningCheckInProps) {
  const day = useEveningDay(date);
  const isFormRequested = useLocalSearchParams().view === 'form';
  const [view, setView] = useState<EveningView | null>(isFormRequested ? 'form' : null);
  if (day && !view) setView(isEveningSaved(day.entry, day.customAnswers) ? 'summary' : 'form');
  if (!day || !view) return <Screen />;

  if (view === 'form' || !day.entry) {
    return (
      <EveningEditor
        day={day}
        dateNotice={dateNotice}
        onSaved={() => setView('summaryAfterSave')}
      />
    );
  }
  return (
    <DoubleTapGuard isEnabled={view === 'summaryAfterSave'}>
      <EveningSummary
        day={day}
        entry={day.entry}
        isLatestEvening={isLatestEvening}
        dateNotice={dateNotice}
        onEdit={() => setView('form')}
      />
    </DoubleTapGuard>
  );
}
