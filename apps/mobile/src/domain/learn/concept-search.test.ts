import { buildConceptIndex, searchConcepts } from './concept-search';

const buildConcept = (title, fields) => ({
  title,
  summary: '',
  body: '',
  virtueTags: [],
  ...fields,
});

const INDEX = buildConceptIndex([
  buildConcept('Evasion', { body: 'A café’s value falls.', virtueTags: ['honesty'] }),
  buildConcept('Self-Esteem', { summary: 'Your own value.' }),
  buildConcept('Objective Value'),
  buildConcept('Value'),
]);

const searchTitles = (query) => searchConcepts(INDEX, query).map(({ title }) => title);

test('ranks the exact title, then titles, summaries and bodies', () => {
  expect(searchTitles('value')).toEqual(['Value', 'Objective Value', 'Self-Esteem', 'Evasion']);
});

test.each([
  ['a word prefix', 'eva', 'Evasion'],
  ['a different case, accent and apostrophe', " CAFE'S ", 'Evasion'],
  ['a hyphenated title without its hyphen', 'self esteem', 'Self-Esteem'],
  ['words in any order', 'value objective', 'Objective Value'],
  ['a virtue tag', 'honesty', 'Evasion'],
])('matches %s', (_name, query, expectedTitle) => {
  expect(searchTitles(query)).toEqual([expectedTitle]);
});

test.each(['alue', 'value zebra', '.*', '価値'])('finds nothing for "%s"', (query) => {
  expect(searchTitles(query)).toEqual([]);
});
