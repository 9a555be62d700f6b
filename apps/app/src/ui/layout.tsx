import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './text';
import { usePalette } from './theme/theme';
import { radius, spacing } from './theme/tokens';

interface StackProps extends ViewProps {
  readonly gap?: keyof typeof spacing;
  /** Takes the parent's remaining space. */
  readonly fill?: boolean;
}

export function VStack({ gap, fill, style, ...props }: StackProps): ReactNode {
  return <View style={[gap && gapStyles[gap], fill && styles.fill, style]} {...props} />;
}

/** `spread` pushes the children apart, and wraps them when large text leaves no room. */
export function HStack({
  gap,
  fill,
  wrap,
  spread,
  style,
  ...props
}: StackProps & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <View
      style={[
        styles.row,
        gap && gapStyles[gap],
        fill && styles.fill,
        (wrap || spread) && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

/** The tinted block at the top of a screen that holds its main figure. */
export function SummaryPanel({ style, ...props }: ViewProps): ReactNode {
  const palette = usePalette();
  return <View style={[styles.panel, { backgroundColor: palette.accentPanel }, style]} {...props} />;
}

export function SectionHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <HStack spread gap="sm" style={styles.sectionHeader}>
      <Text role="heading" aria-level={2} variant="titleSmall" tone="mutedText">
        {title}
      </Text>
      {children}
    </HStack>
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  panel: { marginHorizontal: spacing.lg, padding: spacing.lg, gap: spacing.md, borderRadius: radius.lg },
  sectionHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.xs },
});
