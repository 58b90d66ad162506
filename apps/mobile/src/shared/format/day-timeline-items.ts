import { FOLLOWED_RULE_LABELS, getMiddayLabel, getObstacleLabel } from './answer-labels';
import { joinLabels } from './label-format';
import type { CustomAnswer } from '../../domain/custom-question';
import type { DayEntry } from '../../domain/day-entry';
import { DAY_STATUS_LABELS, getEntryStatus } from '../../domain/day-status';
import type { TimelineItem } from '../components/timeline';

type AnswerText = Pick<CustomAnswer, 'questionText' | 'text'>;

/** Returns no item when there is neither text nor an answer. `answerLabel` replaces `label`. */
export function buildTimelineItem(
  label: string,
  text: string | null,
  answerLabel?: string | null,
): TimelineItem[] {
  return text || answerLabel ? [{ label: answerLabel ?? label, text }] : [];
}

export function listMorningItems(entry: DayEntry): TimelineItem[] {
  return [
    ...buildTimelineItem('Outcome', entry.outcome),
    ...buildTimelineItem('Obstacle', entry.obstacle),
    ...buildTimelineItem('Rule', entry.ifThen),
  ];
}

export function listMiddayItems({ middayStatus, middayNote }: DayEntry): TimelineItem[] {
  return buildTimelineItem('At midday', middayNote, middayStatus && getMiddayLabel(middayStatus));
}

export function listWorkItems({ workDone, result }: DayEntry): TimelineItem[] {
  return [...buildTimelineItem('Work', workDone), ...buildTimelineItem('Result', result)];
}

/** The avoided answer, then the custom answers. */
export function listReflectionItems(
  entry: DayEntry,
  customAnswers: readonly AnswerText[],
): TimelineItem[] {
  return [
    ...buildTimelineItem('Avoided', entry.avoided),
    ...customAnswers.map(({ questionText, text }) => ({ label: questionText, text })),
  ];
}

export function getObstacleAnswerLabel({ obstacleAppeared }: DayEntry): string | null {
  return obstacleAppeared === null ? null : getObstacleLabel(obstacleAppeared);
}

/** "Not applicable" says nothing when there was no rule, so it has no label then. */
export function getFollowedRuleLabel({ followedRule, ifThen }: DayEntry): string | null {
  if (followedRule === null || (followedRule === 'na' && !ifThen)) return null;
  return FOLLOWED_RULE_LABELS[followedRule];
}

export function listEveningItems(
  entry: DayEntry,
  customAnswers: readonly AnswerText[],
): TimelineItem[] {
  const choiceLabel = joinLabels(getObstacleAnswerLabel(entry), getFollowedRuleLabel(entry));
  return [
    ...prependStatus(entry, listWorkItems(entry)),
    ...(choiceLabel ? [{ label: choiceLabel }] : []),
    ...listReflectionItems(entry, customAnswers),
  ];
}

/** Puts a recorded done status on the first of `items`, or on an item of its own. */
function prependStatus(entry: DayEntry, items: TimelineItem[]): TimelineItem[] {
  if (entry.evDone === null) return items;
  const dayStatus = getEntryStatus(entry);
  const [firstItem, ...otherItems] = items;
  const label = joinLabels(DAY_STATUS_LABELS[dayStatus], firstItem?.label);
  return [{ label, text: firstItem?.text, dayStatus }, ...otherItems];
}
