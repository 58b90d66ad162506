import type { DayEntry } from '../../../domain/day-entry';
import { DAY_STATUS_LABELS, getEntryStatus } from '../../../domain/day-status';
import type { TimelineItem } from '../../../shared/components/timeline';
import { NO_OUTCOME_LABEL } from '../../../shared/format/answer-labels';
import {
  buildTimelineItem,
  getObstacleAnswerLabel,
  getFollowedRuleLabel,
  listMiddayItems,
  listReflectionItems,
  listWorkItems,
} from '../../../shared/format/day-timeline-items';
import { joinLabels } from '../../../shared/format/label-format';
import type { EveningDay } from '../use-evening-day';

/** The whole day, with each evening answer as the label of the morning's words that it judges. */
export function listSummaryItems(
  entry: DayEntry,
  { valueName, goalTitle, customAnswers }: EveningDay,
): TimelineItem[] {
  const dayStatus = getEntryStatus(entry);
  return [
    {
      label: joinLabels(DAY_STATUS_LABELS[dayStatus], valueName),
      text: entry.outcome || NO_OUTCOME_LABEL,
      dayStatus,
    },
    ...buildTimelineItem('Goal', goalTitle),
    ...listMiddayItems(entry),
    ...listWorkItems(entry),
    ...buildTimelineItem('Expected obstacle', entry.obstacle, getObstacleAnswerLabel(entry)),
    ...buildTimelineItem('Rule', entry.ifThen, getFollowedRuleLabel(entry)),
    ...listReflectionItems(entry, customAnswers),
  ];
}
