import * as v from 'valibot';

import {
  findCollection,
  findConcept,
  getDimFramework,
  listCollectionConcepts,
  listCollections,
  listComparisons,
  listConcepts,
  listQuotes,
} from './content-library';
import { STARTER_INDEX } from './starter-index';
import { STARTER_COLLECTION_ID } from '../../domain/learn/collection';
import { BRANCHES } from '../../domain/learn/concept';
import { filterQuotesByAuthor } from '../../domain/learn/quote';

const VIRTUES = [
  'rationality',
  'independence',
  'integrity',
  'honesty',
  'justice',
  'productiveness',
  'pride',
];
const DIM_MODES = ['integration', 'misintegration', 'disintegration'];

const idSchema = v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/));
const lineSchema = v.pipe(v.string(), v.regex(/^\S.*$/));
const paragraphsSchema = v.pipe(v.string(), v.regex(/^\S.*(\n\n\S.*)*$/));
const listingFields = { id: idSchema, title: lineSchema, summary: lineSchema };
const buildListSchema = (itemSchema) => v.pipe(v.array(itemSchema), v.nonEmpty());

const conceptSchema = v.strictObject({
  ...listingFields,
  branch: v.picklist(BRANCHES),
  body: paragraphsSchema,
  virtueTags: buildListSchema(v.picklist(VIRTUES)),
  actQuestion: v.pipe(lineSchema, v.endsWith('?')),
});

const collectionSchema = v.strictObject({
  ...listingFields,
  introduction: paragraphsSchema,
  conceptIds: buildListSchema(idSchema),
  free: v.boolean(),
});

const comparisonSchema = v.strictObject({
  ...listingFields,
  otherSideLabel: lineSchema,
  otherPosition: paragraphsSchema,
  disagreements: buildListSchema(
    v.strictObject({
      question: lineSchema,
      otherView: paragraphsSchema,
      objectivistView: paragraphsSchema,
      otherReply: paragraphsSchema,
    }),
  ),
  dimNotes: v.strictObject({
    ...v.entriesFromList(DIM_MODES, paragraphsSchema),
    closestMode: v.nullable(v.picklist(DIM_MODES)),
  }),
  primaryTexts: buildListSchema(lineSchema),
});

const quoteSchema = v.strictObject({
  id: idSchema,
  ...v.entriesFromList(['text', 'speaker', 'author', 'book', 'location'], lineSchema),
  year: v.pipe(v.number(), v.integer(), v.notValue(0)),
  translator: v.nullable(lineSchema),
  checkedAgainst: v.pipe(v.string(), v.url()),
});

const frameworkSchema = v.strictObject({
  title: lineSchema,
  introduction: paragraphsSchema,
  modes: v.strictTuple(
    DIM_MODES.map((mode) =>
      v.strictObject({ id: v.literal(mode), title: lineSchema, body: paragraphsSchema }),
    ),
  ),
  caveat: paragraphsSchema,
});

function listSchemaIssues(schema, input) {
  const { issues = [] } = v.safeParse(schema, input);
  return issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
}

function isWordCountWithin(text, minCount, maxCount) {
  const wordCount = text.split(/\s+/).length;
  return wordCount >= minCount && wordCount <= maxCount;
}

function joinComparisonText({ otherPosition, disagreements, dimNotes }) {
  const notes = DIM_MODES.map((mode) => dimNotes[mode]);
  return [otherPosition, ...disagreements.flatMap(Object.values), ...notes].join(' ');
}

const listIds = (records) => records.map(({ id }) => id);
const listDuplicates = (items) => items.filter((item, index) => items.indexOf(item) !== index);
const splitSentences = (text) => text.split(/(?<=[.?!][’”]?)\s+(?=[A-Z‘“])/);

describe.each([
  ['concepts', listConcepts(), conceptSchema],
  ['collections', listCollections(), collectionSchema],
  ['comparisons', listComparisons(), comparisonSchema],
  ['quotes', listQuotes(), quoteSchema],
])('%s.json', (_fileName, records, schema) => {
  test('matches its schema', () => {
    expect(listSchemaIssues(v.array(schema), records)).toEqual([]);
  });

  test('has unique ids', () => {
    expect(listDuplicates(listIds(records))).toEqual([]);
  });
});

test('framework.json matches its schema', () => {
  expect(listSchemaIssues(frameworkSchema, getDimFramework())).toEqual([]);
});

describe('concepts', () => {
  test('there are 86', () => {
    expect(listConcepts()).toHaveLength(86);
  });

  test('each virtue has one', () => {
    expect(listIds(listConcepts())).toEqual(expect.arrayContaining(VIRTUES));
  });

  test('each body has 150 to 250 words', () => {
    const outliers = listConcepts().filter(({ body }) => !isWordCountWithin(body, 150, 250));
    expect(listIds(outliers)).toEqual([]);
  });

  test('no sentence appears twice', () => {
    expect(listDuplicates(listConcepts().flatMap(({ body }) => splitSentences(body)))).toEqual([]);
  });
});

describe('collections', () => {
  const referencedIds = listCollections().flatMap(({ conceptIds }) => conceptIds);

  test('there are 12', () => {
    expect(listCollections()).toHaveLength(12);
  });

  test('three are free', () => {
    expect(listIds(listCollections().filter(({ free }) => free))).toEqual([
      STARTER_COLLECTION_ID,
      'seven-virtues',
      'choosing-values',
    ]);
  });

  test('every referenced concept exists', () => {
    expect(referencedIds.filter((conceptId) => !findConcept(conceptId))).toEqual([]);
  });

  test('every concept is referenced', () => {
    expect(referencedIds).toEqual(expect.arrayContaining(listIds(listConcepts())));
  });

  test('none lists a concept twice', () => {
    expect(listCollections().flatMap(({ conceptIds }) => listDuplicates(conceptIds))).toEqual([]);
  });

  test('the starter has 30 concepts', () => {
    expect(findCollection(STARTER_COLLECTION_ID).conceptIds).toHaveLength(30);
  });

  test('STARTER_INDEX has the ids and titles of the starter', () => {
    const concepts = listCollectionConcepts(findCollection(STARTER_COLLECTION_ID));
    expect(STARTER_INDEX).toEqual(concepts.map(({ id, title }) => ({ id, title })));
  });
});

describe('comparisons', () => {
  test('there are 19', () => {
    expect(listComparisons()).toHaveLength(19);
  });

  test('each has 450 to 700 words', () => {
    const outliers = listComparisons().filter(
      (comparison) => !isWordCountWithin(joinComparisonText(comparison), 450, 700),
    );
    expect(listIds(outliers)).toEqual([]);
  });
});

describe('quotes', () => {
  test('there are at least 100', () => {
    expect(listQuotes().length).toBeGreaterThanOrEqual(100);
  });

  test('at least 35 are by Rand', () => {
    expect(filterQuotesByAuthor(listQuotes(), 'Ayn Rand').length).toBeGreaterThanOrEqual(35);
  });

  test('each has at most two sentences', () => {
    expect(listIds(listQuotes().filter(({ text }) => splitSentences(text).length > 2))).toEqual([]);
  });

  test('each classical quote names its translator', () => {
    const untranslatedQuotes = listQuotes().filter(({ translator }) => translator === null);
    expect(untranslatedQuotes).toEqual(filterQuotesByAuthor(listQuotes(), 'Ayn Rand'));
  });
});
