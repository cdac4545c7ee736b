import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export type Dice = ReturnType<typeof createDice>;

const SIDES = 1_000_000;

export function createDice(seed: number) {
  const generator = xoroshiro128plus(seed);
  const between = (low: number, high: number) => uniformInt(generator, low, high);
  return {
    between,
    chance: (share: number) => between(0, SIDES - 1) < share * SIDES,
    pick: <T>(choices: readonly T[]) => choices[between(0, choices.length - 1)] as T,
    /** Dice of one's own, so that the order in which answers arrive does not change another's throws. */
    fork: () => createDice(between(0, 2 ** 30)),
  };
}
