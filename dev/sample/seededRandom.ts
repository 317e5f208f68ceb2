export interface SeededRandom {
  /** Returns an integer from `min` to `max`, both included. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A linear congruential generator: small, and identical on Node, Chromium and Hermes. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed;

  function getInteger(min: number, max: number): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + Math.floor((state / 2 ** 32) * (max - min + 1));
  }

  return { getInteger, pickItem: (items) => items[getInteger(0, items.length - 1)]! };
}
