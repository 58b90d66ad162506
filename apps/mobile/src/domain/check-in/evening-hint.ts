import type { DayEntry } from '../day-entry';

export type EveningHintKind =
  | 'finished'
  | 'unfinishedWithRuleFollowed'
  | 'ruleNotFollowed'
  | 'unfinishedWithoutObstacle'
  | 'switched'
  | 'general';

type HintAnswers = Pick<DayEntry, 'evDone' | 'obstacleAppeared' | 'followedRule' | 'middayStatus'>;

/** Chooses the hint under "avoided". The first condition that holds decides. */
export function getEveningHintKind({
  evDone,
  obstacleAppeared,
  followedRule,
  middayStatus,
}: HintAnswers): EveningHintKind {
  const isUnfinished = evDone === 'partly' || evDone === 'no';
  if (evDone === 'yes') return 'finished';
  if (isUnfinished && followedRule === 'yes') return 'unfinishedWithRuleFollowed';
  if (followedRule === 'no') return 'ruleNotFollowed';
  if (isUnfinished && obstacleAppeared === false) return 'unfinishedWithoutObstacle';
  return middayStatus === 'switched' ? 'switched' : 'general';
}
