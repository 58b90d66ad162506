import { LinkCard } from './link-card';
import type { CheckInDay } from './use-check-in-days';
import { useCurrentTime } from '../../application/current-time';
import { openRoute } from '../../application/navigation';
import { useAccess } from '../../application/queries/entitlement-queries';
import { isCheckInLocked } from '../../domain/access';
import { DAY_PART_LABELS } from '../../domain/dates/local-time';
import { DAY_STATUS_LABELS, getEntryStatus } from '../../domain/day-status';
import { Badge } from '../../shared/components/badge';
import { Icon } from '../../shared/components/icon';
import { MIDDAY_STATUS_LABELS } from '../../shared/format/answer-labels';
import { formatDate } from '../../shared/format/date-format';
import { joinLabels } from '../../shared/format/label-format';

export function MiddayCard({ day }: { day: CheckInDay }) {
  const { middayStatus, middayNote } = day.entry ?? {};
  const answer = middayStatus ? MIDDAY_STATUS_LABELS[middayStatus] : middayNote && 'Note saved';
  return <CheckInCard dayPart="midday" day={day} prompt="Are you on it?" answer={answer || null} />;
}

export function EveningCard({ day }: { day: CheckInDay }) {
  const answer = day.entry?.evDone ? DAY_STATUS_LABELS[getEntryStatus(day.entry)] : 'Day closed';
  return (
    <CheckInCard
      dayPart="evening"
      day={day}
      prompt="Look at the day"
      answer={day.isEveningSaved ? answer : null}
    />
  );
}

interface CheckInCardProps {
  dayPart: 'midday' | 'evening';
  day: CheckInDay;
  prompt: string;
  /** Null until the check-in is saved. */
  answer: string | null;
}

function CheckInCard({ dayPart, day, prompt, answer }: CheckInCardProps) {
  const { today } = useCurrentTime();
  const hasDraft = day.draftKinds.includes(dayPart);
  const isLocked = isCheckInLocked({ dayPart, date: day.date, hasDraft }, useAccess());
  const title = DAY_PART_LABELS[dayPart];
  const status = joinLabels(
    day.date !== today && formatDate(day.date, 'weekdayShort'),
    hasDraft ? 'Draft kept' : (answer ?? prompt),
  );

  function renderTrailing() {
    if (isLocked) return <Badge icon="lock" />;
    return answer && !hasDraft ? <Icon name="check" color="primary" size={20} /> : undefined;
  }

  return (
    <LinkCard
      icon={dayPart}
      title={title}
      status={status}
      accessibilityLabel={joinLabels(title, status, isLocked && 'Needs Plus')}
      trailing={renderTrailing()}
      onPress={() => openRoute(`/${dayPart}`, { isLocked })}
    />
  );
}
