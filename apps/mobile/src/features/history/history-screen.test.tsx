import { lightColors } from '@firsthand/design-tokens';
import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import {
  buildCustomAnswer,
  buildCustomQuestion,
  buildDay,
  buildReview,
  buildValue,
} from '../../../test/builders';
import { DAY_30, DAY_31 } from '../../../test/constants';
import { renderApp } from '../../../test/render-app';
import { fillField, flushUpdates, pressButton, pressRadio } from '../../../test/user-actions';
import { listDates } from '../../domain/dates/local-date';
import { saveFormDraft } from '../../infrastructure/database/form-draft-repository';

const SEARCH_LABEL = 'Search your words';
const WINDOW_NOTE = 'Days and reviews older than 30 days are not searched.';

const JOURNAL = {
  values: [buildValue('Craft')],
  days: [
    buildDay('2019-03-05'),
    buildDay(DAY_31, { outcome: 'Visit the quarry', evDone: 'yes' }),
    buildDay(DAY_30),
    buildDay('2027-01-04', { outcome: 'Draw the Café', avoided: 'The fee' }),
    buildDay('2027-01-11', { outcome: 'Call the surveyor', valueId: 'craft' }),
  ],
  customQuestions: [buildCustomQuestion('1')],
  customAnswers: [buildCustomAnswer('1', '2027-01-11')],
  reviews: [buildReview('week', '2027-01-04')],
};

const openHistory = (options) => renderApp({ url: '/history', journal: JOURNAL, ...options });
const getButton = (name) => screen.getByRole('button', { name });

async function searchFor(query) {
  fillField(SEARCH_LABEL, query);
  await flushUpdates();
}

async function openHistoryWithDraft(key) {
  const app = await openHistory();
  await app.database.write((sql) => saveFormDraft(sql, key, {}));
  await app.restartApp('/history');
}

describe('the month', () => {
  test('lists its days newest first, with their values', async () => {
    await openHistory();
    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /^Mon \d/ });
    expect(firstRow).toHaveAccessibleName('Mon 11 · Craft · Call the surveyor · Not recorded');
    expect(secondRow).toHaveAccessibleName('Mon 4 · Draw the Café · Not recorded');
  });

  test('offers the first check-in when the journal is empty', async () => {
    const app = await openHistory({ journal: {} });
    await pressButton('Set today’s outcome');
    expect(app.getPathname()).toBe('/morning');
  });

  test('lists a missed day once it is filled in', async () => {
    await openHistory();
    await pressButton('Saturday 9 January · No entry');
    await pressButton('Add morning');
    fillField(/^What .* finish/, 'Paint the hall');
    await pressButton('Save');
    await pressButton('Back');
    expect(getButton(/^Sat 9 · Paint the hall/)).toBeVisible();
  });

  test('the picker reaches a month years back', async () => {
    await openHistory({ isEntitled: true });
    await pressButton(/go to a month/);
    await pressRadio('2019');
    await pressButton('March');
    expect(screen.getByText('Outcome of 2019-03-05')).toBeVisible();
  });

  test('the current month is the last one', async () => {
    await openHistory();
    expect(getButton('Next month')).toBeDisabled();
  });

  test('an entry that travel left in next month keeps its date and stays visible', async () => {
    await openHistory({
      now: '2027-06-30T21:00:00Z',
      timeZone: 'Pacific/Honolulu',
      journal: { days: [buildDay('2027-07-01')] },
    });
    await pressButton('Next month');
    expect(getButton(/^Thu 1 · Outcome of 2027-07-01/)).toBeVisible();
  });

  test.each([
    ['with an entry', '2027-01-04', /^Mon 4 · Draw the Café · Unsaved draft/],
    ['without an entry', '2027-01-09', /^Sat 9 · No entry · Unsaved draft/],
  ])('marks the draft of a day %s', async (_case, date, expectedName) => {
    await openHistoryWithDraft({ kind: 'morning', date });
    expect(getButton(expectedName)).toBeVisible();
  });

  test('does not mark a review draft on the first day of its period', async () => {
    await openHistoryWithDraft({ kind: 'week', date: '2027-01-04' });
    expect(getButton(/^Mon 4/)).not.toHaveTextContent(/Unsaved draft/);
  });
});

describe('the history window', () => {
  test('acceptance 8: an entry from 31 days ago is hidden behind the paywall', async () => {
    const app = await openHistory();
    await pressButton('Previous month');
    expect(screen.getByText(`Outcome of ${DAY_30}`)).toBeVisible();
    expect(screen.queryByText('Visit the quarry')).toBeNull();
    expect(screen.getByText('1 locked day in December')).toBeVisible();

    await pressButton('Saturday 12 December · Done');
    expect(app.getPathname()).toBe('/paywall');
  });

  test('one card counts the locked days of earlier months', async () => {
    await openHistory();
    expect(getButton(/2 earlier days/)).toBeVisible();
  });

  test('counts calendar days across a clock change', async () => {
    await openHistory({
      now: '2027-04-01T04:30:00Z',
      timeZone: 'America/New_York',
      journal: { days: [buildDay('2027-03-01'), buildDay('2027-03-02')] },
    });
    await pressButton('Previous month');
    expect(screen.getByText('Outcome of 2027-03-02')).toBeVisible();
    expect(screen.queryByText('Outcome of 2027-03-01')).toBeNull();
  });
});

describe('search', () => {
  test.each([
    ['/history?focus=search', true],
    ['/history', false],
  ])('%s sets autoFocus to %s', async (url, expected) => {
    await openHistory({ url });
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveProp('autoFocus', expected);
  });

  test('highlights the match as it was written', async () => {
    await openHistory();
    await searchFor('cafe');
    expect(screen.getByText('Café')).toHaveStyle({ backgroundColor: lightColors.accentMuted });
  });

  test('shows a snippet for each field that a term needs', async () => {
    await openHistory();
    await searchFor('fee cafe');
    expect(getButton(/4 Jan 2027/)).toHaveTextContent(/Draw the Café.*The fee/);
  });

  test('labels a custom answer with its question', async () => {
    await openHistory();
    await searchFor('answer');
    expect(screen.getByText('Question 1?')).toBeVisible();
  });

  test.each([
    [/Call the surveyor/, '/day/2027-01-11'],
    [/Book the survey/, '/review/week/2027-01-04'],
  ])('the result %s opens %s', async (name, expectedPath) => {
    const app = await openHistory();
    await searchFor('survey');
    await pressButton(name);
    expect(app.getPathname()).toBe(expectedPath);
  });

  test('keeps the previous results while the next ones load', async () => {
    await openHistory();
    await searchFor('survey');
    fillField(SEARCH_LABEL, 'surveyo');
    expect(screen.getByText('2 results')).toBeVisible();
    await flushUpdates();
    expect(screen.getByText('1 result')).toBeVisible();
  });

  test.each(['quarry', 'zeppelin'])(
    'does not reveal whether locked text contains %s',
    async (query) => {
      await openHistory();
      await searchFor(query);
      expect(screen.getByText('Nothing found')).toBeVisible();
      expect(screen.getByText(WINDOW_NOTE)).toBeVisible();
    },
  );

  test('covers the whole journal for a subscriber', async () => {
    await openHistory({ isEntitled: true });
    await searchFor('quarry');
    expect(screen.getByText('Visit the quarry')).toBeVisible();
    expect(screen.queryByText(WINDOW_NOTE)).toBeNull();
  });

  test('reads 3,650 matches one page at a time', async () => {
    const days = listDates({ start: '2017-01-14', end: '2027-01-11' }).map((date) =>
      buildDay(date),
    );
    await openHistory({ isEntitled: true, journal: { days } });
    await searchFor('outcome');
    expect(screen.getByText('50+ results')).toBeVisible();

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    await flushUpdates();
    expect(screen.getByText('100+ results')).toBeVisible();
  });

  test('explains a query that is too long', async () => {
    await openHistory();
    await searchFor('a'.repeat(60_000));
    expect(screen.getByRole('alert')).toHaveTextContent(/^Keep this to 200 characters/);
  });

  test('clearing returns to the month that was open', async () => {
    await openHistory();
    await pressButton('Previous month');
    await searchFor('survey');
    await pressButton('Clear search');
    expect(screen.getByText('December 2026')).toBeVisible();
  });
});
