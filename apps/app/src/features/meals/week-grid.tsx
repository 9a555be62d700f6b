import { MEAL_SLOTS, type MealDay, type MealSlot } from '@all-one/domain/meals';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings, useToday } from '../../services';
import {
  Button,
  HStack,
  Icon,
  MIN_TOUCH_SIZE,
  radius,
  ScrollBody,
  spacing,
  Text,
  Touchable,
  useFormatter,
  VStack,
} from '../../ui';
import { SLOT_APPEARANCES } from '../../ui/meals/slot-appearance';
import { useFormatDay } from './meal-hooks';
import { openDay, openTargets } from './meal-navigation';
import { NutrientTotal } from './nutrient-total';
import { SlotCell } from './slot-cell';
import { useIsNarrow } from './use-is-narrow';

function DayHeader({ day: { date, totals } }: { day: MealDay }): ReactNode {
  const formatDay = useFormatDay();
  const settings = useSettings();
  const isToday = date === useToday();
  const hasFigures = totals.kcal + totals.proteinG > 0;
  const hasNoTargets = settings?.kcalTarget === null && settings.proteinTarget === null;
  return (
    <HStack>
      <Touchable isRounded role="button" onPress={() => openDay(date)} style={styles.dayButton}>
        <HStack wrap style={styles.dayContent}>
          <HStack style={styles.dayLabel}>
            <Text variant="titleSmall" tone={isToday ? 'accent' : 'text'} style={isToday && styles.today}>
              {isToday ? 'Today' : formatDay(date)}
            </Text>
            <Icon name="chevron-right" size={18} />
          </HStack>
          {hasFigures && (
            <HStack wrap style={styles.totals}>
              {(['kcal', 'proteinG'] as const).map((nutrient) => (
                <View key={nutrient} style={styles[nutrient]}>
                  <NutrientTotal nutrient={nutrient} totals={totals} />
                </View>
              ))}
            </HStack>
          )}
        </HStack>
      </Touchable>
      {hasFigures && hasNoTargets && <Button compact label="Set a target" onPress={openTargets} />}
    </HStack>
  );
}

function SlotLabel({ slot }: { slot: MealSlot }): ReactNode {
  return (
    <Text aria-hidden variant="labelMedium" tone="mutedText" style={styles.slotLabel}>
      {SLOT_APPEARANCES[slot].label}
    </Text>
  );
}

function DayRow({ day, hasTwoColumns }: { day: MealDay; hasTwoColumns: boolean }): ReactNode {
  const { formatDate } = useFormatter();
  return (
    <VStack role="group" aria-label={formatDate(day.date, 'long')} style={[styles.row, styles.dayRow]}>
      <DayHeader day={day} />
      <HStack wrap={hasTwoColumns} gap="xs" style={styles.cells}>
        {MEAL_SLOTS.map((slot) => (
          <VStack key={slot} fill={!hasTwoColumns} gap="xs" style={hasTwoColumns && styles.halfWidthCell}>
            {hasTwoColumns && <SlotLabel slot={slot} />}
            <SlotCell day={day} slot={slot} />
          </VStack>
        ))}
      </HStack>
    </VStack>
  );
}

/** Days by slots. With large text, each day's four slots take two lines. */
export function WeekGrid({ days }: { days: readonly MealDay[] }): ReactNode {
  const hasTwoColumns = useIsNarrow();
  return (
    <>
      {!hasTwoColumns && (
        <HStack gap="xs" style={styles.row}>
          {MEAL_SLOTS.map((slot) => (
            <VStack key={slot} fill>
              <SlotLabel slot={slot} />
            </VStack>
          ))}
        </HStack>
      )}
      <ScrollBody>
        {/* Keyed by weekday, so that changing week reuses the rows. */}
        {days.map((day, weekdayIndex) => (
          <DayRow key={weekdayIndex} day={day} hasTwoColumns={hasTwoColumns} />
        ))}
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  dayRow: { paddingBottom: spacing.md },
  cells: { alignItems: 'flex-start' },
  halfWidthCell: { flexGrow: 1, flexBasis: '40%' },
  slotLabel: { textAlign: 'center' },
  dayButton: { flex: 1, borderRadius: radius.sm },
  dayContent: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center', paddingVertical: spacing.xs },
  dayLabel: { minWidth: 76 },
  today: { fontWeight: '700' },
  totals: { flexGrow: 1, flexBasis: 100, columnGap: spacing.md, rowGap: spacing.xs },
  kcal: { flexGrow: 1, flexBasis: 148 },
  proteinG: { flexGrow: 1, flexBasis: 112 },
});
