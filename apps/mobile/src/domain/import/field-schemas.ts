import * as v from 'valibot';

import { isLocalDate } from '../dates/local-date';

const SURROGATE_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const FIRST_28_DAYS_PATTERN = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|1\d|2[0-8])$/;
const TIME_WITH_OFFSET_PATTERN =
  /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;
const DATE_LENGTH = 'YYYY-MM-DD'.length;

/** SQLite on iOS truncates text at NUL, and UTF-8 cannot encode a lone surrogate. */
function toStorableText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : '\ufffd'));
}

/** Every month has 28 days, so only later dates need the much slower calendar check. */
function isCalendarDate(text: string): boolean {
  return FIRST_28_DAYS_PATTERN.test(text) || isLocalDate(text);
}

/** Other programs write a space for the T, or an offset without its colon. `Date` need not accept either. */
function normalizeSeparators(timestamp: string): string {
  return timestamp.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

function isTimestamp(text: string): boolean {
  return (
    isCalendarDate(text.slice(0, DATE_LENGTH)) &&
    TIME_WITH_OFFSET_PATTERN.test(text.slice(DATE_LENGTH))
  );
}

// Each message below is an `ImportProblem` reason.
const DATE_REASON = 'must be a real date, written as YYYY-MM-DD';
const TIMESTAMP_REASON = 'must be a real time with its zone, such as 2027-01-12T09:00:00Z';

export const textSchema = v.pipe(v.string('must be text'), v.transform(toStorableText));

export const idSchema = v.pipe(textSchema, v.nonEmpty('must not be empty'));

export const booleanSchema = v.boolean('must be true or false');

export const dateSchema = v.pipe(v.string(DATE_REASON), v.check(isCalendarDate, DATE_REASON));

/** Converts to UTC, because stored timestamps are sorted as text. */
export const timestampSchema = v.pipe(
  v.string(TIMESTAMP_REASON),
  v.transform(normalizeSeparators),
  v.check(isTimestamp, TIMESTAMP_REASON),
  v.transform((timestamp) => new Date(timestamp).toISOString()),
);

export function createIntegerSchema(min: number, max: number, reason: string) {
  return v.pipe(
    v.number(reason),
    v.check((number) => Number.isInteger(number) && number >= min && number <= max, reason),
  );
}

export function createEnumSchema<Option extends string>(options: readonly Option[]) {
  return v.picklist(options, `must be one of: ${options.join(', ')}`);
}

/** Ignores keys that `entries` does not name. */
export function createRecordSchema<Entries extends v.ObjectEntries>(entries: Entries) {
  return v.object(entries, 'must hold named fields');
}

export function createRecordListSchema<Entries extends v.ObjectEntries>(entries: Entries) {
  return v.array(createRecordSchema(entries), 'must be a list');
}
