import { screen } from '@testing-library/react-native';

import { changeStoreState } from './billing-state';
import { DAY_30, DAY_31 } from './constants';
import {
  buildMarkedText,
  listRenderedMarkers,
  MARKED_JOURNAL,
  SEARCH_TERM,
} from './marked-journal';
import { renderApp } from './render-app';
import { advanceTime, fillField, flushUpdates, pressElement } from './user-actions';
import { getWidgetContent } from '../src/domain/widget-content';
import { listCollections, listComparisons } from '../src/infrastructure/content/content-library';
import { saveFormDraft } from '../src/infrastructure/database/form-draft-repository';

const FREE_COLLECTION_IDS = ['thirty-day-starter', 'seven-virtues', 'choosing-values'];

/** Opens `url` as a deep link, then presses the controls named in `taps`. */
async function openScreen({ url, taps = [], isEntitled = false }) {
  const app = await renderApp({ url, isEntitled, journal: MARKED_JOURNAL });
  for (const name of taps)
    await pressElement(screen.getByRole(/button|tab|radio|switch/, { name }));
  return app;
}

describe('a paid feature, for a free user', () => {
  test.each([
    ['Midday', '/', [/^Midday/]],
    ['Evening', '/', [/^Evening/]],
    ['a past midday', `/day/${DAY_30}`, [/^Add midday/]],
    ['a past evening', `/day/${DAY_30}`, ['Edit evening']],
    ['the evening reminder', '/profile', [/^Evening reminder/]],
    ['the mentor', '/profile', [/^Mentor/]],
    ['custom questions', '/profile', [/^Custom questions/]],
    ['a paid collection', '/learn', ['Collections', /^Facing Facts/]],
    ['a comparison', '/learn', ['Comparisons', /^Plato/]],
    ['day 31 in History', '/history', ['Previous month', /\b12 December|December 12/]],
    ['day 31 from day 30', `/day/${DAY_30}`, ['Previous day']],
    ['day 31 of a value', '/values/craft', [/2026.*Not done/]],
    ['day 31 of a goal', '/goals/practice', [/2026.*Not done/]],
    ['day 31 in a review', '/review/month/2026-12-01', [/\b12 December|December 12/]],
    ['an old review', '/reviews', [/^Monthly · November 2026/]],
  ])('a tap on %s opens the paywall', async (_feature, url, taps) => {
    const app = await openScreen({ url, taps });

    expect(app.getPathname()).toBe('/paywall');
  });

  test.each([
    '/midday',
    '/evening',
    `/midday?date=${DAY_30}`,
    `/evening?date=${DAY_30}`,
    `/morning?date=${DAY_31}`,
    `/day/${DAY_31}`,
    '/review/week/2026-11-30',
    '/review/month/2026-11-01',
    '/custom-questions',
    ...listCollections()
      .filter(({ id }) => !FREE_COLLECTION_IDS.includes(id))
      .map(({ id }) => `/collection/${id}`),
    ...listComparisons().map(({ id }) => `/comparison/${id}`),
  ])('a deep link to %s opens the paywall', async (url) => {
    const app = await openScreen({ url });

    expect(app.getPathname()).toBe('/paywall');
  });

  test('both widgets link to the paywall', async () => {
    const { widgets } = await openScreen({ url: '/' });
    await advanceTime(1000);

    expect(getWidgetContent(widgets.snapshots.at(-1), new Date(), 'UTC')).toMatchObject({
      checkIn: { url: 'firsthand://paywall' },
      daysLeft: { url: 'firsthand://paywall' },
    });
  });
});

describe('a free feature, without Plus', () => {
  // prettier-ignore
  describe.each([
    ['/morning', ['Set the outcome'], 'What will you finish today?'],
    ['/values', [/^Values/], /^Last served/],
    ['/values/craft', [/^Values/, /^Craft/], 'Days that served it'],
    ['/goals', [/^Goals/], 'Goal practice'],
    ['/goals/practice', [/^Goals/, /^Goal practice/], 'Ticked'],
    ['/history', ['History'], 'January 2027'],
    [`/day/${DAY_30}`, ['History', 'Previous month', /^Sun 13/], 'The fee'],
    ['/review/week/2027-01-04', ['Reviews', 'Start the review'], 'What got done?'],
    ['/review/month/2026-12-01', ['Reviews', /^Monthly · December 2026/], 'What got done?'],
    ['/review/year/2026-01-01', ['Reviews', /^Annual · 2026/], 'What got done?'],
    // This concept belongs to a paid collection.
    ['/concept/existence-exists', ['Learn', /^Existence Exists/], 'A question to act on'],
    ['/collection/thirty-day-starter', ['Learn', 'Collections', /^The First Thirty Days/], 'Why Philosophy'],
    ['/collection/seven-virtues', ['Learn', 'Collections', /^The Seven Virtues/], 'Virtue'],
    ['/collection/choosing-values', ['Learn', 'Collections', /^Choosing Values/], 'Value'],
    ['/framework', ['Learn', 'Comparisons', /^Three Ways/], /^Faced with a mass/],
    ['/horizon', ['Horizon'], 'Birth date'],
  ])('%s', (url, tapsFromToday, expectedText) => {
    test.each([
      ['tap', { url: '/', taps: tapsFromToday }],
      ['deep link', { url }],
    ])('opens by %s', async (_method, route) => {
      const app = await openScreen(route);

      expect(app.getPathname()).toBe(url);
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });
  });

  test.each([
    ['editing day 30', `/day/${DAY_30}`, ['Add morning'], 'What did you set out to finish?'],
    ['the quote of the day', '/', [], /^“.+”$/],
    ['the list of quotes', '/learn', ['Quotes'], /the only searchlight/],
    ['import', '/profile', ['Import from an export'], 'Choose a file'],
  ])('%s is available', async (_feature, url, taps, expectedText) => {
    await openScreen({ url, taps });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the morning reminder turns on', async () => {
    await openScreen({ url: '/profile', taps: ['Morning reminder'] });

    expect(screen.getByRole('switch', { name: 'Morning reminder' })).toBeChecked();
  });

  test('the export contains every locked field', async () => {
    const { journalFiles } = await openScreen({ url: '/profile', taps: ['Export JSON'] });

    expect(JSON.parse(journalFiles.sharedFiles[0].text)).toMatchObject({
      ...MARKED_JOURNAL,
      reviews: expect.arrayContaining(MARKED_JOURNAL.reviews),
    });
  });
});

describe('text outside the history window', () => {
  async function listMarkersOnScreen(options) {
    await openScreen(options);
    for (const row of screen.queryAllByRole('button', { expanded: false })) await pressElement(row);
    return listRenderedMarkers();
  }

  async function searchMarkedText(options) {
    const app = await openScreen({ url: '/history', ...options });
    fillField('Search your words', SEARCH_TERM);
    await flushUpdates();
    return app;
  }

  // `freeMarkers` are the commitments that a review quotes from the previous one, which never lock.
  describe.each([
    { name: 'the day detail', url: `/day/${DAY_31}` },
    { name: 'the day pager', url: `/day/${DAY_30}`, taps: ['Previous day'] },
    { name: 'Morning', url: `/morning?date=${DAY_31}` },
    { name: 'Midday', url: `/midday?date=${DAY_31}` },
    { name: 'Evening', url: `/evening?date=${DAY_31}` },
    { name: 'morning suggestions', url: `/morning?date=${DAY_30}` },
    { name: 'History', url: '/history', taps: ['Previous month'] },
    { name: 'the days of a value', url: '/values/craft' },
    { name: 'the days of a goal', url: '/goals/practice' },
    { name: 'completed actions', url: '/goals/practice?section=completed' },
    { name: 'unfinished actions', url: '/goals', taps: ['1 earlier unfinished action'] },
    { name: 'an old weekly review', url: '/review/week/2026-11-30' },
    { name: 'an old monthly review', url: '/reviews', taps: [/^Monthly · November 2026/] },
    { name: 'a week summary', url: '/review/week/2026-12-07', freeMarkers: ['nextOutcomes'] },
    { name: 'a month summary', url: '/review/month/2026-12-01', freeMarkers: ['drop', 'strategy'] },
    { name: 'a year summary', url: '/review/year/2026-01-01' },
    { name: 'Fill from my days', url: '/review/year/2026-01-01', taps: ['Fill from my days'] },
  ])('in $name', ({ url, taps, freeMarkers = [] }) => {
    test('is hidden from a free user', async () => {
      expect(await listMarkersOnScreen({ url, taps })).toEqual(freeMarkers);
    });

    test('is shown to a subscriber', async () => {
      const markers = await listMarkersOnScreen({ url, taps, isEntitled: true });

      expect(markers.length).toBeGreaterThan(freeMarkers.length);
    });
  });

  test('is on no tab', async () => {
    const taps = ['Learn', 'Horizon', 'Profile', 'Reviews'];

    expect(await listMarkersOnScreen({ url: '/', taps })).toEqual([]);
  });

  test('is not restored from a form draft', async () => {
    const app = await openScreen({ url: '/' });
    await app.database.write((sql) =>
      saveFormDraft(sql, { kind: 'morning', date: DAY_31 }, { outcome: buildMarkedText('draft') }),
    );
    await app.restartApp(`/morning?date=${DAY_31}`);

    expect(listRenderedMarkers()).toEqual([]);
  });

  test('is in no search result', async () => {
    await searchMarkedText();

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
    expect(listRenderedMarkers()).toEqual([]);
  });

  test('leaves the search results when Plus lapses', async () => {
    const app = await searchMarkedText({ isEntitled: true });
    expect(listRenderedMarkers()).not.toEqual([]);

    await changeStoreState(app, { ownedPlan: null });

    expect(listRenderedMarkers()).toEqual([]);
  });
});
