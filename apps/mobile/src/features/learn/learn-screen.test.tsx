import { screen } from '@testing-library/react-native';

import { SAVE_ERROR, TODAY } from '../../../test/constants';
import { renderApp } from '../../../test/render-app';
import { fillField, goBack, pressButton, pressRadio, pressTab } from '../../../test/user-actions';
import {
  findCollection,
  findComparison,
  findConcept,
  getDimFramework,
} from '../../infrastructure/content/content-library';
import { findProfile } from '../../infrastructure/database/profile-repository';
import { TAB_ROLE } from '../../shared/components/tab-role';

const SEARCH_LABEL = 'Search 86 concepts';
const STARTER_PATH = '/collection/thirty-day-starter';

const openPath = (url, conceptsRead = {}) =>
  renderApp({ url, journal: { profile: { conceptsRead } } });
const openComparison = (id) => renderApp({ url: `/comparison/${id}`, isEntitled: true });
const readConceptsRead = async (app) => (await app.database.read(findProfile)).conceptsRead;
const getHeading = (name) => screen.getByRole('heading', { name });

async function openSegment(name, options) {
  const app = await renderApp({ url: '/learn', ...options });
  await pressTab(name);
  return app;
}

describe('the concept list', () => {
  test('is grouped by branch', async () => {
    await openPath('/learn');

    expect(getHeading('The virtues')).toBeVisible();
    expect(getHeading('Relationships')).toBeVisible();
  });

  test('lists a title match first', async () => {
    await openPath('/learn');
    fillField(SEARCH_LABEL, 'money');

    expect(screen.getAllByRole('button', { name: /, / })[0]).toHaveAccessibleName(/^Money,/);
  });

  test('says when nothing matches', async () => {
    await openPath('/learn');
    fillField(SEARCH_LABEL, 'zzzz');

    expect(getHeading('No concept matches')).toBeVisible();
  });

  test('marks a concept as read on return from it', async () => {
    await openPath('/learn');
    await pressButton(/^Pride,/);
    await goBack();

    expect(screen.getByRole('button', { name: /^Pride, read,/ })).toBeVisible();
  });
});

describe('a concept', () => {
  test('shows its body, virtue tags and question', async () => {
    await openPath('/concept/evasion');

    const { body, actQuestion } = findConcept('evasion');
    for (const text of [...body.split('\n\n'), 'Rationality', 'Honesty', actQuestion])
      expect(screen.getByText(text)).toBeVisible();
  });

  test('opens Morning with its id', async () => {
    await openPath('/learn');
    await pressButton(/^Evasion,/);
    await pressButton('Take it into today');

    expect(screen).toHavePathnameWithParams('/morning?conceptId=evasion');
  });

  test('is added to the concepts already read', async () => {
    const app = await openPath('/concept/evasion', { pride: '2026-12-01' });

    expect(await readConceptsRead(app)).toEqual({ pride: '2026-12-01', evasion: TODAY });
  });

  test('keeps the date of its first reading', async () => {
    const app = await openPath('/concept/pride', { pride: '2026-12-01' });

    expect(await readConceptsRead(app)).toEqual({ pride: '2026-12-01' });
  });

  test('can be marked as read after a failed write', async () => {
    const app = await openPath('/collection/seven-virtues');
    app.database.failNextCommits(2);
    await pressButton('Start with Virtue');
    expect(screen.getByText(SAVE_ERROR)).toBeVisible();

    await pressButton('Mark as read');
    expect(screen.queryByText(SAVE_ERROR)).toBeNull();
    expect(await readConceptsRead(app)).toEqual({ virtue: TODAY });
  });

  test.each([
    ['locked', 'productive-work'],
    ['unrelated', 'seven-virtues'],
    ['unknown', 'unknown'],
  ])('opens under its branch when collectionId is %s', async (_name, collectionId) => {
    await openPath(`/concept/money?collectionId=${collectionId}`);

    expect(getHeading('Money')).toBeVisible();
    expect(screen.getByText('Work')).toBeVisible();
  });

  test('has no next concept at the end of a collection', async () => {
    await openPath('/concept/pride?collectionId=seven-virtues');

    expect(screen.getByText('The Seven Virtues · 8/8')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Next concept' })).toBeNull();
  });
});

describe('a collection', () => {
  test('keeps its progress after a restart', async () => {
    const app = await openPath('/collection/seven-virtues');
    await pressButton('Start with Virtue');
    await pressButton('Next concept');
    await app.restartApp('/collection/seven-virtues');

    expect(getHeading('2 of 8 read')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Continue with Independence' })).toBeVisible();
  });

  test('is one step back after several concepts', async () => {
    const app = await openPath(STARTER_PATH);
    await pressButton('Start with Why Philosophy');
    await pressButton('Next concept');
    await goBack();

    expect(app.getPathname()).toBe(STARTER_PATH);
  });
});

describe('the starter', () => {
  test('resumes at the next unread day after a gap', async () => {
    await openPath('/learn', { 'need-for-philosophy': '2026-11-01' });
    await pressTab('Collections');
    await pressButton('Day 2 of 30');

    expect(screen.getByRole('button', { name: 'Continue with Value' })).toBeVisible();
  });

  test('allows reading ahead once the concept for today is read', async () => {
    await openPath(STARTER_PATH, { 'need-for-philosophy': TODAY });
    await pressButton('Read ahead');

    expect(screen.getByText('Thirty days · Day 2')).toBeVisible();
  });
});

describe('a comparison', () => {
  test('gives both views and the reply for each disagreement', async () => {
    await openComparison('plato');

    for (const text of findComparison('plato').disagreements.flatMap(Object.values))
      expect(screen.getByText(text)).toBeVisible();
  });

  test.each([
    ['its closest mode', 'plato', 'Misintegration'],
    ['integration when closestMode is null', 'buddhism', 'Integration'],
  ])('opens on %s', async (_name, id, expectedMode) => {
    await openComparison(id);

    expect(screen.getByRole(TAB_ROLE, { name: expectedMode })).toBeSelected();
  });

  test('shows the note of the selected mode', async () => {
    await openComparison('plato');
    await pressTab('Disintegration');

    expect(screen.getByText(findComparison('plato').dimNotes.disintegration)).toBeVisible();
  });

  test('links to the framework', async () => {
    await openComparison('plato');
    await pressButton(getDimFramework().title);

    expect(getHeading(getDimFramework().title)).toBeVisible();
  });

  test('links to the next comparison', async () => {
    await openComparison('plato');
    await pressButton('Next comparison');

    expect(getHeading('Aristotle')).toBeVisible();
  });
});

describe.each([
  ['Collections', findCollection('facing-facts'), '/collection/facing-facts'],
  ['Comparisons', findComparison('stoicism'), '/comparison/stoicism'],
])('a paid item in %s', (segment, { title, summary }, path) => {
  test('shows its summary to a free user', async () => {
    await openSegment(segment);

    expect(screen.getByText(summary)).toBeVisible();
  });

  test('opens after a free user taps it and buys Plus', async () => {
    const app = await openSegment(segment);
    await pressButton(title);
    expect(app.getPathname()).toBe('/paywall');

    await pressButton('Start free trial');
    expect(app.getPathname()).toBe(path);
  });

  test('redirects the deep link of a free user to the paywall', async () => {
    const app = await openPath(path);

    expect(app.getPathname()).toBe('/paywall');
  });

  test('opens for a subscriber', async () => {
    await openSegment(segment, { isEntitled: true });
    await pressButton(title);

    expect(getHeading(title)).toBeVisible();
  });
});

test('Quotes lists only the selected author', async () => {
  await openSegment('Quotes');
  await pressRadio('Plato');

  expect(screen.getAllByText('SOCRATES · REPUBLIC · c. 375 BCE')[0]).toBeVisible();
  expect(screen.queryByText(/ANTHEM/)).toBeNull();
});

test.each(['concept', 'collection', 'comparison'])(
  'an unknown %s id is not found',
  async (route) => {
    await openPath(`/${route}/unknown`);

    expect(getHeading('There is no such page')).toBeVisible();
  },
);
