import {
  activateQuestion,
  isActiveLimitReached,
  reorderQuestions,
  validateQuestionText,
} from './custom-question';
import { buildCustomQuestion, buildCustomQuestions } from '../../test/builders';

describe('validateQuestionText', () => {
  test('rejects blank text', () => {
    expect(validateQuestionText('  ', [])).toBe('Write the question.');
  });

  test('accepts 200 code points', () => {
    expect(validateQuestionText(`${'a'.repeat(199)}😀`, [])).toBeUndefined();
  });

  test('rejects 201 code points', () => {
    expect(validateQuestionText('a'.repeat(201), [])).toBe(
      'Keep this to 200 characters. It has 201.',
    );
  });

  test('rejects a duplicate that differs in case and spacing', () => {
    const error = validateQuestionText(' QUESTION  a?', [buildCustomQuestion('a')]);

    expect(error).toBe('You already ask this question.');
  });

  test('suggests reactivating an inactive duplicate', () => {
    const error = validateQuestionText('Question a?', [
      buildCustomQuestion('a', { active: false }),
    ]);

    expect(error).toBe('This question is under Inactive. Reactivate it there.');
  });
});

describe('isActiveLimitReached', () => {
  test.each([
    [9, false],
    [10, true],
    [12, true],
  ])('with %i active questions and an inactive one returns %s', (activeCount, expected) => {
    const inactiveQuestion = buildCustomQuestion('inactive', { active: false });

    expect(isActiveLimitReached([...buildCustomQuestions(activeCount), inactiveQuestion])).toBe(
      expected,
    );
  });
});

describe('reorderQuestions', () => {
  test.each([
    ['1', 1, ['2', '1', '3']],
    ['3', 1, ['1', '3', '2']],
  ])('moves question %s to index %i', (questionId, targetIndex, expectedIds) => {
    const questions = reorderQuestions(buildCustomQuestions(3), questionId, targetIndex);

    expect(questions.map(({ id }) => id)).toEqual(expectedIds);
  });

  test('renumbers imported questions that have the same order', () => {
    const questions = ['a', 'b'].map((id) => buildCustomQuestion(id, { order: 5 }));

    expect(reorderQuestions(questions, 'b', 0)).toMatchObject([
      { id: 'b', order: 0 },
      { id: 'a', order: 1 },
    ]);
  });
});

describe('activateQuestion', () => {
  const newQuestion = { id: 'new', text: 'Why?' };

  test('orders the question after every existing one', () => {
    const question = activateQuestion(newQuestion, [buildCustomQuestion('a', { order: 7 })]);

    expect(question).toEqual({ ...newQuestion, active: true, order: 8 });
  });

  test('throws at the active limit', () => {
    expect(() => activateQuestion(newQuestion, buildCustomQuestions(10))).toThrow(RangeError);
  });
});
