import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import {
  AccentProvider,
  HStack,
  Icon,
  radius,
  spacing,
  Text,
  useAccentTheme,
  VStack,
  type AccentName,
  type IconName,
} from '../../ui';

interface HomeCardProps {
  readonly title: string;
  readonly icon: IconName;
  readonly accent: AccentName;
  /** The module that the card opens. */
  readonly href: string;
  /** Part of the pressable area. */
  readonly summary?: ReactNode;
  /** Rows that are pressed by themselves. */
  readonly children?: ReactNode;
}

export function HomeCard({ title, icon, accent, href, summary, children }: HomeCardProps): ReactNode {
  const { palette } = useAccentTheme(accent);
  return (
    <AccentProvider accent={accent}>
      <View role="region" aria-label={title} style={[styles.card, { backgroundColor: palette.accentPanel }]}>
        <TouchableRipple role="button" onPress={() => router.navigate(href)}>
          <VStack gap="sm" style={styles.heading}>
            <HStack gap="sm">
              <Icon name={icon} size={20} color={palette.accent} />
              <VStack fill>
                <Text variant="titleSmall" tone="accent">
                  {title}
                </Text>
              </VStack>
              <Icon name="chevron-right" size={20} color={palette.accent} />
            </HStack>
            {summary}
          </VStack>
        </TouchableRipple>
        {children}
      </View>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, overflow: 'hidden' },
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
