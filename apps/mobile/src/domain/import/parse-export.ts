import * as v from 'valibot';

import { exportFileSchema } from './export-file-schema';
import { describeProblem, type ImportProblem, type JsonPath } from './import-problem';
import { toImportedJournal } from './imported-journal';
import { findIntegrityProblem } from './integrity-checks';
import { findRepeatedKey } from './repeated-key';
import { EXPORT_SCHEMA_VERSION, type JournalExport } from '../journal-export';

const MAX_FILE_MEGABYTES = 64;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** `message` is written for the user. It names the cause and the record, and quotes no journal text. */
export class InvalidExportError extends Error {
  override name = 'InvalidExportError';
}

export function checkExportSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new InvalidExportError(`This file is over the limit of ${MAX_FILE_MEGABYTES} MB.`);
  }
}

/** Returns a journal that the database accepts, or throws `InvalidExportError`. */
export function parseExport(bytes: Uint8Array): JournalExport {
  const text = decodeText(bytes);
  const root = parseJson(text);
  assertSupportedExport(root);
  const createError = (problem: ImportProblem) =>
    new InvalidExportError(describeProblem(root, problem));

  const repeatedKeyPath = findRepeatedKey(text);
  if (repeatedKeyPath) throw createError({ path: repeatedKeyPath, reason: 'appears twice' });

  const result = v.safeParse(exportFileSchema, root, { abortEarly: true });
  if (!result.success) throw createError(toImportProblem(result.issues[0]));

  const integrityProblem = findIntegrityProblem(result.output);
  if (integrityProblem) throw createError(integrityProblem);

  return { exportedAt: result.output.exportedAt, journal: toImportedJournal(result.output) };
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidExportError('This file is damaged, or is not UTF-8 text as an export is.');
  }
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new InvalidExportError('This file is empty.');
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError is not kept as `cause`, because its message quotes the file.
    throw new InvalidExportError(
      text.trimStart().startsWith('{')
        ? 'This file is incomplete or damaged: it is not valid JSON.'
        : 'This file is not JSON, so it is not a Firsthand export.',
    );
  }
}

function assertSupportedExport(root: unknown): asserts root is Record<string, unknown> {
  // Other apps write `schemaVersion` too, so it does not identify an export alone.
  const hasVersion = typeof root === 'object' && root !== null && 'schemaVersion' in root;
  if (!hasVersion || !('profile' in root || 'days' in root)) {
    throw new InvalidExportError('This file is JSON, but it is not a Firsthand export.');
  }
  if (typeof root.schemaVersion === 'number' && root.schemaVersion > EXPORT_SCHEMA_VERSION) {
    throw new InvalidExportError(
      'This export is from a newer version of Firsthand. Update the app to import it.',
    );
  }
}

function toImportProblem(issue: v.BaseIssue<unknown>): ImportProblem {
  return {
    path: (issue.path ?? []).map(({ key }) => key) as JsonPath,
    reason: issue.input === undefined ? 'is missing' : issue.message,
  };
}
