import { router } from 'expo-router';

import { getCheckInPath } from '../../application/navigation';
import type { LocalDate } from '../../domain/dates/local-date';
import type { DayEntry } from '../../domain/day-entry';
import { OutcomeCard } from '../../shared/components/outcome-card';
import { NO_OUTCOME_LABEL } from '../../shared/format/answer-labels';

interface MiddayOutcomeCardProps {
  date: LocalDate;
  entry: DayEntry | null;
  isToday: boolean;
}

export function MiddayOutcomeCard({ date, entry, isToday }: MiddayOutcomeCardProps) {
  if (!entry?.outcome) {
    const openMorning = () => router.navigate(getCheckInPath('morning', date));
    return (
      <OutcomeCard
        dayPart="midday"
        overline={NO_OUTCOME_LABEL}
        title={isToday ? 'What can you still finish today?' : 'What was that day for?'}
        action={{ label: 'Set the outcome', onPress: openMorning }}
      />
    );
  }

  return (
    <OutcomeCard
      dayPart="midday"
      overline={isToday ? 'This morning you chose' : 'That morning you chose'}
      title={entry.outcome}
      ifThen={entry.ifThen}
    />
  );
}
