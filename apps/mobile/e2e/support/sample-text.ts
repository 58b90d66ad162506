const SENTENCE =
  'Finish the drawings for the reading room and send the whole set to the trustees. ';

/** Prose of exactly `length` characters. */
export function buildText(length) {
  return `${SENTENCE.repeat(Math.ceil(length / SENTENCE.length)).slice(0, length - 1)}.`;
}
