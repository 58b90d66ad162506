import { screen } from '@testing-library/react-native';

import { buildDay, buildReview } from '../../../test/builders';
import { SAVE_ERROR } from '../../../test/constants';
import { renderApp } from '../../../test/render-app';
import { advanceTime, fillField, goBack, pressButton, pressTab } from '../../../test/user-actions';
import { addDays } from '../../domain/dates/local-date';

const NEW_PROFILE = { createdAt: '2027-01-11T08:00:00.000Z' };

const openReviews = (journal, options) => renderApp({ url: '/reviews', journal, ...options });
const queryButton = (name) => screen.queryByRole('button', { name });

test('a new journal shows its periods in progress and nothing pending', async () => {
  await renderApp({ journal: { profile: NEW_PROFILE } });
  await pressTab('Reviews');

  expect(screen.getByText('This week · In progress')).toBeVisible();
  expect(queryButton('Monthly · January 2027 · Ready 31 Jan')).toBeVisible();
  expect(screen.queryByText('Pending')).toBeNull();
});

test('a saved check-in updates the week in progress', async () => {
  await openReviews({ profile: NEW_PROFILE });
  await pressButton('Set today’s outcome');
  fillField('What will you finish today?', 'Send the drawings');
  await pressButton('Save');

  expect(screen.getByText(/^1 day written/)).toBeVisible();
});

test('the week becomes ready when its Sunday begins', async () => {
  await openReviews({ profile: NEW_PROFILE }, { now: '2027-01-16T23:59:00Z' });
  await advanceTime(2 * 60_000);

  expect(queryButton('Start the review')).toBeVisible();
});

test('a review left with unsaved text offers to continue', async () => {
  await openReviews({});
  await pressButton('Start the review');
  fillField('What got done?', 'The roof');
  await goBack();

  expect(queryButton('Continue the review')).toBeVisible();
});

describe('pending reviews', () => {
  const days = [buildDay('2026-11-03'), buildDay('2026-12-15')];

  test('show only the latest of each kind at first', async () => {
    await openReviews({ days });

    expect(queryButton('Monthly · December 2026 · 1 day written')).toBeVisible();
    expect(queryButton(/November/)).toBeNull();
  });

  test('list each period once when Earlier is expanded', async () => {
    await openReviews({ days });
    await pressButton(/^Earlier/);

    expect(queryButton(/^Monthly · November 2026/)).toBeVisible();
    expect(screen.getAllByRole('button', { name: /^Monthly · December 2026/ })).toHaveLength(1);
  });

  test('load more of Earlier on request', async () => {
    const mondays = Array.from({ length: 50 }, (_, index) => addDays('2026-01-05', index * 7));
    await openReviews({ days: mondays.map((date) => buildDay(date)) });
    await pressButton(/^Earlier/);
    await pressButton('Show more');

    expect(screen.getByText('5–11 January 2026')).toBeVisible();
  });

  test('include an older draft', async () => {
    await openReviews({ days, reviews: [buildReview('month', '2026-11-01', { status: 'draft' })] });

    expect(queryButton('Monthly · November 2026 · Draft · Locked')).toBeVisible();
  });
});

describe('a past review outside the history window', () => {
  const journal = { reviews: [buildReview('month', '2026-11-01')] };

  test('opens the paywall for a free user', async () => {
    const app = await openReviews(journal);
    await pressButton(/^Monthly · November 2026.*Locked$/);

    expect(app.getPathname()).toBe('/paywall');
  });

  test('opens the paywall from a deep link', async () => {
    const app = await renderApp({ url: '/review/month/2026-11-01', journal });

    expect(app.getPathname()).toBe('/paywall');
  });

  test('opens for a subscriber', async () => {
    await openReviews(journal, { isEntitled: true });
    await pressButton(/^Monthly · November 2026/);

    expect(screen.getByText('Fewer clients, better buildings')).toBeVisible();
  });
});

describe('deleting a review', () => {
  async function openCompletedWeek() {
    const app = await openReviews({ reviews: [buildReview('week', '2027-01-04')] });
    await pressButton(/^Weekly · 4–10 January/);
    return app;
  }

  test('makes its period pending again, without its unsaved changes', async () => {
    await openCompletedWeek();
    await pressButton('Edit');
    fillField('What got done?', 'Unsaved');
    await pressButton('Delete');
    await pressButton('Delete review');
    await advanceTime(400);
    await pressButton('Start the review');

    expect(screen.getByLabelText('What got done?')).toHaveDisplayValue('');
  });

  test('shows a failed write', async () => {
    const app = await openCompletedWeek();
    await pressButton('Delete');
    app.database.failNextCommits(2);
    await pressButton('Delete review');

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
  });
});
