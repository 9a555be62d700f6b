import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from './selection-controls';
import { spacing } from './theme/tokens';

const MAX_SUGGESTION_COUNT = 8;

interface SuggestionStripProps<Suggestion> {
  /** Best first, with distinct names. */
  readonly suggestions: readonly Suggestion[];
  readonly onSelect: (suggestion: Suggestion) => void;
}

/** One scrolling line of chips beside a text field. Pressing one keeps the keyboard up. */
export function SuggestionStrip<Suggestion extends { readonly name: string }>({
  suggestions,
  onSelect,
}: SuggestionStripProps<Suggestion>): ReactNode {
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Suggestions"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
        <Chip
          key={suggestion.name}
          icon="history"
          label={suggestion.name}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0 }, content: { gap: spacing.sm } });
