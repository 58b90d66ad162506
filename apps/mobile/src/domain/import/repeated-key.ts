import type { JsonPath } from './import-problem';

interface Container {
  keys: Set<string>;
  /** The key or array index of the member that is being read. */
  segment: string | number;
}

/**
 * Returns the path of the first key that occurs twice in one object, of which `JSON.parse` silently
 * keeps only the last value. `jsonText` must be valid JSON.
 */
export function findRepeatedKey(jsonText: string): JsonPath | undefined {
  // A string, with the colon that makes it a key, or a structural character.
  const tokenPattern = /("[^"\\]*(?:\\.[^"\\]*)*")(\s*:)?|[{}[\],]/g;
  const containers: Container[] = [];

  for (let match = tokenPattern.exec(jsonText); match; match = tokenPattern.exec(jsonText)) {
    const [token, quotedText, colon] = match;
    const container = containers.at(-1);
    if (token === '{' || token === '[') {
      containers.push({ keys: new Set(), segment: 0 });
    } else if (token === '}' || token === ']') {
      containers.pop();
    } else if (token === ',' && typeof container?.segment === 'number') {
      container.segment += 1;
    } else if (container && quotedText && colon) {
      const key = JSON.parse(quotedText) as string;
      container.segment = key;
      if (container.keys.has(key)) return containers.map(({ segment }) => segment);
      container.keys.add(key);
    }
  }
  return undefined;
}
