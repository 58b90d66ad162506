import { screen } from '@testing-library/react-native';

import {
  buildAction,
  buildCustomAnswer,
  buildCustomQuestion,
  buildDay,
  buildGoal,
  buildReview,
  buildValue,
} from './builders';
import { DAY_30, DAY_31 } from './constants';

/** Occurs in every marked field and in no other. */
export const SEARCH_TERM = 'quarry';

export function buildMarkedText(fieldName) {
  return `${SEARCH_TERM} MARKER_${fieldName}`;
}

function buildMarkedFields(...fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, buildMarkedText(name)]));
}

/** Every text field outside the free history window holds a marker with the field's name. */
export const MARKED_JOURNAL = {
  values: [buildValue('Craft')],
  goals: [buildGoal('practice')],
  actions: [
    buildAction('1', { date: DAY_31, done: true, text: buildMarkedText('completedAction') }),
    buildAction('2', { date: DAY_31, text: buildMarkedText('unfinishedAction') }),
  ],
  days: [
    buildDay(DAY_31, {
      valueId: 'craft',
      goalId: 'practice',
      middayStatus: 'switched',
      evDone: 'no',
      obstacleAppeared: true,
      followedRule: 'no',
      ...buildMarkedFields('outcome', 'obstacle', 'ifThen', 'ifClause', 'thenClause'),
      ...buildMarkedFields('middayNote', 'workDone', 'result', 'avoided', 'mentorReply'),
    }),
    // Without an outcome, so that its Morning suggests the outcome of day 31.
    buildDay(DAY_30, { outcome: '', avoided: 'The fee' }),
    buildDay('2026-12-14'),
  ],
  customQuestions: [buildCustomQuestion('1')],
  customAnswers: [
    { ...buildCustomAnswer('1', DAY_31), ...buildMarkedFields('text', 'questionText') },
  ],
  reviews: [
    buildReview('week', '2026-11-30', {
      ...buildMarkedFields('done', 'notDone'),
      nextOutcomes: ['A', 'B', 'C'].map((suffix) => `${buildMarkedText('nextOutcomes')} ${suffix}`),
    }),
    buildReview('month', '2026-11-01', buildMarkedFields('done', 'notDone', 'drop', 'strategy')),
  ],
};

/** Searches the text, input values and accessibility props of every mounted view, hidden ones too. */
export function listRenderedMarkers() {
  const renderedText = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
    .flatMap(({ props, children }) => [
      ...children,
      ...Object.values(props),
      JSON.stringify([props.accessibilityValue, props.accessibilityActions]),
    ])
    .filter((value) => typeof value === 'string')
    .join('\n');
  return [...new Set(renderedText.match(/(?<=MARKER_)\w+/gi))].sort();
}
