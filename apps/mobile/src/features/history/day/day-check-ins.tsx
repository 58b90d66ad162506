import { CheckInSection } from './check-in-section';
import type { DayRecords } from './day-detail-queries';
import { useCurrentTime } from '../../../application/current-time';
import { getCheckInEditPath, openRoute } from '../../../application/navigation';
import { useAccess } from '../../../application/queries/entitlement-queries';
import { isCheckInLocked } from '../../../domain/access';
import { DAY_PARTS, type DayPart } from '../../../domain/dates/local-time';
import { ListCard } from '../../../shared/components/list-card';
import { ListRow } from '../../../shared/components/list-row';
import { PlusBadge } from '../../../shared/components/plus-badge';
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
  const access = useAccess();
  const isWritable = day.date <= today;
  const checkIns = DAY_PARTS.map((dayPart) => {
    const hasDraft = day.draftKeys.some(({ kind }) => kind === dayPart);
    const isLocked = isCheckInLocked({ dayPart, date: day.date, hasDraft }, access);
    const openForm = () => openRoute(getCheckInEditPath(dayPart, day.date), { isLocked });
    return {
      dayPart,
      items: listCheckInItems(dayPart, day, goalTitle),
      hasDraft,
      isLocked,
      openForm,
    };
  });
  const savedCheckIns = checkIns.filter(({ items }) => items.length > 0);
  const missingCheckIns = checkIns.filter(({ items }) => items.length === 0);

  return (
    <>
      {savedCheckIns.map((checkIn) => (
        <CheckInSection
          key={checkIn.dayPart}
          {...checkIn}
          onEdit={isWritable ? checkIn.openForm : undefined}
        />
      ))}
      {isWritable && (
        <ListCard>
          {missingCheckIns.map(({ dayPart, hasDraft, isLocked, openForm }) => (
            <ListRow
              key={dayPart}
              icon={dayPart}
              title={`Add ${dayPart}`}
              subtitle={hasDraft ? 'Unsaved draft' : undefined}
              badge={isLocked && <PlusBadge />}
              onPress={openForm}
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
