import type { ColorName } from '@all-one/domain/common';
import type { ModuleName } from '@all-one/domain/modules';
import { colord } from 'colord';
import { MODULE_APPEARANCES } from '../modules';

export type ColorScheme = 'light' | 'dark';
export type ColorPair = Readonly<Record<ColorScheme, string>>;
export type AccentName = ModuleName | 'home' | 'friends';

export const ACCENTS = {
  home: { light: '#2C4A6E', dark: '#A9C6EA' },
  friends: { light: '#7440A8', dark: '#D5B2FA' },
  ...Object.fromEntries(Object.entries(MODULE_APPEARANCES).map(([name, { accent }]) => [name, accent])),
} as Readonly<Record<AccentName, ColorPair>>;

/** The colours that users give to categories and calendars. */
const NAMED_COLORS: Readonly<Record<ColorName, ColorPair>> = {
  orange: { light: '#D4620F', dark: '#FFA05C' },
  green: { light: '#2B8A3E', dark: '#6FCF83' },
  blue: { light: '#1C74D0', dark: '#74B3F7' },
  purple: { light: '#8A4FD0', dark: '#C19BF5' },
  pink: { light: '#CF3F7F', dark: '#F58DB8' },
  teal: { light: '#0B8585', dark: '#52C9C4' },
  yellow: { light: '#A67C00', dark: '#EBC94F' },
  red: { light: '#D13B3B', dark: '#F78C86' },
  indigo: { light: '#5159CF', dark: '#9DA4FA' },
  brown: { light: '#8D6346', dark: '#CFA688' },
  gray: { light: '#6E7780', dark: '#A3ADB7' },
};

const NEUTRALS = {
  light: {
    background: '#FFFFFF',
    panel: '#F3F5F7',
    sheet: '#FFFFFF',
    text: '#161B20',
    mutedText: '#555E67',
    outline: '#838C95',
    divider: '#E1E5E9',
    error: '#B3261E',
    warning: '#8A5A00',
    warningFill: '#E09600',
  },
  dark: {
    background: '#101316',
    panel: '#1C2126',
    sheet: '#171B1F',
    text: '#E9ECEF',
    mutedText: '#A9B2BB',
    outline: '#737D87',
    divider: '#2E353C',
    error: '#FF9E96',
    warning: '#FFC247',
    warningFill: '#FFC247',
  },
} as const;

interface NamedColor {
  /** For fills and icons. */
  readonly solid: string;
  /** A wash on which `text` is readable. */
  readonly container: string;
  /** The same for a small shape, where `container` is too faint to tell colours apart. */
  readonly strongContainer: string;
}

export interface Palette extends Readonly<Record<keyof typeof NEUTRALS.light, string>> {
  readonly accent: string;
  /** A faint wash of the accent, for the summary panel at the top of a screen. */
  readonly accentPanel: string;
  /** A stronger wash, for selected controls. */
  readonly accentContainer: string;
  /** A translucent wash, which shows on the background and on a panel alike. */
  readonly accentOverlay: string;
  readonly errorContainer: string;
  readonly named: Readonly<Record<ColorName, NamedColor>>;
}

/** Blends in sRGB. colord's own `mix` works in CIELAB, where a tint of blue drifts to lavender. */
function blendColors(base: string, color: string, ratio: number): string {
  const [from, to] = [colord(base).toRgb(), colord(color).toRgb()];
  const blendChannel = (channel: 'r' | 'g' | 'b'): number =>
    from[channel] + (to[channel] - from[channel]) * ratio;
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}

export function buildPalette(scheme: ColorScheme, accentName: AccentName): Palette {
  const neutrals = NEUTRALS[scheme];
  const accent = ACCENTS[accentName][scheme];
  const mixIntoBackground = (color: string, ratio: number): string =>
    blendColors(neutrals.background, color, ratio);
  const namedEntries = Object.entries(NAMED_COLORS).map(([name, pair]) => [
    name,
    {
      solid: pair[scheme],
      container: mixIntoBackground(pair[scheme], 0.16),
      strongContainer: mixIntoBackground(pair[scheme], 0.24),
    },
  ]);
  return {
    ...neutrals,
    accent,
    accentPanel: mixIntoBackground(accent, 0.09),
    accentContainer: mixIntoBackground(accent, 0.2),
    accentOverlay: colord(accent).alpha(0.11).toRgbString(),
    errorContainer: mixIntoBackground(neutrals.error, 0.14),
    named: Object.fromEntries(namedEntries),
  };
}
