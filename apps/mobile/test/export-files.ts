import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseExport } from '../src/domain/import/parse-export';

export const DATABASE_V1_PATH = path.join(__dirname, 'fixtures/database-v1.sqlite');
export const EXPORT_V1_TEXT = readFileSync(path.join(__dirname, 'fixtures/export-v1.json'), 'utf8');

/** What an import sets, whatever the file says. */
export const IMPORTED_SETTINGS = {
  mentorEnabled: false,
  reminders: { morning: null, evening: null },
};

/** Returns the text of the version 1 fixture after `editFile` has changed its parsed form in place. */
export function buildExportText(editFile) {
  const file = JSON.parse(EXPORT_V1_TEXT);
  editFile(file);
  return JSON.stringify(file);
}

export function parseExportText(text, encoding = 'utf8') {
  return parseExport(new Uint8Array(Buffer.from(text, encoding)));
}
