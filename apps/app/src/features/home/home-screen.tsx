import type { ModuleName } from '@all-one/domain/modules';
import { router } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday, useVisibleModules } from '../../services';
import { FloatingButton, IconButton, Screen, ScrollBody, spacing, useFormatter, VStack } from '../../ui';
import { BlockedRemindersNotice } from './blocked-reminders-notice';
import { BudgetCards } from './budget-card';
import { EventsCard, MealsCard, TasksCard } from './day-cards';
import { FirstSteps } from './first-steps';
import { FriendRequestsCard } from './friend-requests-card';
import { ShoppingCard } from './shopping-card';
import { hasCard, useDay, type Day } from './use-day';
import { WorkoutCard } from './workout-card';

/** In display order. */
const CARDS: readonly [ModuleName, ComponentType<{ day: Day }>][] = [
  ['calendar', EventsCard],
  ['plan', TasksCard],
  ['money', BudgetCards],
  ['fitness', WorkoutCard],
  ['meals', MealsCard],
  ['shopping', ShoppingCard],
];

function DayOverview({ day, modules }: { day: Day; modules: readonly ModuleName[] }): ReactNode {
  const cards = CARDS.filter(([module]) => modules.includes(module) && hasCard(day, module));
  const idleModules = modules.filter((module) => !hasCard(day, module));
  const isClearDay = cards.every(([module]) => module === 'money');
  return (
    <VStack gap="md" style={styles.cards}>
      <BlockedRemindersNotice />
      <FriendRequestsCard />
      {isClearDay && <FirstSteps isLeading modules={idleModules} />}
      {cards.map(([module, Card]) => (
        <Card key={module} day={day} />
      ))}
      {!isClearDay && <FirstSteps modules={idleModules} />}
    </VStack>
  );
}

export function HomeScreen(): ReactNode {
  const { formatDate } = useFormatter();
  const modules = useVisibleModules();
  const day = useDay();
  return (
    <Screen
      variant="tab"
      title="Today"
      subtitle={formatDate(useToday(), 'long')}
      headerActions={
        <>
          <IconButton icon="chart-box-outline" label="Your week" onPress={() => router.navigate('/week')} />
          <IconButton icon="magnify" label="Search everything" onPress={() => router.navigate('/search')} />
        </>
      }
    >
      <ScrollBody>{day && modules && <DayOverview day={day} modules={modules} />}</ScrollBody>
      <FloatingButton label="Add anything" onPress={() => router.navigate('/add')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm } });
