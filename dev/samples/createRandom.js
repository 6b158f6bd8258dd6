import {createRandom as createGenerator} from '../../test/simulation/createRandom';

const STEP_COUNT = 10_000;

/** Returns a seeded `random(min, max)`, with `random.pick(items)` and `random.chance(fraction)`. */
export const createRandom = seed => {
  const {nextInteger, nextBoolean} = createGenerator(seed);
  const random = (min, max) => min + ((max - min) * nextInteger(0, STEP_COUNT)) / STEP_COUNT;
  random.pick = items => items[nextInteger(0, items.length - 1)];
  random.chance = nextBoolean;
  return random;
};
