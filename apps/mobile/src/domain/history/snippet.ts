import { normalizeSearchText } from '../text';

/** Both are counted in characters. */
const MAX_SNIPPET_LENGTH = 140;
const LEADING_CONTEXT_LENGTH = 40;

/** A code point with its combining marks and joined emoji, so that no cut falls between them. */
const CHARACTER_PATTERN = /.(?:\p{M}|\p{Emoji_Modifier}|\u200d\S)*/gu;

interface SnippetSegment {
  text: string;
  isMatch: boolean;
}

/** `String.prototype.normalize` is a native call on Hermes, so it runs once for each character. */
const normalizedCharacters: Record<string, string> = {};

function normalizeCharacter(character: string): string {
  normalizedCharacters[character] ??= normalizeSearchText(character);
  return normalizedCharacters[character];
}

/** An excerpt of `text` on one line, around the first of `terms` that it contains. */
export function buildSnippet(text: string, terms: readonly string[]): SnippetSegment[] {
  const characters = text.replace(/\s+/g, ' ').match(CHARACTER_PATTERN) ?? [];
  const matchedIndexes = findMatchedIndexes(characters, terms);
  const [anchorIndex = 0] = matchedIndexes;
  const { start, end } = getExcerptBounds(characters, anchorIndex);

  const segments = characters
    .slice(start, end)
    .map((character, offset) => ({ text: character, isMatch: matchedIndexes.has(start + offset) }));
  if (start > 0) segments.unshift({ text: '…', isMatch: false });
  if (end < characters.length) segments.push({ text: '…', isMatch: false });
  return mergeSegments(segments);
}

/** Normalising changes lengths (ß becomes ss), so each offset is mapped back to its character. */
function findMatchedIndexes(characters: readonly string[], terms: readonly string[]): Set<number> {
  let searchText = '';
  const characterIndexByOffset: number[] = [];
  characters.forEach((character, index) => {
    searchText += normalizeCharacter(character);
    while (characterIndexByOffset.length < searchText.length) characterIndexByOffset.push(index);
  });

  const matchedIndexes = [];
  for (const term of terms) {
    let offset = searchText.indexOf(term);
    while (offset !== -1) {
      matchedIndexes.push(...characterIndexByOffset.slice(offset, offset + term.length));
      offset = searchText.indexOf(term, offset + term.length);
    }
  }
  return new Set(matchedIndexes);
}

/** Moves each cut inwards to a space, unless that would leave out `anchorIndex`. `end` is exclusive. */
function getExcerptBounds(characters: readonly string[], anchorIndex: number) {
  const latestStart = characters.length - MAX_SNIPPET_LENGTH;
  const start = Math.max(0, Math.min(anchorIndex - LEADING_CONTEXT_LENGTH, latestStart));
  const end = start + MAX_SNIPPET_LENGTH;
  const wordStart = characters.indexOf(' ', start - 1) + 1;
  const wordEnd = characters.lastIndexOf(' ', end);
  return {
    start: start > 0 && wordStart > 0 && wordStart <= anchorIndex ? wordStart : start,
    end: end < characters.length && wordEnd > anchorIndex ? wordEnd : end,
  };
}

function mergeSegments(segments: readonly SnippetSegment[]): SnippetSegment[] {
  const mergedSegments: SnippetSegment[] = [];
  for (const segment of segments) {
    const lastSegment = mergedSegments.at(-1);
    if (lastSegment?.isMatch === segment.isMatch) lastSegment.text += segment.text;
    else mergedSegments.push({ ...segment });
  }
  return mergedSegments;
}
