import type { Bar, CalendarItem } from '@all-one/domain/calendar';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { useToday } from '../../../services';
import { radius, Text, usePalette, type Formatter } from '../../../ui';
import { formatSpanTimes } from '../../../ui/calendar/format-span';

/** A grid's cells cannot widen, so its text stops growing here. The lists show the same items at any size. */
const MAX_FONT_SCALE = 1.3;
const BAR_MARGIN = 1;

export function useGridFontScale(): number {
  return Math.min(Math.max(1, useWindowDimensions().fontScale), MAX_FONT_SCALE);
}

export function GridText({ style, ...props }: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text
      variant="labelSmall"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, style]}
      {...props}
    />
  );
}

/** The day of the month, in a filled circle when it is today. */
export function DayNumber({
  date,
  size,
  isMuted,
}: {
  date: string;
  size: number;
  isMuted?: boolean;
}): ReactNode {
  const palette = usePalette();
  const isToday = date === useToday();
  return (
    <View
      style={[
        styles.dayNumber,
        { minWidth: size, height: size },
        isToday && { backgroundColor: palette.accent },
      ]}
    >
      <Text
        variant={size < 30 ? 'labelMedium' : 'titleMedium'}
        tone={isMuted ? 'mutedText' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[isMuted && styles.mutedNumber, isToday && { color: palette.background }]}
      >
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

/** An item's tinted rectangle, which fills its parent. */
export function ItemSurface({
  item,
  style,
  children,
}: {
  item: CalendarItem;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const { solid, strongContainer } = usePalette().named[item.color];
  return (
    <View style={[styles.surface, { backgroundColor: strongContainer, borderColor: solid }, style]}>
      {children}
    </View>
  );
}

export function BarSurface({ item, style }: { item: CalendarItem; style?: ViewStyle }): ReactNode {
  return (
    <ItemSurface item={item} style={[styles.bar, style]}>
      <GridText numberOfLines={1} style={styles.barTitle}>
        {item.title}
      </GridText>
    </ItemSurface>
  );
}

export function getBarStyle(
  { firstColumn, lastColumn, laneIndex }: Bar,
  columnCount: number,
  laneHeight: number,
): ViewStyle {
  return {
    position: 'absolute',
    top: laneIndex * laneHeight,
    height: laneHeight - 2 * BAR_MARGIN,
    left: `${(firstColumn / columnCount) * 100}%`,
    right: `${(1 - (lastColumn + 1) / columnCount) * 100}%`,
  };
}

/** What a screen reader says for an item whose time and date are shown by its position. */
export function describeItem(item: CalendarItem, date: string, formatter: Formatter): string {
  return [item.title, formatSpanTimes(item, date, formatter), item.detail, formatter.formatDate(date, 'long')]
    .filter(Boolean)
    .join(', ');
}

const styles = StyleSheet.create({
  text: { lineHeight: 13, letterSpacing: -0.1 },
  dayNumber: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  mutedNumber: { fontWeight: '400' },
  surface: { flex: 1, paddingLeft: 3, borderRadius: 4, overflow: 'hidden' },
  bar: { justifyContent: 'center', margin: BAR_MARGIN },
  // Wider than any bar, so that a title is clipped instead of giving up two letters for an ellipsis.
  barTitle: { width: 1000, maxWidth: 1000, textAlign: 'left' },
});
