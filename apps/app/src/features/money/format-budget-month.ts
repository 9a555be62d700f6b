import { getBudgetMonthRange, type Budget } from '@all-one/domain/money';
import type { Formatter } from '../../ui';

/** "January 2027", or "25 Dec – 24 Jan 2027" for a month that starts on payday. */
export function formatBudgetMonth({ formatDate }: Formatter, budget: Budget, month: string): string {
  const { from, to } = getBudgetMonthRange(budget, month);
  if (budget.monthStartDay === 1) return formatDate(from, 'monthYear');
  return `${formatDate(from, 'dayMonth')} – ${formatDate(to, 'dayMonth')} ${to.slice(0, 4)}`;
}

/** "January 2027", or "25 Dec 2026" for a month that starts on payday. */
export function formatMonthStart({ formatDate }: Formatter, budget: Budget, month: string): string {
  const { from } = getBudgetMonthRange(budget, month);
  return budget.monthStartDay === 1
    ? formatDate(from, 'monthYear')
    : `${formatDate(from, 'dayMonth')} ${from.slice(0, 4)}`;
}
