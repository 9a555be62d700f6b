import { htmlEscape } from 'escape-goat';
import { hashTitle } from './search-terms.ts';

const MAX_LINE_LENGTH = 11;
const MAX_LINE_COUNT = 4;
const MAX_FONT_SIZE = 32;
/** The font size at which one average character would fill a line. */
const FULL_LINE_FONT_SIZE = 270;
/** Chinese, Japanese and Korean characters, which are about twice as wide as Latin ones. */
const WIDE_CHARACTERS = /[\u2E80-\uD7AF]/g;

/** Background, large shape and highlight. White text has a contrast above 4.5 on the first two. */
const COLOR_SCHEMES = [
  ['#14213D', '#27457A', '#FCA311'],
  ['#3D1220', '#7E2438', '#F4A988'],
  ['#0E3331', '#1B625A', '#E9C46A'],
  ['#26184A', '#50358F', '#FF8FB1'],
  ['#40210F', '#8A4318', '#FFD08A'],
  ['#171A1F', '#39414D', '#E84A4A'],
  ['#0B2F45', '#14628A', '#9BE3F0'],
  ['#22300F', '#48611F', '#F0E68C'],
  ['#3A1038', '#7A2670', '#FFC15E'],
] as const;

const MOTIFS: readonly ((shape: string, highlight: string) => string)[] = [
  (shape, highlight) =>
    `<circle cx="128" cy="84" r="44" fill="${highlight}"/><path d="M0 116Q50 92 100 116T200 116V300H0Z" fill="${shape}"/>`,
  (shape, highlight) =>
    `<circle cx="148" cy="48" r="22" fill="${highlight}"/><path d="M0 140L66 52L116 118L146 92L200 148V300H0Z" fill="${shape}"/>`,
  (shape, highlight) =>
    `<g fill="none" stroke="${shape}" stroke-width="16"><circle cx="100" cy="74" r="48"/><circle cx="100" cy="74" r="82"/></g><circle cx="100" cy="74" r="22" fill="${highlight}"/>`,
  (shape, highlight) =>
    `<path d="M78 112H122L200 300H0Z" fill="${shape}"/><path d="M78 112V52A22 22 0 0 1 122 52V112Z" fill="${highlight}"/>`,
  (shape, highlight) =>
    `<circle cx="62" cy="62" r="34" fill="${highlight}"/><path d="M0 112H30V78H62V104H92V44H124V92H152V66H180V116H200V300H0Z" fill="${shape}"/>`,
];

function measureLine(line: string): number {
  return line.length + (line.match(WIDE_CHARACTERS)?.length ?? 0);
}

function wrapTitle(title: string): string[] {
  const lines: string[] = [];
  for (const word of title.match(/[^\s\p{Cc}\p{Cs}]{1,14}/gu) ?? []) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && measureLine(extendedLine) <= MAX_LINE_LENGTH)
      lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return lines.length > MAX_LINE_COUNT
    ? [...lines.slice(0, MAX_LINE_COUNT - 1), `${lines[MAX_LINE_COUNT - 1]}…`]
    : lines;
}

/** Returns an SVG poster for a title that has no artwork. The same title always gets the same picture. */
export function drawPoster({ title, year }: { title: string; year: string }): string {
  const hash = hashTitle(title + year);
  const [background, shape, highlight] = COLOR_SCHEMES[hash % COLOR_SCHEMES.length]!;
  const lines = wrapTitle(title);
  const longestLine = Math.max(1, ...lines.map(measureLine));
  const fontSize = Math.min(MAX_FONT_SIZE, Math.floor(FULL_LINE_FONT_SIZE / longestLine));
  const titleElements = lines.map(
    (line, index) =>
      `<text x="16" y="${252 - (lines.length - 1 - index) * (fontSize + 2)}">${htmlEscape(line)}</text>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="200" height="300" viewBox="0 0 200 300">
<rect width="200" height="300" fill="${background}"/>
${MOTIFS[hash % MOTIFS.length]!(shape, highlight)}
<g fill="#fff" font-family="Helvetica, Roboto, Arial, sans-serif">
<g font-size="${fontSize}" font-weight="700">${titleElements.join('')}</g>
<text x="16" y="280" font-size="17">${htmlEscape(year)}</text>
</g>
</svg>`;
}

/** Base64, because Android's image loader accepts no other data URL. */
export function drawPosterDataUrl(title: { title: string; year: string }): string {
  const bytes = new TextEncoder().encode(drawPoster(title));
  return `data:image/svg+xml;base64,${btoa(String.fromCharCode(...bytes))}`;
}
