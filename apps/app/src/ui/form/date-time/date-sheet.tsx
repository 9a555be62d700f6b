import { addDays, addMonths, getMonth, getWeekRange, listDates } from '@all-one/domain/common';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../services';
import { IconButton } from '../../buttons';
import { useFormatter } from '../../formatter-context';
import { HStack, VStack } from '../../layout';
import { Sheet } from '../../sheet/sheet';
import { Text } from '../../text';
import { usePalette } from '../../theme/theme';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { ToggleCell } from '../toggle-cell';
import type { PickerProps } from './picker';

/** The most that a month spans. With a constant height, the month buttons stay under the finger. */
const WEEK_COUNT = 6;

function DayGrid({ month, label, value, onSelect }: PickerProps & { month: string }): ReactNode {
  const palette = usePalette();
  const today = useToday();
  const { formatDate } = useFormatter();
  const weeks = Array.from({ length: WEEK_COUNT }, (_, index) =>
    listDates(getWeekRange(addDays(`${month}-01`, index * 7))),
  );

  function renderDay(date: string): ReactNode {
    if (getMonth(date) !== month) return <View key={date} style={styles.day} />;
    return (
      <ToggleCell
        key={date}
        role="radio"
        label={formatDate(date, 'long')}
        text={String(Number(date.slice(8)))}
        isSelected={date === value}
        onPress={() => onSelect(date)}
        style={[styles.day, { backgroundColor: date === today ? palette.accentContainer : palette.sheet }]}
      />
    );
  }

  return (
    <VStack role="radiogroup" aria-label={label} gap="xs" style={styles.grid}>
      <HStack aria-hidden gap="xs">
        {weeks[0]!.map((date) => (
          <Text
            key={date}
            variant="labelMedium"
            tone="mutedText"
            maxFontSizeMultiplier={1.3}
            style={styles.centeredText}
          >
            {formatDate(date, 'shortWeekday')}
          </Text>
        ))}
      </HStack>
      {weeks.map((dates) => (
        <HStack key={dates[0]} gap="xs">
          {dates.map(renderDay)}
        </HStack>
      ))}
    </VStack>
  );
}

/** The browser's date picker. Choosing a day selects it at once. */
export function DateSheet(props: PickerProps): ReactNode {
  const { formatDate } = useFormatter();
  const [month, setMonth] = useState(getMonth(props.value));
  const stepMonth = (monthCount: number): void => setMonth(addMonths(month, monthCount));
  return (
    <Sheet title={props.label} onDismiss={props.onDismiss}>
      <HStack style={styles.header}>
        <IconButton icon="chevron-double-left" label="Previous year" onPress={() => stepMonth(-12)} />
        <IconButton icon="chevron-left" label="Previous month" onPress={() => stepMonth(-1)} />
        <Text
          role="heading"
          aria-level={3}
          aria-live="polite"
          variant="titleMedium"
          maxFontSizeMultiplier={1.3}
          style={styles.centeredText}
        >
          {formatDate(`${month}-01`, 'monthYear')}
        </Text>
        <IconButton icon="chevron-right" label="Next month" onPress={() => stepMonth(1)} />
        <IconButton icon="chevron-double-right" label="Next year" onPress={() => stepMonth(12)} />
      </HStack>
      <DayGrid {...props} month={month} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm },
  grid: { padding: spacing.sm },
  day: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  centeredText: { flex: 1, textAlign: 'center' },
});
