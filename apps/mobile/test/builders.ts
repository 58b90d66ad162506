import { TODAY } from './constants';
import { getPeriod } from '../src/domain/dates/period';
import { createEmptyDayEntry } from '../src/domain/day-entry';
import { createDefaultProfile } from '../src/domain/profile';

const CREATED_AT = '2026-10-01T08:00:00.000Z';

export function buildJournal({ profile, ...records } = {}) {
  return {
    profile: { ...createDefaultProfile('profile', CREATED_AT), ...profile },
    values: [],
    goals: [],
    actions: [],
    days: [],
    customQuestions: [],
    customAnswers: [],
    reviews: [],
    ...records,
  };
}

/** The value's id is `name` in lower case. */
export function buildValue(name, fields = {}) {
  return { id: name.toLowerCase(), name, archived: false, createdAt: CREATED_AT, ...fields };
}

export function buildGoal(id, fields = {}) {
  return {
    id,
    title: `Goal ${id}`,
    valueId: null,
    status: 'active',
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildDay(date, fields = {}) {
  return {
    ...createEmptyDayEntry(date, `${date}T08:00:00.000Z`),
    outcome: `Outcome of ${date}`,
    ...fields,
  };
}

/** A complete review of the period that contains `date`. */
export function buildReview(kind, date, fields = {}) {
  const { start, end } = getPeriod(kind, date);
  return {
    id: `${kind}-${start}`,
    kind,
    periodStart: start,
    periodEnd: end,
    done: '',
    notDone: '',
    cause: null,
    nextOutcomes:
      kind === 'week' ? ['Book the survey', 'Run three times', 'Send the invoice'] : null,
    drop: null,
    strategy: kind === 'week' ? null : 'Fewer clients, better buildings',
    status: 'complete',
    createdAt: `${end}T18:00:00.000Z`,
    ...fields,
  };
}

export function buildCustomQuestion(id, fields = {}) {
  return { id, text: `Question ${id}?`, active: true, order: 0, ...fields };
}

/** Active questions whose ids are "1" to `count`, in that order. */
export function buildCustomQuestions(count) {
  return Array.from({ length: count }, (_, order) =>
    buildCustomQuestion(`${order + 1}`, { order }),
  );
}

export function buildCustomAnswer(questionId, date) {
  return {
    id: `${questionId}-${date}`,
    questionId,
    date,
    text: `Answer of ${date}`,
    questionText: buildCustomQuestion(questionId).text,
  };
}

/** The action's id is `text`. It is unfinished, on `TODAY`, for the goal "practice". */
export function buildAction(text, fields = {}) {
  return { id: text, goalId: 'practice', text, date: TODAY, done: false, ...fields };
}
