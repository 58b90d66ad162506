/** In display order. */
export const BRANCHES = [
  'virtues',
  'reality',
  'knowledge',
  'values',
  'self',
  'work',
  'relationships',
  'society',
  'art',
] as const;

export type Branch = (typeof BRANCHES)[number];

export type Virtue =
  'rationality' | 'independence' | 'integrity' | 'honesty' | 'justice' | 'productiveness' | 'pride';

export interface Concept {
  id: string;
  title: string;
  branch: Branch;
  summary: string;
  body: string;
  virtueTags: Virtue[];
  actQuestion: string;
}

export function filterConceptsByBranch(concepts: readonly Concept[], branch: Branch): Concept[] {
  return concepts.filter((concept) => concept.branch === branch);
}

export function sortConceptsByBranch(concepts: readonly Concept[]): Concept[] {
  return BRANCHES.flatMap((branch) => filterConceptsByBranch(concepts, branch));
}
