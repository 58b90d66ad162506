import type { Concept } from './concept';
import { buildSearchText } from '../text';

const WORD_SEPARATOR_PATTERN = /[\s.,;:!?"'()–—-]+/;

interface IndexedConcept {
  concept: Concept;
  titleWords: string[];
  /** Includes the title's words, as `allWords` includes these. */
  summaryWords: string[];
  allWords: string[];
}

function splitWords(...texts: string[]): string[] {
  return buildSearchText(texts).split(WORD_SEPARATOR_PATTERN).filter(Boolean);
}

export function buildConceptIndex(concepts: readonly Concept[]): IndexedConcept[] {
  return concepts.map((concept) => ({
    concept,
    titleWords: splitWords(concept.title),
    summaryWords: splitWords(concept.title, concept.summary),
    allWords: splitWords(concept.title, concept.summary, concept.body, ...concept.virtueTags),
  }));
}

/** Each word of `query` must be a prefix of a word. Order: exact title, title, summary, the rest. */
export function searchConcepts(index: readonly IndexedConcept[], query: string): Concept[] {
  const terms = splitWords(query);
  const hasAllTerms = (words: string[]) =>
    terms.every((term) => words.some((word) => word.startsWith(term)));

  const rankedMatches = new Set([
    ...index.filter(({ titleWords }) => titleWords.join(' ') === terms.join(' ')),
    ...index.filter(({ titleWords }) => hasAllTerms(titleWords)),
    ...index.filter(({ summaryWords }) => hasAllTerms(summaryWords)),
    ...index.filter(({ allWords }) => hasAllTerms(allWords)),
  ]);
  return [...rankedMatches].map(({ concept }) => concept);
}
