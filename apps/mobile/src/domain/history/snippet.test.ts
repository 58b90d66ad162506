import fc from 'fast-check';

import { parseSearchTerms } from './search';
import { buildSnippet } from './snippet';
import { assertProperty } from '../../../test/property-testing';
import { normalizeSearchText } from '../text';

/** Returns the snippet with each match in brackets. */
function formatSnippet(text, query) {
  return buildSnippet(text, parseSearchTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  ['letter case', 'Call the Surveyor', 'SURVEY', 'Call the [Survey]or'],
  ['a composed accent', 'Meet at the Café', 'cafe', 'Meet at the [Café]'],
  [
    'combining accents',
    'E\u0301te\u0301 au cafe\u0301!',
    'café',
    'E\u0301te\u0301 au [cafe\u0301]!',
  ],
  ['letters that expand', 'Große Straße 12', 'strasse', 'Große [Straße] 12'],
  ['half of an expanded letter', 'Maß', 'mas', '[Maß]'],
  ['syllables that decompose', '오늘 도면 완성', '도면', '오늘 [도면] 완성'],
  ['a curly apostrophe', 'I didn’t call', "didn't", 'I [didn’t] call'],
  ['a joined emoji', '😀 Dinner 👨‍👩‍👧 at six', '👩', '😀 Dinner [👨‍👩‍👧] at six'],
  ['regular expression syntax', 'Fee (a.b) or axb', '(a.b)', 'Fee [(a.b)] or axb'],
])('highlights the original text despite %s', (_case, text, query, expected) => {
  expect(formatSnippet(text, query)).toBe(expected);
});

test('highlights every occurrence of every term', () => {
  expect(formatSnippet('Run, rest, run', 'rest run')).toBe('[Run], [rest], [run]');
});

test('puts the text on one line', () => {
  expect(formatSnippet('Plans\n\nSections', 'plans')).toBe('[Plans] Sections');
});

test('cuts a long text between words around the match', () => {
  const text = `${'before '.repeat(700)}stair ${'after '.repeat(700)}`;
  expect(formatSnippet(text, 'stair')).toMatch(/^…(before ){5}\[stair\]( after){15}…$/);
});

test('cuts a long text that has no spaces', () => {
  const text = `${'一'.repeat(500)}図面${'二'.repeat(500)}`;
  expect(formatSnippet(text, '図面')).toMatch(/^…一{40}\[図面\]二{98}…$/);
});

test('centers the excerpt on the longest term', () => {
  expect(formatSnippet(`A ${'word '.repeat(100)}staircase`, 'a staircase')).toMatch(
    /\[staircase\]$/,
  );
});

test('the highlighted text contains the term, whatever precedes it', () => {
  const unit = fc.constantFrom('a', 'É', 'e\u0301', 'ß', 'İ', 'Σ', 'ﬁ', '한', '😀', '’');
  assertProperty(
    fc.string({ unit, maxLength: 300, size: 'max' }),
    fc.string({ unit, minLength: 1 }),
    (prefix, word) => {
      const [term] = parseSearchTerms(word);
      const match = buildSnippet(prefix + word, [term]).find(({ isMatch }) => isMatch);
      expect(normalizeSearchText(match.text)).toContain(term);
    },
  );
});
