import { router } from 'expo-router';

import { useCurrentTime } from '../../application/current-time';
import type { DayEntry } from '../../domain/day-entry';
import { getDayPart } from '../../domain/local-time';
import { getValueName, type Value } from '../../domain/value';
import { OutcomeCard } from '../../shared/components/outcome-card';
import { joinLabels } from '../../shared/format/label-format';

interface MorningCardProps {
  entry: DayEntry | null;
  values: Value[];
}

function openMorning() {
  router.navigate('/morning');
}

export function MorningCard({ entry, values }: MorningCardProps) {
  const dayPart = getDayPart(useCurrentTime().hour);
  if (!entry?.outcome) {
    return (
      <OutcomeCard
        dayPart={dayPart}
        overline="Morning"
        title="What will you finish today?"
        action={{ label: 'Set the outcome', onPress: openMorning }}
        onPress={openMorning}
      />
    );
  }

  const valueName = getValueName(values, entry.valueId);
  return (
    <OutcomeCard
      dayPart={dayPart}
      overline={joinLabels('Morning', valueName && `Serves ${valueName}`)}
      title={entry.outcome}
      ifThen={entry.ifThen}
      onPress={openMorning}
    />
  );
}
