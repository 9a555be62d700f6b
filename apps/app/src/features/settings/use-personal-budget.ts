import { budgetEntity, isPersonalBudget, type Budget } from '@all-one/domain/money';
import { selectAll } from '@all-one/sync';
import { useQuery, useSession } from '../../services';

export function usePersonalBudget(): Budget | undefined {
  const userId = useSession().profile.id;
  return useQuery(selectAll(budgetEntity))?.find((budget) => isPersonalBudget(budget, userId));
}
