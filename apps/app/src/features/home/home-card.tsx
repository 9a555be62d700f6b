import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import {
  AccentProvider,
  HStack,
  Icon,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  Text,
  useAccentTheme,
  VStack,
  type AccentName,
} from '../../ui';
import { MODULE_APPEARANCES } from '../../ui/modules';

/** A card shows this many rows, so that a busy day still reads at a glance. */
export const MAX_CARD_ROWS = 4;

interface HomeCardProps {
  readonly module: Exclude<AccentName, 'home'>;
  readonly title: string;
  /** A short figure at the end of the heading. */
  readonly caption?: string;
  /** Opens the module by default. */
  readonly onOpen?: () => void;
  /** Part of the pressable heading. */
  readonly summary?: ReactNode;
  /** Rows that are pressed by themselves. */
  readonly children?: ReactNode;
}

/** The rows up to the last open one that fits. A ticked row stays where it is, and lets the next one in. */
export function takeOpenRows<Item>(items: readonly Item[], isOpen: (item: Item) => boolean): readonly Item[] {
  const firstHiddenItem = items.filter(isOpen)[MAX_CARD_ROWS];
  return firstHiddenItem ? items.slice(0, items.indexOf(firstHiddenItem)) : items;
}

export function formatOverflow(rowCount: number): string | undefined {
  return rowCount > MAX_CARD_ROWS ? `${rowCount - MAX_CARD_ROWS} more` : undefined;
}

export function HomeCard({ module, title, caption, onOpen, summary, children }: HomeCardProps): ReactNode {
  const { palette } = useAccentTheme(module);
  return (
    <AccentProvider accent={module}>
      <View role="region" aria-label={title} style={[styles.card, { backgroundColor: palette.accentPanel }]}>
        <TouchableRipple role="button" onPress={onOpen ?? (() => router.navigate(`/${module}`))}>
          <View style={styles.pressable}>
            <HStack gap="sm" style={styles.heading}>
              <Icon
                name={module === 'friends' ? 'account-multiple-outline' : MODULE_APPEARANCES[module].icon}
                size={20}
                color={palette.accent}
              />
              <VStack fill>
                <Text variant="titleSmall" tone="accent">
                  {title}
                </Text>
              </VStack>
              {caption ? <Text tone="mutedText">{caption}</Text> : null}
              <Icon name="chevron-right" size={20} color={palette.accent} />
            </HStack>
            {summary && <View style={styles.summary}>{summary}</View>}
          </View>
        </TouchableRipple>
        {children}
      </View>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, overflow: 'hidden' },
  pressable: { paddingHorizontal: spacing.lg },
  heading: { minHeight: MIN_TOUCH_SIZE, paddingTop: spacing.sm },
  summary: { paddingBottom: spacing.md, gap: spacing.sm },
});
