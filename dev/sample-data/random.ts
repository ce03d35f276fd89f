export interface Random {
  /** Returns an integer from min to max, including both. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A linear congruential generator, so that equal seeds give equal data. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getInteger(min: number, max: number): number {
    state = (Math.imul(state, 1_103_515_245) + 12_345) >>> 0;
    return min + Math.floor((state / 2 ** 32) * (max - min + 1));
  }

  return {
    getInteger,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
  };
}
