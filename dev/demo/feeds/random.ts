import { hash } from 'node:crypto';

type Seed = (string | number)[];

/** A number in [0, 1) that depends only on `seed`, so that a repeated delivery is identical. */
export function getRandom(...seed: Seed): number {
  return Number.parseInt(hash('sha1', seed.join(':')).slice(0, 8), 16) / 2 ** 32;
}

export function getRandomBetween(min: number, max: number, ...seed: Seed): number {
  return min + (max - min) * getRandom(...seed);
}

/** The item at `index`, wrapping around the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[Math.floor(index) % items.length] as Item;
}

export function pickRandomItem<Item>(items: readonly Item[], ...seed: Seed): Item {
  return getCyclicItem(items, getRandom(...seed) * items.length);
}

/** The multiples of `step` that are greater than `start` and at most `end`. */
export function listSteps(start: number, end: number, step: number): number[] {
  const firstIndex = Math.floor(start / step) + 1;
  const count = Math.floor(end / step) - firstIndex + 1;
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * step);
}
