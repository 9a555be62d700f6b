import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { expect, test } from 'vitest';
import { ACCENTS, buildPalette } from './palette.ts';

extend([a11yPlugin]);

const THEMES = ['light', 'dark'].flatMap((scheme) => Object.keys(ACCENTS).map((accent) => [scheme, accent]));

test.each(THEMES)('all text has a contrast of 4.5 in the %s %s theme', (scheme, accent) => {
  const palette = buildPalette(scheme, accent);
  const failingPairs = ['text', 'mutedText', 'accent', 'warning', 'error']
    .flatMap((tone) => ['background', 'panel', 'sheet', 'accentPanel'].map((surface) => [tone, surface]))
    .filter(([tone, surface]) => colord(palette[tone]).contrast(palette[surface]) < 4.5);
  expect(failingPairs).toEqual([]);
});
