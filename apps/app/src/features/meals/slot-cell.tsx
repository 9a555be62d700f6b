import type { MealDay, MealEntry, MealSlot } from '@all-one/domain/meals';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, radius, spacing, Text, Touchable, useFormatter, usePalette, VStack } from '../../ui';
import { SwipeContext } from '../../ui/list/swipe-context';
import { SwipeRow } from '../../ui/list/swipe-row';
import { useDeleteMeal, useEatersLabel } from './meal-hooks';
import { openMeal, openNewMeal } from './meal-navigation';

interface MealTileProps {
  readonly entry: MealEntry;
  /** Such as "lunch on Monday", which sighted users read from the tile's position. */
  readonly cellLabel: string;
  readonly isEaten: boolean;
}

function MealTile({ entry, cellLabel, isEaten }: MealTileProps): ReactNode {
  const palette = usePalette();
  const swipe = use(SwipeContext);
  const eatersLabel = useEatersLabel(entry);
  return (
    <Touchable
      isRounded
      role="button"
      aria-label={[entry.name, cellLabel, eatersLabel].filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
      onAccessibilityAction={swipe?.onDelete}
      onPress={() => !swipe?.isSwiping && openMeal(entry)}
      style={[styles.tile, { backgroundColor: isEaten ? palette.accentContainer : palette.panel }]}
    >
      <VStack>
        <Text variant="labelMedium" numberOfLines={3} style={styles.tileText}>
          {entry.name}
        </Text>
        {eatersLabel !== '' && (
          <Text variant="labelSmall" tone="mutedText" numberOfLines={1} style={styles.tileText}>
            {eatersLabel}
          </Text>
        )}
      </VStack>
    </Touchable>
  );
}

function SwipeableMealTile(props: MealTileProps): ReactNode {
  return (
    <SwipeRow isCompact onDelete={useDeleteMeal(props.entry)}>
      <MealTile {...props} />
    </SwipeRow>
  );
}

/** The meals of one slot of one day, or a button that adds the first. */
export function SlotCell({ day, slot }: { day: MealDay; slot: MealSlot }): ReactNode {
  const palette = usePalette();
  const { formatDate } = useFormatter();
  const cellLabel = `${slot} on ${formatDate(day.date, 'weekday')}`;
  const entries = day.entries.filter((entry) => entry.slot === slot);
  if (entries.length === 0) {
    return (
      <Touchable
        isRounded
        role="button"
        aria-label={`Add ${cellLabel}`}
        onPress={() => openNewMeal(day.date, slot)}
        style={[styles.tile, styles.emptyTile, { borderColor: palette.divider }]}
      >
        <Icon name="plus" size={18} color={palette.outline} />
      </Touchable>
    );
  }
  // Swipe gestures are slow to mount, so tiles are reused across weeks. The count in the key keeps
  // a deleted tile's swipe state from passing to the next one.
  return entries.map((entry, index) => (
    <SwipeableMealTile
      key={`${index}/${entries.length}`}
      entry={entry}
      cellLabel={cellLabel}
      isEaten={day.eatenEntries.includes(entry)}
    />
  ));
}

const styles = StyleSheet.create({
  tile: { minHeight: 48, justifyContent: 'center', padding: spacing.xs, borderRadius: radius.md },
  emptyTile: { alignItems: 'center', borderWidth: 1 },
  tileText: { textAlign: 'center' },
});
