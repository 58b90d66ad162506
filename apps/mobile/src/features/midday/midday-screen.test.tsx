import { screen } from '@testing-library/react-native';

import { buildCustomAnswer, buildCustomQuestion, buildDay } from '../../../test/builders';
import { SAVE_ERROR, TODAY } from '../../../test/constants';
import { renderApp } from '../../../test/render-app';
import { fillField, flushUpdates, pressButton, pressRadio } from '../../../test/user-actions';
import { listCustomAnswers } from '../../infrastructure/database/custom-answer-repository';
import { findDayEntry } from '../../infrastructure/database/day-repository';
import { findEntitlement } from '../../infrastructure/database/entitlement-repository';

const PAST_DATE = '2027-01-05';
const MORNING = { outcome: 'Send the drawings', ifThen: 'If I stall, then I send what I have.' };
const MIDDAY = { middayStatus: 'no', middayNote: 'Email' };

const openMidday = (options) => renderApp({ url: '/midday', isEntitled: true, ...options });
const openWithEntry = (fields) => openMidday({ journal: { days: [buildDay(TODAY, fields)] } });
const readEntry = (app, date = TODAY) => app.database.read((sql) => findDayEntry(sql, date));

async function clearSavedMidday() {
  await pressRadio('No');
  fillField('Note', '');
  await pressButton('Save');
}

test("quotes the morning's outcome and rule", async () => {
  await openWithEntry(MORNING);

  expect(screen.getByText(MORNING.outcome)).toBeVisible();
  expect(screen.getByText(MORNING.ifThen)).toBeVisible();
});

test.each([
  ['Yes', 'What is left to do?'],
  ['No', 'What is in the way, and when will you start?'],
  ['Switched', 'What did you switch to, and why?'],
])('%s sets the placeholder of the note to "%s"', async (answer, expectedPlaceholder) => {
  await openWithEntry(MORNING);
  await pressRadio(answer);

  expect(screen.getByLabelText('Note')).toHaveProp('placeholder', expectedPlaceholder);
});

describe('saving', () => {
  test('stores the answer and the note, then returns to Today', async () => {
    const app = await openWithEntry(MORNING);
    await pressRadio('Switched');
    fillField('Note', 'The leak');
    await pressButton('Save');

    expect(await readEntry(app)).toMatchObject({
      middayStatus: 'switched',
      middayNote: 'The leak',
    });
    expect(app.getPathname()).toBe('/');
  });

  test('leaves the morning and evening answers unchanged', async () => {
    const otherAnswers = { ...MORNING, evDone: 'partly', avoided: 'The call' };
    const app = await openWithEntry(otherAnswers);
    await pressRadio('Yes');
    await pressButton('Save');

    expect(await readEntry(app)).toMatchObject({ ...otherAnswers, middayStatus: 'yes' });
  });

  test('asks for an answer when none is chosen', async () => {
    await openWithEntry(MORNING);
    await pressButton('Save');

    expect(screen.getByText('Choose Yes, No or Switched.')).toBeVisible();
  });

  test('keeps a note that is too long and explains the limit', async () => {
    const app = await openMidday();
    await pressRadio('No');
    fillField('Note', 'a'.repeat(10_001));
    await pressButton('Save');

    expect(screen.getByText('Keep this to 10,000 characters. It has 10,001.')).toBeVisible();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(10_001));
    expect(await readEntry(app)).toBeNull();
  });

  test('shows a write failure and keeps the form', async () => {
    const app = await openWithEntry(MORNING);
    await pressRadio('No');
    fillField('Note', 'Email');
    app.database.failNextCommits(Infinity);
    await pressButton('Save');

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Email');
  });

  test('succeeds after Plus lapses while the form is open', async () => {
    const app = await openWithEntry(MORNING);
    await pressRadio('Yes');
    app.billing.store.setState({ ownedPlan: null });
    await flushUpdates();
    await pressButton('Save');

    expect(await app.database.read(findEntitlement)).toMatchObject({ active: false });
    expect(await readEntry(app)).toMatchObject({ middayStatus: 'yes' });
  });
});

describe('without a morning entry', () => {
  test('offers to set the outcome and then quotes it', async () => {
    const app = await openMidday();
    await pressButton('Set the outcome');
    fillField('What will you finish today?', 'Book the survey');
    await pressButton('Save');

    expect(app.getPathname()).toBe('/midday');
    expect(screen.getByText('Book the survey')).toBeVisible();
  });

  test('stores the answer with an empty outcome', async () => {
    const app = await openMidday();
    await pressRadio('No');
    await pressButton('Save');

    expect(await readEntry(app)).toMatchObject({ outcome: '', middayStatus: 'no' });
  });
});

describe('a saved midday', () => {
  test('keeps its note when the answer changes', async () => {
    const app = await openWithEntry(MIDDAY);
    await pressRadio('Yes');
    await pressButton('Save');

    expect(await readEntry(app)).toMatchObject({ middayStatus: 'yes', middayNote: 'Email' });
  });

  test('is cleared by saving an empty form', async () => {
    const app = await openWithEntry(MIDDAY);
    await clearSavedMidday();

    expect(await readEntry(app)).toMatchObject({ middayStatus: null, middayNote: null });
  });

  test('leaves no entry when cleared from an otherwise empty day', async () => {
    const app = await openWithEntry({ ...MIDDAY, outcome: '' });
    await clearSavedMidday();

    expect(await readEntry(app)).toBeNull();
  });

  test("leaves the day's custom answers when cleared", async () => {
    const customAnswers = [buildCustomAnswer('a', TODAY)];
    const days = [buildDay(TODAY, { ...MIDDAY, outcome: '' })];
    const app = await openMidday({
      journal: { days, customQuestions: [buildCustomQuestion('a')], customAnswers },
    });
    await clearSavedMidday();

    expect(await app.database.read((sql) => listCustomAnswers(sql, TODAY))).toEqual(customAnswers);
  });
});

describe('a past day', () => {
  const openPastDay = () =>
    openMidday({ url: `/midday?date=${PAST_DATE}`, journal: { days: [buildDay(PAST_DATE)] } });

  test('is worded in the past tense', async () => {
    await openPastDay();

    expect(screen.getByText('That morning you chose')).toBeVisible();
    expect(screen.getByLabelText('Note')).toHaveProp('placeholder', 'Where did it stand?');
  });

  test('is saved under its own date', async () => {
    const app = await openPastDay();
    await pressRadio('Yes');
    await pressButton('Save');

    expect(await readEntry(app, PAST_DATE)).toMatchObject({ middayStatus: 'yes' });
    expect(await readEntry(app)).toBeNull();
  });
});

test('a draft is restored after a restart, with a notice', async () => {
  const app = await openWithEntry(MORNING);
  await pressRadio('Switched');
  fillField('Note', 'The leak');
  await app.restartApp('/midday');

  expect(screen.getByText('Draft restored.')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Switched' })).toBeChecked();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('The leak');
});

test("a free user's deep link opens the paywall", async () => {
  const app = await openMidday({ isEntitled: false });

  expect(app.getPathname()).toBe('/paywall');
});
