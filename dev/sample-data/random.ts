import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export interface Random {
  /** Both bounds are inclusive. */
  pickInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  isTrueWithPercent: (percent: number) => boolean;
  createUuid: () => string;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  const pickInteger = (min: number, max: number): number =>
    unsafeUniformIntDistribution(min, max, generator);

  return {
    pickInteger,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)] as Item,
    isTrueWithPercent: (percent) => pickInteger(1, 100) <= percent,
    createUuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => pickInteger(0, 15).toString(16)),
  };
}
