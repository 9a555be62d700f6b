import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { HStack, VStack } from './layout';
import { MODULE_APPEARANCES } from './modules';
import { Text } from './text';
import type { AccentName } from './theme/palette';
import { AccentProvider, useAccentTheme } from './theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from './theme/tokens';
import { Touchable } from './touchable';

interface ModuleCardProps {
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

export function ModuleCard({
  module,
  title,
  caption,
  onOpen,
  summary,
  children,
}: ModuleCardProps): ReactNode {
  const { palette } = useAccentTheme(module);
  return (
    <AccentProvider accent={module}>
      <View role="region" aria-label={title} style={[styles.card, { backgroundColor: palette.accentPanel }]}>
        <Touchable role="button" onPress={onOpen ?? (() => router.navigate(`/${module}`))}>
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
        </Touchable>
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
