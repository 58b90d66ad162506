import { DAY_PARTS } from '../../src/domain/dates/local-time';
import { findFormDraft } from '../../src/infrastructure/database/form-draft-repository';
import { readJournal } from '../../src/infrastructure/database/journal-repository';
import { listValuesWithUsage } from '../../src/infrastructure/database/value-repository';

/** Few dates and periods, so that operations often touch the same record. */
export const DATES = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07'];
export const REVIEW_KEYS = [
  { kind: 'week', date: '2027-01-04' },
  { kind: 'month', date: '2026-01-01' },
  { kind: 'year', date: '2026-01-01' },
];
export const FORM_KEYS = [...DATES.flatMap(listCheckInKeys), ...REVIEW_KEYS];

export function listCheckInKeys(date) {
  return DAY_PARTS.map((kind) => ({ kind, date }));
}

export function getFormId({ kind, date }) {
  return `${kind}/${date}`;
}

/** The one field of a form whose draft text the model tracks. */
export function getTextFieldName({ kind }) {
  return { morning: 'outcome', midday: 'middayNote', evening: 'avoided' }[kind] ?? 'done';
}

/** What the user has been told is saved, as plain objects. */
export function createModel() {
  return {
    values: {},
    goals: {},
    questions: {},
    /** In insertion order. One that Undo can restore has `isRemoved`. */
    actions: [],
    days: {},
    /** Text by date, then by question id. */
    answers: {},
    reviews: {},
    /** The text that each form reopens with, by form id. */
    drafts: {},
    /** The last version of each draft that the draft writer finished writing. */
    storedDrafts: {},
  };
}

export function markDraftsStored(model, draftWriter) {
  const storedKeys = FORM_KEYS.filter((key) => draftWriter.getPendingFields(key) === undefined);
  for (const id of storedKeys.map(getFormId)) model.storedDrafts[id] = model.drafts[id];
}

/** Drops what only memory holds: unwritten drafts and the records for Undo. */
export function discardVolatileState(model) {
  model.drafts = { ...model.storedDrafts };
  model.actions = model.actions.filter(({ isRemoved }) => !isRemoved);
}

export function listCurrentActions(model) {
  return model.actions
    .filter(({ isRemoved }) => !isRemoved)
    .sort((first, second) => first.date.localeCompare(second.date));
}

export function getExpectedState(model) {
  const { values, goals, questions, days, answers, reviews, drafts } = model;
  const dayCounts = {};
  for (const id of Object.keys(values))
    dayCounts[id] = Object.values(days).filter(({ valueId }) => valueId === id).length;
  const actions = listCurrentActions(model);
  return { values, dayCounts, goals, questions, actions, days, answers, reviews, drafts };
}

/** Returns the app's data in the shape of `getExpectedState`. */
export function readActualState({ database, draftWriter }) {
  return database.read(async (sql) => {
    const journal = await readJournal(sql);
    const state = {
      values: indexRecords(journal.values, 'id'),
      goals: indexRecords(journal.goals, 'id'),
      questions: indexRecords(journal.customQuestions, 'id'),
      days: indexRecords(journal.days, 'date'),
      actions: journal.actions,
      dayCounts: {},
      answers: {},
      reviews: {},
      drafts: {},
    };
    for (const { id, dayCount } of await listValuesWithUsage(sql)) state.dayCounts[id] = dayCount;
    for (const { date, questionId, text } of journal.customAnswers)
      state.answers[date] = { ...state.answers[date], [questionId]: text };
    for (const { kind, periodStart, done, createdAt } of journal.reviews)
      state.reviews[getFormId({ kind, date: periodStart })] = { done, createdAt };
    for (const key of FORM_KEYS) {
      const fields = draftWriter.getPendingFields(key) ?? (await findFormDraft(sql, key));
      if (fields) state.drafts[getFormId(key)] = fields[getTextFieldName(key)];
    }
    return state;
  });
}

function indexRecords(records, keyName) {
  return Object.fromEntries(records.map((record) => [record[keyName], record]));
}
