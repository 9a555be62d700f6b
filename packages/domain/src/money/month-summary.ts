import { groupBy } from '@all-one/sync';
import { sortByOrder } from '../common/index.ts';
import type { Amount } from './amount.ts';
import type { Category, CategoryLimit, MoneyTransaction, TransactionKind } from './entities.ts';
import { computeLimitUsage, type LimitUsage } from './limit-usage.ts';

export interface CategorySummary {
  /** Null for "Uncategorised": spending that has no live category. */
  readonly category: Category | null;
  readonly spend: number;
  /** Null without a limit in the budget's currency. */
  readonly usage: LimitUsage | null;
}

/** All figures are minor units of `currency`. */
export interface MonthSummary {
  readonly currency: string;
  readonly spend: number;
  readonly income: number;
  /** The spend of the categories that have a limit, against the sum of those limits. */
  readonly usage: LimitUsage | null;
  /** Those with spend or a limit, in the user's order. */
  readonly categories: readonly CategorySummary[];
  /** Spend in other currencies, which is never converted or added to `spend`. */
  readonly foreignSpend: readonly Amount[];
}

export interface MonthRecords {
  readonly transactions: readonly MoneyTransaction[];
  readonly categories: readonly Category[];
  readonly limits: readonly CategoryLimit[];
}

const SPEND_SIGNS: Readonly<Record<TransactionKind, number>> = {
  spending: 1,
  refund: -1,
  income: 0,
  transfer: 0,
};

export function sumSpend(transactions: readonly MoneyTransaction[]): number {
  return transactions.reduce((total, { kind, amount }) => total + SPEND_SIGNS[kind] * amount.minorUnits, 0);
}

export function sumIncome(transactions: readonly MoneyTransaction[]): number {
  return transactions.reduce(
    (total, { kind, amount }) => total + (kind === 'income' ? amount.minorUnits : 0),
    0,
  );
}

/** Income and transfers belong to no category, not even "Uncategorised". */
export function isCategorized(kind: TransactionKind): boolean {
  return SPEND_SIGNS[kind] !== 0;
}

/** Leaves out the currencies that come to zero. */
function sumByCurrency(transactions: readonly MoneyTransaction[], sumGroup: typeof sumSpend): Amount[] {
  return [...groupBy(transactions, ({ amount }) => amount.currency)]
    .map(([currency, group]) => ({ currency, minorUnits: sumGroup(group) }))
    .filter(({ minorUnits }) => minorUnits !== 0);
}

export function sumSpendByCurrency(transactions: readonly MoneyTransaction[]): Amount[] {
  return sumByCurrency(transactions, sumSpend);
}

export function sumIncomeByCurrency(transactions: readonly MoneyTransaction[]): Amount[] {
  return sumByCurrency(transactions, sumIncome);
}

export function findEffectiveLimit(
  limits: readonly CategoryLimit[],
  categoryId: string,
  month: string,
): Amount | null {
  let latest: CategoryLimit | undefined;
  for (const limit of limits) {
    if (limit.parentId === categoryId && limit.month <= month && limit.month > (latest?.month ?? ''))
      latest = limit;
  }
  return latest?.amount ?? null;
}

function sumUsage(summaries: readonly CategorySummary[]): LimitUsage | null {
  const limited = summaries.filter(({ usage }) => usage);
  if (limited.length === 0) return null;
  const spend = limited.reduce((total, summary) => total + summary.spend, 0);
  const limit = limited.reduce((total, { usage }) => total + (usage?.limit ?? 0), 0);
  return computeLimitUsage(spend, limit);
}

/** `records.transactions` must be those of `month`. */
export function summarizeMonth(
  { transactions, categories, limits }: MonthRecords,
  month: string,
  currency: string,
): MonthSummary {
  const domestic = transactions.filter(({ amount }) => amount.currency === currency);
  const liveCategoryIds = new Set<string | null>(categories.map(({ id }) => id));
  const byCategoryId = groupBy(domestic, ({ categoryId }) =>
    liveCategoryIds.has(categoryId) ? categoryId : null,
  );

  const summaries = [...sortByOrder(categories), null].map((category): CategorySummary => {
    const spend = sumSpend(byCategoryId.get(category?.id ?? null) ?? []);
    const limit = category && findEffectiveLimit(limits, category.id, month);
    return {
      category,
      spend,
      usage: limit?.currency === currency ? computeLimitUsage(spend, limit.minorUnits) : null,
    };
  });

  return {
    currency,
    spend: sumSpend(domestic),
    income: sumIncome(domestic),
    usage: sumUsage(summaries),
    categories: summaries.filter(({ spend, usage }) => spend !== 0 || usage),
    foreignSpend: sumSpendByCurrency(transactions).filter((amount) => amount.currency !== currency),
  };
}
