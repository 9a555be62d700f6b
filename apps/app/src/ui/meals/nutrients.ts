import type { NutritionTotals } from '@all-one/domain/meals';
import { useFormatter } from '../formatter-context';

export const NUTRIENTS = {
  kcal: { label: 'Calories', unit: 'kcal', targetName: 'kcalTarget' },
  proteinG: { label: 'Protein', unit: 'g protein', targetName: 'proteinTarget' },
} as const;

export const NUTRIENT_NAMES = Object.keys(NUTRIENTS) as readonly (keyof NutritionTotals)[];

/** "500 kcal · 30 g protein", without the amounts that are null. */
export function useNutritionLabel(amounts: Readonly<Record<keyof NutritionTotals, number | null>>): string {
  const { formatNumber } = useFormatter();
  return NUTRIENT_NAMES.flatMap((name) => {
    const amount = amounts[name];
    return amount === null ? [] : `${formatNumber(amount)} ${NUTRIENTS[name].unit}`;
  }).join(' · ');
}
