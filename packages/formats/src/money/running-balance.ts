import { countWhere, findMaxBy } from '../statistics.ts';
import type { Direction } from './value-terms.ts';

const TOLERANCE = 0.0005;

/**
 * For each row, the direction in which its amount moved the running balance, if it moved by exactly that
 * amount. `previousOffsets` locate the row before in time: -1 if the oldest is first, 1 if the newest is.
 */
export function listBalanceDirections(
  amounts: readonly number[],
  balances: readonly number[],
  previousOffsets: readonly number[] = [-1, 1],
): (Direction | undefined)[] {
  const candidates = previousOffsets.map((offset) =>
    amounts.map((amount, index) => {
      const change = (balances[index] ?? NaN) - (balances[index + offset] ?? NaN);
      const isExplained = amount !== 0 && Math.abs(Math.abs(change) - Math.abs(amount)) < TOLERANCE;
      return isExplained ? (Math.sign(change) as Direction) : undefined;
    }),
  );
  return findMaxBy(candidates, (directions) => countWhere(directions, Boolean)) ?? [];
}

export function countReconciledRows(amounts: readonly number[], balances: readonly number[]): number {
  return countWhere(listBalanceDirections(amounts, balances), Boolean);
}
