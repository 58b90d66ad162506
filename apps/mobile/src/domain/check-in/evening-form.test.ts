import {
  findFirstInvalidStep,
  resolveFollowedRule,
  toCustomAnswers,
  toEveningFields,
  validateEvening,
} from './evening-form';
import { buildDay } from '../../../test/builders';
import { hasFieldErrors } from '../field-errors';

const QUESTION = { id: 'q1', text: 'What did you enjoy?', active: true, order: 0 };
const ANSWER = { questionId: 'q1', questionText: 'What was fun?', text: 'The walk' };

function buildRecords(entryFields, records) {
  const entry = buildDay('2027-01-12', { ifThen: 'If A, then B.', ...entryFields });
  return { entry, customQuestions: [], customAnswers: [], ...records };
}

function resolveAfterChanges(entryFields, changes) {
  const records = buildRecords(entryFields);
  return resolveFollowedRule({ ...toEveningFields(records), ...changes }, records.entry);
}

describe('the followed-rule answer', () => {
  test('is empty by default when there is a rule', () => {
    expect(resolveAfterChanges({}, { obstacleAppeared: true })).toBeNull();
  });

  test("keeps the user's choice when the obstacle did not appear", () => {
    expect(resolveAfterChanges({}, { followedRule: 'yes', obstacleAppeared: false })).toBe('yes');
  });

  test('stays cleared when a saved evening is edited', () => {
    expect(resolveAfterChanges({ obstacleAppeared: false, followedRule: null }, {})).toBeNull();
  });

  test('drops a saved default once the obstacle is said to have appeared', () => {
    expect(
      resolveAfterChanges(
        { obstacleAppeared: false, followedRule: 'na' },
        { obstacleAppeared: true },
      ),
    ).toBeNull();
  });
});

describe('validateEvening', () => {
  test('does not count a preselected "Not applicable" as an answer', () => {
    expect(hasFieldErrors(validateEvening(toEveningFields(buildRecords({ ifThen: '' })), []))).toBe(
      true,
    );
  });

  test('does not count white space as an answer', () => {
    expect(
      hasFieldErrors(validateEvening({ ...toEveningFields(buildRecords()), avoided: ' \n' }, [])),
    ).toBe(true);
  });

  test('points to the last step for an over-long custom answer', () => {
    const fields = { ...toEveningFields(buildRecords()), 'answer:q1': 'a'.repeat(10_001) };

    expect(findFirstInvalidStep(validateEvening(fields, [QUESTION]))).toBe('customQuestions');
  });
});

describe('toCustomAnswers', () => {
  test('keeps the text with which an edited question was asked', () => {
    const records = buildRecords({}, { customQuestions: [QUESTION], customAnswers: [ANSWER] });

    expect(toCustomAnswers(toEveningFields(records), records)).toEqual([ANSWER]);
  });

  test('keeps a drafted answer to a question that has since been deactivated', () => {
    const records = buildRecords({}, { customQuestions: [{ ...QUESTION, active: false }] });
    const fields = { ...toEveningFields(records), 'answer:q1': 'The walk' };

    expect(toCustomAnswers(fields, records)).toMatchObject([{ text: 'The walk' }]);
  });

  test('leaves out an unanswered question', () => {
    const records = buildRecords({}, { customQuestions: [QUESTION] });

    expect(toCustomAnswers(toEveningFields(records), records)).toEqual([]);
  });
});
