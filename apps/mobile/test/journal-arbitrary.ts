import fc from 'fast-check';

import { instantArbitrary, localDateArbitrary } from './property-testing';
import { getPeriod, PERIOD_KINDS } from '../src/domain/dates/period';
import { DONE_ANSWERS, FOLLOWED_RULE_ANSWERS, MIDDAY_STATUSES } from '../src/domain/day-entry';
import { GOAL_STATUSES } from '../src/domain/goals/goal';
import { REVIEW_CAUSES, REVIEW_STATUSES } from '../src/domain/reviews/review';
import { getNameKey } from '../src/domain/text';

const SPECIAL_TEXTS = [
  '"',
  "'",
  '\\',
  '\r\n',
  '\u2028',
  '":{',
  '%',
  '👩🏽‍🔬',
  'שלום',
  '日記',
  'e\u0301',
];

/** Any code point except NUL, which no form saves. */
const text = fc
  .oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(...SPECIAL_TEXTS) }),
  )
  .map((value) => value.replaceAll('\0', ''));
const optionalText = fc.option(text);
const timestamp = instantArbitrary.map((instant) => instant.toISOString());

const pickOptional = (options) => fc.constantFrom(null, ...options);
const listIds = (records) => records.map(({ id }) => id);

function buildList(fields, selector = ({ id }) => id) {
  return fc.uniqueArray(fc.record(fields), { selector, minLength: 1, maxLength: 5 });
}

/** For a list whose `selector` keeps another key unique. */
const addIds = (records) => records.map((record, index) => ({ ...record, id: `id-${index}` }));

const profile = fc.record({
  id: fc.uuid(),
  name: optionalText,
  avatarKey: fc.constant('tower'),
  birthDate: fc.option(localDateArbitrary),
  lifespanYears: fc.integer({ min: 50, max: 120 }),
  mentorEnabled: fc.boolean(),
  reminders: fc.record({ morning: pickOptional(['07:00']), evening: pickOptional(['21:00']) }),
  conceptsRead: fc.dictionary(fc.uuid(), localDateArbitrary, { maxKeys: 3 }),
  createdAt: timestamp,
});

const values = buildList({ name: text, archived: fc.boolean(), createdAt: timestamp }, ({ name }) =>
  getNameKey(name),
).map(addIds);

const customQuestions = buildList({ id: fc.uuid(), text, active: fc.boolean(), order: fc.nat() });

const reviews = buildList(
  {
    period: fc
      .tuple(fc.constantFrom(...PERIOD_KINDS), localDateArbitrary)
      .map(([kind, date]) => getPeriod(kind, date)),
    done: text,
    notDone: text,
    cause: pickOptional(REVIEW_CAUSES),
    nextOutcomes: fc.option(fc.tuple(text, text, text)),
    drop: optionalText,
    strategy: optionalText,
    status: fc.constantFrom(...REVIEW_STATUSES),
    createdAt: fc.option(timestamp),
  },
  ({ period }) => period.kind + period.start,
).map((records) =>
  addIds(records).map(({ period: { kind, start, end }, ...review }) => ({
    ...review,
    kind,
    periodStart: start,
    periodEnd: end,
  })),
);

function addGoals(journal) {
  return buildList({
    id: fc.uuid(),
    title: text,
    valueId: pickOptional(listIds(journal.values)),
    status: fc.constantFrom(...GOAL_STATUSES),
    createdAt: timestamp,
  }).map((goals) => ({ ...journal, goals }));
}

function addActions(journal) {
  return buildList({
    id: fc.uuid(),
    goalId: fc.constantFrom(...listIds(journal.goals)),
    text,
    date: localDateArbitrary,
    done: fc.boolean(),
  }).map((actions) => ({ ...journal, actions }));
}

function addDayEntries(journal) {
  const fields = {
    date: localDateArbitrary,
    outcome: text,
    valueId: pickOptional(listIds(journal.values)),
    goalId: pickOptional(listIds(journal.goals)),
    obstacle: text,
    ifThen: text,
    ifClause: optionalText,
    thenClause: optionalText,
    middayStatus: pickOptional(MIDDAY_STATUSES),
    middayNote: optionalText,
    evDone: pickOptional(DONE_ANSWERS),
    obstacleAppeared: pickOptional([true, false]),
    followedRule: pickOptional(FOLLOWED_RULE_ANSWERS),
    avoided: optionalText,
    workDone: optionalText,
    result: optionalText,
    mentorReply: optionalText,
    updatedAt: timestamp,
  };
  return buildList(fields, ({ date }) => date).map((days) => ({ ...journal, days }));
}

function addCustomAnswers(journal) {
  const fields = {
    questionId: fc.constantFrom(...listIds(journal.customQuestions)),
    date: fc.constantFrom(...journal.days.map(({ date }) => date)),
    text,
    questionText: text,
  };
  return buildList(fields, ({ date, questionId }) => date + questionId).map((answers) => ({
    ...journal,
    customAnswers: addIds(answers),
  }));
}

/** A journal with records of every kind, valid references and text in any script. */
export const journalArbitrary = fc
  .record({ profile, values, customQuestions, reviews })
  .chain(addGoals)
  .chain(addActions)
  .chain(addDayEntries)
  .chain(addCustomAnswers);
