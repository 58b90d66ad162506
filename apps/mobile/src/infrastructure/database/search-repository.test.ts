import fc from 'fast-check';

import { searchJournal } from './search-repository';
import {
  buildCustomAnswer,
  buildCustomQuestion,
  buildDay,
  buildReview,
} from '../../../test/builders';
import { assertAsyncProperty, timeZoneArbitrary } from '../../../test/property-testing';
import { createSeededDatabase } from '../../../test/test-database';
import { addDays, listDates, MIN_DATE } from '../../domain/dates/local-date';
import { getStartOfDay } from '../../domain/dates/start-of-day';
import { getSearchResultKey, parseSearchTerms } from '../../domain/history/search';
import { isReviewLocked } from '../../domain/reviews/review';

const DATE = '2027-01-11';
const DAY_KEY = `${DATE}/day`;
const HOUR_MS = 3_600_000;

const ANSWERED_JOURNAL = {
  days: [buildDay(DATE, { outcome: 'Walk home' })],
  customQuestions: [buildCustomQuestion('1')],
  customAnswers: [{ ...buildCustomAnswer('1', DATE), text: 'The walk by the canal' }],
};

function readPage(database, query, options = {}) {
  const { lastResult = null, limit = 50, historyStart = MIN_DATE, timeZone = 'UTC' } = options;
  const historyStartTime = getStartOfDay(historyStart, timeZone);
  const criteria = { terms: parseSearchTerms(query), historyStart, historyStartTime };
  return database.read((sql) => searchJournal(sql, criteria, lastResult, limit));
}

async function findResultKeys(journal, query, options) {
  const results = await readPage(await createSeededDatabase(journal), query, options);
  return results.map(getSearchResultKey);
}

const searchOutcome = (outcome, query) =>
  findResultKeys({ days: [buildDay(DATE, { outcome })] }, query);

describe('coverage', () => {
  test.each(['outcome', 'obstacle', 'ifThen', 'middayNote', 'workDone', 'result', 'avoided'])(
    'finds a day by its %s',
    async (fieldName) => {
      const days = [buildDay(DATE, { [fieldName]: 'The canal' })];
      expect(await findResultKeys({ days }, 'canal')).toEqual([DAY_KEY]);
    },
  );

  test.each([
    ['done', 'The canal'],
    ['notDone', 'The canal'],
    ['nextOutcomes', ['', '', 'The canal']],
    ['drop', 'The canal'],
    ['strategy', 'The canal'],
  ])('finds a review by its %s', async (fieldName, value) => {
    const reviews = [buildReview('week', '2027-01-04', { [fieldName]: value })];
    expect(await findResultKeys({ reviews }, 'canal')).toEqual(['2027-01-10/week']);
  });

  test.each([
    ['a custom answer matches', 'canal'],
    ['the entry and a custom answer both match', 'walk'],
    ['the terms are split between the entry and a custom answer', 'canal home'],
  ])('returns the day once when %s', async (_case, query) => {
    expect(await findResultKeys(ANSWERED_JOURNAL, query)).toEqual([DAY_KEY]);
  });

  test('ignores the mentor reply', async () => {
    const days = [buildDay(DATE, { mentorReply: 'The canal' })];
    expect(await findResultKeys({ days }, 'canal')).toEqual([]);
  });
});

describe('matching', () => {
  test.each([
    ['ЧЕРТЁЖ', 'чертеж'],
    ['Οδός', 'ΟΔΟΣ'],
    ['Straße', 'STRASSE'],
    ['Cafe\u0301', 'CAFÉ'],
    ['I didn’t', "didn't"],
    ["I didn't", 'didn’t'],
    ['Call the surveyor', ' surveyor\0  call '],
  ])('finds %j with the query %j', async (outcome, query) => {
    expect(await searchOutcome(outcome, query)).toEqual([DAY_KEY]);
  });

  test.each(['%', '_', '\\', '"', "'", '*', '?', '[', ']', '[x]'])(
    'takes %s literally',
    async (symbol) => {
      const days = [
        buildDay(DATE, { outcome: `a${symbol}b` }),
        buildDay('2027-01-10', { outcome: 'axb ab' }),
      ];
      expect(await findResultKeys({ days }, `a${symbol}b`)).toEqual([DAY_KEY]);
    },
  );

  test('requires every term', async () => {
    expect(await searchOutcome('Call the surveyor', 'call builder')).toEqual([]);
  });

  test('requires the whole term, not only its suffix', async () => {
    expect(await searchOutcome('Call the purveyor', 'surveyor')).toEqual([]);
  });

  test('returns nothing for a query without terms', async () => {
    expect(await searchOutcome('Cafe\u0301 visit', ' \u0301 ')).toEqual([]);
  });

  test('accepts the most terms that a valid query can have', async () => {
    const query = Array.from({ length: 100 }, (_, index) =>
      String.fromCodePoint(0x4e00 + index),
    ).join(' ');
    expect(await searchOutcome(query, query)).toEqual([DAY_KEY]);
  });
});

test.each([1, 2, 3, 4])('pages of %i list each result once, newest first', async (limit) => {
  // 2023-12-31 ends a week, a month and a year.
  const database = await createSeededDatabase({
    days: listDates({ start: '2023-12-30', end: '2024-01-01' }).map((date) => buildDay(date)),
    reviews: ['week', 'month', 'year'].map((kind) =>
      buildReview(kind, '2023-12-31', { done: 'One outcome' }),
    ),
  });

  const results = [];
  let page;
  do {
    page = await readPage(database, 'outcome', { lastResult: results.at(-1), limit });
    results.push(...page);
  } while (page.length === limit);

  expect(results.map(getSearchResultKey)).toEqual([
    '2024-01-01/day',
    '2023-12-31/year',
    '2023-12-31/week',
    '2023-12-31/month',
    '2023-12-31/day',
    '2023-12-30/day',
  ]);
});

describe('the history window', () => {
  test('includes its first day', async () => {
    expect(await findResultKeys(ANSWERED_JOURNAL, 'walk', { historyStart: DATE })).toEqual([
      DAY_KEY,
    ]);
  });

  test('excludes an earlier day and its custom answers', async () => {
    expect(
      await findResultKeys(ANSWERED_JOURNAL, 'walk', { historyStart: addDays(DATE, 1) }),
    ).toEqual([]);
  });

  test('excludes exactly the reviews that isReviewLocked locks, in every time zone', () =>
    assertAsyncProperty(
      timeZoneArbitrary,
      fc.constantFrom('2027-03-14', '2027-03-15', '2027-03-28'),
      fc.option(fc.integer({ min: -15, max: 15 })),
      fc.constantFrom('complete', 'draft'),
      async (timeZone, historyStart, offsetHours, status) => {
        const createdAt =
          offsetHours === null
            ? null
            : new Date(Date.parse(historyStart) + offsetHours * HOUR_MS).toISOString();
        const review = buildReview('week', '2027-03-14', { status, createdAt });

        const keys = await findResultKeys({ reviews: [review] }, 'survey', {
          historyStart,
          timeZone,
        });

        expect(keys.length === 0).toBe(isReviewLocked(review, { historyStart }, timeZone));
      },
    ));
});
