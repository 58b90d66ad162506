import {
  buildSearchText,
  getNameKey,
  normalizeSearchText,
  sanitizeOptionalText,
  sanitizeText,
  validateText,
} from './text';

test('sanitizeText removes NUL and outer white space, and keeps inner line breaks', () => {
  expect(sanitizeText('\0 one\0\ntwo \n')).toBe('one\ntwo');
});

test('sanitizeOptionalText turns blank text into null', () => {
  expect(sanitizeOptionalText(' \0\n')).toBeNull();
});

describe('validateText', () => {
  const rule = { limit: 200, requiredMessage: 'Required.' };

  test('counts an emoji as one character', () => {
    expect(validateText(`${'a'.repeat(199)}😀`, rule)).toBeUndefined();
  });

  test('does not count outer white space', () => {
    expect(validateText(` ${'a'.repeat(200)} `, rule)).toBeUndefined();
  });

  test('gives the limit and the length of text that is too long', () => {
    expect(validateText('a'.repeat(201), rule)).toBe('Keep this to 200 characters. It has 201.');
  });

  test('rejects required text that has only spaces', () => {
    expect(validateText('   ', rule)).toBe('Required.');
  });

  test('accepts empty optional text', () => {
    expect(validateText('', { limit: 200 })).toBeUndefined();
  });
});

describe('getNameKey', () => {
  test.each([
    ['Craft', ' cRAFT '],
    ['Deep work', 'Deep \u00a0 work'],
    ['Études', 'e\u0301tudes'],
    ['Craft', 'Ｃｒａｆｔ'],
    ['Muße', 'MUSSE'],
    ['Muße', 'MUẞE'],
    ['λόγος', 'ΛΌΓΟΣ'],
  ])('equates %j and %j', (name, otherName) => {
    expect(getNameKey(otherName)).toBe(getNameKey(name));
  });

  test('distinguishes names that differ by an accent', () => {
    expect(getNameKey('Résumé')).not.toBe(getNameKey('Resume'));
  });
});

describe('search text', () => {
  test('ignores case, accents and the style of quotation marks', () => {
    expect(normalizeSearchText('“Café’s” İLK')).toBe(`"cafe's" ilk`);
  });

  test('matches a prefix that ends in sigma', () => {
    expect(normalizeSearchText('κόσμος')).toContain(normalizeSearchText('ΚΟΣ'));
  });

  test('puts each present field on its own line', () => {
    expect(buildSearchText(['One', null, '', 'Two'])).toBe('one\ntwo');
  });
});
