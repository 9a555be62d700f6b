import type { SavedEvent } from '@all-one/domain/calendar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, spacing } from '../../../ui';

interface SavedEventChipsProps {
  readonly savedEvents: readonly SavedEvent[];
  readonly selectedId: string | undefined;
  readonly onSelect: (saved: SavedEvent) => void;
}

/** One line that scrolls sideways, from edge to edge of a padded form. */
export function SavedEventChips({ savedEvents, selectedId, onSelect }: SavedEventChipsProps): ReactNode {
  if (savedEvents.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Saved events"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {savedEvents.map((saved) => (
        <Chip
          key={saved.id}
          role="radio"
          icon="bookmark-outline"
          label={saved.title}
          isSelected={saved.id === selectedId}
          onPress={() => onSelect(saved)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});
