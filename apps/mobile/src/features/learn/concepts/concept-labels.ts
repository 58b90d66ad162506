import { isStarterCollection, type Collection } from '../../../domain/learn/collection';
import type { Branch, Concept, Virtue } from '../../../domain/learn/concept';
import { joinLabels } from '../../../shared/format/label-format';

export const BRANCH_LABELS: Record<Branch, string> = {
  virtues: 'The virtues',
  reality: 'Reality',
  knowledge: 'Knowledge',
  values: 'Values',
  self: 'The self',
  work: 'Work',
  relationships: 'Relationships',
  society: 'Society',
  art: 'Art',
};

export const VIRTUE_LABELS: Record<Virtue, string> = {
  rationality: 'Rationality',
  independence: 'Independence',
  integrity: 'Integrity',
  honesty: 'Honesty',
  justice: 'Justice',
  productiveness: 'Productiveness',
  pride: 'Pride',
};

/** The concept's position in `collection`, or its branch when there is no collection. */
export function formatConceptContext(concept: Concept, collection?: Collection): string {
  if (!collection) return BRANCH_LABELS[concept.branch];
  const ordinal = collection.conceptIds.indexOf(concept.id) + 1;
  return isStarterCollection(collection)
    ? joinLabels('Thirty days', `Day ${ordinal}`)
    : joinLabels(collection.title, `${ordinal}/${collection.conceptIds.length}`);
}
