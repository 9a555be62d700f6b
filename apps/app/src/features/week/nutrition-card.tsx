import { computeDailyAverage } from '@all-one/domain/week';
import type { ReactNode } from 'react';
import { useSettings, useToday } from '../../services';
import { ProgressBar, Text, useFormatter, VStack } from '../../ui';
import { NUTRIENT_NAMES, NUTRIENTS } from '../../ui/meals/nutrients';
import { useMealDays } from '../../ui/meals/use-meal-days';
import { ModuleCard } from '../../ui/module-card';
import { WeekFigure, type WeekCardProps } from './week-figure';

function NutritionSummary({ week, previousWeek }: WeekCardProps): ReactNode {
  const { formatNumber } = useFormatter();
  const today = useToday();
  const settings = useSettings();
  const days = useMealDays(week);
  const previousDays = useMealDays(previousWeek);
  if (!days || !previousDays || !settings) return null;

  const figures = NUTRIENT_NAMES.map((name) => ({
    ...NUTRIENTS[name],
    name,
    average: computeDailyAverage(days, name, today),
    previousAverage: computeDailyAverage(previousDays, name, today),
    target: settings[NUTRIENTS[name].targetName],
  })).filter(({ average, previousAverage }) => average !== null || previousAverage !== null);
  if (figures.length === 0)
    return <Text tone="mutedText">Add calories or protein to your meals to see this.</Text>;

  const formatAverage = (average: number | null): string => (average === null ? '–' : formatNumber(average));
  return figures.map(({ name, label, unit, average, previousAverage, target }) => (
    <VStack key={name} gap="xs">
      <WeekFigure
        value={`${formatAverage(average)} ${unit}`}
        previousValue={formatAverage(previousAverage)}
      />
      {target ? (
        <>
          <ProgressBar label={label} fraction={(average ?? 0) / target} />
          <Text variant="bodySmall" tone="mutedText">{`Target ${formatNumber(target)} ${unit}`}</Text>
        </>
      ) : null}
    </VStack>
  ));
}

export function NutritionCard(props: WeekCardProps): ReactNode {
  return (
    <ModuleCard module="meals" title="Eaten on an average day" summary={<NutritionSummary {...props} />} />
  );
}
