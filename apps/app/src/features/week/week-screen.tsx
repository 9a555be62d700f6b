import { getWeekRange } from '@all-one/domain/common';
import type { ModuleName } from '@all-one/domain/modules';
import { shiftWeek } from '@all-one/domain/week';
import type { ComponentType, ReactNode } from 'react';
import { useVisibleModules } from '../../services';
import { EmptyState, Screen, ScrollBody, VStack } from '../../ui';
import { useSelectedDate } from '../../ui/use-selected-date';
import { WeekSwitcher } from '../../ui/week-switcher';
import { TasksCard, WatchedCard, WorkoutsCard } from './activity-cards';
import { NutritionCard } from './nutrition-card';
import { SpendCards } from './spend-cards';
import type { WeekCardProps } from './week-figure';

/** In display order. */
const CARDS: readonly [ModuleName, ComponentType<WeekCardProps>][] = [
  ['money', SpendCards],
  ['fitness', WorkoutsCard],
  ['plan', TasksCard],
  ['meals', NutritionCard],
  ['watch', WatchedCard],
];

export function YourWeekScreen(): ReactNode {
  const [date, selectDate] = useSelectedDate();
  const week = getWeekRange(date);
  const previousWeek = shiftWeek(week, -1);
  const modules = useVisibleModules();
  const cards = modules && CARDS.filter(([module]) => modules.includes(module));
  return (
    <Screen title="Your week">
      <WeekSwitcher week={week} onSelect={selectDate} />
      <ScrollBody padded>
        <VStack gap="md">
          {cards?.map(([module, Card]) => (
            <Card key={module} week={week} previousWeek={previousWeek} />
          ))}
        </VStack>
        {cards?.length === 0 && (
          <EmptyState icon="chart-box-outline" message="Turn on more in Settings to see your week." />
        )}
      </ScrollBody>
    </Screen>
  );
}
