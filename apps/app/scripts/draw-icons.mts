import { writeFile } from 'node:fs/promises';
import { Resvg } from '@resvg/resvg-js';

/** The palette's values for the segments of `Logo`. */
const LIGHT_COLORS = ['#5159CF', '#1C74D0', '#0B8585', '#2B8A3E', '#A67C00', '#D4620F', '#CF3F7F'];
const DARK_COLORS = ['#9DA4FA', '#74B3F7', '#52C9C4', '#6FCF83', '#EBC94F', '#FFA05C', '#F58DB8'];
const MASK_COLORS = LIGHT_COLORS.map(() => '#FFFFFF');
const ICON_BACKGROUND = '#101316';

/** The geometry of `Logo`. */
const DIAMETER = 64;
const THICKNESS = 14;
const GAP = 3;

interface Drawing {
  readonly colors: readonly string[];
  /** The ring's diameter as a fraction of the image's width. */
  readonly scale: number;
  readonly background?: string;
}

function drawRing({ colors, scale, background = 'none' }: Drawing): string {
  const radius = (DIAMETER - THICKNESS) / 2;
  const circumference = 2 * Math.PI * radius;
  const segmentLength = circumference / colors.length;
  const segments = colors.map(
    (color, index) =>
      `<circle r="${radius}" stroke="${color}" stroke-dashoffset="${(-index * segmentLength - GAP / 2).toFixed(2)}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${DIAMETER} ${DIAMETER}">
<rect width="100%" height="100%" fill="${background}"/>
<g transform="translate(${DIAMETER / 2} ${DIAMETER / 2}) scale(${scale}) rotate(-90)" fill="none"
 stroke-width="${THICKNESS}" stroke-dasharray="${(segmentLength - GAP).toFixed(2)} ${circumference.toFixed(2)}">
${segments.join('\n')}
</g></svg>
`;
}

const APP_ICON: Drawing = { colors: DARK_COLORS, scale: 0.66, background: ICON_BACKGROUND };
// Android shows the middle two thirds of an adaptive icon's layers.
const ADAPTIVE_SCALE = APP_ICON.scale * (2 / 3);

const IMAGES: readonly [path: string, width: number, drawing: Drawing][] = [
  ['assets/icon.png', 1024, APP_ICON],
  ['assets/adaptive-icon.png', 1024, { colors: DARK_COLORS, scale: ADAPTIVE_SCALE }],
  ['assets/monochrome-icon.png', 1024, { colors: MASK_COLORS, scale: ADAPTIVE_SCALE }],
  ['assets/notification-icon.png', 96, { colors: MASK_COLORS, scale: 0.9 }],
  ['assets/splash-light.png', 512, { colors: LIGHT_COLORS, scale: 1 }],
  ['assets/splash-dark.png', 512, { colors: DARK_COLORS, scale: 1 }],
  ['public/icon-192.png', 192, APP_ICON],
  ['public/icon-512.png', 512, APP_ICON],
];

await writeFile('public/icon.svg', drawRing({ colors: LIGHT_COLORS, scale: 1 }));
for (const [path, width, drawing] of IMAGES) {
  const options = { fitTo: { mode: 'width', value: width }, font: { loadSystemFonts: false } } as const;
  await writeFile(path, new Resvg(drawRing(drawing), options).render().asPng());
}
