import { countDaysBetween, type LocalDate } from '../dates/local-date';

export interface Quote {
  id: string;
  text: string;
  /** The character in a novel or dialogue, otherwise the author. */
  speaker: string;
  author: string;
  book: string;
  /** Negative for BCE. */
  year: number;
  location: string;
  translator: string | null;
}

const EPOCH_DATE: LocalDate = '1970-01-01';

export function listAuthors(quotes: readonly Quote[]): string[] {
  return [...new Set(quotes.map((quote) => quote.author))];
}

export function filterQuotesByAuthor(quotes: readonly Quote[], author: string): Quote[] {
  return quotes.filter((quote) => quote.author === author);
}

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/**
 * Advances through the quotes, grouped by author, by a fixed stride a day. A stride coprime with
 * the count visits every quote before any repeats, and one at least as long as the largest group
 * leaves the previous day's author.
 */
export function selectDailyQuote(quotes: readonly Quote[], date: LocalDate): Quote | undefined {
  const groups = listAuthors(quotes).map((author) => filterQuotesByAuthor(quotes, author));
  let stride = Math.max(1, ...groups.map((group) => group.length));
  while (getGreatestCommonDivisor(stride, quotes.length) !== 1) stride += 1;
  return groups.flat()[(countDaysBetween(EPOCH_DATE, date) * stride) % quotes.length];
}
