import { addDays } from '@all-one/domain/common';
import { MEAL_SLOTS, type MealDay, type MealEntry, type MealSlot } from '@all-one/domain/meals';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSettings, useToday } from '../../services';
import {
  Button,
  getItemKey,
  HStack,
  IconButton,
  IconTile,
  ListRow,
  PeriodSwitcher,
  Screen,
  ScrollBody,
  spacing,
  SummaryPanel,
  Text,
  useFormatter,
} from '../../ui';
import { SwipeRow } from '../../ui/list/swipe-row';
import { useNutritionLabel } from '../../ui/meals/nutrients';
import { SLOT_APPEARANCES } from '../../ui/meals/slot-appearance';
import { useMealDays } from '../../ui/meals/use-meal-days';
import { useSelectedDate } from '../../ui/use-selected-date';
import { CopyDaySheet } from './copy-day-sheet';
import { useDeleteMeal, useEatersLabel, usePlanLabel } from './meal-hooks';
import { MealMenu } from './meal-menu';
import { openIngredients, openMeal, openNewMeal, openTargets } from './meal-navigation';
import { NutrientTotal } from './nutrient-total';

function MealRow({ entry }: { entry: MealEntry }): ReactNode {
  const subtitle = [useNutritionLabel(entry), useEatersLabel(entry), usePlanLabel(entry)]
    .filter(Boolean)
    .join(' · ');
  return (
    <SwipeRow onDelete={useDeleteMeal(entry)}>
      <ListRow
        title={entry.name}
        subtitle={subtitle}
        leading={<IconTile name={SLOT_APPEARANCES[entry.slot].icon} />}
        endControl={<MealMenu entry={entry} />}
        onPress={() => openMeal(entry)}
      />
    </SwipeRow>
  );
}

function SlotSection({ day, slot }: { day: MealDay; slot: MealSlot }): ReactNode {
  return (
    <>
      <HStack spread style={styles.slotHeader}>
        <Text role="heading" aria-level={2} variant="titleSmall" tone="mutedText">
          {SLOT_APPEARANCES[slot].label}
        </Text>
        <IconButton icon="plus" label={`Add ${slot}`} onPress={() => openNewMeal(day.date, slot)} />
      </HStack>
      {day.entries
        .filter((entry) => entry.slot === slot)
        .map((entry) => (
          <MealRow key={getItemKey(entry)} entry={entry} />
        ))}
    </>
  );
}

function DayBody({ day }: { day: MealDay }): ReactNode {
  const settings = useSettings();
  return (
    <ScrollBody>
      <SummaryPanel>
        <NutrientTotal isProminent nutrient="kcal" totals={day.totals} />
        <NutrientTotal isProminent nutrient="proteinG" totals={day.totals} />
        {settings?.kcalTarget === null && (
          <Button mode="outlined" label="Set a target" onPress={openTargets} />
        )}
      </SummaryPanel>
      {MEAL_SLOTS.map((slot) => (
        <SlotSection key={slot} day={day} slot={slot} />
      ))}
    </ScrollBody>
  );
}

export function MealDayScreen(): ReactNode {
  const { formatDate } = useFormatter();
  const today = useToday();
  const [date, selectDate] = useSelectedDate();
  const day = useMealDays({ from: date, to: date })?.[0];
  const [isCopying, setIsCopying] = useState(false);
  const isEmpty = !day?.entries.length;
  return (
    <Screen
      title="Meals"
      headerActions={
        <>
          <IconButton
            icon="cart-plus"
            label="Add to shopping list"
            disabled={isEmpty}
            onPress={() => openIngredients(date, 'day')}
          />
          <Button compact label="Copy day" disabled={isEmpty} onPress={() => setIsCopying(true)} />
        </>
      }
    >
      <PeriodSwitcher
        unit="day"
        title={formatDate(date, 'long')}
        onStep={(direction) => selectDate(addDays(date, direction))}
        onReset={date === today ? undefined : () => selectDate(undefined)}
      />
      {day && <DayBody day={day} />}
      {day && isCopying && <CopyDaySheet day={day} onDismiss={() => setIsCopying(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  slotHeader: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.sm },
});
