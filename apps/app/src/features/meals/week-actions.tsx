import { addDays, formatCount, type DateRange } from '@all-one/domain/common';
import {
  createDefaultPlan,
  repeatWeek,
  selectMeals,
  type MealEntry,
  type MealPlan,
} from '@all-one/domain/meals';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCommandContext, useQuery } from '../../services';
import { ActionSheet, IconButton, MenuButton, ShareSheet, useMutations, type Action } from '../../ui';
import { useStoreCopies } from './meal-hooks';
import { openIngredients, openTargets } from './meal-navigation';
import { useIsNarrow } from './use-is-narrow';

const REPEAT_WEEK_COUNTS = [1, 2, 4, 8];

interface WeekProps {
  readonly week: DateRange;
  /** The entries that the grid shows. */
  readonly entries: readonly MealEntry[];
}

function RepeatWeekSheet({ week, entries, onDismiss }: WeekProps & { onDismiss: () => void }): ReactNode {
  const context = useCommandContext();
  const storeCopies = useStoreCopies();
  const laterEntries = useQuery(
    selectMeals({ from: addDays(week.to, 1), to: addDays(week.to, 7 * Math.max(...REPEAT_WEEK_COUNTS)) }),
  );
  if (!laterEntries) return null;
  return (
    <ActionSheet
      title="Repeat this week"
      onDismiss={onDismiss}
      actions={REPEAT_WEEK_COUNTS.map((weekCount) => ({
        label: weekCount === 1 ? 'Next week' : `The next ${formatCount(weekCount, 'week')}`,
        onPress: () => storeCopies(repeatWeek(context, entries, weekCount, laterEntries)),
      }))}
    />
  );
}

/** The buttons in the header of the week screen. */
export function WeekActions({
  plan,
  showsAllPlans,
  week,
  entries,
}: WeekProps & { plan: MealPlan | undefined; showsAllPlans: boolean }): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const isNarrow = useIsNarrow();
  const [openSheet, setOpenSheet] = useState<'share' | 'repeat' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function sharePlan(): void {
    if (!plan) void transact([createDefaultPlan(context)]);
    setOpenSheet('share');
  }

  const shoppingAction = {
    icon: 'cart-plus',
    label: 'Add to shopping list',
    onPress: () => openIngredients(week.from, 'week', showsAllPlans ? undefined : plan?.spaceId),
  } satisfies Action;
  const shareAction = {
    icon: 'account-multiple-plus-outline',
    label: 'Share plan',
    onPress: sharePlan,
  } satisfies Action;

  return (
    <>
      {!isNarrow && <IconButton {...shoppingAction} />}
      {!isNarrow && <IconButton {...shareAction} />}
      <MenuButton
        title="Meals"
        actions={[
          shoppingAction,
          shareAction,
          entries.length > 0 && {
            label: 'Repeat this week',
            icon: 'repeat',
            onPress: () => setOpenSheet('repeat'),
          },
          { label: 'Saved meals', icon: 'bookmark-outline', onPress: () => router.navigate('/meals/saved') },
          { label: 'Nutrition targets', icon: 'target', onPress: openTargets },
          { label: 'Your plans', icon: 'notebook-outline', onPress: () => router.navigate('/meals/plans') },
        ]}
      />
      {openSheet === 'share' && plan && <ShareSheet item={plan} onDismiss={closeSheet} />}
      {openSheet === 'repeat' && <RepeatWeekSheet week={week} entries={entries} onDismiss={closeSheet} />}
    </>
  );
}
