/** With `collectionId`, the page shows its position in that collection and continues through it. */
export function getConceptPath(conceptId: string, collectionId?: string): string {
  const path = `/concept/${conceptId}`;
  return collectionId ? `${path}?collectionId=${collectionId}` : path;
}

export function getCollectionPath(collectionId: string): string {
  return `/collection/${collectionId}`;
}

export function getComparisonPath(comparisonId: string): string {
  return `/comparison/${comparisonId}`;
}
