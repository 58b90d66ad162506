import type { DayEntry } from '../../../domain/day-entry';
import { DAY_STATUS_LABELS, getEntryStatus } from '../../../domain/day-status';
import type { TimelineItem } from '../../../shared/components/timeline';
import {
  FOLLOWED_RULE_LABELS,
  getMiddayLabel,
  getObstacleLabel,
} from '../../../shared/format/answer-labels';
import { joinLabels } from '../../../shared/format/label-format';
import type { EveningDay } from '../evening-day';

/** The whole day, with each evening answer as the label of the morning's words that it judges. */
export function listSummaryItems(
  entry: DayEntry,
  { valueName, goalTitle, customAnswers }: EveningDay,
): TimelineItem[] {
  const dayStatus = getEntryStatus(entry);
  const { middayStatus, obstacleAppeared, ifThen } = entry;
  // "Not applicable" says nothing when there was no rule.
  const followedRule = entry.followedRule === 'na' && !ifThen ? null : entry.followedRule;

  return [
    {
      label: joinLabels(DAY_STATUS_LABELS[dayStatus], valueName),
      text: entry.outcome || 'No outcome set',
      dayStatus,
    },
    ...buildItem('Goal', goalTitle),
    ...buildItem('At midday', entry.middayNote, middayStatus && getMiddayLabel(middayStatus)),
    ...buildItem('Work', entry.workDone),
    ...buildItem('Result', entry.result),
    ...buildItem(
      'Expected obstacle',
      entry.obstacle,
      obstacleAppeared === null ? null : getObstacleLabel(obstacleAppeared),
    ),
    ...buildItem('Rule', ifThen, followedRule && FOLLOWED_RULE_LABELS[followedRule]),
    ...buildItem('Avoided', entry.avoided),
    ...customAnswers.map(({ questionText, text }) => ({ label: questionText, text })),
  ];
}

/** Returns no item when there is neither text nor an answer. */
function buildItem(
  label: string,
  text: string | null,
  answerLabel?: string | null,
): TimelineItem[] {
  return text || answerLabel ? [{ label: answerLabel ?? label, text }] : [];
}
