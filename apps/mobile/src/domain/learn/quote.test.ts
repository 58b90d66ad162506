import { selectDailyQuote } from './quote';
import quotes from '../../../assets/content/quotes.json';
import { addDays } from '../dates/local-date';

function listDailyQuotes(sourceQuotes, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    selectDailyQuote(sourceQuotes, addDays('2027-12-01', index)),
  );
}

describe.each([
  ['the bundled quotes', quotes],
  ['a count divisible by the largest author count', [...'aaabbbccd'].map((author) => ({ author }))],
])('selectDailyQuote with %s', (_name, sourceQuotes) => {
  test('repeats no quote until all have been selected', () => {
    expect(new Set(listDailyQuotes(sourceQuotes, sourceQuotes.length)).size).toBe(
      sourceQuotes.length,
    );
  });

  test('selects different authors on consecutive days', () => {
    const authors = listDailyQuotes(sourceQuotes, sourceQuotes.length + 1).map(
      ({ author }) => author,
    );
    expect(authors.filter((author, index) => author === authors[index + 1])).toEqual([]);
  });
});
