import type { FollowedRuleAnswer, MiddayStatus } from '../../domain/day-entry';

export const NO_OUTCOME_LABEL = 'No outcome set';
export const MENTOR_REPLY_LABEL = 'Mentor · Written by AI';

export const MIDDAY_STATUS_LABELS: Record<MiddayStatus, string> = {
  yes: 'On it',
  no: 'Not on it',
  switched: 'Switched',
};

export const FOLLOWED_RULE_LABELS: Record<FollowedRuleAnswer, string> = {
  yes: 'Rule followed',
  no: 'Rule not followed',
  na: 'Rule not applicable',
};

export function getObstacleLabel(obstacleAppeared: boolean): string {
  return obstacleAppeared ? 'Obstacle came' : 'Obstacle did not come';
}

export function getMiddayLabel(middayStatus: MiddayStatus): string {
  return `${MIDDAY_STATUS_LABELS[middayStatus]} at midday`;
}
