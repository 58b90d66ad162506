/** Object keys and array indexes, from the root of the file. */
export type JsonPath = (string | number)[];

export interface ImportProblem {
  path: JsonPath;
  /** Completes a sentence whose subject is the last segment of `path`, such as "is missing". */
  reason: string;
}

function describeSegment(segment: string | number, depth: number): string {
  if (typeof segment === 'string') return `“${segment}”`;
  return `${depth === 1 ? 'record' : 'item'} ${segment + 1}`;
}

/** Returns only text in the shape of a date, so that a message never quotes journal text. */
function findRecordDate(root: Record<string, unknown>, [listName = '', index]: JsonPath) {
  const records = root[listName];
  if (!Array.isArray(records) || typeof index !== 'number') return undefined;
  const record = records[index] as { date?: unknown; periodStart?: unknown } | null | undefined;
  const date = record?.date ?? record?.periodStart;
  return typeof date === 'string' && /^[\d./-]{8,10}$/.test(date) ? date : undefined;
}

/** "In record 3 of “days” (2027-01-12), “outcome” is missing." */
export function describeProblem(
  root: Record<string, unknown>,
  { path, reason }: ImportProblem,
): string {
  const [subject, ...parents] = path.map(describeSegment).reverse();
  const location = parents.join(' of ') || 'this file';
  const date = findRecordDate(root, path);
  return `In ${location}${date ? ` (${date})` : ''}, ${subject} ${reason}.`;
}
