import { deleteRecord, editRecord, type CommandContext, type Operation } from '@all-one/sync';
import { getBudgetMonth } from './budget-month.ts';
import { setCategoryLimit } from './categories.ts';
import { budgetEntity, categoryLimitEntity, type Budget, type CategoryLimit } from './entities.ts';

/** A later `monthStartDay` can put `today` in the previous month. The limits set for its month move with it. */
export function setMonthStartDay(
  context: CommandContext,
  { budget, limits }: { budget: Budget; limits: readonly CategoryLimit[] },
  monthStartDay: number,
  today: string,
): Operation[] {
  const oldMonth = getBudgetMonth(budget, today);
  const newMonth = getBudgetMonth({ monthStartDay }, today);
  const movedLimits = newMonth < oldMonth ? limits.filter(({ month }) => month === oldMonth) : [];
  return [
    editRecord(budgetEntity, budget, { monthStartDay }),
    ...movedLimits.flatMap((limit) => [
      ...setCategoryLimit(context, { spaceId: limit.spaceId, id: limit.parentId! }, newMonth, limit.amount),
      deleteRecord(categoryLimitEntity, limit, { condition: { amount: limit.amount } }),
    ]),
  ];
}
