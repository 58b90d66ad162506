import { getCyclicItem } from './cyclic-item';
import { buildSeedDay } from './seed-day';
import { buildSeedActions, SEED_GOALS } from './seed-goals';
import { buildSeedReviews } from './seed-reviews';
import type { CustomAnswer } from '../../src/domain/custom-question';
import { addDays, listDates, type LocalDate } from '../../src/domain/dates/local-date';
import type { DayEntry } from '../../src/domain/day-entry';
import type { Journal } from '../../src/domain/journal';
import { createDefaultProfile } from '../../src/domain/profile';

const VALUE_NAMES = ['Craft', 'Health', 'Family', 'Independence', 'Learning', 'Reputation'];
const ARCHIVED_VALUE_NAME = 'Reputation';

const QUESTION = {
  id: 'enjoyed',
  text: 'What did you enjoy for its own sake?',
  active: true,
  order: 0,
};
const ANSWERS = [
  'Drawing the section by hand before opening the model.',
  'Coffee on the back step before anyone was awake.',
  'The light on the brickwork at four o’clock.',
  'Twenty pages of a novel, with the phone in another room.',
  'The walk home, the long way by the canal.',
];

/** An architect's journal over the `dayCount` days before `today`. Equal arguments give equal journals. */
export function buildSeedJournal(
  today: LocalDate,
  dayCount: number,
  buildDay = buildSeedDay,
): Journal {
  const start = addDays(today, -dayCount);
  const createdAt = `${start}T07:00:00.000Z`;
  const days = listDates({ start, end: addDays(today, -1) }).flatMap(
    (date, index) => buildDay(date, dayCount - index) ?? [],
  );

  return {
    profile: { ...createDefaultProfile('seed-profile', createdAt), birthDate: '1991-11-14' },
    values: VALUE_NAMES.map((name) => ({
      id: name.toLowerCase(),
      name,
      archived: name === ARCHIVED_VALUE_NAME,
      createdAt,
    })),
    goals: SEED_GOALS.map((goal) => ({ ...goal, createdAt })),
    actions: buildSeedActions(days),
    days,
    customQuestions: [QUESTION],
    customAnswers: buildSeedAnswers(days),
    reviews: buildSeedReviews(start, today),
  };
}

function buildSeedAnswers(days: DayEntry[]): CustomAnswer[] {
  return days
    .filter((day, index) => day.evDone !== null && index % 3 === 0)
    .map(({ date }, index) => ({
      id: `answer-${date}`,
      questionId: QUESTION.id,
      questionText: QUESTION.text,
      date,
      text: getCyclicItem(ANSWERS, index),
    }));
}
