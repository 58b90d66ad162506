import { router } from 'expo-router';

import { CheckInSection } from './check-in-section';
import type { DayRecords } from './day-detail-queries';
import { useCurrentTime } from '../../../application/current-time';
import { getCheckInEditPath } from '../../../application/navigation';
import { useAccess } from '../../../application/queries/entitlement-queries';
import { useOpenPaidRoute } from '../../../application/use-open-paid-route';
import { DAY_PARTS, type DayPart } from '../../../domain/local-time';
import { Badge } from '../../../shared/components/badge';
import { ListCard } from '../../../shared/components/list-card';
import { ListRow } from '../../../shared/components/list-row';
import type { TimelineItem } from '../../../shared/components/timeline';
import {
  buildTimelineItem,
  listEveningItems,
  listMiddayItems,
  listMorningItems,
} from '../../../shared/format/day-timeline-items';

interface DayCheckInsProps {
  day: DayRecords;
  goalTitle: string | null;
}

/** A section for each saved check-in, then a row to add each missing one. */
export function DayCheckIns({ day, goalTitle }: DayCheckInsProps) {
  const { today } = useCurrentTime();
  const { isEntitled } = useAccess();
  const openPaidRoute = useOpenPaidRoute();
  const isWritable = day.date <= today;
  const checkIns = DAY_PARTS.map((dayPart) => ({
    dayPart,
    items: listCheckInItems(dayPart, day, goalTitle),
    hasDraft: day.draftKeys.some(({ kind }) => kind === dayPart),
  }));
  const savedCheckIns = checkIns.filter(({ items }) => items.length > 0);
  const missingCheckIns = checkIns.filter(({ items }) => items.length === 0);

  function openCheckIn(dayPart: DayPart) {
    const path = getCheckInEditPath(dayPart, day.date);
    if (dayPart === 'morning') router.navigate(path);
    else openPaidRoute(path);
  }

  return (
    <>
      {savedCheckIns.map((checkIn) => (
        <CheckInSection
          key={checkIn.dayPart}
          {...checkIn}
          onEdit={isWritable ? () => openCheckIn(checkIn.dayPart) : undefined}
        />
      ))}
      {isWritable && (
        <ListCard>
          {missingCheckIns.map(({ dayPart, hasDraft }) => (
            <ListRow
              key={dayPart}
              icon={dayPart}
              title={`Add ${dayPart}`}
              subtitle={hasDraft ? 'Unsaved draft' : undefined}
              badge={dayPart !== 'morning' && !isEntitled && <Badge icon="lock" label="Plus" />}
              onPress={() => openCheckIn(dayPart)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

function listCheckInItems(
  dayPart: DayPart,
  { entry, customAnswers }: DayRecords,
  goalTitle: string | null,
): TimelineItem[] {
  if (!entry) return [];
  switch (dayPart) {
    case 'morning':
      return [...listMorningItems(entry), ...buildTimelineItem('Goal', goalTitle)];
    case 'midday':
      return listMiddayItems(entry);
    case 'evening':
      return listEveningItems(entry, customAnswers);
  }
}
