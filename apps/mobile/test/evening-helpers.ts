import { screen, within } from '@testing-library/react-native';

import { buildDay, buildValue } from './builders';
import { TODAY } from './constants';
import { renderApp } from './render-app';
import { pressElement } from './user-actions';
import { findDayEntry } from '../src/infrastructure/database/day-repository';

export const OBSTACLE_QUESTION = 'Did the obstacle appear?';
export const RULE_QUESTION = 'Did you follow your own rule?';
export const AVOIDED_QUESTION = 'What did you avoid, or refuse to look at?';

export const MORNING = {
  outcome: 'Send the drawings',
  valueId: 'craft',
  obstacle: 'I will polish the stair.',
  ifThen: 'If I reopen the stair, then I send what I have.',
};

export const EVENING = {
  evDone: 'partly',
  obstacleAppeared: true,
  followedRule: 'no',
  workDone: 'Drew the plans',
  result: 'Nine sheets',
  avoided: 'Their answer',
};

/** Opens Evening for a subscriber at 21:00. `day` adds to today's morning; `journal` replaces records. */
export function openEvening({ day, journal, ...options } = {}) {
  return renderApp({
    url: '/evening',
    now: `${TODAY}T21:00:00Z`,
    isEntitled: true,
    journal: {
      values: [buildValue('Craft')],
      days: [buildDay(TODAY, { ...MORNING, ...day })],
      ...journal,
    },
    ...options,
  });
}

export function readEntry(app, date = TODAY) {
  return app.database.read((sql) => findDayEntry(sql, date));
}

export function getChoice(question, name) {
  return within(screen.getByLabelText(question)).getByRole('radio', { name });
}

export function pressChoice(question, name) {
  return pressElement(getChoice(question, name));
}
