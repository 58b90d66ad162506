import { getAccess } from '../access';
import { isReviewLocked } from './review';
import {
  countMissingAnswers,
  toReviewAnswers,
  toReviewFields,
  validateReview,
} from './review-fields';
import { applyFillItems, listFillItems } from './review-fill';
import { buildDay, buildReview } from '../../../test/builders';

const buildFields = (fields) => ({ ...toReviewFields(null), ...fields });

describe('isReviewLocked', () => {
  const isLockedOn = (today, review, timeZone = 'UTC') =>
    isReviewLocked(review, getAccess(null, today), timeZone);

  test.each([
    ['2027-01-12', false],
    ['2027-01-13', true],
  ])('for a week that ended on 2026-12-13, on %s it is %s', (today, expected) => {
    expect(isLockedOn(today, buildReview('week', '2026-12-13'))).toBe(expected);
  });

  test('counts from the first save when that is after the period', () => {
    const review = buildReview('month', '2026-03-01', { createdAt: '2027-01-01T09:00:00Z' });
    expect(isLockedOn('2027-01-12', review)).toBe(false);
  });

  test('takes the date of the first save in the local time zone', () => {
    const review = buildReview('month', '2026-03-01', { createdAt: '2026-12-13T02:00:00Z' });
    expect(isLockedOn('2027-01-12', review, 'America/New_York')).toBe(true);
  });

  test('locks an old saved draft too', () => {
    expect(isLockedOn('2027-01-12', buildReview('month', '2026-03-01', { status: 'draft' }))).toBe(
      true,
    );
  });
});

describe('countMissingAnswers', () => {
  test('counts a blank outcome as missing', () => {
    const fields = buildFields({ firstOutcome: 'Run', secondOutcome: '  ', thirdOutcome: 'Read' });
    expect(countMissingAnswers('week', fields)).toBe(1);
  });

  test('needs only the three outcomes for a week', () => {
    const fields = buildFields({
      firstOutcome: 'Run',
      secondOutcome: 'Draw',
      thirdOutcome: 'Read',
    });
    expect(countMissingAnswers('week', fields)).toBe(0);
  });

  test.each(['month', 'year'])('needs only the strategy for a %s', (kind) => {
    expect(countMissingAnswers(kind, buildFields({ drop: 'Refits' }))).toBe(1);
    expect(countMissingAnswers(kind, buildFields({ strategy: 'Draw first' }))).toBe(0);
  });
});

describe('validateReview', () => {
  test.each([
    ['done', 10_000],
    ['notDone', 10_000],
    ['drop', 10_000],
    ['strategy', 10_000],
    ['firstOutcome', 200],
    ['secondOutcome', 200],
    ['thirdOutcome', 200],
  ])('limits %s to %i code points', (name, limit) => {
    expect(validateReview(buildFields({ [name]: '😀'.repeat(limit) }))[name]).toBeUndefined();
    expect(validateReview(buildFields({ [name]: 'a'.repeat(limit + 1) }))[name]).toMatch(
      /^Keep this to/,
    );
  });
});

describe('toReviewAnswers', () => {
  test('keeps the index of each outcome in a draft', () => {
    expect(toReviewAnswers('week', buildFields({ secondOutcome: ' Run ' })).nextOutcomes).toEqual([
      '',
      'Run',
      '',
    ]);
  });

  test('gives a monthly review no outcomes', () => {
    expect(toReviewAnswers('month', buildFields({})).nextOutcomes).toBeNull();
  });
});

describe('filling from days', () => {
  const fillFields = (fields, entries) =>
    applyFillItems(buildFields(fields), listFillItems(entries));

  test.each([
    ['yes', { done: 'Run', notDone: '' }],
    ['partly', { done: '', notDone: 'Run (partly done)' }],
    ['no', { done: '', notDone: 'Run' }],
    [null, { done: '', notDone: '' }],
  ])('presorts an outcome whose evening answer is %s', (evDone, expected) => {
    expect(fillFields({}, [buildDay('2027-01-04', { outcome: 'Run', evDone })])).toEqual(expected);
  });

  test('leaves out a day without an outcome', () => {
    expect(listFillItems([buildDay('2027-01-04', { outcome: '', evDone: 'yes' })])).toEqual([]);
  });

  test('appends below typed text', () => {
    const entries = [buildDay('2027-01-04', { outcome: 'Run', evDone: 'yes' })];
    expect(fillFields({ done: 'Run the numbers' }, entries).done).toBe('Run the numbers\nRun');
  });

  test('adds nothing the second time', () => {
    const entries = ['2027-01-04', '2027-01-05'].map((date) => buildDay(date, { evDone: 'yes' }));
    const filledFields = fillFields({}, entries);
    expect(fillFields(filledFields, entries)).toEqual(filledFields);
  });
});
test('an outcome finished on a later day is not presorted as not done', () => {
  const entries = [
    buildDay('2027-01-04', { outcome: 'Send the drawings', evDone: 'no' }),
    buildDay('2027-01-05', { outcome: 'Send the drawings', evDone: 'yes' }),
  ];

  expect(listFillItems(entries).map(({ target }) => target)).toEqual([null, 'done']);
});
