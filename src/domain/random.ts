import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns the next number of a sequence that is uniform in [0, 1). */
export type RandomSource = () => number;

/** A large prime, so that neighboring dates and alternate indexes never share a combined seed. */
const SEED_MULTIPLIER = 1_000_003;

/** Returns a deterministic source for the integers `seeds`. */
export function createRandomSource(...seeds: number[]): RandomSource {
  const generator = mersenne(
    seeds.reduce((hash, seed) => (Math.imul(hash, SEED_MULTIPLIER) + seed) | 0, 0),
  );
  return () => uniformFloat64(generator);
}

/** Picks one of `items` with a probability proportional to its weight. */
export function pickWeighted<Item>(
  items: readonly Item[],
  getWeight: (item: Item) => number,
  getRandom: RandomSource,
): Item {
  let totalWeight = 0;
  const cumulativeWeights = items.map((item) => (totalWeight += getWeight(item)));
  const threshold = getRandom() * totalWeight;
  const item = items[cumulativeWeights.findIndex((weight) => weight > threshold)];
  if (item === undefined) {
    throw new Error(`Cannot pick from ${items.length} items with total weight ${totalWeight}`);
  }
  return item;
}

export function pickUniform<Item>(items: readonly Item[], getRandom: RandomSource): Item {
  return pickWeighted(items, () => 1, getRandom);
}
