import type { CustomAnswer } from '../custom-question';
import type { LocalDate } from '../dates/local-date';
import type { PeriodKind } from '../dates/period';
import type { DayEntry } from '../day-entry';
import type { Review } from '../reviews/review';
import { normalizeSearchText, sanitizeText, TEXT_LIMITS, validateText } from '../text';

/** A review's `date` is the last date of its period. */
export type SearchResult =
  | { kind: 'day'; date: LocalDate; entry: DayEntry; customAnswers: CustomAnswerText[] }
  | { kind: PeriodKind; date: LocalDate; review: Review };

export type CustomAnswerText = Pick<CustomAnswer, 'date' | 'questionText' | 'text'>;

/** Unique among results, which are listed in descending order of this key. */
export function getSearchResultKey({ date, kind }: SearchResult): string {
  return `${date}/${kind}`;
}

/** The limit also keeps a query within SQLite's limits on pattern length and expression depth. */
export function validateSearchQuery(query: string): string | undefined {
  return validateText(query, { limit: TEXT_LIMITS.title });
}

/** The distinct normalised words of `query`, longest first. A result contains all of them. */
export function parseSearchTerms(query: string): string[] {
  const terms = normalizeSearchText(sanitizeText(query)).split(/\s+/).filter(Boolean);
  return [...new Set(terms)].sort((left, right) => right.length - left.length);
}

/** Returns the fields that show why a result matched: for each term, the field with the most terms. */
export function selectMatchingFields<Field extends { text?: string | null }>(
  fields: readonly Field[],
  terms: readonly string[],
): Field[] {
  const candidates = fields
    .map((field) => {
      const searchText = normalizeSearchText(field.text ?? '');
      return { field, matchedTerms: terms.filter((term) => searchText.includes(term)) };
    })
    .sort((left, right) => right.matchedTerms.length - left.matchedTerms.length);
  const selectedFields = terms.map(
    (term) => candidates.find(({ matchedTerms }) => matchedTerms.includes(term))?.field,
  );
  return fields.filter((field) => selectedFields.includes(field));
}
