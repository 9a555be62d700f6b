import type { MealSlot } from '@all-one/domain/meals';
import type { IconName } from '../icon';

export const SLOT_APPEARANCES: Readonly<Record<MealSlot, { label: string; icon: IconName }>> = {
  breakfast: { label: 'Breakfast', icon: 'coffee-outline' },
  lunch: { label: 'Lunch', icon: 'bowl-mix-outline' },
  dinner: { label: 'Dinner', icon: 'silverware-fork-knife' },
  snack: { label: 'Snack', icon: 'food-apple-outline' },
};
