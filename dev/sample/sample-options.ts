import type { CommandContext, Operation, RecordRef } from '@all-one/sync';

export interface SampleOptions {
  readonly context: CommandContext;
  readonly today: string;
  readonly timeZone: string;
  /** The length of the history. */
  readonly dayCount: number;
  /** "heavy" gives the benchmarks' volumes, such as 50,000 transactions in ten years. */
  readonly density: 'typical' | 'heavy';
  readonly random: Random;
  /** It must have the starter categories. Defaults to the account's first budget. */
  readonly budget?: RecordRef;
}

/** Returns a module's records for a new account, parents before children. */
export type SampleBuilder = (options: SampleOptions) => Operation[];

export interface Random {
  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A linear congruential generator: the same seed gives the same data on every platform. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b9);
  function pickInteger(min: number, max: number): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + Math.floor((state / 2 ** 32) * (max - min + 1));
  }
  return { pickInteger, pickItem: (items) => items[pickInteger(0, items.length - 1)]! };
}
