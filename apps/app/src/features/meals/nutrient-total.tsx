import type { NutritionTotals } from '@all-one/domain/meals';
import type { ReactNode } from 'react';
import { useSettings } from '../../services';
import { ProgressBar, Text, useFormatter, usePalette, VStack } from '../../ui';
import { NUTRIENTS } from '../../ui/meals/nutrients';

interface NutrientTotalProps {
  readonly nutrient: keyof NutritionTotals;
  readonly totals: NutritionTotals;
  readonly isProminent?: boolean;
}

/** A day's calories or protein, against the user's target if they have one. */
export function NutrientTotal({ nutrient, totals, isProminent }: NutrientTotalProps): ReactNode {
  const palette = usePalette();
  const { formatNumber } = useFormatter();
  const { label, unit, targetName } = NUTRIENTS[nutrient];
  const target = useSettings()?.[targetName] ?? null;
  const total = totals[nutrient];
  // The protein target is a minimum, so only calories can be over.
  const excess = nutrient === 'kcal' && target !== null ? total - target : 0;
  const variant = isProminent ? 'bodyMedium' : 'bodySmall';
  return (
    <VStack gap="xs">
      <Text variant={variant} tone="mutedText">
        <Text variant={isProminent ? 'headlineSmall' : 'labelMedium'}>{formatNumber(total)}</Text>
        {target === null ? ` ${unit}` : ` / ${formatNumber(target)} ${unit}`}
        {excess > 0 && (
          <Text variant={variant} tone="error">
            {isProminent ? ` · ${formatNumber(excess)} over` : ' over'}
          </Text>
        )}
      </Text>
      {target !== null && (
        <ProgressBar
          label={label}
          fraction={total / target}
          height={isProminent ? undefined : 3}
          color={excess > 0 ? palette.error : undefined}
        />
      )}
    </VStack>
  );
}
