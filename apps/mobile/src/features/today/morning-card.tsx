import { router } from 'expo-router';

import type { CheckInDay } from './use-check-in-days';
import { useCurrentTime } from '../../application/current-time';
import { useAccess } from '../../application/queries/entitlement-queries';
import { isEveningDue } from '../../domain/check-in/evening';
import { getDayPart } from '../../domain/dates/local-time';
import { getValueName, type Value } from '../../domain/value';
import { OutcomeCard } from '../../shared/components/outcome-card';
import { joinLabels } from '../../shared/format/label-format';

const SET_OUTCOME_ACTION = { label: 'Set the outcome', onPress: () => router.navigate('/morning') };
const CLOSE_DAY_ACTION = { label: 'Close the day', onPress: () => router.navigate('/evening') };

interface MorningCardProps {
  day: CheckInDay;
  eveningDay: CheckInDay;
  values: Value[];
}

export function MorningCard({ day: { entry, draftKinds }, eveningDay, values }: MorningCardProps) {
  const { today, hour } = useCurrentTime();
  const { isEntitled } = useAccess();
  const valueName = getValueName(values, entry?.valueId ?? null);

  function getAction() {
    if (isEntitled && !eveningDay.isEveningSaved && isEveningDue(eveningDay.date, today, hour))
      return CLOSE_DAY_ACTION;
    return entry?.outcome ? undefined : SET_OUTCOME_ACTION;
  }

  const action = getAction();
  const prompt =
    action === CLOSE_DAY_ACTION ? 'What came of the day?' : 'What will you finish today?';
  return (
    <OutcomeCard
      dayPart={getDayPart(hour)}
      overline={joinLabels(
        'Morning',
        valueName && `Serves ${valueName}`,
        draftKinds.includes('morning') && 'Draft kept',
      )}
      title={entry?.outcome || prompt}
      ifThen={entry?.ifThen}
      action={action}
      onPress={SET_OUTCOME_ACTION.onPress}
    />
  );
}
