import { screen } from '@testing-library/react-native';

import { buildDay, buildReview, buildValue } from '../../../test/builders';
import { SAVE_ERROR, TODAY } from '../../../test/constants';
import { readEntry } from '../../../test/evening-helpers';
import { renderApp, setAppState } from '../../../test/render-app';
import { listRerenderedFields } from '../../../test/rerendered-fields';
import {
  advanceTime,
  fillField,
  goBack,
  pressButton,
  pressRadio,
  waitForDoubleTapGuard,
} from '../../../test/user-actions';
import { findFormDraft } from '../../infrastructure/database/form-draft-repository';

const OUTCOME = 'What will you finish today?';
const OBSTACLE = 'What is likely to get in the way?';

const openMorning = (options) => renderApp({ url: '/morning', ...options });
const readDraft = (app) =>
  app.database.read((sql) => findFormDraft(sql, { kind: 'morning', date: TODAY }));

async function addValue(name) {
  await pressButton(/^(Name a value|More)$/);
  fillField('Name a new value', name);
  await pressButton('Add');
}

test('acceptance 1: a first morning with a new value shows on Today and in Values', async () => {
  await renderApp({ journal: null });
  await pressButton('Skip');
  await waitForDoubleTapGuard();
  await pressButton('Skip');
  await pressButton('Set the outcome');
  fillField(OUTCOME, 'Send the drawings');
  await addValue('Craft');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Morning · Serves Craft: Send the drawings' }),
  ).toBeVisible();
  await pressButton(/Values/);
  expect(screen.getByRole('button', { name: /Last served today/ })).toHaveTextContent(
    /^Craft.*1day$/,
  );
});

describe('saving', () => {
  test('stores the joined plan beside its clauses', async () => {
    const app = await openMorning();
    fillField(OUTCOME, 'Send the drawings');
    fillField('If', 'I reopen the stair');
    fillField('Then', 'I send what I have');
    await pressButton('Save');

    expect(await readEntry(app)).toMatchObject({
      ifThen: 'If I reopen the stair, then I send what I have.',
      ifClause: 'I reopen the stair',
      thenClause: 'I send what I have',
    });
  });

  test('keeps an outcome that is too long and explains the limit', async () => {
    const app = await openMorning();
    fillField(OUTCOME, 'a'.repeat(201));
    await pressButton('Save');

    expect(screen.getByText('Keep this to 200 characters. It has 201.')).toBeVisible();
    expect(screen.getByLabelText(OUTCOME)).toHaveDisplayValue('a'.repeat(201));
    expect(await readEntry(app)).toBeNull();
  });

  test('leaves the evening answers and the mentor reply unchanged', async () => {
    const evening = { evDone: 'partly', avoided: 'The call', mentorReply: 'Why the call?' };
    const app = await openMorning({ journal: { days: [buildDay(TODAY, evening)] } });
    fillField(OBSTACLE, 'Email');
    await pressButton('Save');

    expect(await readEntry(app)).toMatchObject({ ...evening, obstacle: 'Email' });
  });

  test('uses the date on which the form opened after midnight passes', async () => {
    const app = await openMorning({ now: '2027-01-12T23:58:00Z' });
    fillField(OUTCOME, 'Send the drawings');
    await advanceTime(4 * 60_000);
    await pressButton('Save');

    expect(await readEntry(app)).toMatchObject({ outcome: 'Send the drawings' });
    expect(await readEntry(app, '2027-01-13')).toBeNull();
  });

  test('hides a single write failure', async () => {
    const app = await openMorning();
    fillField(OUTCOME, 'Send the drawings');
    await advanceTime(400);
    app.database.failNextCommits(1);
    await pressButton('Save');

    expect(app.getPathname()).toBe('/');
  });

  test('shows the save error and keeps the text after a second failure', async () => {
    const app = await openMorning();
    fillField(OUTCOME, 'Send the drawings');
    await advanceTime(400);
    app.database.failNextCommits(2);
    await pressButton('Save');

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
    expect(screen.getByLabelText(OUTCOME)).toHaveDisplayValue('Send the drawings');
  });

  test('succeeds when Save is pressed again after a failure', async () => {
    const app = await openMorning();
    fillField(OUTCOME, 'Send the drawings');
    app.database.failNextCommits(Infinity);
    await pressButton('Save');
    app.database.failNextCommits(0);
    await pressButton('Save');

    expect(await readEntry(app)).toMatchObject({ outcome: 'Send the drawings' });
  });
});

describe('value picker', () => {
  test('keeps the typed outcome', async () => {
    await openMorning({ journal: { values: [buildValue('Health')] } });
    fillField(OUTCOME, 'Run');
    await pressRadio('Health');
    await addValue('Craft');

    expect(screen.getByLabelText(OUTCOME)).toHaveDisplayValue('Run');
  });

  test('selects an archived value whose name is typed in another case', async () => {
    await openMorning({ journal: { values: [buildValue('Études', { archived: true })] } });
    await addValue(' éTUDES ');

    expect(screen.getByRole('radio', { name: 'Études' })).toBeChecked();
  });

  test('asks before a tap outside discards a typed name', async () => {
    await openMorning();
    await pressButton('Name a value');
    fillField('Name a new value', 'Craft');
    await pressButton('Close sheet');

    expect(screen.getByText('This is not added yet.')).toBeVisible();
    expect(screen.getByLabelText('Name a new value')).toHaveDisplayValue('Craft');
  });

  test('clears the value when its chip is pressed again', async () => {
    await openMorning({ journal: { values: [buildValue('Health')] } });
    await pressRadio('Health');
    await pressRadio('Health');

    expect(screen.getByRole('radio', { name: 'Health' })).not.toBeChecked();
  });
});

describe('suggestions', () => {
  test("fill the outcome from this week's three", async () => {
    await openMorning({ journal: { reviews: [buildReview('week', '2027-01-04')] } });
    await pressButton(/Run three times/);

    expect(screen.getByLabelText(OUTCOME)).toHaveDisplayValue('Run three times');
  });

  test("offer yesterday's unfinished outcome with its obstacle", async () => {
    await openMorning({
      journal: { days: [buildDay('2027-01-11', { evDone: 'no', obstacle: 'Email' })] },
    });
    await pressButton(/Unfinished yesterday/);

    expect(screen.getByLabelText(OUTCOME)).toHaveDisplayValue('Outcome of 2027-01-11');
    expect(screen.getByLabelText(OBSTACLE)).toHaveDisplayValue('Email');
  });

  test('do not select a value that has been archived', async () => {
    await openMorning({
      journal: {
        values: [buildValue('Craft', { archived: true })],
        days: [buildDay('2027-01-11', { valueId: 'craft' })],
      },
    });
    await pressButton(/Yesterday/);

    expect(screen.queryByRole('radio', { name: 'Craft' })).toBeNull();
  });

  test('disappear once an outcome is typed', async () => {
    await openMorning({ journal: { reviews: [buildReview('week', '2027-01-04')] } });
    fillField(OUTCOME, 'S');

    expect(screen.queryByText('Run three times')).toBeNull();
  });

  test('leave out a day that the history window locks', async () => {
    await renderApp({
      url: '/morning?date=2026-12-13',
      journal: { days: [buildDay('2026-12-12')] },
    });

    expect(screen.getByLabelText(OBSTACLE)).toBeVisible();
    expect(screen.queryByText('Outcome of 2026-12-12')).toBeNull();
  });
});

describe('draft', () => {
  test('is stored within 400 ms without creating an entry', async () => {
    const app = await openMorning();
    fillField(OUTCOME, 'Send');
    await advanceTime(390);

    expect(await readDraft(app)).toMatchObject({ outcome: 'Send' });
    expect(await readEntry(app)).toBeNull();
  });

  test('is stored at once when the app goes to the background', async () => {
    const app = await openMorning();
    fillField(OUTCOME, 'Send');
    await setAppState('background');

    expect(await readDraft(app)).toMatchObject({ outcome: 'Send' });
  });

  test('is restored after a restart, with a notice', async () => {
    const app = await openMorning();
    fillField(OUTCOME, 'Send');
    await app.restartApp('/morning');

    expect(screen.getByLabelText(OUTCOME)).toHaveDisplayValue('Send');
    expect(screen.getByText('Draft restored.')).toBeVisible();
  });

  test('survives closing the form while writes fail', async () => {
    const app = await openMorning();
    app.database.failNextCommits(Infinity);
    fillField(OUTCOME, 'Send');
    await pressButton('Close');
    await pressButton('Set the outcome');

    expect(screen.getByLabelText(OUTCOME)).toHaveDisplayValue('Send');
  });

  test('returns to the saved text when discarded', async () => {
    const app = await openMorning({ journal: { days: [buildDay(TODAY, { outcome: 'Saved' })] } });
    fillField(OUTCOME, 'Edited');
    await app.restartApp('/morning');
    await pressButton('Discard');
    await pressButton('Discard draft');
    await advanceTime(400);

    expect(screen.getByLabelText(OUTCOME)).toHaveDisplayValue('Saved');
    expect(await readDraft(app)).toBeNull();
  });

  test('is deleted by a save', async () => {
    const app = await openMorning();
    fillField(OUTCOME, 'Send');
    await pressButton('Save');
    await advanceTime(400);

    expect(await readDraft(app)).toBeNull();
  });

  test('is not written when the form closes before it has loaded', async () => {
    const app = await renderApp({ journal: { days: [buildDay(TODAY)] } });
    const { read } = app.database;
    app.database.read = (task) =>
      new Promise((resolve) => setTimeout(resolve, 500)).then(() => read(task));
    const writeSpy = jest.spyOn(app.database, 'write');
    await pressButton(/^Morning/);
    await advanceTime(100);
    await goBack();
    await advanceTime(1000);

    expect(writeSpy).not.toHaveBeenCalled();
  });
});

describe('date parameter', () => {
  test.each(['2027-01-13', '2027-02-31', 'yesterday'])(
    '%s shows the not-found screen',
    async (date) => {
      await renderApp({ url: `/morning?date=${date}` });

      expect(screen.getByText('There is no such page')).toBeVisible();
    },
  );
});

test('a keystroke re-renders no other field', async () => {
  await openMorning();
  const rerenderedLabels = await listRerenderedFields(async () => {
    fillField(OUTCOME, 'S');
    await advanceTime(400);
  });

  expect(rerenderedLabels).toEqual([OUTCOME]);
});

test('"Take it into today" shows the question of that concept', async () => {
  await renderApp({ url: '/concept/evasion' });
  await pressButton('Take it into today');

  expect(screen.getByText('To act on · Evasion')).toBeVisible();
  expect(screen.getByLabelText(OUTCOME)).toBeVisible();
});
