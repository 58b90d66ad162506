import {
  EMPTY_MORNING_FIELDS,
  toMorningChanges,
  toMorningFields,
  validateMorning,
} from './morning';
import { buildDay } from '../../../test/builders';

const IMPORTED_ENTRY = buildDay('2027-01-12', { ifThen: 'Walk when stuck' });

const buildFields = (fields) => ({
  ...EMPTY_MORNING_FIELDS,
  outcome: 'Send the drawings',
  ...fields,
});

describe('validateMorning', () => {
  test('requires only the outcome', () => {
    expect(validateMorning(EMPTY_MORNING_FIELDS, null)).toEqual({
      outcome: 'Name one thing to finish.',
    });
  });

  test.each([
    [{ ifClause: 'I stall' }, { thenClause: 'Say what you will do then.' }],
    [{ ifClause: ' ', thenClause: 'I walk' }, { ifClause: 'Say when this rule applies.' }],
  ])('asks for the clause that %j lacks', (clauses, expectedErrors) => {
    expect(validateMorning(buildFields(clauses), null)).toEqual(expectedErrors);
  });

  test.each([
    ['outcome', 200],
    ['obstacle', 10_000],
    ['ifClause', 500],
    ['thenClause', 500],
  ])('limits %s to %i characters', (name, limit) => {
    const fields = buildFields({ ifClause: 'I stall', thenClause: 'I walk' });

    expect(validateMorning({ ...fields, [name]: 'a'.repeat(limit) }, null)).toEqual({});
    expect(validateMorning({ ...fields, [name]: 'a'.repeat(limit + 1) }, null)).toEqual({
      [name]: expect.stringMatching(/^Keep this to/),
    });
  });

  test('accepts an unedited imported plan that has one clause', () => {
    expect(validateMorning(toMorningFields(IMPORTED_ENTRY), IMPORTED_ENTRY)).toEqual({});
  });
});

describe('toMorningChanges', () => {
  test('sanitizes every text', () => {
    const fields = buildFields({
      outcome: ' Send\0 ',
      obstacle: 'Email\n',
      ifClause: ' I stall',
      thenClause: 'I walk ',
    });

    expect(toMorningChanges(fields, null)).toMatchObject({
      outcome: 'Send',
      obstacle: 'Email',
      ifThen: 'If I stall, then I walk.',
      ifClause: 'I stall',
      thenClause: 'I walk',
    });
  });

  test('leaves an unedited imported plan verbatim', () => {
    expect(toMorningChanges(toMorningFields(IMPORTED_ENTRY), IMPORTED_ENTRY)).not.toHaveProperty(
      'ifThen',
    );
  });

  test('removes the plan when both clauses are cleared', () => {
    expect(toMorningChanges(buildFields(), IMPORTED_ENTRY)).toMatchObject({
      ifThen: '',
      ifClause: null,
      thenClause: null,
    });
  });
});
