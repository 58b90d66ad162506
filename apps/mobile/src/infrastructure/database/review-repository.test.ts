import {
  listCompletedOverviews,
  listPendingOverviews,
  listRecentOverviews,
} from './review-overview-repository';
import { findReview, listNestedReviews, saveReview } from './review-repository';
import { buildDay, buildReview } from '../../../test/builders';
import { createSeededDatabase } from '../../../test/test-database';
import { listDates } from '../../domain/dates/local-date';
import { getPeriod, PERIOD_KINDS } from '../../domain/dates/period';

const TODAY = '2027-01-12';

const listPeriodKeys = (overviews) =>
  overviews.map(({ period }) => `${period.kind} ${period.start}`);

test('saveReview keeps the id and the time of the first save', async () => {
  const period = getPeriod('week', '2027-01-04');
  const review = buildReview('week', period.start);
  const database = await createSeededDatabase({ reviews: [review] });
  await database.write((sql) =>
    saveReview(sql, period, { ...review, done: 'Edited' }, '2027-02-01T09:00:00.000Z'),
  );

  expect(await database.read((sql) => findReview(sql, period))).toEqual({
    ...review,
    done: 'Edited',
  });
});

test('listNestedReviews returns the weeks that overlap a month', async () => {
  const weekStarts = ['2026-11-23', '2026-11-30', '2026-12-28', '2027-01-04'];
  const database = await createSeededDatabase({
    reviews: weekStarts.map((date) => buildReview('week', date)),
  });
  const reviews = await database.read((sql) =>
    listNestedReviews(sql, getPeriod('month', '2026-12-01')),
  );

  expect(reviews.map((review) => review.periodStart)).toEqual(['2026-11-30', '2026-12-28']);
});

test('listRecentOverviews returns current periods, drafts and the latest period with an entry', async () => {
  const database = await createSeededDatabase({
    days: [buildDay('2026-05-05'), buildDay('2026-10-07')],
    reviews: [buildReview('month', '2026-02-01', { status: 'draft' })],
  });
  const { overviews } = await database.read((sql) => listRecentOverviews(sql, TODAY));

  expect(listPeriodKeys(overviews)).toEqual([
    'year 2027-01-01',
    'month 2027-01-01',
    'week 2027-01-11',
    'week 2027-01-04',
    'year 2026-01-01',
    'month 2026-10-01',
    'week 2026-10-05',
    'month 2026-02-01',
  ]);
});

test('listCompletedOverviews pages through periods that end on the same date', async () => {
  const database = await createSeededDatabase({
    reviews: PERIOD_KINDS.map((kind) => buildReview(kind, '2023-12-31')),
  });
  const firstPage = await database.read((sql) =>
    listCompletedOverviews(sql, { lastItem: null, limit: 2 }),
  );
  const secondPage = await database.read((sql) =>
    listCompletedOverviews(sql, { lastItem: firstPage[1], limit: 2 }),
  );

  expect(listPeriodKeys([...firstPage, ...secondPage])).toEqual([
    'week 2023-12-25',
    'month 2023-12-01',
    'year 2023-01-01',
  ]);
});

describe('listPendingOverviews', () => {
  const readPending = async (journal) =>
    (await createSeededDatabase(journal)).read((sql) =>
      listPendingOverviews(sql, TODAY, { lastItem: null, limit: 100 }),
    );

  test('leaves out current periods and complete reviews', async () => {
    const overviews = await readPending({
      days: [buildDay('2026-10-07'), buildDay(TODAY)],
      reviews: [buildReview('month', '2026-10-01')],
    });

    expect(listPeriodKeys(overviews)).toEqual(['year 2026-01-01', 'week 2026-10-05']);
  });

  test('derives the same periods as getPeriod over a leap year', async () => {
    const dates = listDates({ start: '2023-12-31', end: '2025-01-01' });
    const overviews = await readPending({ days: dates.map((date) => buildDay(date)) });
    const serializePeriod = ({ kind, start, end }) => `${kind} ${start} ${end}`;
    const expected = dates.flatMap((date) =>
      PERIOD_KINDS.map((kind) => serializePeriod(getPeriod(kind, date))),
    );

    expect(new Set(overviews.map(({ period }) => serializePeriod(period)))).toEqual(
      new Set(expected),
    );
  });
});

test('the reads behind the list scan neither days nor reviews', async () => {
  const database = await createSeededDatabase();
  const planSteps = [];
  await database.read(async (sql) => {
    const explainingSql = {
      async getAll(statement, parameters) {
        const plan = await sql.getAll(`EXPLAIN QUERY PLAN ${statement}`, parameters);
        planSteps.push(...plan.map((step) => step.detail));
        return sql.getAll(statement, parameters);
      },
    };
    await listRecentOverviews(explainingSql, TODAY);
    await listCompletedOverviews(explainingSql, { lastItem: null, limit: 50 });
  });

  expect(planSteps).toContainEqual(expect.stringMatching(/^SEARCH days/));
  expect(planSteps).not.toContainEqual(expect.stringMatching(/^SCAN (days|reviews)/));
});
