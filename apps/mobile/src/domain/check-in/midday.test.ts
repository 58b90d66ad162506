import { hasFieldErrors } from '../field-errors';
import { toMiddayAnswers, validateMidday } from './midday';

const SAVED_ANSWERS = { middayStatus: 'no', middayNote: 'Email' };
const STATUS_ERROR = 'Choose Yes, No or Switched.';

describe('validateMidday', () => {
  test('accepts a status without a note', () => {
    const errors = validateMidday({ middayStatus: 'yes', middayNote: '' }, null);

    expect(hasFieldErrors(errors)).toBe(false);
  });

  test('rejects an empty form when no midday is saved', () => {
    const errors = validateMidday({ middayStatus: null, middayNote: '' }, null);

    expect(errors.middayStatus).toBe(STATUS_ERROR);
  });

  test('accepts an empty form that clears a saved midday', () => {
    const errors = validateMidday({ middayStatus: null, middayNote: ' ' }, SAVED_ANSWERS);

    expect(hasFieldErrors(errors)).toBe(false);
  });

  test('rejects a note without a status', () => {
    const errors = validateMidday({ middayStatus: null, middayNote: 'Email' }, SAVED_ANSWERS);

    expect(errors.middayStatus).toBe(STATUS_ERROR);
  });

  test('accepts a note of 10,000 code points', () => {
    const errors = validateMidday({ middayStatus: 'yes', middayNote: '😀'.repeat(10_000) }, null);

    expect(hasFieldErrors(errors)).toBe(false);
  });
});

describe('toMiddayAnswers', () => {
  test.each([
    [' Email\n', 'Email'],
    ['  ', null],
  ])('stores the note %j as %j', (middayNote, expectedNote) => {
    expect(toMiddayAnswers({ middayStatus: 'no', middayNote }).middayNote).toBe(expectedNote);
  });
});
