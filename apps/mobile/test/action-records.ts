import { TODAY } from './constants';
import { MAX_DATE, MIN_DATE } from '../src/domain/local-date';
import { listActions } from '../src/infrastructure/database/action-repository';

/** The action's id is `text`. It is unfinished, on `TODAY`, for the goal "practice". */
export function buildAction(text, fields = {}) {
  return { id: text, goalId: 'practice', text, date: TODAY, done: false, ...fields };
}

export function readActions(database) {
  return database.read((sql) => listActions(sql, { start: MIN_DATE, end: MAX_DATE }));
}
