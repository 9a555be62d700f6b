import { getOrInsert } from '@all-one/sync';
import { colord } from 'colord';
import type { ReactNode } from 'react';
import { configureFonts, DefaultTheme, ThemeProvider, useTheme, type MD3Theme } from 'react-native-paper';
import { ACCENTS, buildPalette, type AccentName, type ColorScheme, type Palette } from './palette';
import { useColorScheme } from './use-color-scheme';

export interface AppTheme extends MD3Theme {
  readonly palette: Palette;
}

export const fonts = configureFonts({
  config: {
    displaySmall: { fontWeight: '700', letterSpacing: -0.8 },
    headlineMedium: { fontWeight: '700', letterSpacing: -0.5 },
    headlineSmall: { fontWeight: '700', letterSpacing: -0.3 },
    titleLarge: { fontWeight: '700', fontSize: 20, letterSpacing: -0.2 },
    titleMedium: { letterSpacing: 0 },
    bodyLarge: { letterSpacing: 0, lineHeight: 22 },
    bodyMedium: { letterSpacing: 0 },
    bodySmall: { letterSpacing: 0.1 },
    labelMedium: { letterSpacing: 0.1 },
    labelSmall: { letterSpacing: 0.1 },
  },
});

function buildTheme(scheme: ColorScheme, accentName: AccentName): AppTheme {
  const palette = buildPalette(scheme, accentName);
  const { accent, accentContainer, background, panel, sheet, text } = palette;
  return {
    // Paper's Babel plugin does not know `MD3DarkTheme`, so importing that would bundle all of Paper.
    ...DefaultTheme,
    dark: scheme === 'dark',
    fonts,
    palette,
    colors: {
      ...DefaultTheme.colors,
      primary: accent,
      onPrimary: background,
      primaryContainer: accentContainer,
      onPrimaryContainer: text,
      secondary: accent,
      onSecondary: background,
      secondaryContainer: accentContainer,
      onSecondaryContainer: text,
      tertiary: accent,
      onTertiary: background,
      tertiaryContainer: accentContainer,
      onTertiaryContainer: text,
      error: palette.error,
      onError: background,
      errorContainer: palette.errorContainer,
      onErrorContainer: text,
      background,
      onBackground: text,
      surface: background,
      onSurface: text,
      surfaceDisabled: colord(text).alpha(0.12).toRgbString(),
      onSurfaceDisabled: colord(text).alpha(0.38).toRgbString(),
      surfaceVariant: panel,
      onSurfaceVariant: palette.mutedText,
      outline: palette.outline,
      outlineVariant: palette.divider,
      inverseSurface: text,
      inverseOnSurface: background,
      inversePrimary: ACCENTS[accentName][scheme === 'dark' ? 'light' : 'dark'],
      backdrop: 'rgba(0, 0, 0, 0.5)',
      elevation: {
        level0: 'transparent',
        level1: panel,
        level2: panel,
        level3: sheet,
        level4: sheet,
        level5: sheet,
      },
    },
  };
}

const themeCache = new Map<string, AppTheme>();

/** The theme for a module's accent, in the system's colour scheme. */
export function useAccentTheme(accentName: AccentName): AppTheme {
  const scheme = useColorScheme();
  return getOrInsert(themeCache, `${scheme}/${accentName}`, () => buildTheme(scheme, accentName));
}

export function AccentProvider({ accent, children }: { accent: AccentName; children: ReactNode }): ReactNode {
  return <ThemeProvider theme={useAccentTheme(accent)}>{children}</ThemeProvider>;
}

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}
