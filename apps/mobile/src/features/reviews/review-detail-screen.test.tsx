import { screen } from '@testing-library/react-native';

import { buildDay, buildReview, buildValue } from '../../../test/builders';
import { SAVE_ERROR } from '../../../test/constants';
import { renderApp } from '../../../test/render-app';
import { listRerenderedFields } from '../../../test/rerendered-fields';
import { advanceTime, fillField, pressButton, pressRadio } from '../../../test/user-actions';
import { listDates } from '../../domain/dates/local-date';
import { getPeriod } from '../../domain/dates/period';
import { findReview } from '../../infrastructure/database/review-repository';

const WEEK = getPeriod('week', '2027-01-04');
const DONE = 'What got done?';

const openWeek = (journal, options) =>
  renderApp({ url: '/review/week/2027-01-04', journal, ...options });
const openMonth = (journal) => renderApp({ url: '/review/month/2026-12-01', journal });
const readReview = (app, period = WEEK) => app.database.read((sql) => findReview(sql, period));

test('acceptance 7: the weekly review lists seven days and saves two outcomes as a draft', async () => {
  const days = listDates(WEEK).map((date) => buildDay(date));
  const app = await renderApp({ url: '/reviews', now: '2027-01-11T09:00:00Z', journal: { days } });
  await pressButton('Start the review');
  for (const day of days) expect(screen.getByText(day.outcome)).toBeVisible();

  fillField('First outcome', 'Book the survey');
  fillField('Second outcome', 'Run');
  expect(screen.queryByRole('button', { name: 'Complete review' })).toBeNull();
  await pressButton('Save draft');

  expect(await readReview(app)).toMatchObject({
    status: 'draft',
    nextOutcomes: ['Book the survey', 'Run', ''],
  });
  expect(screen.getByText('Weekly review · Draft')).toBeVisible();
});

describe('period summary', () => {
  test('tells a missing day from a missing done status', async () => {
    await openWeek({ days: [buildDay('2027-01-04', { outcome: 'Run' })] });

    expect(screen.getByLabelText('Monday 4 January · Run · Not recorded')).toBeVisible();
    expect(screen.getByLabelText('Tuesday 5 January · No entry')).toBeVisible();
  });

  test('shows the value, obstacle and if-then counts', async () => {
    const answers = { valueId: 'craft', obstacleAppeared: true };
    await openWeek({
      values: [buildValue('Craft')],
      days: [
        buildDay('2027-01-04', { ...answers, followedRule: 'yes' }),
        buildDay('2027-01-05', { ...answers, followedRule: 'no' }),
      ],
    });

    expect(screen.getByLabelText('Craft · 2 days')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Obstacle appeared' })).toHaveTextContent(
      /2 of 2 days/,
    );
    expect(screen.getByRole('button', { name: 'Rule followed' })).toHaveTextContent(/1 of 2 days/);
  });

  test('leaves out a count with nothing to count', async () => {
    await openWeek({ days: [buildDay('2027-01-04')] });

    expect(screen.getByLabelText(DONE)).toBeVisible();
    expect(
      screen.queryByText(/You planned|Obstacle appeared|Rule followed|What you avoided/),
    ).toBeNull();
  });

  test('shows only the avoided answers inside the history window', async () => {
    await openMonth({
      days: [
        buildDay('2026-12-12', { avoided: 'The bank' }),
        buildDay('2026-12-13', { avoided: 'The call' }),
      ],
    });
    await pressButton(/^What you avoided/);

    expect(screen.getByText('The call')).toBeVisible();
    expect(screen.queryByText('The bank')).toBeNull();
  });

  test('collapses locked days into one row', async () => {
    await openMonth({
      days: ['2026-12-11', '2026-12-12', '2026-12-13'].map((date) => buildDay(date)),
    });
    await pressButton(/^Day by day/);

    expect(screen.getByText('2 earlier days')).toBeVisible();
    expect(screen.getByText(/^Outcome of/)).toHaveTextContent('Outcome of 2026-12-13');
  });

  test('quotes the strategy of a previous review that is locked', async () => {
    await openMonth({ reviews: [buildReview('month', '2026-11-01', { strategy: 'Draw first' })] });

    expect(screen.getByText('Draw first')).toBeVisible();
  });

  test('includes the monthly reviews of a year', async () => {
    const reviews = [buildReview('month', '2026-12-01', { done: 'The library' })];
    await renderApp({ url: '/review/year/2026-01-01', journal: { reviews } });
    await pressButton(/^Monthly reviews/);

    expect(screen.getByText('The library')).toBeVisible();
  });

  test('stands without questions before the last day', async () => {
    await openWeek({}, { now: '2027-01-09T09:00:00Z' });

    expect(screen.getByText(/Its review opens on Sunday 10 January/)).toBeVisible();
    expect(screen.queryByLabelText(DONE)).toBeNull();
  });
});

describe('editor', () => {
  test('completes a monthly review that has a strategy', async () => {
    const app = await openMonth({});
    await pressRadio('Me');
    fillField('Next month’s strategy', 'Draw first');
    await pressButton('Complete review');

    expect(await readReview(app, getPeriod('month', '2026-12-01'))).toMatchObject({
      status: 'complete',
      cause: 'self',
    });
    expect(screen.getByText('Draw first')).toBeVisible();
  });

  test('appends the sorted outcomes to the typed text', async () => {
    await openWeek({
      days: [
        buildDay('2027-01-04', { outcome: 'Run' }),
        buildDay('2027-01-05', { outcome: 'Call', evDone: 'no' }),
      ],
    });
    fillField(DONE, 'The roof');
    await pressButton('Fill from my days');
    await pressRadio(/^Done · Mon/);
    await pressButton('Add 2 outcomes');

    expect(screen.getByLabelText(DONE)).toHaveProp('value', 'The roof\nRun');
    expect(screen.getByLabelText('What did not?')).toHaveDisplayValue('Call');
  });

  test('fills an annual review from the chosen month', async () => {
    const days = ['2026-03-02', '2026-08-03'].map((date) => buildDay(date, { evDone: 'yes' }));
    await renderApp({ url: '/review/year/2026-01-01', journal: { days }, isEntitled: true });
    await pressButton('Fill from my days');
    await pressButton('Next month');
    await pressButton('Add 1 outcome');

    expect(screen.getByLabelText(DONE)).toHaveDisplayValue('Outcome of 2026-08-03');
  });

  test('restores unsaved text after a restart', async () => {
    const app = await openWeek({});
    fillField(DONE, 'The roof');
    await app.restartApp('/review/week/2027-01-04');

    expect(screen.getByLabelText(DONE)).toHaveDisplayValue('The roof');
    expect(screen.getByText('Draft restored.')).toBeVisible();
  });

  test('keeps the text and shows the error when the save fails', async () => {
    const app = await openWeek({});
    fillField(DONE, 'The roof');
    app.database.failNextCommits(Infinity);
    await pressButton('Save draft');

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
    expect(screen.getByLabelText(DONE)).toHaveDisplayValue('The roof');
  });

  test('does not save an outcome that is too long', async () => {
    const app = await openWeek({});
    fillField('First outcome', 'a'.repeat(201));
    await pressButton('Save draft');

    expect(screen.getByText('Keep this to 200 characters. It has 201.')).toBeVisible();
    expect(await readReview(app)).toBeNull();
  });

  test.each([DONE, 'Third outcome'])(
    'a keystroke in "%s" re-renders no other field',
    async (label) => {
      await openWeek({
        reviews: [
          buildReview('week', WEEK.start, { status: 'draft', nextOutcomes: ['Run', 'Draw', ''] }),
        ],
      });
      const rerenderedLabels = await listRerenderedFields(async () => {
        fillField(label, 'S');
        await advanceTime(400);
      });

      expect(rerenderedLabels).toEqual([label]);
    },
  );
});

describe('editing a complete review', () => {
  async function startEditing() {
    const app = await openWeek({ reviews: [buildReview('week', WEEK.start)] });
    await pressButton('Edit');
    return app;
  }

  test('shows the saved change', async () => {
    await startEditing();
    fillField(DONE, 'The roof');
    await pressButton('Save changes');

    expect(screen.getByText('The roof')).toBeVisible();
  });

  test('makes it a draft when an outcome is removed', async () => {
    const app = await startEditing();
    fillField('Third outcome', '');
    await pressButton('Save draft');

    expect(await readReview(app)).toMatchObject({ status: 'draft' });
  });

  test('offers unsaved changes again after going back', async () => {
    await startEditing();
    fillField(DONE, 'The roof');
    await pressButton('Back');
    await advanceTime(400);
    await pressButton('Continue');

    expect(screen.getByLabelText(DONE)).toHaveDisplayValue('The roof');
  });
});

test.each(['day/2027-01-04', 'month/2026-02-31', 'week/2027-01-05', 'week/2027-01-18'])(
  '/review/%s shows the not-found screen',
  async (parameters) => {
    await renderApp({ url: `/review/${parameters}` });

    expect(screen.getByText('There is no such page')).toBeVisible();
  },
);

test('unsaved text of an empty week stays in the list after the next week ends', async () => {
  const app = await renderApp({ url: '/review/week/2027-01-04' });
  fillField('What got done?', 'Rested');
  jest.setSystemTime(new Date('2027-01-19T09:00:00Z'));
  await app.restartApp('/reviews');
  await pressButton('Weekly · 4–10 January · Draft');

  expect(screen.getByLabelText('What got done?')).toHaveDisplayValue('Rested');
});
