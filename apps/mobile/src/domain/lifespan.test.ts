import { getAge, parseLifespanYears, validateLifespan } from './lifespan';

const TODAY = '2027-01-12';

test.each([
  ['2027-02-28', 26],
  ['2027-03-01', 27],
  ['2028-02-29', 28],
])('on %s someone born on 2000-02-29 is %i', (today, expectedAge) =>
  expect(getAge('2000-02-29', today)).toBe(expectedAge),
);

describe('parseLifespanYears', () => {
  test.each(['85', ' 85 ', '８５'])('reads %j', (text) => {
    expect(parseLifespanYears(text)).toBe(85);
  });

  test.each(['', '85.5', '-85', '1e2', '0x55', '85 years'])('rejects %j', (text) => {
    expect(parseLifespanYears(text)).toBeNaN();
  });
});

describe('validateLifespan', () => {
  test.each(['50', '120'])('accepts the bound %s', (lifespanText) => {
    expect(validateLifespan({ birthDate: null, lifespanText }, TODAY)).toEqual({});
  });

  test.each([
    ['49', 'Choose a lifespan from 50 to 120.'],
    ['121', 'Choose a lifespan from 50 to 120.'],
    ['', 'Enter a whole number of years, from 50 to 120.'],
  ])('rejects the lifespan %j', (lifespanText, expectedMessage) => {
    expect(validateLifespan({ birthDate: null, lifespanText }, TODAY)).toEqual({
      lifespanText: expectedMessage,
    });
  });

  test('accepts a lifespan until the birthday that reaches it', () => {
    const fields = { birthDate: '1977-01-20', lifespanText: '50' };

    expect(validateLifespan(fields, '2027-01-19')).toEqual({});
    expect(validateLifespan(fields, '2027-01-20')).toEqual({
      lifespanText: 'You are 50. Choose a lifespan from 51 to 120.',
    });
  });

  test.each([TODAY, '1907-01-13'])('accepts the birth date %s', (birthDate) => {
    expect(validateLifespan({ birthDate, lifespanText: '120' }, TODAY)).toEqual({});
  });

  test.each([
    ['2027-01-13', 'A birth date cannot be in the future.'],
    ['1907-01-12', 'That would make you 120. Check the year.'],
  ])('rejects the birth date %s', (birthDate, expectedMessage) => {
    expect(validateLifespan({ birthDate, lifespanText: '120' }, TODAY)).toEqual({
      birthDate: expectedMessage,
    });
  });
});
