import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ColorName } from '@all-one/domain/common';
import { getLoadedFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from './theme/theme';
import { radius } from './theme/tokens';

// The icon library loads its font only if Expo's font loader is registered, which its first use does.
getLoadedFonts();

export type IconName = MaterialDesignIconsIconName;

/** Decorative: the control or row around it carries the label. Paper's components draw with it too. */
export function Icon({ name, size = 22, color }: { name: string; size?: number; color?: string }): ReactNode {
  const palette = usePalette();
  return (
    <MaterialDesignIcons aria-hidden name={name as IconName} size={size} color={color ?? palette.mutedText} />
  );
}

/** An icon on a tinted square, for the start of a row. Without `color` it takes the accent. */
export function IconTile({
  name,
  color,
  size = 40,
}: {
  name: string;
  color?: ColorName;
  size?: number;
}): ReactNode {
  const palette = usePalette();
  const { solid, container } = color
    ? palette.named[color]
    : { solid: palette.accent, container: palette.accentOverlay };
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: container }]}>
      <Icon name={name} size={size * 0.55} color={solid} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
});
