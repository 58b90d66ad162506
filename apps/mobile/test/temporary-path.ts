import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directories = [];

afterEach(() => {
  for (const directory of directories.splice(0)) rmSync(directory, { recursive: true });
});

/** Returns a path in a new directory, which is deleted after the test. */
export function createTemporaryPath(fileName) {
  const directory = mkdtempSync(path.join(tmpdir(), 'firsthand-'));
  directories.push(directory);
  return path.join(directory, fileName);
}
