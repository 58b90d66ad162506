import { getEveningHintKind } from './evening-hint';

const NO_ANSWERS = { evDone: null, obstacleAppeared: null, followedRule: null, middayStatus: null };

test.each([
  ['finished', { evDone: 'yes', followedRule: 'no' }],
  ['unfinishedWithRuleFollowed', { evDone: 'partly', followedRule: 'yes' }],
  ['ruleNotFollowed', { evDone: 'no', followedRule: 'no', middayStatus: 'switched' }],
  ['unfinishedWithoutObstacle', { evDone: 'no', obstacleAppeared: false, followedRule: 'na' }],
  ['switched', { evDone: 'no', middayStatus: 'switched' }],
  ['general', { followedRule: 'yes', obstacleAppeared: false }],
])('the hint is %s for %j', (expectedKind, answers) => {
  expect(getEveningHintKind({ ...NO_ANSWERS, ...answers })).toBe(expectedKind);
});
