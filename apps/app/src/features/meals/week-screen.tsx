import { addDays, setLastUsed, type DateRange, getWeekRange } from '@all-one/domain/common';
import {
  findFreeSlot,
  mealPlanEntity,
  repeatWeek,
  selectMeals,
  type MealEntry,
  type MealPlan,
} from '@all-one/domain/meals';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommandContext, useCurrentItem, useQuery, useToday } from '../../services';
import { ChipGroup, FloatingButton, Notice, Screen, spacing, useMutations, useSharingLabel } from '../../ui';
import { useMealDays } from '../../ui/meals/use-meal-days';
import { useShareableItemOptions } from '../../ui/sharing/shareable-item-chooser';
import { useSelectedDate } from '../../ui/use-selected-date';
import { WeekSwitcher } from '../../ui/week-switcher';
import { useStoreCopies } from './meal-hooks';
import { openNewMeal } from './meal-navigation';
import { WeekActions } from './week-actions';
import { WeekGrid } from './week-grid';

function EmptyWeekNotice({
  week,
  isShown,
}: {
  week: DateRange;
  isShown: (entry: MealEntry) => boolean;
}): ReactNode {
  const context = useCommandContext();
  const storeCopies = useStoreCopies();
  const previousEntries = useQuery(selectMeals(getWeekRange(addDays(week.from, -7))))?.filter(isShown);
  if (!previousEntries) return null;
  const repeatAction = {
    label: 'Repeat last week',
    onPress: () => storeCopies(repeatWeek(context, previousEntries, 1, [])),
  };
  return (
    <View style={styles.inset}>
      {previousEntries.length > 0 ? (
        <Notice message="Nothing planned." action={repeatAction} />
      ) : (
        <Notice message="Tap a slot to plan a meal." />
      )}
    </View>
  );
}

function WeekView({ plans, plan }: { plans: readonly MealPlan[]; plan: MealPlan | undefined }): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const today = useToday();
  const [selectedDate, selectDate] = useSelectedDate();
  const week = getWeekRange(selectedDate);
  const sharingLabel = useSharingLabel(plan?.spaceId);
  const planOptions = useShareableItemOptions(plans);
  const [showsAllPlans, setShowsAllPlans] = useState(true);
  const isShown = (entry: MealEntry): boolean => showsAllPlans || entry.spaceId === plan?.spaceId;
  // The totals stay those of all plans, because the targets apply to all that the user eats.
  const days = useMealDays(week)?.map((day) => ({ ...day, entries: day.entries.filter(isShown) }));
  const entries = days?.flatMap((day) => day.entries);
  const defaultDay = days?.find(({ date }) => date === today) ?? days?.[0];

  function selectPlan(spaceId: string | undefined): void {
    const chosenPlan = plans.find((candidate) => candidate.spaceId === spaceId);
    setShowsAllPlans(!chosenPlan);
    if (chosenPlan) void transact(setLastUsed(context, mealPlanEntity, chosenPlan));
  }

  return (
    <Screen
      title="Meals"
      subtitle={[plans.length > 1 && plan?.name, sharingLabel].filter(Boolean).join(' · ')}
      headerActions={
        <WeekActions plan={plan} showsAllPlans={showsAllPlans} week={week} entries={entries ?? []} />
      }
    >
      <WeekSwitcher week={week} onSelect={selectDate} />
      {plans.length > 1 && (
        <View style={styles.inset}>
          <ChipGroup
            label="Plans shown"
            options={[{ value: undefined, label: 'All' }, ...planOptions]}
            value={showsAllPlans ? undefined : plan?.spaceId}
            onChange={selectPlan}
          />
        </View>
      )}
      {entries?.length === 0 && <EmptyWeekNotice week={week} isShown={isShown} />}
      {days && <WeekGrid days={days} />}
      {defaultDay && (
        <FloatingButton
          label="Add meal"
          onPress={() => openNewMeal(defaultDay.date, findFreeSlot(defaultDay.entries))}
        />
      )}
    </Screen>
  );
}

export function MealWeekScreen(): ReactNode {
  const plans = useCurrentItem(mealPlanEntity);
  return plans && <WeekView plans={plans.items} plan={plans.currentItem} />;
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
