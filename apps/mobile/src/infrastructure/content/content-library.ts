import quotes from '../../../assets/content/quotes.json';
import type { Collection } from '../../domain/learn/collection';
import type { Comparison, DimFramework } from '../../domain/learn/comparison';
import type { Concept } from '../../domain/learn/concept';
import type { Quote } from '../../domain/learn/quote';

// Today needs the quotes. Every other file is required on first use, so start-up does not parse it.

export function listQuotes(): readonly Quote[] {
  return quotes;
}

export function listConcepts(): readonly Concept[] {
  return require('../../../assets/content/concepts.json');
}

export function listCollections(): readonly Collection[] {
  return require('../../../assets/content/collections.json');
}

export function listComparisons(): readonly Comparison[] {
  return require('../../../assets/content/comparisons.json');
}

export function getDimFramework(): DimFramework {
  return require('../../../assets/content/framework.json');
}

export function findConcept(conceptId: string): Concept | undefined {
  return listConcepts().find(({ id }) => id === conceptId);
}

export function findCollection(collectionId: string): Collection | undefined {
  return listCollections().find(({ id }) => id === collectionId);
}

export function findComparison(comparisonId: string): Comparison | undefined {
  return listComparisons().find(({ id }) => id === comparisonId);
}

export function listCollectionConcepts({ conceptIds }: Collection): Concept[] {
  return conceptIds.flatMap((conceptId) => findConcept(conceptId) ?? []);
}
