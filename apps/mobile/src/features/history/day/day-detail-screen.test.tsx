import { screen } from '@testing-library/react-native';

import {
  buildCustomAnswer,
  buildCustomQuestion,
  buildDay,
  buildGoal,
  buildValue,
} from '../../../../test/builders';
import { DAY_30, DAY_31, SAVE_ERROR } from '../../../../test/constants';
import { renderApp, setAppState } from '../../../../test/render-app';
import { fillField, goBack, pressButton } from '../../../../test/user-actions';
import { listActions } from '../../../infrastructure/database/action-repository';
import { listCustomAnswers } from '../../../infrastructure/database/custom-answer-repository';
import { findDayEntry } from '../../../infrastructure/database/day-repository';
import {
  listFormDraftKeys,
  saveFormDraft,
} from '../../../infrastructure/database/form-draft-repository';

const OUTCOME_LABEL = /^What .* finish/;
const DATE = '2027-01-11';
const DATE_RANGE = { start: DATE, end: DATE };
const FUTURE_DATE = '2027-01-14';

const ENTRY = buildDay(DATE, {
  outcome: 'Send the drawings',
  valueId: 'craft',
  goalId: 'practice',
  obstacle: 'The stair detail',
  ifThen: 'If I reopen it, then I send the set.',
  middayStatus: 'switched',
  middayNote: 'Went to site',
  evDone: 'partly',
  obstacleAppeared: true,
  followedRule: 'no',
  workDone: 'Both sections',
  result: 'Nine sheets',
  avoided: 'They can say no',
  mentorReply: 'You named the real obstacle.',
});

const JOURNAL = {
  values: [buildValue('Craft')],
  goals: [buildGoal('practice'), buildGoal('fitness')],
  actions: [{ id: 'swim', goalId: 'fitness', text: 'Swim', date: DATE, done: true }],
  days: [buildDay(DAY_31), buildDay(DAY_30), ENTRY, buildDay(FUTURE_DATE)],
  customQuestions: [buildCustomQuestion('1')],
  customAnswers: [buildCustomAnswer('1', DATE)],
};

const openDay = (date, options) => renderApp({ url: `/day/${date}`, journal: JOURNAL, ...options });
const readEntry = ({ database }) => database.read((sql) => findDayEntry(sql, DATE));
const readDraftKeys = ({ database }) => database.read((sql) => listFormDraftKeys(sql, DATE_RANGE));

async function writeMorningDraft() {
  await pressButton('Edit morning');
  fillField(OUTCOME_LABEL, 'Send half');
  await pressButton('Close');
}

async function deleteDay() {
  await pressButton('Delete this day');
  await pressButton('Delete day');
}

async function deleteReply() {
  await pressButton('Delete this reply');
  await pressButton('Delete reply');
}

test('everything written stays readable without Plus', async () => {
  await openDay(DATE);
  const expectedTexts = [
    'Monday · Craft',
    ENTRY.outcome,
    ENTRY.obstacle,
    ENTRY.ifThen,
    'Goal practice',
    'Switched at midday',
    ENTRY.middayNote,
    'Partly done · Work',
    ENTRY.workDone,
    ENTRY.result,
    'Obstacle came · Rule not followed',
    ENTRY.avoided,
    'Question 1?',
    `Answer of ${DATE}`,
    'Mentor · Written by AI',
    ENTRY.mentorReply,
  ];
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeVisible();
  expect(screen.getByLabelText('Swim · Goal fitness · Done')).toBeVisible();
});

describe('editing', () => {
  test.each([
    ['morning', false, '/morning'],
    ['midday', false, '/paywall'],
    ['evening', false, '/paywall'],
    ['midday', true, '/midday'],
    ['evening', true, '/evening'],
  ])('Edit %s with isEntitled %s opens %s', async (dayPart, isEntitled, expectedPath) => {
    const app = await openDay(DATE, { isEntitled });
    await pressButton(`Edit ${dayPart}`);
    expect(app.getPathname()).toBe(expectedPath);
  });

  test('shows a saved change on return', async () => {
    await openDay(DATE);
    await pressButton('Edit morning');
    fillField(OUTCOME_LABEL, 'Send the whole set');
    await pressButton('Save');
    expect(screen.getByText('Send the whole set')).toBeVisible();
  });

  test('an unsaved draft can be continued', async () => {
    await openDay(DATE);
    await writeMorningDraft();
    await pressButton('Continue morning');
    expect(screen.getByLabelText(OUTCOME_LABEL)).toHaveDisplayValue('Send half');
  });
});

describe('navigation', () => {
  test('Previous day shows the day before', async () => {
    await openDay('2027-01-12');
    await pressButton('Previous day');
    expect(screen.getByText(ENTRY.outcome)).toBeVisible();
  });

  test('Next day skips from today to a future entry and stops there', async () => {
    await openDay('2027-01-12');
    await pressButton('Next day');
    expect(screen.getByText(`Outcome of ${FUTURE_DATE}`)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  });

  test('Previous day at the window start opens the paywall over the open day', async () => {
    const app = await openDay(DAY_30);
    await pressButton('Previous day');
    expect(app.getPathname()).toBe('/paywall');
    await goBack();
    expect(screen.getByText(`Outcome of ${DAY_30}`)).toBeVisible();
  });

  test('acceptance 8: a deep link to the entry from 31 days ago opens the paywall', async () => {
    const app = await openDay(DAY_31);
    expect(app.getPathname()).toBe('/paywall');
    expect(screen.queryByText(`Outcome of ${DAY_31}`, { includeHiddenElements: true })).toBeNull();
  });

  test.each(['2027-02-31', '2027-1-5', 'today'])('the date %s is not found', async (date) => {
    await openDay(date);
    expect(screen.getByText('There is no such page')).toBeVisible();
  });

  test.each([FUTURE_DATE, '2030-01-01'])('the future date %s cannot be written', async (date) => {
    await openDay(date);
    expect(screen.getByText(/has not begun/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^(Add|Edit) / })).toBeNull();
  });
});

describe('deleting the day', () => {
  test('Cancel keeps it', async () => {
    const app = await openDay(DATE);
    await pressButton('Delete this day');
    await pressButton('Cancel');
    expect(await readEntry(app)).toEqual(ENTRY);
  });

  test('removes the entry with its custom answers and closes the screen', async () => {
    const app = await openDay(DATE);
    await deleteDay();
    expect(await readEntry(app)).toBeNull();
    expect(await app.database.read((sql) => listCustomAnswers(sql, DATE))).toEqual([]);
    expect(app.getPathname()).toBe('/');
  });

  test('keeps its actions', async () => {
    const app = await openDay(DATE);
    await deleteDay();
    expect(await app.database.read((sql) => listActions(sql, DATE_RANGE))).toHaveLength(1);
  });

  test('removes check-in drafts but not a review draft of the same date', async () => {
    const app = await openDay(DATE);
    const reviewDraftKey = { kind: 'week', date: DATE };
    await app.database.write((sql) => saveFormDraft(sql, reviewDraftKey, {}));
    await writeMorningDraft();
    await deleteDay();
    expect(await readDraftKeys(app)).toEqual([reviewDraftKey]);
  });

  test('cancels a draft write that is still pending', async () => {
    const app = await openDay(DATE);
    app.database.failNextCommits(Infinity);
    await writeMorningDraft();
    // Fails the flush that precedes the deletion, so the draft is still pending afterwards.
    app.database.failNextCommits(2);
    await deleteDay();
    await setAppState('background');
    expect(await readDraftKeys(app)).toEqual([]);
  });

  test('a failure is shown and keeps the entry and its pending draft', async () => {
    const app = await openDay(DATE);
    app.database.failNextCommits(Infinity);
    await writeMorningDraft();
    await deleteDay();
    expect(screen.getByText(SAVE_ERROR)).toBeVisible();

    app.database.failNextCommits(0);
    await setAppState('background');
    expect(await readEntry(app)).toEqual(ENTRY);
    expect(await readDraftKeys(app)).toEqual([{ kind: 'morning', date: DATE }]);
  });
});

describe('deleting the mentor reply', () => {
  test('keeps every other field', async () => {
    const app = await openDay(DATE);
    await deleteReply();
    expect(screen.queryByText(ENTRY.mentorReply)).toBeNull();
    expect(await readEntry(app)).toEqual({
      ...ENTRY,
      mentorReply: null,
      updatedAt: expect.any(String),
    });
  });

  test('a failure is shown', async () => {
    const app = await openDay(DATE);
    app.database.failNextCommits(2);
    await deleteReply();
    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
  });
});
