import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVisibleModules } from '../../services';
import { SegmentedControl, type Option } from '../selection-controls';
import { spacing } from '../theme/tokens';

type PlanView = 'plan' | 'calendar';

const VIEW_OPTIONS: readonly Option<PlanView>[] = [
  { value: 'plan', label: 'To do' },
  { value: 'calendar', label: 'Calendar' },
];

/** Moves between the two screens of the Plan tab. It fits in a screen's `headerActions`. */
export function PlanCalendarSwitch({ current }: { current: PlanView }): ReactNode {
  const visibleModules = useVisibleModules();
  if (!VIEW_OPTIONS.every(({ value }) => visibleModules?.includes(value))) return null;
  return (
    <View style={styles.container}>
      <SegmentedControl
        label="To do or calendar"
        options={VIEW_OPTIONS}
        value={current}
        onChange={(view) => {
          if (view !== current) router.navigate(`/${view}`);
        }}
      />
    </View>
  );
}

// With large text the segments wrap instead of pushing the title out.
const styles = StyleSheet.create({ container: { maxWidth: '55%', marginRight: spacing.sm } });
