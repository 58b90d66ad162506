const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Park-Miller generator. The same `seed` gives the same sequence. */
export function createSeededRandom(seed) {
  let state = seed;

  /** Returns an integer from 0 to `count` - 1. */
  function pickIndex(count) {
    state = (state * MULTIPLIER) % MODULUS;
    return Math.floor((state / MODULUS) * count);
  }

  return {
    pickIndex,
    /** Returns undefined when `items` is empty. */
    pickItem: (items) => items[pickIndex(items.length)],
  };
}
