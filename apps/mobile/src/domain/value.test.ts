import { getLeadingValue, getValueName, validateValueName } from './value';
import { buildValue } from '../../test/builders';

const CRAFT = buildValue('Craft');
const ARCHIVED_VALUE = buildValue('Reputation', { archived: true });
const VALUES = [ARCHIVED_VALUE, CRAFT];

test('the leading value is the first that is not archived', () => {
  expect(getLeadingValue(VALUES)).toBe(CRAFT);
});

test.each([
  ['reputation', 'Reputation'],
  ['deleted', null],
  [null, null],
])('the value id %s has the name %s', (valueId, expectedName) =>
  expect(getValueName(VALUES, valueId)).toBe(expectedName),
);

describe('validateValueName', () => {
  test('accepts a new name of 60 characters', () => {
    expect(validateValueName('a'.repeat(60), VALUES)).toBeUndefined();
  });

  test.each([
    ['a blank name', ' ', 'Give the value a name.'],
    ['a long name', 'a'.repeat(61), 'Keep this to 60 characters. It has 61.'],
    ['a duplicate', ' CRAFT', 'You already have a value called “Craft”.'],
    [
      'an archived duplicate',
      'reputation',
      'You already have an archived value called “Reputation”.',
    ],
  ])('rejects %s', (_case, name, expectedMessage) => {
    expect(validateValueName(name, VALUES)).toBe(expectedMessage);
  });
});
