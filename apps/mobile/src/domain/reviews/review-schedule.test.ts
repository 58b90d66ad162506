import {
  buildReviewSchedule,
  isReviewPending,
  isReviewWritable,
  parsePeriod,
} from './review-schedule';
import { getPeriod, PERIOD_KINDS } from '../dates/period';

const DATES = { today: '2027-01-12', journalStart: '2026-10-01' };

function buildOverview(kind, date, fields = {}) {
  return { period: getPeriod(kind, date), review: null, entryCount: 0, weekEntries: [], ...fields };
}

describe('parsePeriod', () => {
  test.each(PERIOD_KINDS)('accepts the first date of a %s', (kind) => {
    expect(parsePeriod(kind, '2024-01-01')).toEqual(getPeriod(kind, '2024-01-01'));
  });

  test.each([
    ['day', '2027-01-04'],
    ['week', '2027-01-05'],
    ['month', '2027-13-01'],
    ['year', '2026-12-01'],
    ['week', undefined],
  ])('rejects %s and %s', (kind, start) => {
    expect(parsePeriod(kind, start)).toBeNull();
  });
});

test('writing opens on the last day of a period', () => {
  const overview = buildOverview('month', '2027-01-01');
  expect(isReviewWritable(overview, '2027-01-30')).toBe(false);
  expect(isReviewWritable(overview, '2027-01-31')).toBe(true);
});

describe('isReviewPending', () => {
  test.each([
    ['an entry', { entryCount: 1 }, true],
    ['no entry', {}, false],
    ['a draft and no entry', { review: { status: 'draft' } }, true],
    ['a complete review', { entryCount: 1, review: { status: 'complete' } }, false],
  ])('for an ended month with %s', (_description, fields, expected) => {
    expect(isReviewPending(buildOverview('month', '2026-12-01', fields), DATES)).toBe(expected);
  });

  test('is false on the last day of the period', () => {
    const overview = buildOverview('week', '2027-01-04', { entryCount: 7 });
    expect(isReviewPending(overview, { ...DATES, today: '2027-01-10' })).toBe(false);
  });

  test.each([
    ['2027-01-04', true],
    ['2027-01-05', false],
  ])('for an empty last week in a journal started on %s it is %s', (journalStart, expected) => {
    expect(isReviewPending(buildOverview('week', '2027-01-04'), { ...DATES, journalStart })).toBe(
      expected,
    );
  });
});

describe('buildReviewSchedule', () => {
  const currentWeek = buildOverview('week', '2027-01-11');
  const lastWeek = buildOverview('week', '2027-01-04', { entryCount: 3 });
  const buildSchedule = (overviews, today = DATES.today) =>
    buildReviewSchedule({ overviews, firstEntryDate: '2027-01-04' }, { ...DATES, today });

  test('features the last ended week while it is pending', () => {
    expect(buildSchedule([currentWeek, lastWeek])).toMatchObject({
      featuredWeek: lastWeek,
      pending: [],
      inProgress: [currentWeek],
    });
  });

  test('features the current week once the last one is complete', () => {
    const completedWeek = { ...lastWeek, review: { status: 'complete' } };
    expect(buildSchedule([currentWeek, completedWeek]).featuredWeek).toBe(currentWeek);
  });

  test('features the current week on its Sunday and keeps the last one pending', () => {
    expect(buildSchedule([currentWeek, lastWeek], '2027-01-17')).toMatchObject({
      featuredWeek: currentWeek,
      pending: [lastWeek],
    });
  });
});
