import type { WatchFilter } from '@all-one/domain/watch';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, SearchBar, spacing } from '../../ui';

const FILTER_OPTIONS = [
  { label: 'Films', field: 'type', value: 'movie' },
  { label: 'Series', field: 'type', value: 'series' },
  { label: 'Fits in 90 minutes', field: 'maxMinutes', value: 90 },
  { label: 'Fits in 2 hours', field: 'maxMinutes', value: 120 },
] as const;

interface FilterBarProps {
  readonly filter: WatchFilter;
  readonly showsTextField: boolean;
  readonly onChange: (filter: WatchFilter) => void;
}

export function FilterBar({ filter, showsTextField, onChange }: FilterBarProps): ReactNode {
  return (
    <View>
      {showsTextField && (
        <View style={styles.textField}>
          <SearchBar
            autoFocus
            label="Find in this list"
            value={filter.text}
            onChangeText={(text) => onChange({ ...filter, text })}
          />
        </View>
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {FILTER_OPTIONS.map(({ label, field, value }) => {
          const isSelected = filter[field] === value;
          return (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              isSelected={isSelected}
              onPress={() => onChange({ ...filter, [field]: isSelected ? null : value })}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  textField: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
